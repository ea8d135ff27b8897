"""Column types and base classes shared by the table models."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum, Numeric
from sqlmodel import Field, SQLModel

from itacate.core.clock import get_current_time

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

MONEY_TYPE = Numeric(10, 2)


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Stores the members' values as text, so a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Table(SQLModel):
    """The base of every table, which makes the naming convention apply to it."""

    created_at: datetime = Field(default_factory=get_current_time)


class Record(Table):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
