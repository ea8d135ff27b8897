from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.models import AuthSession
from itacate.auth.tokens import decode_session_id
from itacate.core.clock import get_current_time
from itacate.core.database import acquire_connection
from itacate.core.errors import UnauthorizedError
from itacate.core.i18n import Language

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(hours=1)

_SELECT_SESSION = select(AuthSession.user_id, AuthSession.language, AuthSession.last_used_at).where(
    AuthSession.id == bindparam("auth_session_id")
)


@dataclass(frozen=True, slots=True)
class Caller:
    user_id: UUID
    auth_session_id: UUID
    language: Language


async def authenticate_token(
    session: AsyncSession, token: str, language: Language | None = None
) -> Caller:
    """Runs before any other work in `session`, since it commits the session row's last use."""
    auth_session_id = decode_session_id(token)
    connection = await acquire_connection(session)
    result = await connection.execute(_SELECT_SESSION, {"auth_session_id": auth_session_id})
    row = result.first()
    if row is None:
        raise UnauthorizedError(f"Session {auth_session_id} was revoked")

    user_id, stored_language, last_used_at = row
    now = get_current_time()
    if now - last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError(f"Session {auth_session_id} expired")

    language = language or Language(stored_language)
    if language != stored_language or now - last_used_at > LAST_USE_RESOLUTION:
        await session.exec(
            update(AuthSession)
            .where(col(AuthSession.id) == auth_session_id)
            .values(language=language, last_used_at=now)
        )
        await session.commit()
    return Caller(user_id, auth_session_id, language)
