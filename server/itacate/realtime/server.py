import asyncio
from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from functools import partial
from typing import Any

import socketio
from sqlalchemy import ARRAY, Uuid, any_, literal
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.models import AuthSession
from itacate.auth.sessions import SESSION_IDLE_TIMEOUT, Caller, authenticate_token
from itacate.chat import service as chat_service
from itacate.chat.queries import get_chat
from itacate.chat.schemas import ChatJoin, ChatSend
from itacate.core.clock import get_current_time
from itacate.core.errors import UnauthorizedError
from itacate.core.events import (
    commit_and_publish_events,
    get_chat_room,
    get_session_room,
    get_user_room,
)
from itacate.core.failures import report_failure
from itacate.core.i18n import Language, parse_accept_language
from itacate.core.runtime import Runtime
from itacate.core.settings import get_settings
from itacate.realtime.errors import render_refusal

MAX_MESSAGE_BYTES = 16 * 1024
SESSION_CHECK_INTERVAL_SECONDS = 15

JsonObject = dict[str, Any]
EventHandler = Callable[[AsyncSession, Caller, str, object], Awaitable[JsonObject]]


@dataclass(frozen=True, slots=True)
class Connection:
    token: str
    caller: Caller


class SocketServer:
    """Authenticates sockets and handles their events. Each API process has one."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.connections: dict[str, Connection] = {}
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=runtime.socket_manager,
            transports=["websocket"],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # Sockets authenticate with a bearer token, never a cookie, so Origin proves nothing.
            cors_allowed_origins=[],
        )
        self.server.on("connect", self.handle_connect)
        self.server.on("disconnect", self.handle_disconnect)
        self.server.on("chat:join", partial(self.acknowledge_event, self.join_chat))
        self.server.on("chat:send", partial(self.acknowledge_event, self.send_chat_message))
        self.asgi_app = socketio.ASGIApp(self.server, socketio_path=None)

    async def handle_connect(self, socket_id: str, environ: JsonObject, auth: object) -> None:
        auth_fields = auth if isinstance(auth, Mapping) else {}
        try:
            token = get_handshake_token(environ, auth_fields)
            async with self.runtime.open_session() as session:
                caller = await authenticate_token(session, token)
        except Exception as error:
            language = parse_accept_language(str(auth_fields.get("language")))
            error_body = render_refusal(error, language).error_body
            refusal = socketio.exceptions.ConnectionRefusedError(error_body["code"], error_body)
            raise refusal from error
        self.connections[socket_id] = Connection(token, caller)
        await self.server.enter_room(socket_id, get_user_room(caller.user_id))
        await self.server.enter_room(socket_id, get_session_room(caller.auth_session_id))

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self.connections.pop(socket_id, None)

    async def acknowledge_event(
        self, handler: EventHandler, socket_id: str, payload: object = None, *_: object
    ) -> JsonObject:
        """Authenticates every event again, since a revocation can be lost while Redis is down."""
        language = Language.SPANISH
        try:
            connection = self.connections.get(socket_id)
            if connection is None:
                raise UnauthorizedError(f"Socket {socket_id} is disconnected")
            language = connection.caller.language
            await self.runtime.rate_limiter.enforce_limit(
                "write", str(connection.caller.user_id), get_settings().max_writes_per_minute
            )
            async with self.runtime.open_session() as session:
                caller = await authenticate_token(session, connection.token)
                language = caller.language
                return {"ok": True, **await handler(session, caller, socket_id, payload)}
        except Exception as error:
            refusal = render_refusal(error, language)
            return {"ok": False, "status": refusal.status, "error": refusal.error_body}

    async def join_chat(
        self, session: AsyncSession, caller: Caller, socket_id: str, payload: object
    ) -> JsonObject:
        request = ChatJoin.model_validate(payload)
        chat_service.require_open_chat(await get_chat(session, request.order_id, caller.user_id))
        await self.server.enter_room(socket_id, get_chat_room(request.order_id))
        return {}

    async def send_chat_message(
        self, session: AsyncSession, caller: Caller, _socket_id: str, payload: object
    ) -> JsonObject:
        request = ChatSend.model_validate(payload)
        message = await chat_service.send_message(session, caller.user_id, request)
        await commit_and_publish_events(session)
        return {"chatMessage": message.model_dump(mode="json")}

    async def monitor_sessions(self) -> None:
        """Covers expiry, and revocations that did not reach this process through Redis."""
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            try:
                await self.disconnect_ended_sessions()
            except Exception as error:
                report_failure(error)

    async def disconnect_ended_sessions(self) -> None:
        session_ids_by_socket = {
            socket_id: connection.caller.auth_session_id
            for socket_id, connection in self.connections.items()
        }
        if not session_ids_by_socket:
            return
        async with self.runtime.open_session() as session:
            result = await session.exec(
                select(AuthSession.id).where(
                    col(AuthSession.id)
                    == any_(literal(list(session_ids_by_socket.values()), ARRAY(Uuid))),
                    AuthSession.last_used_at >= get_current_time() - SESSION_IDLE_TIMEOUT,
                )
            )
            active_session_ids = set(result)
        for socket_id, auth_session_id in session_ids_by_socket.items():
            if auth_session_id not in active_session_ids:
                await self.server.disconnect(socket_id, ignore_queue=True)


def get_handshake_token(environ: JsonObject, auth_fields: Mapping[str, object]) -> str:
    scheme, _, header_token = environ.get("HTTP_AUTHORIZATION", "").partition(" ")
    token = header_token if scheme.lower() == "bearer" else auth_fields.get("token")
    if not isinstance(token, str):
        raise UnauthorizedError("The handshake has no Authorization header and no auth.token")
    return token
