from decimal import Decimal

from itacate.core.errors import ConflictError, ErrorBody, ForbiddenError, InvalidFieldError
from itacate.core.i18n import Language, LocalizedText
from itacate.core.money import format_money
from itacate.dishes.errors import PortionCountError


class OwnKitchenOrderError(ForbiddenError):
    code = "own_kitchen"
    user_message = LocalizedText(
        es="No puedes pedirle a tu propia cocina.", en="You can't order from your own kitchen."
    )


class DishUnavailableError(ConflictError):
    code = "dish_unavailable"
    user_message = LocalizedText(
        es="Este platillo ya no está disponible hoy.", en="This dish is no longer available today."
    )


class NotEnoughPortionsError(PortionCountError):
    code = "not_enough_portions"
    user_message = LocalizedText(
        es="Ya no alcanzan las porciones. Disponibles: {portions_left}.",
        en="There aren't enough portions. Available: {portions_left}.",
    )

    def __init__(self, quantity: int, portions_left: int) -> None:
        detail = f"quantity={quantity} exceeds portionsLeft={portions_left}"
        super().__init__(detail, portions_left=portions_left)


class SoldOutError(NotEnoughPortionsError):
    code = "sold_out"
    user_message = LocalizedText(es="Este platillo se agotó.", en="This dish has sold out.")


class TotalChangedError(ConflictError):
    code = "total_changed"
    user_message = LocalizedText(
        es="El precio cambió. Ahora el total es {total}.",
        en="The price has changed. The total is now {total}.",
    )

    def __init__(self, expected_total_mxn: Decimal, total_mxn: Decimal) -> None:
        detail = f"expectedTotalMxn={expected_total_mxn} differs from totalMxn={total_mxn}"
        super().__init__(detail, total=format_money(total_mxn))
        self.total_mxn = total_mxn

    def render_body(self, language: Language) -> ErrorBody:
        body = super().render_body(language)
        body.current_total_mxn = float(self.total_mxn)
        return body


class TooManyRequestedOrdersError(ConflictError):
    code = "too_many_requested_orders"
    user_message = LocalizedText(
        es="Ya tienes {limit} pedidos sin respuesta. Espera a que contesten o cancela uno.",
        en="You already have {limit} unanswered orders. Wait for an answer or cancel one.",
    )


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"
    user_message = LocalizedText(
        es="Este pedido ya cambió de estado.", en="This order's status has already changed."
    )


class DeliveryNotOfferedError(InvalidFieldError):
    code = "delivery_not_offered"
    user_message = LocalizedText(
        es="Esta cocina no entrega a domicilio.", en="This kitchen doesn't deliver."
    )


class MissingDestinationError(InvalidFieldError):
    code = "missing_destination"
    user_message = LocalizedText(
        es="Marca en el mapa dónde te lo llevan.", en="Mark the delivery spot on the map."
    )


class OutsideDeliveryRadiusError(InvalidFieldError):
    code = "outside_delivery_radius"
    user_message = LocalizedText(
        es="Esta cocina entrega hasta {radius_km:g} km. Puedes pasar a recogerlo.",
        en="This kitchen delivers within {radius_km:g} km. You can pick it up.",
    )


class UnknownChoiceError(InvalidFieldError):
    code = "unknown_choice"
    user_message = LocalizedText(
        es="Las opciones de este platillo cambiaron. Vuelve a elegir.",
        en="This dish's choices have changed. Choose again.",
    )


class OutsideServingHoursError(InvalidFieldError):
    code = "outside_serving_hours"
    user_message = LocalizedText(
        es="Elige una hora que no haya pasado, dentro del horario de la cocina.",
        en="Pick a time that hasn't passed, within the kitchen's hours.",
    )


class InsufficientCashError(InvalidFieldError):
    code = "insufficient_cash"
    user_message = LocalizedText(
        es="Con eso no alcanza: el total es {total}.", en="That isn't enough: the total is {total}."
    )


class MissingCancelReasonError(InvalidFieldError):
    code = "missing_cancel_reason"
    user_message = LocalizedText(es="Cuéntale por qué cancelas.", en="Say why you're cancelling.")
