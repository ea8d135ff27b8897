"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_

from itacate.core.errors import InvalidFieldError
from itacate.core.schemas import RequestSchema, ResponseSchema, Timestamp

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

_TIME_KEY_ADAPTER: TypeAdapter[tuple[Timestamp, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


class PageQuery(RequestSchema):
    limit: int = Field(default=50, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=300)


PageQueryDep = Annotated[PageQuery, Query()]


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor was not issued by this route") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], tuple[object, ...]]
) -> tuple[Sequence[RowT], str | None]:
    """Returns the page's rows and next cursor from a query that fetched `limit + 1` rows."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()


def paginate_newest_first(
    statement: SelectT,
    page_query: PageQuery,
    time_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[Any],
) -> SelectT:
    """Pass the rows to `split_page` with the sort key (time, ID)."""
    if page_query.cursor:
        sort_key = decode_cursor(page_query.cursor, _TIME_KEY_ADAPTER)
        statement = statement.where(tuple_(time_column, id_column) < sort_key)
    return statement.order_by(time_column.desc(), id_column.desc()).limit(page_query.limit + 1)
