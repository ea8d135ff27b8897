from typing import NamedTuple

from pydantic import ValidationError

from itacate.core.errors import DomainError, InvalidInputError
from itacate.core.failures import report_failure
from itacate.core.i18n import Language
from itacate.core.validation import render_validation_body


class Refusal(NamedTuple):
    """The HTTP status and error body with which a route would answer the same error."""

    status: int
    error_body: dict[str, object]


def render_refusal(error: Exception, language: Language) -> Refusal:
    if isinstance(error, ValidationError):
        body = render_validation_body(error.errors(), language)
        return Refusal(InvalidInputError.status_code, body.to_json_object())
    if not isinstance(error, DomainError):
        error = report_failure(error)
    return Refusal(error.status_code, error.render_body(language).to_json_object())
