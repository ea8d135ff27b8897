from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from itacate.core.clock import get_current_time
from itacate.core.i18n import Language
from itacate.core.tables import Record, create_enum_type


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class AuthSession(Record, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    language: Language = Field(default=Language.SPANISH, sa_type=create_enum_type(Language))
    last_used_at: datetime = Field(default_factory=get_current_time, index=True)
    push_token: str | None = Field(default=None, unique=True)
    push_platform: PushPlatform | None = Field(default=None, sa_type=create_enum_type(PushPlatform))
    push_registered_at: datetime | None = None


class AppleRefreshToken(Record, table=True):
    """Kept only to revoke it with Apple; `revoke_at` is set when the account is deleted."""

    __tablename__ = "apple_refresh_tokens"

    user_id: UUID = Field(foreign_key="users.id", index=True)
    client_id: str
    refresh_token: str
    revoke_at: datetime | None = Field(default=None, index=True)
