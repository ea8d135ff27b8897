from typing import ClassVar

from itacate.core.i18n import Language, LocalizedText
from itacate.core.schemas import RequestSchema


class ErrorBody(RequestSchema):
    """`message` is for the user; `detail` is technical English."""

    code: str
    message: str
    detail: str
    field_errors: dict[str, str] | None = None
    current_total_mxn: float | None = None
    portions_left: int | None = None

    def to_json_object(self) -> dict[str, object]:
        return self.model_dump(mode="json", by_alias=True, exclude_none=True)


class DomainError(Exception):
    """A refusal. Subclasses set the class variables; `values` fill `user_message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    user_message: ClassVar[LocalizedText]

    def __init__(self, detail: str, **values: object) -> None:
        super().__init__(detail)
        self.detail = detail
        self.values = values
        self.headers: dict[str, str] = {}

    def render_body(self, language: Language) -> ErrorBody:
        message = self.user_message.render(language, **self.values)
        return ErrorBody(code=self.code, message=message, detail=self.detail)


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"
    user_message = LocalizedText(
        es="Tu sesión terminó. Vuelve a entrar.", en="Your session has ended. Sign in again."
    )


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    user_message = LocalizedText(
        es="Tu cuenta no puede hacer esto.", en="Your account can't do this."
    )


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    user_message = LocalizedText(
        es="Esto ya no está disponible.", en="This is no longer available."
    )


class MethodNotAllowedError(NotFoundError):
    status_code = 405
    code = "method_not_allowed"


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    user_message = LocalizedText(
        es="Esto acaba de cambiar. Revísalo e inténtalo de nuevo.",
        en="This has just changed. Check it and try again.",
    )


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"
    user_message = LocalizedText(
        es="Lo que enviaste es demasiado grande.", en="What you sent is too large."
    )


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"
    user_message = LocalizedText(
        es="Revisa los datos e inténtalo de nuevo.", en="Check the details and try again."
    )


class InvalidFieldError(InvalidInputError):
    """A 422 whose `user_message` belongs beside the camelCase request field `field_name`."""

    def __init__(self, field_name: str, detail: str, **values: object) -> None:
        super().__init__(detail, **values)
        self.field_name = field_name

    def render_body(self, language: Language) -> ErrorBody:
        body = super().render_body(language)
        body.field_errors = {self.field_name: body.message}
        return body


class RateLimitError(DomainError):
    status_code = 429
    code = "rate_limited"
    user_message = LocalizedText(
        es="Vas muy rápido. Espera un momento e inténtalo de nuevo.",
        en="That was too fast. Wait a moment and try again.",
    )

    def __init__(self, detail: str, retry_after_seconds: int, **values: object) -> None:
        super().__init__(detail, **values)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    user_message = LocalizedText(
        es="Algo falló de nuestro lado. Inténtalo de nuevo.",
        en="Something failed on our side. Try again.",
    )


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    user_message = LocalizedText(
        es="El servicio no está disponible por ahora. Inténtalo en un momento.",
        en="The service is unavailable right now. Try again in a moment.",
    )
