import pytest

from itacate.core.validation import InvalidValueError
from itacate.users.phone import normalize_phone_number


@pytest.mark.parametrize(
    "text",
    [
        "5512345678",
        " (55) 1234-5678 ",
        "55.1234.5678",
        "+52 55 1234 5678",
        "52 55 1234 5678",
        "+52 1 55 1234 5678",
        "5215512345678",
        "0052 55 1234 5678",
        "044 55 1234 5678",
        "045 55 1234 5678",
        "01 55 1234 5678",
        "\u202a+52\u00a055\u00a01234\u20115678\u202c",
    ],
)
def test_normalizes_typed_and_pasted_forms(text):
    assert normalize_phone_number(text) == "+525512345678"


def test_keeps_national_number_that_starts_with_country_code():
    assert normalize_phone_number("5212345678") == "+525212345678"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "551234567",
        "55123456789",
        "+52 55123456",
        "+1 415 555 0100",
        "0512345678",
        "55 1234 567a",
    ],
)
def test_rejects_invalid_number(text):
    with pytest.raises(InvalidValueError):
        normalize_phone_number(text)
