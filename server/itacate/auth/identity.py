"""The contract between sign-in and the identity providers."""

from dataclasses import dataclass, field
from typing import Literal, Protocol

from itacate.core.errors import ServiceUnavailableError, UnauthorizedError
from itacate.core.i18n import LocalizedText

# The app abandons a request after 10 s, and Apple sign-in makes up to two provider calls.
PROVIDER_TIMEOUT_SECONDS = 4
CLOCK_SKEW_SECONDS = 10
KEY_REFRESH_COOLDOWN_SECONDS = 30


class InvalidIdentityTokenError(UnauthorizedError):
    code = "invalid_identity_token"
    user_message = LocalizedText(
        es="No pudimos confirmar tu cuenta. Inténtalo de nuevo.",
        en="We couldn't verify your account. Try again.",
    )


class IdentityProviderUnavailableError(ServiceUnavailableError):
    """The provider was unreachable or returned an unusable response; a retry may succeed."""

    code = "identity_provider_unavailable"


@dataclass(frozen=True)
class AppleGrant:
    """What Apple requires to revoke an authorization."""

    client_id: str
    refresh_token: str = field(repr=False)


@dataclass(frozen=True)
class Identity:
    provider: Literal["google", "apple"]
    subject: str
    display_name: str | None = None
    apple_grant: AppleGrant | None = None

    @property
    def auth_id(self) -> str:
        # A subject is unique only within its provider.
        return f"{self.provider}:{self.subject}"


class GoogleIdentityVerifier(Protocol):
    async def verify_token(self, id_token: str) -> Identity: ...


class AppleIdentityVerifier(Protocol):
    async def verify_token(
        self, id_token: str, *, nonce: str, authorization_code: str | None
    ) -> Identity: ...


@dataclass(frozen=True)
class IdentityVerifiers:
    google: GoogleIdentityVerifier
    apple: AppleIdentityVerifier
