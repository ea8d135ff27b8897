from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from itacate.core.clock import get_current_time
from itacate.core.tables import Record


class SavedAddress(Record, table=True):
    __tablename__ = "saved_addresses"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    label: str
    lat: float
    lng: float
    address_details: str | None = None
    last_used_at: datetime = Field(default_factory=get_current_time)
