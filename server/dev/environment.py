import os
from pathlib import Path

DEVELOPMENT_DEFAULTS = {
    "DATABASE_URL": "postgresql://localhost/itacate_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": "itacate_dev",
    "MEDIA_DIRECTORY": str(Path(__file__).parents[1] / ".data" / "media"),
    "PUBLIC_URL": "http://localhost:8000",
    "SESSION_SECRET": "development-only-session-secret-0123456789",
    "OPERATOR_NAME": "Itacate",
    "OPERATOR_ADDRESS": "Ciudad de México",
    "OPERATOR_EMAIL": "hola@itacate.example",
    "MAX_SIGN_INS_PER_MINUTE": "1000000",
}


def apply_development_defaults() -> None:
    """Must run before the first `get_settings` call."""
    for name, value in DEVELOPMENT_DEFAULTS.items():
        os.environ[name] = os.environ.get(name) or value
