from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import model_validator

from itacate.core.geo import Latitude, Longitude
from itacate.core.schemas import AddressDetails, RequestSchema, ResponseSchema, TrimmedText

AddressLabel = Annotated[str, TrimmedText(min_length=1, max_length=40)]


class SavedAddressCreate(RequestSchema):
    label: AddressLabel
    lat: Latitude
    lng: Longitude
    address_details: AddressDetails | None = None


class SavedAddressUpdate(RequestSchema):
    """An absent or null field is unchanged, except that a null `addressDetails` clears them."""

    label: AddressLabel | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    address_details: AddressDetails | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be sent together")
        return self


class SavedAddressDetail(ResponseSchema):
    id: UUID
    label: str
    lat: float
    lng: float
    address_details: str | None
    last_used_at: datetime
