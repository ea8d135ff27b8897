from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, union_all
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.moderation.models import Block

SqlUserId = SQLColumnExpression[Any] | UUID


def build_blocked_condition(
    user_id_column: SQLColumnExpression[Any], viewer_id: SqlUserId
) -> ColumnElement[bool]:
    """True when either user blocks the other. The subquery runs once, not once per row."""
    blocked_ids = select(Block.blocked_id).where(col(Block.blocker_id) == viewer_id)
    blocker_ids = select(Block.blocker_id).where(col(Block.blocked_id) == viewer_id)
    return user_id_column.in_(union_all(blocked_ids, blocker_ids))


def build_pair_blocked_condition(
    user_id: SqlUserId, other_user_id: SqlUserId
) -> ColumnElement[bool]:
    """`build_blocked_condition` for one pair, or for two columns that both vary by row."""
    return exists().where(
        or_(
            and_(Block.blocker_id == user_id, Block.blocked_id == other_user_id),
            and_(Block.blocker_id == other_user_id, Block.blocked_id == user_id),
        )
    )


async def is_blocked(session: AsyncSession, user_id: UUID, other_user_id: UUID) -> bool:
    return (await session.exec(select(build_pair_blocked_condition(user_id, other_user_id)))).one()
