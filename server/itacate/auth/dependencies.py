from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from itacate.auth.sessions import Caller, authenticate_token
from itacate.core.errors import UnauthorizedError
from itacate.core.i18n import parse_accept_language
from itacate.core.runtime import SessionDep, get_runtime
from itacate.core.settings import get_settings
from itacate.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_caller(
    request: Request, session: SessionDep, credentials: BearerCredentials
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    language_header = request.headers.get("accept-language")
    language = parse_accept_language(language_header) if language_header else None
    caller = await authenticate_token(session, credentials.credentials, language)
    if request.method != "GET":
        await get_runtime(request).rate_limiter.enforce_limit(
            "write", str(caller.user_id), get_settings().max_writes_per_minute
        )
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_user(session: SessionDep, caller: CurrentCaller) -> User:
    return await session.get_one(User, caller.user_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
