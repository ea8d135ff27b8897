from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.identity import AppleGrant, Identity
from itacate.auth.models import AppleRefreshToken, AuthSession
from itacate.auth.schemas import PushTokenUpdate, SignInResult
from itacate.auth.tokens import issue_session_token
from itacate.core.clock import get_current_time
from itacate.core.errors import ForbiddenError
from itacate.core.events import queue_session_end
from itacate.core.i18n import Language, LocalizedText
from itacate.core.locks import acquire_advisory_lock
from itacate.core.settings import get_settings
from itacate.legal.version import TERMS_VERSION
from itacate.moderation.suspended_identities import is_identity_suspended
from itacate.moderation.word_matching import find_prohibited_word
from itacate.moderation.words import load_prohibited_words
from itacate.users.models import User
from itacate.users.queries import get_user_profile
from itacate.users.schemas import MAX_DISPLAY_NAME_LENGTH


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    user_message = LocalizedText(
        es="Tu cuenta está suspendida. Si crees que es un error, escríbenos a {email}.",
        en="Your account is suspended. If you think this is a mistake, write to {email}.",
    )


async def sign_in(session: AsyncSession, identity: Identity, language: Language) -> SignInResult:
    user = await _upsert_user(session, identity.auth_id)
    # Checked after the upsert, which waits for a concurrent suspension or deletion to commit.
    if user.suspended_at or await is_identity_suspended(session, identity.auth_id):
        raise AccountSuspendedError(
            "The account of this identity is suspended", email=get_settings().operator_email
        )

    if user.display_name is None and identity.display_name:
        user.display_name = await _sanitize_provider_name(session, identity.display_name)
    # The sign-in screen states that continuing accepts the terms.
    if user.terms_version != TERMS_VERSION:
        user.terms_version = TERMS_VERSION
        user.terms_accepted_at = get_current_time()
    if identity.apple_grant:
        await _replace_apple_grant(session, user.id, identity.apple_grant)

    auth_session = AuthSession(user_id=user.id, language=language)
    session.add(auth_session)
    return SignInResult(
        token=issue_session_token(user.id, auth_session.id),
        user=await get_user_profile(session, user),
    )


async def _upsert_user(session: AsyncSession, auth_id: str) -> User:
    """Returns the locked row; concurrent first sign-ins with one `auth_id` share it."""
    user_id = await session.scalar(
        insert(User)
        .values(User(auth_id=auth_id).model_dump())
        # Unlike DO NOTHING, an update that changes nothing locks and returns the existing row.
        .on_conflict_do_update(index_elements=["auth_id"], set_={"is_cook": User.is_cook})
        .returning(col(User.id))
    )
    return await session.get_one(User, user_id)


async def _sanitize_provider_name(session: AsyncSession, provider_name: str) -> str | None:
    """None when `provider_name` is unusable as a display name; the app then asks for one."""
    # PostgreSQL cannot store NUL.
    display_name = provider_name.replace("\x00", "").strip()[:MAX_DISPLAY_NAME_LENGTH].strip()
    if find_prohibited_word(display_name, await load_prohibited_words(session)):
        return None
    return display_name or None


async def _replace_apple_grant(session: AsyncSession, user_id: UUID, grant: AppleGrant) -> None:
    await session.exec(
        delete(AppleRefreshToken).where(
            col(AppleRefreshToken.user_id) == user_id,
            col(AppleRefreshToken.client_id) == grant.client_id,
        )
    )
    session.add(
        AppleRefreshToken(
            user_id=user_id, client_id=grant.client_id, refresh_token=grant.refresh_token
        )
    )


async def revoke_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))
    queue_session_end(session, [auth_session_id])


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    result = await session.exec(
        delete(AuthSession)
        .where(col(AuthSession.user_id) == user_id)
        .returning(col(AuthSession.id))
    )
    queue_session_end(session, result.scalars().all())


async def register_push_token(
    session: AsyncSession, auth_session_id: UUID, registration: PushTokenUpdate
) -> None:
    """Takes the token from the session that held it, which may have signed out offline."""
    # Concurrent registrations of one token would otherwise violate its unique constraint.
    await acquire_advisory_lock(session, f"push_token:{registration.token}")
    await session.exec(
        update(AuthSession)
        .where(col(AuthSession.push_token) == registration.token)
        .values(push_token=None, push_platform=None, push_registered_at=None)
    )
    await session.exec(
        update(AuthSession)
        .where(col(AuthSession.id) == auth_session_id)
        .values(
            push_token=registration.token,
            push_platform=registration.platform,
            push_registered_at=get_current_time(),
        )
    )
