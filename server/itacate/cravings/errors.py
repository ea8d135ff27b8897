from itacate.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from itacate.core.i18n import LocalizedText


class PastTimeError(InvalidFieldError):
    code = "past_time"
    user_message = LocalizedText(
        es="Esa hora ya pasó. Elige una más tarde.", en="That time has passed. Pick a later one."
    )


class TooManyOpenCravingsError(ConflictError):
    code = "too_many_open_cravings"
    user_message = LocalizedText(
        es="Ya tienes {limit} antojos abiertos. Cancela uno para publicar otro.",
        en="You already have {limit} open cravings. Cancel one to post another.",
    )


class CravingClosedError(ConflictError):
    code = "craving_closed"
    user_message = LocalizedText(
        es="Este antojo ya no está abierto.", en="This craving is no longer open."
    )


class OwnCravingError(ForbiddenError):
    code = "own_craving"
    user_message = LocalizedText(
        es="No puedes hacerle una propuesta a tu propio antojo.",
        en="You can't send a proposal to your own craving.",
    )


class CravingOutOfRangeError(ForbiddenError):
    code = "craving_out_of_range"
    user_message = LocalizedText(
        es="Este antojo queda a más de 1 km de tu cocina.",
        en="This craving is more than 1 km from your kitchen.",
    )


class KitchenPausedError(ConflictError):
    code = "kitchen_paused"
    user_message = LocalizedText(
        es="Tu cocina está en pausa. Actívala para mandar propuestas.",
        en="Your kitchen is paused. Resume it to send proposals.",
    )


class DuplicateProposalError(ConflictError):
    code = "duplicate_proposal"
    user_message = LocalizedText(
        es="Ya mandaste una propuesta. Retírala si quieres mandar otra.",
        en="You already sent a proposal. Withdraw it to send another.",
    )


class ProposalClosedError(ConflictError):
    code = "proposal_closed"
    user_message = LocalizedText(
        es="Esta propuesta ya no está en pie.", en="This proposal is no longer pending."
    )
