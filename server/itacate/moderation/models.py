from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from itacate.core.tables import Table


class Block(Table, table=True):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: UUID = Field(foreign_key="users.id", primary_key=True)
    blocked_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
