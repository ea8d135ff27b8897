import re
import unicodedata

from itacate.core.i18n import LocalizedText
from itacate.core.validation import InvalidValueError

# Spaces, dashes, and the invisible direction marks that contact apps put in a copied number.
_SEPARATOR_CATEGORIES = {"Zs", "Pd", "Cf", "Cc"}
_SEPARATOR_CHARACTERS = "().−"
# Mexico dropped the prefixes 01, 044 and 045, and the 1 after +52, in 2019.
_PHONE_PATTERN = re.compile(r"(?:(?:\+|00)?521?|04[45]|01)?(?P<national_number>[2-9][0-9]{9})")

_INVALID_PHONE_MESSAGE = LocalizedText(
    es="Escribe un número de México de 10 dígitos.", en="Enter a 10-digit Mexican number."
)


def normalize_phone_number(text: str) -> str:
    """Returns `text` in E.164: +52 and ten digits."""
    compact_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if character not in _SEPARATOR_CHARACTERS
        and unicodedata.category(character) not in _SEPARATOR_CATEGORIES
    )
    match = _PHONE_PATTERN.fullmatch(compact_text)
    if match is None:
        raise InvalidValueError("Not a ten-digit Mexican phone number", _INVALID_PHONE_MESSAGE)
    return f"+52{match['national_number']}"
