from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from itacate.core.tables import Table


class Upload(Table, table=True):
    __tablename__ = "uploads"
    __table_args__ = (Index(None, "check_at", postgresql_where=text("check_at IS NOT NULL")),)

    url: str = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    # When the cleanup task next looks for references; None while the upload is known to be used.
    check_at: datetime | None = None
