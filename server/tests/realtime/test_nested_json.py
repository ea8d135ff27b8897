"""Deeply nested JSON within the size limit, as raw frames: a Socket.IO client cannot encode it."""

import json

import pytest
from aiohttp import ClientSession, WSMsgType

from itacate.auth.tokens import issue_session_token
from itacate.realtime.server import MAX_MESSAGE_BYTES
from tests.support.processes import find_free_port, is_listening, run_module
from tests.support.sockets import wait_until

PRIVATE_TEXT = "Toca el timbre azul"
# Every supported Python decodes this depth, so the value reaches the handlers.
DECODABLE_DEPTH = 500
# Whether `json.loads` raises RecursionError at this depth depends on the Python version.
MAX_DEPTH = (MAX_MESSAGE_BYTES - 1024) // 2

# The Engine.IO and Socket.IO packet types that start a frame. "1" after them is the event's ID.
MESSAGE = "4"
CONNECT = "40"
CONNECT_ERROR = "44"
EVENT = "421"
ACKNOWLEDGEMENT = "431"


def build_nested_json(depth):
    return "[" * depth + json.dumps(PRIVATE_TEXT) + "]" * depth


def build_handshake(token, language_json='"es"'):
    return f'{CONNECT}{{"token": "{token}", "language": {language_json}}}'


def build_chat_event(order, body_json):
    payload = f'{{"orderId": "{order.id}", "clientId": "1", "body": {body_json}}}'
    return f'{EVENT}["chat:send", {payload}]'


async def receive_packet(websocket, prefix):
    async for frame in websocket:
        if frame.data.startswith(prefix):
            return json.loads(frame.data.removeprefix(prefix))
    pytest.fail(f"The socket closed before a frame with prefix {prefix!r}")


async def authenticate_socket(websocket, token):
    await websocket.send_str(build_handshake(token))
    await receive_packet(websocket, CONNECT)


async def wait_until_frames_are_read(websocket):
    """The server reads frames in order. It refuses this namespace, unless it closed the socket."""
    await websocket.send_str(f"{CONNECT}/unknown,")
    async for frame in websocket:
        if frame.type is WSMsgType.TEXT and frame.data.startswith(f"{CONNECT_ERROR}/unknown,"):
            return


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("nested_json") / "api.log"


@pytest.fixture(scope="module")
async def api_url(app, log_path):
    port = find_free_port()
    with run_module(["uvicorn", "dev.main:app", "--port", str(port)], log_path, LOG_LEVEL="DEBUG"):
        await wait_until(lambda: is_listening(port))
        yield f"http://127.0.0.1:{port}"


@pytest.fixture
async def websocket(api_url):
    url = f"{api_url}/socket.io/?EIO=4&transport=websocket"
    async with ClientSession() as client, client.ws_connect(url) as websocket:
        yield websocket


@pytest.fixture
def token(order):
    return issue_session_token(order.customer_id, order.customer_id)


@pytest.fixture(params=[DECODABLE_DEPTH, MAX_DEPTH])
def nested_json(request):
    return build_nested_json(request.param)


@pytest.fixture(params=["auth_token", "auth_language", "event_body", "event_name", "packet"])
def send_nested_json(request, websocket, token, order, nested_json):
    frame = {
        "auth_token": f'{CONNECT}{{"token": {nested_json}}}',
        "auth_language": build_handshake(f"{token}-invalid", nested_json),
        "event_body": build_chat_event(order, nested_json),
        "event_name": f"{EVENT}[{nested_json}]",
        "packet": f"{MESSAGE}{nested_json}",
    }[request.param]

    async def send_nested_json():
        if not frame.startswith(CONNECT):
            await authenticate_socket(websocket, token)
        await websocket.send_str(frame)
        await wait_until_frames_are_read(websocket)

    return send_nested_json


async def test_other_socket_keeps_working(api_url, connect_user, order, send_nested_json):
    cook = await connect_user(api_url, order.cook_id)

    await send_nested_json()

    assert (await cook.send_message(order))["ok"] is True


async def test_log_holds_no_private_value(log_path, token, send_nested_json):
    await send_nested_json()

    log = log_path.read_text()
    assert [value for value in [PRIVATE_TEXT, token] if value in log] == []


async def test_nested_token_is_refused_as_unauthorized(websocket):
    await websocket.send_str(f'{CONNECT}{{"token": {build_nested_json(DECODABLE_DEPTH)}}}')

    refusal = await receive_packet(websocket, CONNECT_ERROR)

    assert refusal["data"]["code"] == "unauthorized"


async def test_nested_message_body_is_refused_as_invalid(websocket, token, order):
    await authenticate_socket(websocket, token)
    await websocket.send_str(build_chat_event(order, build_nested_json(DECODABLE_DEPTH)))

    [acknowledgement] = await receive_packet(websocket, ACKNOWLEDGEMENT)

    assert (acknowledgement["status"], *acknowledgement["error"]["fieldErrors"]) == (422, "body")
