import asyncio
from collections import defaultdict
from uuid import uuid4

import socketio

# On a saturated machine a server process can take more than a minute to start.
WAIT_TIMEOUT_SECONDS = 240


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.02)


class SocketClient:
    """A Socket.IO client that records the payloads it receives, by event name."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = defaultdict(list)
        self.client.on("*", lambda name, payload: self.events[name].append(payload))
        self.client.on("connect_error", self.events["connect_error"].append)

    @property
    def is_connected(self):
        return self.client.connected

    @property
    def message_bodies(self):
        return [message["body"] for message in self.events["chat:message"]]

    async def connect(self, url, wait_timeout=WAIT_TIMEOUT_SECONDS, **options):
        await self.client.connect(
            url, transports=["websocket"], wait_timeout=wait_timeout, **options
        )

    async def join_chat(self, order):
        return await self.client.call("chat:join", {"orderId": str(order.id)})

    async def send_message(self, order, body="Hola", client_id=None):
        payload = {"orderId": str(order.id), "body": body, "clientId": client_id or uuid4().hex}
        return await self.client.call("chat:send", payload)
