from dataclasses import replace
from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request, status

from itacate.auth import service
from itacate.auth.dependencies import CurrentCaller
from itacate.auth.identity import IdentityVerifiers
from itacate.auth.schemas import AppleSignIn, GoogleSignIn, PushTokenUpdate, SignInResult
from itacate.core.events import commit_and_publish_events
from itacate.core.i18n import LanguageDep
from itacate.core.runtime import SessionDep, get_runtime
from itacate.core.settings import get_settings

router = APIRouter(tags=["auth"])


async def get_identity_verifiers(request: Request) -> IdentityVerifiers:
    return cast(IdentityVerifiers, request.app.state.identity_verifiers)


async def enforce_sign_in_limit(request: Request) -> None:
    ip_address = request.client.host if request.client else "unknown"
    await get_runtime(request).rate_limiter.enforce_limit(
        "sign-in", ip_address, get_settings().max_sign_ins_per_minute
    )


VerifiersDep = Annotated[IdentityVerifiers, Depends(get_identity_verifiers)]


@router.post("/auth/google", dependencies=[Depends(enforce_sign_in_limit)])
async def sign_in_with_google(
    body: GoogleSignIn, session: SessionDep, verifiers: VerifiersDep, language: LanguageDep
) -> SignInResult:
    identity = await verifiers.google.verify_token(body.id_token)
    result = await service.sign_in(session, identity, language)
    await commit_and_publish_events(session)
    return result


@router.post("/auth/apple", dependencies=[Depends(enforce_sign_in_limit)])
async def sign_in_with_apple(
    body: AppleSignIn, session: SessionDep, verifiers: VerifiersDep, language: LanguageDep
) -> SignInResult:
    identity = await verifiers.apple.verify_token(
        body.id_token, nonce=body.nonce, authorization_code=body.authorization_code
    )
    identity = replace(identity, display_name=body.display_name or identity.display_name)
    result = await service.sign_in(session, identity, language)
    await commit_and_publish_events(session)
    return result


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(session: SessionDep, caller: CurrentCaller) -> None:
    await service.revoke_session(session, caller.auth_session_id)
    await commit_and_publish_events(session)


@router.put("/me/push-token", status_code=status.HTTP_204_NO_CONTENT)
async def register_push_token(
    body: PushTokenUpdate, session: SessionDep, caller: CurrentCaller
) -> None:
    await service.register_push_token(session, caller.auth_session_id, body)
    await commit_and_publish_events(session)
