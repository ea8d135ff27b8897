"""Translation of Pydantic's validation errors into the API's error body."""

from collections.abc import Mapping, Sequence
from typing import Any

from itacate.core.errors import ErrorBody, InvalidInputError
from itacate.core.i18n import Language, LocalizedText

MAX_REPORTED_ERROR_COUNT = 20

_REQUIRED = LocalizedText(es="Falta este dato.", en="This is required.")
_INVALID = LocalizedText(es="Este dato no es válido.", en="This isn't valid.")
_MESSAGES_BY_ERROR_TYPE = {
    "missing": _REQUIRED,
    "string_too_short": LocalizedText(
        es="Escribe al menos {min_length} caracteres.", en="Write at least {min_length} characters."
    ),
    "string_too_long": LocalizedText(
        es="Usa {max_length} caracteres o menos.", en="Use {max_length} characters or fewer."
    ),
    "too_short": LocalizedText(es="Agrega al menos {min_length}.", en="Add at least {min_length}."),
    "too_long": LocalizedText(es="El máximo es {max_length}.", en="The maximum is {max_length}."),
    "greater_than": LocalizedText(es="Debe ser mayor que {gt}.", en="It must be more than {gt}."),
    "greater_than_equal": LocalizedText(es="El mínimo es {ge}.", en="The minimum is {ge}."),
    "less_than_equal": LocalizedText(es="El máximo es {le}.", en="The maximum is {le}."),
    "decimal_max_places": LocalizedText(
        es="Usa {decimal_places} decimales o menos.", en="Use {decimal_places} decimals or fewer."
    ),
    "timezone_aware": LocalizedText(
        es="A la hora le falta su zona horaria.", en="The time has no time zone."
    ),
}


class InvalidValueError(ValueError):
    """Raised by a Pydantic validator that has its own message for the user."""

    def __init__(self, detail: str, user_message: LocalizedText) -> None:
        super().__init__(detail)
        self.user_message = user_message


def render_field_message(error: Mapping[str, Any], language: Language) -> str:
    context = error.get("ctx", {})
    if isinstance(cause := context.get("error"), InvalidValueError):
        return cause.user_message.render(language)
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return _REQUIRED.render(language)
    return _MESSAGES_BY_ERROR_TYPE.get(error["type"], _INVALID).render(language, **context)


def get_field_name(error: Mapping[str, Any]) -> str:
    """Drops the request part that FastAPI puts first: ("body", "priceMxn") gives "priceMxn"."""
    path = [str(segment) for segment in error["loc"]]
    if len(path) > 1 and path[0] in {"body", "query", "path", "header"}:
        path = path[1:]
    return ".".join(path)


def render_validation_body(errors: Sequence[Mapping[str, Any]], language: Language) -> ErrorBody:
    reported_errors = errors[:MAX_REPORTED_ERROR_COUNT]
    detail = "; ".join(f"{get_field_name(error)}: {error['msg']}" for error in reported_errors)
    body = InvalidInputError(detail).render_body(language)
    body.field_errors = {
        get_field_name(error): render_field_message(error, language) for error in reported_errors
    }
    return body
