from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from itacate.core.geo import Latitude, Longitude
from itacate.core.schemas import PhotoUrl, RequestSchema, ResponseSchema, TrimmedText
from itacate.notifications.models import NotificationType
from itacate.users.phone import normalize_phone_number

MAX_DISPLAY_NAME_LENGTH = 60

DisplayName = Annotated[str, TrimmedText(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
PhoneNumber = Annotated[str, Field(max_length=60), AfterValidator(normalize_phone_number)]


class UserProfileUpdate(RequestSchema):
    """An absent or null field is unchanged, except that a null `avatarUrl` removes the avatar."""

    display_name: DisplayName | None = None
    phone_e164: PhoneNumber | None = None
    avatar_url: PhotoUrl | None = None
    last_lat: Latitude | None = None
    last_lng: Longitude | None = None
    notification_settings: dict[NotificationType, bool] | None = Field(
        default=None, description="Whether each type is enabled. Absent types are unchanged."
    )

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.last_lat is None) != (self.last_lng is None):
            raise ValueError("lastLat and lastLng must be sent together")
        return self


class UserProfile(ResponseSchema):
    """The signed-in user's own account."""

    id: UUID
    display_name: str | None
    phone_e164: str | None
    avatar_url: str | None
    avatar_thumbnail_url: str | None
    is_cook: bool
    kitchen_id: UUID | None
    last_lat: float | None
    last_lng: float | None
    rating_avg: float | None
    rating_count: int
    notification_settings: dict[NotificationType, bool]
    created_at: datetime
