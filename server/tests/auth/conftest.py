from threading import Thread

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.auth.provider import KeyServer, SigningKey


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
    private_bytes = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return private_bytes.decode()
