from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = 20
    database_pool_timeout_seconds: int = 30
    redis_url: SecretStr
    redis_key_prefix: str = "itacate"
    media_directory: Path
    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    log_level: str = "INFO"

    operator_name: str
    operator_address: str
    operator_email: str

    google_client_ids: Annotated[list[str], NoDecode] = []
    google_certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
    apple_api_url: str = "https://appleid.apple.com"
    apple_bundle_id: str = "mx.itacate.app"
    apple_services_id: str | None = None
    apple_redirect_uri: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    apns_team_id: str | None = None
    apns_key_id: str | None = None
    apns_private_key: SecretStr | None = None
    apns_topic: str = "mx.itacate.app"
    apns_use_sandbox: bool = False
    fcm_service_account_json: SecretStr | None = None

    max_open_cravings: int = 5
    max_requested_orders: int = 5
    max_saved_addresses: int = 20
    max_daily_pin_changes: int = 3
    max_dishes_per_kitchen: int = 200
    max_writes_per_minute: int = 300
    max_sign_ins_per_minute: int = 120

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value


@cache
def get_settings() -> Settings:
    return Settings()
