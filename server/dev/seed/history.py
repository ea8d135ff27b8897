"""The finished orders and reviews of the last weeks."""

from datetime import timedelta
from decimal import Decimal
from itertools import cycle

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalog import CATALOG
from dev.seed.orders import OrderEntry, add_order
from dev.seed.photos import add_photo
from itacate.core.clock import get_current_time
from itacate.notifications.models import Notification, NotificationType
from itacate.orders.models import Order, OrderStatus
from itacate.orders.transitions import build_status_notification
from itacate.reviews.models import Review, ReviewTargetType
from itacate.reviews.ratings import lock_review_target, update_rating
from itacate.users.models import Role

REVIEW_DELAY = timedelta(hours=1)

KITCHEN_COMMENTS_BY_SCORE: dict[int, list[str | None]] = {
    5: [
        "Sabe a la comida de mi abuela. Ya es mi pedido de cada semana.",
        "Porción muy bien servida y todo recién hecho.",
        "¡Qué sazón! Pedí para uno y terminé compartiendo con toda la oficina.",
        "Todo listo justo a la hora y muy bien empacado.",
        None,
        "De lo mejor de la colonia, y el trato es de primera.",
        "Mis hijos no dejaron nada en el plato.",
    ],
    4: [
        "Muy rico. Tardó un poquito, pero valió la pena.",
        "Buen sabor y buen precio. Repito seguro.",
        None,
        "Me gustó mucho, solo me quedé con ganas de más.",
    ],
    3: ["Estaba bien, aunque llegó tibio."],
}
CUSTOMER_COMMENTS = ["Muy amable y puntual.", "Tenía el pago listo. ¡Vuelve pronto!", None]

UNREVIEWED_ORDERS = [
    OrderEntry(
        "lucia",
        "sopes",
        OrderStatus.COMPLETED,
        timedelta(hours=22),
        quantity=2,
        cash_amount_mxn=Decimal(200),
        messages=((Role.COOK, "Ya llegué, estoy en el portón."), (Role.CUSTOMER, "¡Ahorita bajo!")),
    ),
    OrderEntry(
        "lucia",
        "paella",
        OrderStatus.DECLINED,
        timedelta(days=3),
        cancel_reason="Se me terminó el camarón, una disculpa.",
    ),
]


async def create_history(session: AsyncSession) -> None:
    now = get_current_time()
    customers = cycle(CATALOG.customers)
    customer_comments = cycle(CUSTOMER_COMMENTS)
    comments_by_score = {score: cycle(texts) for score, texts in KITCHEN_COMMENTS_BY_SCORE.items()}

    for kitchen_index, kitchen in enumerate(CATALOG.kitchens):
        for index, (score, dish) in enumerate(zip(kitchen.scores, cycle(kitchen.dishes))):
            entry = OrderEntry(
                next(customers).subject,
                dish.picture,
                OrderStatus.COMPLETED,
                age=timedelta(days=1 + index + kitchen_index, minutes=17 * index),
                quantity=1 + index % 3,
                prefers_delivery=index % 3 != 2,
            )
            order = await add_order(session, entry, now)
            comment = next(comments_by_score[score])
            review = await add_review(session, order, Role.CUSTOMER, score, comment)
            if index == 1:
                review.photo_url = await add_photo(session, order.customer_id, dish.picture)
            await add_review(session, order, Role.COOK, max(score, 4), next(customer_comments))

    for entry in UNREVIEWED_ORDERS:
        order = await add_order(session, entry, now)
        if order.status is OrderStatus.DECLINED:
            notification = build_status_notification(order, order.customer_id, order.cook_id)
            fields = {"created_at": order.updated_at, "read": True}
            session.add(Notification.model_validate(notification, update=fields))


async def add_review(
    session: AsyncSession, order: Order, author_role: Role, score: int, comment: str | None
) -> Review:
    is_by_customer = author_role is Role.CUSTOMER
    review = Review(
        order_id=order.id,
        author_id=order.customer_id if is_by_customer else order.cook_id,
        target_type=ReviewTargetType.KITCHEN if is_by_customer else ReviewTargetType.CUSTOMER,
        target_id=order.kitchen_id if is_by_customer else order.customer_id,
        emoji_score=score,
        comment=comment,
        created_at=order.updated_at + REVIEW_DELAY,
    )
    notification = Notification(
        user_id=order.cook_id if is_by_customer else order.customer_id,
        type=NotificationType.NEW_REVIEW,
        ref_id=order.id,
        role=Role.COOK if is_by_customer else Role.CUSTOMER,
        actor_id=review.author_id,
        read=True,
        created_at=review.created_at,
    )
    session.add_all([review, notification])
    target = await lock_review_target(session, review.target_type, review.target_id)
    update_rating(target, added_score=score)
    return review
