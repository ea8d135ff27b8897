from itacate.auth.apple import AppleVerifier
from itacate.auth.apple_tokens import create_apple_token_client
from itacate.auth.google import GoogleVerifier
from itacate.auth.identity import IdentityVerifiers
from itacate.core.settings import Settings


def create_identity_verifiers(settings: Settings) -> IdentityVerifiers:
    if not settings.google_client_ids or not settings.apple_bundle_id:
        raise ValueError("GOOGLE_CLIENT_IDS and APPLE_BUNDLE_ID must be set")
    apple_client_ids = [settings.apple_bundle_id, settings.apple_services_id]
    return IdentityVerifiers(
        google=GoogleVerifier(
            client_ids=settings.google_client_ids,
            certificates_url=settings.google_certificates_url,
        ),
        apple=AppleVerifier(
            client_ids=[client_id for client_id in apple_client_ids if client_id],
            keys_url=f"{settings.apple_api_url}/auth/keys",
            token_client=create_apple_token_client(settings),
        ),
    )
