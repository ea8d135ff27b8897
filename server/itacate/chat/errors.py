from itacate.core.errors import ConflictError
from itacate.core.i18n import LocalizedText


class ChatLockedError(ConflictError):
    code = "chat_locked"
    user_message = LocalizedText(
        es="El chat de este pedido está cerrado.", en="This order's chat is closed."
    )


class ClientIdReusedError(ConflictError):
    code = "client_id_reused"
