"""A local identity provider: signing keys and the HTTP server that publishes them."""

import hashlib
import json
import time
from base64 import urlsafe_b64encode
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

GOOGLE_CLIENT_ID = "web-client.apps.googleusercontent.com"
APPLE_BUNDLE_ID = "mx.itacate.app"
APPLE_SERVICES_ID = "mx.itacate.web"
NONCE = "raw-nonce"
DEEPLY_NESTED_TOKEN = f"{urlsafe_b64encode(b'[' * 3000).decode()}.e30.e30"


@dataclass
class SigningKey:
    key_id: str
    private_key: rsa.RSAPrivateKey = field(
        default_factory=lambda: rsa.generate_private_key(public_exponent=65537, key_size=2048)
    )

    def sign_token(self, claims):
        """Claims whose value is None are omitted."""
        now = int(time.time())
        claims = {"sub": "subject-1", "iat": now, "exp": now + 600} | claims
        payload = {name: value for name, value in claims.items() if value is not None}
        key = jwt.Key.load(self.private_key, "RS256")
        return jwt.encode(payload, key, "RS256", headers={"kid": self.key_id})

    def export_pem(self):
        public_bytes = self.private_key.public_key().public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        return public_bytes.decode()

    def export_jwk(self):
        jwk = jwt.algorithms.RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return jwk | {"kid": self.key_id, "alg": "RS256", "use": "sig"}


def sign_google_token(key, **claims):
    return key.sign_token({"iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_ID} | claims)


def sign_apple_token(key, **claims):
    defaults = {
        "iss": "https://appleid.apple.com",
        "aud": APPLE_BUNDLE_ID,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
    }
    return key.sign_token(defaults | claims)


class KeyServer(ThreadingHTTPServer):
    """Serves `keys` in Apple's format at /auth/keys and in Google's at /certs."""

    def __init__(self, keys):
        super().__init__(("127.0.0.1", 0), KeyRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.keys = keys
        self.request_count = 0
        # "disconnect", "server_error" or "html"
        self.failure = None


class KeyRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        server = self.server
        server.request_count += 1
        if server.failure == "disconnect":
            return
        if self.path == "/auth/keys":
            body = json.dumps({"keys": [key.export_jwk() for key in server.keys]})
        else:
            body = json.dumps({key.key_id: key.export_pem() for key in server.keys})
        self.send_response(503 if server.failure == "server_error" else 200)
        self.end_headers()
        self.wfile.write(b"<html></html>" if server.failure == "html" else body.encode())

    def log_message(self, *args):
        pass
