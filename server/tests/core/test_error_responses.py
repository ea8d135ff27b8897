import pytest

from tests.support.factories import create_dish, create_user, get_auth_headers
from tests.support.orders import post_order


@pytest.fixture
async def order_arguments(client, session):
    return client, await create_dish(session), await create_user(session)


@pytest.mark.parametrize(
    ("language", "expected_message"),
    [("es-MX", "El máximo es 50."), ("en-US", "The maximum is 50."), ("fr", "El máximo es 50.")],
)
async def test_field_errors_follow_accept_language(order_arguments, language, expected_message):
    response = await post_order(*order_arguments, {"Accept-Language": language}, quantity=51)

    assert response.json()["fieldErrors"] == {"quantity": expected_message}


async def test_text_length_counts_code_points_after_trimming(order_arguments):
    response = await post_order(*order_arguments, customerNote=f"  {'🌮' * 200}\n")

    assert response.json()["customerNote"] == "🌮" * 200


async def test_text_with_nul_is_refused(order_arguments):
    response = await post_order(*order_arguments, customerNote="sin\x00cebolla")

    assert list(response.json()["fieldErrors"]) == ["customerNote"]


@pytest.mark.parametrize(
    "content", [b"{", b"\xff", b"[" * 20_000, b'{"customerNote": "\\ud800"}', b'{"lat": NaN}']
)
async def test_malformed_json_gets_the_error_body(client, session, content):
    user = await create_user(session)
    headers = get_auth_headers(user.id) | {"Content-Type": "application/json"}

    response = await client.post("/orders", content=content, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_unknown_route_gets_the_error_body(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_writes_over_the_rate_limit_get_retry_after(order_arguments, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_writes_per_minute", 1)
    await post_order(*order_arguments)

    response = await post_order(*order_arguments)

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 61
