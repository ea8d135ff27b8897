from itacate.core.errors import ConflictError, ErrorBody, InvalidFieldError, NotFoundError
from itacate.core.i18n import Language, LocalizedText


class DishNotFoundError(NotFoundError):
    code = "dish_not_found"
    user_message = LocalizedText(
        es="Este platillo ya no está disponible.", en="This dish is no longer available."
    )


class DishLimitError(ConflictError):
    code = "dish_limit"
    user_message = LocalizedText(
        es="Ya tienes {max_count} platillos. Elimina uno para agregar otro.",
        en="You already have {max_count} dishes. Delete one to add another.",
    )


class DishHiddenError(ConflictError):
    code = "dish_hidden"
    user_message = LocalizedText(
        es="Ocultamos este platillo por un reporte, así que no se puede publicar.",
        en="We hid this dish after a report, so it can't be published.",
    )


class DishNotPublishedError(ConflictError):
    code = "dish_not_published"
    user_message = LocalizedText(
        es="Primero publica este platillo para hoy.", en="Publish this dish for today first."
    )


class PortionCountError(ConflictError):
    """A conflict whose body reports the dish's current `portions_left`."""

    def __init__(self, detail: str, *, portions_left: int) -> None:
        super().__init__(detail, portions_left=portions_left)
        self.portions_left = portions_left

    def render_body(self, language: Language) -> ErrorBody:
        body = super().render_body(language)
        body.portions_left = self.portions_left
        return body


class PortionsChangedError(PortionCountError):
    code = "portions_changed"
    user_message = LocalizedText(
        es="Las porciones cambiaron. Disponibles ahora: {portions_left}.",
        en="The portions have changed. Available now: {portions_left}.",
    )


class PortionLimitError(InvalidFieldError):
    code = "portion_limit"
    user_message = LocalizedText(
        es="El máximo es {max_count} porciones.", en="The maximum is {max_count} portions."
    )
