from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from itacate.core.tables import Table


class Follow(Table, table=True):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "user_id", "created_at", "kitchen_id"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    kitchen_id: UUID = Field(foreign_key="kitchens.id", primary_key=True, index=True)


class PendingMenuAlert(Table, table=True):
    """A kitchen whose followers the worker has yet to notify of today's menu."""

    __tablename__ = "pending_menu_alerts"
    __table_args__ = (Index(None, "created_at"),)

    kitchen_id: UUID = Field(foreign_key="kitchens.id", primary_key=True)
