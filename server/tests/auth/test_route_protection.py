import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.support.factories import create_user, get_auth_headers

# Every other route must refuse a caller without a valid session.
PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/health/ready"),
    ("GET", "/legal/{document}"),
    ("GET", "/media/{file_name}"),
    ("GET", "/menus/{kitchen_id}"),
    ("GET", "/openapi.json"),
    ("POST", "/auth/apple"),
    ("POST", "/auth/google"),
}


def list_routes(app):
    """Includes the routes that the OpenAPI document omits."""
    return {
        (method, context.path)
        for context in iter_route_contexts(app.routes)
        for method in getattr(context.route, "methods", ())
    }


async def find_routes_without_401(app, client, headers):
    routes = set()
    for method, path in list_routes(app):
        url = re.sub(r"\{\w+\}", str(uuid4()), path)
        response = await client.request(method, url, headers=headers)
        if response.status_code != 401:
            routes.add(("GET" if method == "HEAD" else method, path))
    return routes


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer dev:ana"}], ids=str)
async def test_only_public_routes_serve_caller_without_session(app, client, headers):
    assert await find_routes_without_401(app, client, headers) == PUBLIC_ROUTES


async def test_only_public_routes_serve_signed_out_session(app, client, session):
    headers = get_auth_headers((await create_user(session)).id)
    await client.post("/auth/sign-out", headers=headers)

    assert await find_routes_without_401(app, client, headers) == PUBLIC_ROUTES
