from dataclasses import replace

import pytest

from tests.fuzzing.valid_requests import build_valid_request


async def send_with_field(client, record_ids, operation_id, name, value):
    request = build_valid_request(operation_id, record_ids)
    return await replace(request, body=request.body | {name: value}).send(client)


@pytest.mark.parametrize(
    ("operation_id", "name", "max_length"),
    [
        ("update_my_profile", "displayName", 60),
        ("save_own_kitchen", "name", 60),
        ("save_own_kitchen", "bio", 300),
        ("save_own_kitchen", "addressDetails", 200),
        ("create_dish", "title", 80),
        ("create_dish", "description", 500),
        ("update_dish", "title", 80),
        ("update_dish", "description", 500),
        ("create_order", "addressDetails", 200),
        ("create_order", "customerNote", 200),
        ("create_craving", "addressDetails", 200),
        ("create_saved_address", "addressDetails", 200),
    ],
)
async def test_text_limit_is_exact(client, record_ids, operation_id, name, max_length):
    arguments = client, record_ids, operation_id, name

    longest_response = await send_with_field(*arguments, f" {'🌮' * max_length} ")
    excessive_response = await send_with_field(*arguments, "🌮" * (max_length + 1))

    assert longest_response.is_success
    assert excessive_response.json()["fieldErrors"] == {
        name: f"Usa {max_length} caracteres o menos."
    }


@pytest.mark.parametrize(
    ("operation_id", "name", "value", "maximum"),
    [
        ("create_dish", "photoUrls", [f"/media/{index}.jpg" for index in range(6)], 5),
        ("create_dish", "portionsLeft", 501, 500),
        ("set_dish_availability", "portionsLeft", 501, 500),
        ("create_order", "quantity", 51, 50),
    ],
)
async def test_count_over_limit_is_refused(client, record_ids, operation_id, name, value, maximum):
    response = await send_with_field(client, record_ids, operation_id, name, value)

    assert response.json()["fieldErrors"] == {name: f"El máximo es {maximum}."}
