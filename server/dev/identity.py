"""Identity verifiers that accept `dev:<subject>` or `dev:<subject>:<name>` as the ID token."""

from typing import Literal

from itacate.auth.identity import Identity, IdentityVerifiers, InvalidIdentityTokenError


class FakeIdentityVerifier:
    def __init__(self, provider: Literal["google", "apple"]) -> None:
        self._provider: Literal["google", "apple"] = provider

    async def verify_token(
        self, id_token: str, *, nonce: str = "", authorization_code: str | None = None
    ) -> Identity:
        prefix, _, claims = id_token.partition(":")
        subject, _, display_name = claims.partition(":")
        if prefix != "dev" or not subject or not subject.isprintable():
            raise InvalidIdentityTokenError("id_token does not match dev:<subject>")
        return Identity(self._provider, subject, display_name or None)


def create_fake_identity_verifiers() -> IdentityVerifiers:
    return IdentityVerifiers(
        google=FakeIdentityVerifier("google"), apple=FakeIdentityVerifier("apple")
    )
