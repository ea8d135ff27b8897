"""The development API: `uvicorn dev.main:app`. It accepts `dev:<subject>` as an ID token."""

from fastapi.middleware.cors import CORSMiddleware

from dev.environment import apply_development_defaults
from dev.identity import create_fake_identity_verifiers
from itacate.application import create_app

apply_development_defaults()

app = create_app(create_fake_identity_verifiers())
# The browser preview is served from another origin; phones need no CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Date"],
)
