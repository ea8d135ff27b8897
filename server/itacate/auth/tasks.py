from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.models import AuthSession
from itacate.auth.sessions import SESSION_IDLE_TIMEOUT
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events, queue_session_end


async def delete_expired_sessions(session: AsyncSession) -> None:
    cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    result = await session.exec(
        delete(AuthSession)
        .where(col(AuthSession.last_used_at) < cutoff)
        .returning(col(AuthSession.id))
    )
    queue_session_end(session, result.scalars().all())
    await commit_and_publish_events(session)
