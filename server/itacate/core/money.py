from decimal import Decimal
from typing import Annotated

from pydantic import Field, PlainSerializer, WithJsonSchema

MAX_PRICE_MXN = 5000
MAX_TOTAL_MXN = 1_000_000

_AS_JSON_NUMBER = PlainSerializer(float, return_type=float, when_used="json")

Money = Annotated[Decimal, _AS_JSON_NUMBER, WithJsonSchema({"type": "number"})]
Price = Annotated[
    Decimal,
    Field(gt=0, le=MAX_PRICE_MXN, decimal_places=2),
    _AS_JSON_NUMBER,
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_PRICE_MXN}),
]
DeliveryCost = Annotated[
    Decimal,
    Field(ge=0, le=MAX_PRICE_MXN, decimal_places=2),
    _AS_JSON_NUMBER,
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_PRICE_MXN}),
]
Total = Annotated[
    Decimal,
    Field(gt=0, le=MAX_TOTAL_MXN, decimal_places=2),
    _AS_JSON_NUMBER,
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_TOTAL_MXN}),
]


def format_money(amount_mxn: Decimal) -> str:
    return f"${amount_mxn:,.2f}".removesuffix(".00")
