from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

import sqlalchemy
from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from itacate.core.tables import MONEY_TYPE, Record, create_enum_type
from itacate.orders.models import Fulfilment


class CravingStatus(StrEnum):
    OPEN = "open"
    MATCHED = "matched"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class ProposalStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


_IS_OPEN = sqlalchemy.text("status = 'open'")


class Craving(Record, table=True):
    __tablename__ = "cravings"
    __table_args__ = (
        Index(
            "ix_cravings_point",
            sqlalchemy.text("point(lng, lat)"),
            postgresql_using="gist",
            postgresql_where=_IS_OPEN,
        ),
        Index(None, "expires_at", postgresql_where=_IS_OPEN),
        Index("ix_cravings_open", "customer_id", "created_at", "id", postgresql_where=_IS_OPEN),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "photo_url", postgresql_where=sqlalchemy.text("photo_url IS NOT NULL")),
        CheckConstraint("budget_mxn > 0 AND budget_mxn <= 5000", name="budget"),
    )

    customer_id: UUID = Field(foreign_key="users.id")
    text: str
    photo_url: str | None = None
    budget_mxn: Decimal | None = Field(default=None, sa_type=MONEY_TYPE)
    lat: float
    lng: float
    address_details: str | None = None
    fulfilment: Fulfilment = Field(sa_type=create_enum_type(Fulfilment))
    wanted_by: datetime
    expires_at: datetime
    status: CravingStatus = Field(
        default=CravingStatus.OPEN, sa_type=create_enum_type(CravingStatus)
    )
    hidden_at: datetime | None = None


_IS_PENDING = sqlalchemy.text("status = 'pending'")


class Proposal(Record, table=True):
    __tablename__ = "proposals"
    __table_args__ = (
        Index(
            "uq_proposals_pending",
            "craving_id",
            "kitchen_id",
            unique=True,
            postgresql_where=_IS_PENDING,
        ),
        Index(None, "kitchen_id", postgresql_where=_IS_PENDING),
        Index(None, "kitchen_id", "created_at", "id"),
        CheckConstraint("price_mxn > 0 AND price_mxn <= 5000", name="price"),
        CheckConstraint("delivery_mxn BETWEEN 0 AND 5000", name="delivery_cost"),
    )

    craving_id: UUID = Field(foreign_key="cravings.id", index=True)
    kitchen_id: UUID = Field(foreign_key="kitchens.id")
    price_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    delivery_mxn: Decimal = Field(sa_type=MONEY_TYPE)
    ready_at: datetime
    message: str = ""
    status: ProposalStatus = Field(
        default=ProposalStatus.PENDING, sa_type=create_enum_type(ProposalStatus)
    )
