from typing import Annotated

from pydantic import Field

from itacate.auth.models import PushPlatform
from itacate.core.schemas import RequestSchema, ResponseSchema, TrimmedText
from itacate.users.schemas import UserProfile

IdToken = Annotated[str, Field(min_length=1, max_length=8192)]


class GoogleSignIn(RequestSchema):
    id_token: IdToken


class AppleSignIn(RequestSchema):
    id_token: IdToken
    nonce: str = Field(min_length=1, max_length=256)
    authorization_code: str | None = Field(default=None, max_length=1024)
    # Apple gives the name to the app once, outside the token.
    display_name: Annotated[str, TrimmedText(max_length=1024)] | None = None


class SignInResult(ResponseSchema):
    token: str
    user: UserProfile


class PushTokenUpdate(RequestSchema):
    # An APNs token becomes part of a URL path.
    token: str = Field(max_length=2048, pattern=r"^[A-Za-z0-9_:-]+$")
    platform: PushPlatform
