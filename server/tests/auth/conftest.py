from threading import Thread

import pytest

from tests.auth.provider import KeyServer, SigningKey
from tests.support.keys import generate_es256_private_key


@pytest.fixture(scope="session")
def signing_key():
    return SigningKey("key-1")


@pytest.fixture
def key_server(signing_key):
    with KeyServer([signing_key]) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session")
def apple_private_key():
    return generate_es256_private_key()
