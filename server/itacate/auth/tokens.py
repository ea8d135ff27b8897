from functools import lru_cache
from uuid import UUID

import jwt

from itacate.core.errors import UnauthorizedError
from itacate.core.settings import get_settings

ALGORITHM = "HS256"


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().session_secret.get_secret_value(), ALGORITHM)


def issue_session_token(user_id: UUID, auth_session_id: UUID) -> str:
    """The token has no expiry claim: the session row that it names expires and is revoked."""
    claims = {"sub": str(user_id), "sid": str(auth_session_id)}
    return jwt.encode(claims, _load_signing_key(), ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(token: str) -> UUID:
    key = _load_signing_key()
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["sub", "sid"]})
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthorizedError(f"Invalid session token: {type(error).__name__}") from error
    return UUID(claims["sid"])
