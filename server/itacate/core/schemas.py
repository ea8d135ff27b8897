import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

from annotated_types import GroupedMetadata
from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise ValueError("Text contains a NUL character, which PostgreSQL cannot store")
    return unicodedata.normalize("NFC", value).strip()


@dataclass(frozen=True)
class TrimmedText(GroupedMetadata):
    """`Annotated` metadata for users' text: trims it, composes accents and counts code points."""

    max_length: int
    min_length: int = 0

    def __iter__(self) -> Iterator[object]:
        yield StringConstraints(min_length=self.min_length, max_length=self.max_length)
        yield BeforeValidator(normalize_text)


AddressDetails = Annotated[str, TrimmedText(max_length=200)]
PhotoUrl = Annotated[str, TrimmedText(min_length=1, max_length=200)]

# The bounds keep time zone conversion and deadline arithmetic inside the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
