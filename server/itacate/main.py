"""The production API: `uvicorn itacate.main:app`."""

from itacate.application import create_app
from itacate.auth.verifiers import create_identity_verifiers
from itacate.core.settings import get_settings

app = create_app(create_identity_verifiers(get_settings()))
