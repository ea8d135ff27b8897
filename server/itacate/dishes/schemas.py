from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from itacate.core.i18n import LocalizedText
from itacate.core.money import Money, Price
from itacate.core.schemas import PhotoUrl, RequestSchema, ResponseSchema, TrimmedText
from itacate.core.search import fold_text
from itacate.core.validation import InvalidValueError

MAX_PORTION_COUNT = 500

ItemT = TypeVar("ItemT")

_REPEATED_NAME = LocalizedText(es="Hay nombres repetidos.", en="Some names are repeated.")


class Allergen(StrEnum):
    GLUTEN = "gluten"
    DAIRY = "dairy"
    EGG = "egg"
    PEANUTS = "peanuts"
    NUTS = "nuts"
    SOY = "soy"
    SESAME = "sesame"
    FISH = "fish"
    SHELLFISH = "shellfish"


class DishStatus(StrEnum):
    AVAILABLE = "available"
    SOLD_OUT = "sold_out"
    NOT_TODAY = "not_today"


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


def require_distinct_names(names: list[str]) -> list[str]:
    if len({fold_text(name) for name in names}) < len(names):
        raise InvalidValueError("Names must differ by more than case or accents", _REPEATED_NAME)
    return names


ChoiceText = Annotated[str, TrimmedText(min_length=1, max_length=40)]


class ChoiceGroupInput(RequestSchema):
    name: ChoiceText
    options: Annotated[
        list[ChoiceText], Field(min_length=2, max_length=8), AfterValidator(require_distinct_names)
    ]
    default_option: ChoiceText

    @model_validator(mode="after")
    def validate_default_option(self) -> Self:
        if self.default_option not in self.options:
            raise ValueError("defaultOption must be one of options")
        return self


def require_distinct_groups(groups: list[ChoiceGroupInput]) -> list[ChoiceGroupInput]:
    require_distinct_names([group.name for group in groups])
    return groups


Title = Annotated[str, TrimmedText(min_length=1, max_length=80)]
Description = Annotated[str, TrimmedText(max_length=500)]
PhotoUrls = Annotated[list[PhotoUrl], Field(max_length=5), AfterValidator(remove_duplicates)]
ChoiceGroups = Annotated[
    list[ChoiceGroupInput], Field(max_length=3), AfterValidator(require_distinct_groups)
]
Allergens = Annotated[
    list[Allergen], Field(max_length=len(Allergen)), AfterValidator(remove_duplicates)
]
SpiceLevel = Annotated[int, Field(ge=0, le=3)]
PortionCount = Annotated[int, Field(ge=0, le=MAX_PORTION_COUNT)]


class DishCreate(RequestSchema):
    title: Title
    description: Description = ""
    price_mxn: Price
    photo_urls: PhotoUrls = Field(default_factory=list)
    choice_groups: ChoiceGroups = Field(default_factory=list)
    allergens: Allergens = Field(default_factory=list)
    is_vegetarian: bool = False
    spice_level: SpiceLevel = 0
    portions_left: PortionCount | None = Field(
        default=None, description="A positive count also publishes the dish for today."
    )


class DishUpdate(RequestSchema):
    """An omitted or null field keeps its stored value."""

    title: Title | None = None
    description: Description | None = None
    price_mxn: Price | None = None
    photo_urls: PhotoUrls | None = None
    choice_groups: ChoiceGroups | None = None
    allergens: Allergens | None = None
    is_vegetarian: bool | None = None
    spice_level: SpiceLevel | None = None


class AvailabilityUpdate(RequestSchema):
    portions_left: PortionCount = Field(description="0 marks the dish sold out.")


class PortionAdjustment(RequestSchema):
    portion_delta: int = Field(ge=-MAX_PORTION_COUNT, le=MAX_PORTION_COUNT)


class ChoiceGroup(ResponseSchema):
    name: str
    options: list[str]
    default_option: str


class MenuDish(ResponseSchema):
    id: UUID
    kitchen_id: UUID
    title: str
    description: str
    price_mxn: Money
    photo_urls: list[str]
    thumbnail_url: str | None
    choice_groups: list[ChoiceGroup]
    allergens: list[Allergen]
    is_vegetarian: bool
    spice_level: int
    status: DishStatus
    is_available: bool = Field(description="True when `status` is `available`.")
    available_date: date | None
    portions_left: int = Field(description="0 unless `status` is `available`.")
    initial_portion_count: int = Field(
        description="The count published on `availableDate`; the larger one after a sell-out."
    )
    is_hidden: bool = Field(description="Hidden by an operator; only its cook still sees it.")
    created_at: datetime
