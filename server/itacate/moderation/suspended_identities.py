import hmac

from sqlalchemy import exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.settings import get_settings
from itacate.moderation.models import SuspendedIdentity


def hash_auth_id(auth_id: str) -> str:
    key = get_settings().session_secret.get_secret_value().encode()
    return hmac.new(key, f"suspended-identity:{auth_id}".encode(), "sha256").hexdigest()


async def is_identity_suspended(session: AsyncSession, auth_id: str) -> bool:
    """Whether `auth_id` belonged to an account that was deleted while suspended."""
    identity_exists = exists().where(col(SuspendedIdentity.auth_id_hash) == hash_auth_id(auth_id))
    return (await session.exec(select(identity_exists))).one()
