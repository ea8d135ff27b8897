from itacate.core.errors import ConflictError
from itacate.core.i18n import LocalizedText


class OrderNotReviewableError(ConflictError):
    code = "order_not_reviewable"
    user_message = LocalizedText(
        es="Solo puedes calificar un pedido completado con una cuenta activa.",
        en="You can only review a completed order with an active account.",
    )


class DuplicateReviewError(ConflictError):
    code = "already_reviewed"
    user_message = LocalizedText(
        es="Ya calificaste este pedido.", en="You have already reviewed this order."
    )


class ReviewNotEditableError(ConflictError):
    code = "review_not_editable"
    user_message = LocalizedText(
        es="Esta reseña ya no se puede editar.", en="This review can no longer be edited."
    )
