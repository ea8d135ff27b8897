from functools import lru_cache
from uuid import UUID

import jwt

from itacate.core.errors import UnauthorizedError
from itacate.core.settings import get_settings

ALGORITHM = "HS256"


def issue_session_token(user_id: UUID, auth_session_id: UUID) -> str:
    """The token has no expiry claim: the session row that it names expires and is revoked."""
    claims = {"sub": str(user_id), "sid": str(auth_session_id)}
    return jwt.encode(claims, get_settings().session_secret.get_secret_value(), ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_id(token: str) -> UUID:
    secret = get_settings().session_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [ALGORITHM], options={"require": ["sub", "sid"]})
    except (jwt.InvalidTokenError, UnicodeEncodeError) as error:
        raise UnauthorizedError(f"Invalid session token: {type(error).__name__}") from error
    return UUID(claims["sid"])
