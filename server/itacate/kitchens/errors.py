from itacate.core.errors import ForbiddenError, InvalidFieldError, NotFoundError, RateLimitError
from itacate.core.i18n import LocalizedText


class KitchenNotFoundError(NotFoundError):
    code = "kitchen_not_found"
    user_message = LocalizedText(
        es="No encontramos esta cocina.", en="We couldn't find this kitchen."
    )


class KitchenRequiredError(ForbiddenError):
    code = "kitchen_required"
    user_message = LocalizedText(es="Primero abre tu cocina.", en="Set up your kitchen first.")


class PinChangeLimitError(RateLimitError):
    code = "pin_change_limit"
    user_message = LocalizedText(
        es="Solo puedes mover tu cocina {max_count} veces en 24 horas. Inténtalo más tarde.",
        en="You can only move your kitchen {max_count} times in 24 hours. Try again later.",
    )


class InvalidServingHoursError(InvalidFieldError):
    code = "invalid_serving_hours"
    user_message = LocalizedText(
        es="Elige a qué hora abres y una hora de cierre más tarde, el mismo día.",
        en="Choose an opening time and a later closing time on the same day.",
    )
