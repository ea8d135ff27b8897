"""Revocation of Sign in with Apple. A token's row stays due until Apple confirms."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.apple_tokens import (
    AppleTokenClient,
    AppleTokenRejectedError,
    create_apple_token_client,
)
from itacate.auth.identity import IdentityProviderUnavailableError
from itacate.auth.models import AppleRefreshToken
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events, queue_task
from itacate.core.settings import get_settings

REVOKE_APPLE_TOKENS_TASK = "revoke_apple_tokens"
UNAVAILABLE_RETRY_DELAY = timedelta(minutes=5)
# A rejection means that the operator must fix the Apple key or client IDs first.
REJECTED_RETRY_DELAY = timedelta(hours=6)

logger = structlog.get_logger()


async def schedule_apple_revocation(session: AsyncSession, user_id: UUID) -> None:
    result = await session.exec(
        update(AppleRefreshToken)
        .where(col(AppleRefreshToken.user_id) == user_id)
        .values(revoke_at=get_current_time())
    )
    if result.rowcount:
        queue_task(session, REVOKE_APPLE_TOKENS_TASK)


async def revoke_apple_tokens(session: AsyncSession) -> None:
    client = create_apple_token_client(get_settings())
    if client is None:
        return
    while token := await _lock_due_token(session):
        await _revoke_token(session, client, token)
        await commit_and_publish_events(session)


async def _lock_due_token(session: AsyncSession) -> AppleRefreshToken | None:
    tokens = await session.exec(
        select(AppleRefreshToken)
        .where(col(AppleRefreshToken.revoke_at) <= get_current_time())
        .order_by(col(AppleRefreshToken.revoke_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return tokens.first()


async def _revoke_token(
    session: AsyncSession, client: AppleTokenClient, token: AppleRefreshToken
) -> None:
    try:
        await client.revoke_refresh_token(token.refresh_token, client_id=token.client_id)
    except IdentityProviderUnavailableError as error:
        logger.warning("apple_revocation_postponed", error=str(error))
        token.revoke_at = get_current_time() + UNAVAILABLE_RETRY_DELAY
    except AppleTokenRejectedError as error:
        logger.error("apple_revocation_rejected", error=str(error))
        token.revoke_at = get_current_time() + REJECTED_RETRY_DELAY
    else:
        await session.delete(token)
