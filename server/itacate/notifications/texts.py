"""Notification copy. Pushes reuse it, so it holds no message body, address or phone number."""

from dataclasses import dataclass

from itacate.core.i18n import LocalizedText
from itacate.notifications.models import NewNotification, NotificationType
from itacate.orders.models import OrderStatus
from itacate.users.models import Role


@dataclass(frozen=True)
class Template:
    """The placeholders are `actor` (a person or kitchen) and `order` (one of the order labels)."""

    title: LocalizedText
    body: LocalizedText


def _build_template(*, es: tuple[str, str], en: tuple[str, str]) -> Template:
    return Template(LocalizedText(es=es[0], en=en[0]), LocalizedText(es=es[1], en=en[1]))


UNKNOWN_ACTOR = LocalizedText(es="Alguien", en="Someone")
MULTIPLE_PORTIONS_LABEL = LocalizedText(
    es="{title} ({quantity} porciones)", en="{title} ({quantity} portions)"
)
# A craving order's title is the customer's free text, which can contain an address.
CRAVING_ORDER_LABEL = LocalizedText(es="el antojo {reference}", en="craving {reference}")
UNKNOWN_ORDER_LABEL = LocalizedText(es="el pedido", en="the order")

_TEMPLATES_BY_TYPE = {
    NotificationType.NEW_CRAVING_NEARBY: _build_template(
        es=(
            "Hay un antojo cerca de ti",
            "A alguien de la colonia se le antojó algo. ¿Te animas?",
        ),
        en=("New craving nearby", "A neighbour within 1 km is hungry. Send a proposal."),
    ),
    NotificationType.NEW_PROPOSAL: _build_template(
        es=("Te llegó una propuesta", "{actor} quiere cocinar tu antojo."),
        en=("New proposal", "{actor} wants to cook your craving."),
    ),
    NotificationType.PROPOSAL_ACCEPTED: _build_template(
        es=("¡Aceptaron tu propuesta!", "{actor} eligió tu cocina. Ya puedes empezar."),
        en=("Proposal accepted!", "{actor} chose your kitchen. You can start cooking."),
    ),
    NotificationType.NEW_MESSAGE: _build_template(
        es=("Te llegó un mensaje", "{actor} te escribió sobre el pedido."),
        en=("New message", "{actor} wrote to you about the order."),
    ),
    NotificationType.NEW_REVIEW: _build_template(
        es=("Tienes una reseña nueva", "{actor} contó cómo le fue con {order}."),
        en=("New review", "{actor} left a review for {order}."),
    ),
    NotificationType.MENU_PUBLISHED: _build_template(
        es=("Ya hay menú de hoy", "{actor} acaba de publicar lo que cocinó."),
        en=("Today's menu is up", "{actor} has just published today's dishes."),
    ),
}

_TEMPLATES_BY_ORDER_STATUS = {
    OrderStatus.REQUESTED: _build_template(
        es=("¡Nuevo pedido!", "{actor} te pidió {order}."),
        en=("New order!", "{actor} ordered {order}."),
    ),
    OrderStatus.ACCEPTED: _build_template(
        es=("¡Aceptaron tu pedido!", "{actor} te va a preparar {order}."),
        en=("Order accepted!", "{actor} will make {order} for you."),
    ),
    OrderStatus.PREPARING: _build_template(
        es=("Ya está en la lumbre", "{actor} está preparando {order}."),
        en=("Now cooking", "{actor} is preparing {order}."),
    ),
    OrderStatus.ON_THE_WAY: _build_template(
        es=("Tu pedido va en camino", "{actor} ya salió con {order}."),
        en=("Your order is on the way", "{actor} has set off with {order}."),
    ),
    OrderStatus.READY_FOR_PICKUP: _build_template(
        es=("Ya puedes pasar por tu pedido", "{actor} te espera con {order}."),
        en=("Ready for pickup", "{actor} is waiting for you with {order}."),
    ),
    OrderStatus.COMPLETED: _build_template(
        es=("Pedido entregado", "Cuéntanos cómo te fue con {order}."),
        en=("Order completed", "Tell us how it went with {order}."),
    ),
    OrderStatus.CANCELLED: _build_template(
        es=("Pedido cancelado", "{actor} canceló {order}."),
        en=("Order cancelled", "{actor} cancelled {order}."),
    ),
    OrderStatus.DECLINED: _build_template(
        es=("No pudieron tomar tu pedido", "{actor} no puede preparar {order} esta vez."),
        en=("Order declined", "{actor} can't make {order} this time."),
    ),
}

_ORDER_REMINDER = _build_template(
    es=("Un pedido sigue esperando", "Acepta o rechaza {order} antes de que se cancele."),
    en=("An order is still waiting", "Accept or decline {order} before it is cancelled."),
)

# An order_status notification without a status: the order continues unchanged.
_COUNTERPART_DELETED = _build_template(
    es=("La otra persona cerró su cuenta", "El pedido sigue en pie: {order}."),
    en=("The other person closed their account", "The order still stands: {order}."),
)

_SERVER_CANCELLATION_BY_ROLE = {
    Role.CUSTOMER: _build_template(
        es=("Pedido cancelado", "Se canceló {order}. Mira qué más hay cerca."),
        en=("Order cancelled", "We cancelled {order}. See what else is cooking nearby."),
    ),
    Role.COOK: _build_template(
        es=("Pedido cancelado", "Se canceló {order}. Ya no lo prepares."),
        en=("Order cancelled", "We cancelled {order}. There's no need to prepare it."),
    ),
}


def get_template(notification: NewNotification) -> Template:
    if notification.is_reminder:
        return _ORDER_REMINDER
    if notification.type != NotificationType.ORDER_STATUS:
        return _TEMPLATES_BY_TYPE[notification.type]
    if notification.order_status is None:
        return _COUNTERPART_DELETED
    if notification.order_status == OrderStatus.CANCELLED and notification.actor_id is None:
        return _SERVER_CANCELLATION_BY_ROLE[notification.role]
    return _TEMPLATES_BY_ORDER_STATUS[notification.order_status]
