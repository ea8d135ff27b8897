"""Statements that change at most `batch_size` rows, a parameter given at execution.

A row count below `batch_size` means that no row is left to change.
"""

from sqlalchemy import ColumnElement, Delete, Integer, Update, bindparam, select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel, and_, delete, or_, update

from itacate.core.locks import Condition


def build_batch_update(model: type[SQLModel], condition: Condition, **values: object) -> Update:
    """Skips the rows that already hold `values`, so each execution continues the previous one."""
    is_outdated = or_(
        *(getattr(model, name).is_distinct_from(value) for name, value in values.items())
    )
    is_in_batch = _build_batch_condition(model, and_(condition, is_outdated))
    statement = update(model).where(is_in_batch).values(values)
    return statement.execution_options(synchronize_session=False)


def build_batch_delete(model: type[SQLModel], condition: Condition) -> Delete:
    statement = delete(model).where(_build_batch_condition(model, condition))
    return statement.execution_options(synchronize_session=False)


def _build_batch_condition(model: type[SQLModel], condition: Condition) -> ColumnElement[bool]:
    primary_key = class_mapper(model).primary_key
    # The lock replaces a row that another transaction removes, which keeps the row count exact.
    # PostgreSQL evaluates a CTE once; it may evaluate a subquery again and exceed its LIMIT.
    batch = (
        select(*primary_key)
        .where(and_(condition))
        .limit(bindparam("batch_size", type_=Integer))
        .with_for_update(key_share=True)
        .cte("batch")
    )
    return tuple_(*primary_key).in_(select(batch))
