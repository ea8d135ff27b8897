import re
from typing import Annotated

from pydantic import AfterValidator

from itacate.core.i18n import LocalizedText
from itacate.core.schemas import ResponseSchema
from itacate.core.validation import InvalidValueError

_INVALID_POSTAL_CODE_MESSAGE = LocalizedText(
    es="El código postal tiene 5 dígitos.", en="A postal code has 5 digits."
)


def normalize_postal_code(text: str) -> str:
    postal_code = "".join(text.split())
    if not re.fullmatch(r"[0-9]{5}", postal_code):
        raise InvalidValueError("Not a five-digit postal code", _INVALID_POSTAL_CODE_MESSAGE)
    return postal_code


PostalCode = Annotated[str, AfterValidator(normalize_postal_code)]


class PostalCodeArea(ResponseSchema):
    postal_code: str
    lat: float
    lng: float
    area_name: str
