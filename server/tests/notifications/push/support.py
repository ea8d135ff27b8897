import asyncio
import json
from collections import deque
from dataclasses import dataclass, field
from datetime import timedelta

import h2.config
import h2.connection
import h2.events
from cryptography.hazmat.primitives import serialization

from itacate.notifications.push.base import AndroidChannel, PushMessage


def build_push_message(**overrides):
    defaults = {
        "platform": "ios",
        "token": "a1b2c3",
        "title": "Nuevo pedido",
        "body": "2 × Mole",
        "data": {"type": "order_status", "refId": "42"},
        "android_channel": AndroidChannel.NEW_ORDERS,
        "collapse_id": "order_status:42",
        "time_to_live": timedelta(hours=1),
    }
    return PushMessage(**defaults | overrides)


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@dataclass
class RecordedRequest:
    headers: dict
    body: bytes = b""


@dataclass
class MockApnsGateway:
    """A cleartext HTTP/2 server. It answers with `responses` in order, then with 200."""

    responses: deque = field(default_factory=deque)
    requests: list = field(default_factory=list)
    connection_count: int = 0
    is_dropping_connections: bool = False

    async def handle_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter):
        self.connection_count += 1
        config = h2.config.H2Configuration(client_side=False, header_encoding="utf-8")
        connection = h2.connection.H2Connection(config)
        connection.initiate_connection()
        requests_by_stream = {}
        while not self.is_dropping_connections and (data := await reader.read(65536)):
            for event in connection.receive_data(data):
                if isinstance(event, h2.events.RequestReceived):
                    requests_by_stream[event.stream_id] = RecordedRequest(dict(event.headers))
                elif isinstance(event, h2.events.DataReceived):
                    requests_by_stream[event.stream_id].body += event.data
                elif isinstance(event, h2.events.StreamEnded):
                    self.requests.append(requests_by_stream.pop(event.stream_id))
                    self.send_response(connection, event.stream_id)
            writer.write(connection.data_to_send())
        writer.close()

    def send_response(self, connection, stream_id):
        status, body = self.responses.popleft() if self.responses else (200, "")
        content = body if isinstance(body, str) else json.dumps(body)
        connection.send_headers(stream_id, [(":status", str(status))])
        connection.send_data(stream_id, content.encode(), end_stream=True)
