from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from itacate.core.tables import Record, Table, create_enum_type

IS_REPORT_OPEN = text("resolved_at IS NULL")


class ReportTargetType(StrEnum):
    USER = "user"
    DISH = "dish"
    CRAVING = "craving"
    REVIEW = "review"
    MESSAGE = "message"


class ReportReason(StrEnum):
    HARASSMENT = "harassment"
    OFFENSIVE_CONTENT = "offensive_content"
    FOOD_SAFETY = "food_safety"
    FRAUD = "fraud"
    SPAM = "spam"
    OTHER = "other"


class Block(Table, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: UUID = Field(foreign_key="users.id", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
    # The name that the blocker saw, a person's or a kitchen's. Listing the current profile
    # would reveal who owns a kitchen, and would let the blocked user send text by renaming.
    name: str | None = None


class Report(Record, table=True):
    """Holds no copy of the content, so that account deletion leaves none behind."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=IS_REPORT_OPEN,
        ),
    )

    # None after the reporter deletes their account.
    reporter_id: UUID | None = Field(foreign_key="users.id", index=True)
    reported_user_id: UUID = Field(foreign_key="users.id", index=True)
    target_type: ReportTargetType = Field(sa_type=create_enum_type(ReportTargetType))
    target_id: UUID
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    details: str | None = None
    resolved_at: datetime | None = None
    resolution: str | None = None


class ProhibitedWord(Table, table=True):
    """The operator's addition to, or removal from, the bundled list."""

    __tablename__ = "prohibited_words"

    word: str = Field(primary_key=True)
    is_prohibited: bool


class SuspendedIdentity(Table, table=True):
    """Outlives the deletion of a suspended account, so that it cannot sign up again."""

    __tablename__ = "suspended_identities"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    auth_id_hash: str = Field(index=True)
