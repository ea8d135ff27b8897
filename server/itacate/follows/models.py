from uuid import UUID

from sqlmodel import Field

from itacate.core.tables import Table


class Follow(Table, table=True):
    __tablename__ = "follows"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    kitchen_id: UUID = Field(foreign_key="kitchens.id", primary_key=True, index=True)
