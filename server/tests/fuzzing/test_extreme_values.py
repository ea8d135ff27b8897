"""Replaces one value of a valid request at a time, so that the rest still reaches the handler."""

import json
import math
from base64 import urlsafe_b64encode
from dataclasses import replace

import pytest

from tests.fuzzing.valid_requests import OPERATIONS_BY_ID, build_valid_request
from tests.support.factories import create_dish, create_kitchen, create_user, get_auth_headers

ZERO_ID = "00000000-0000-0000-0000-000000000000"
WRONG_TYPES = [None, json.loads("[" * 300 + "]" * 300)]
TEXTS = ["a\x00b" * 4, "\ud800" * 10, " ", "%_\\'\"{0}<b>ﷺ", "dev:ana:\x00"]
NUMBERS = [math.nan, math.inf, 1e308, 10**30, -(2**31) - 1, 2**31, 1e-200, 5e-324, -0.0, 90, -180]
TIMES = ["2027-01-11T13:00:00", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", 1e18]
WALL_TIMES = ["24:00", "23:59:60", "09:00Z", "00:00"]
SORT_KEYS = [
    *([number] for number in NUMBERS),
    *([number, ZERO_ID] for number in NUMBERS),
    *([number, ZERO_ID, number, ZERO_ID] for number in NUMBERS),
    *([time, ZERO_ID] for time in TIMES),
    *([True, time, ZERO_ID] for time in TIMES),
]
CURSORS = [urlsafe_b64encode(json.dumps(sort_key).encode()).decode() for sort_key in SORT_KEYS]
EXTRA_VALUES_BY_NAME = {
    "cursor": CURSORS,
    **dict.fromkeys(["wantedBy", "readyAt", "scheduledAt"], TIMES),
    **dict.fromkeys(["opensAt", "closesAt"], WALL_TIMES),
}


def generate_mutations(value, name=None):
    """Yields copies of `value` in which one leaf is extreme."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(item, key))
    elif isinstance(value, list):
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0], name))
    else:
        yield from TEXTS if isinstance(value, str) else NUMBERS
        yield from EXTRA_VALUES_BY_NAME.get(name, [])
    if name:
        yield from WRONG_TYPES


@pytest.mark.parametrize("operation_id", OPERATIONS_BY_ID)
async def test_no_value_causes_a_server_error(client, record_ids, operation_id):
    valid_request = build_valid_request(operation_id, record_ids)
    requests = [
        replace(valid_request, **{part: mutation})
        for part in ["path_parameters", "query", "body"]
        for mutation in generate_mutations(getattr(valid_request, part) or {})
    ]

    valid_response = await valid_request.send(client)
    failed_requests = [item for item in requests if (await item.send(client)).is_server_error]

    assert valid_response.is_success, valid_response.text
    assert failed_requests == []


@pytest.mark.parametrize(
    ("operation_id", "name"),
    [
        ("create_craving", "wantedBy"),
        ("create_proposal", "readyAt"),
        ("create_order", "scheduledAt"),
    ],
)
async def test_time_without_offset_is_refused(client, record_ids, operation_id, name):
    request = build_valid_request(operation_id, record_ids)

    response = await replace(request, body=request.body | {name: TIMES[0]}).send(client)

    assert response.json()["fieldErrors"] == {name: "A la hora le falta su zona horaria."}


@pytest.mark.parametrize("path", ["/dishes", "/kitchens", "/cravings/reach"])
async def test_tiny_coordinates_do_not_underflow(client, session, path):
    await create_dish(session, await create_kitchen(session, lat=0, lng=0))
    headers = get_auth_headers((await create_user(session)).id)

    response = await client.get(path, params={"lat": 1e-200, "lng": 5e-324}, headers=headers)

    assert response.status_code == 200
