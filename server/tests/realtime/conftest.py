import pytest

from dev.identity import create_fake_identity_verifiers
from itacate.application import create_app
from tests.support.factories import create_order, get_auth_headers
from tests.support.live_server import serve_app
from tests.support.sockets import SocketClient


@pytest.fixture(scope="module")
def live_app(app):
    """A second application on the test database; unlike `app`, it publishes its events."""
    return create_app(create_fake_identity_verifiers())


@pytest.fixture(scope="module")
async def live_url(live_app):
    async with serve_app(live_app) as url:
        yield url


@pytest.fixture
async def create_socket():
    sockets = []

    def create_socket():
        sockets.append(SocketClient())
        return sockets[-1]

    yield create_socket
    for socket in sockets:
        await socket.client.disconnect()


@pytest.fixture
def connect_user(create_socket):
    async def connect_user(url, user_id):
        socket = create_socket()
        await socket.connect(url, headers=get_auth_headers(user_id))
        return socket

    return connect_user


@pytest.fixture
async def order(session):
    return await create_order(session, status="accepted")
