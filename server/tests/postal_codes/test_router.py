import pytest

from itacate.core.geo import calculate_distance_meters
from tests.support.factories import create_user, get_auth_headers

LEON_CENTER = (21.1221, -101.6827)


@pytest.fixture
async def headers(session):
    return get_auth_headers((await create_user(session)).id)


@pytest.mark.parametrize("text", ["03100", " 03 100 "])
async def test_resolves_code_with_leading_zero(client, headers, text):
    response = await client.get(f"/postal-codes/{text}", headers=headers)

    assert response.json() == {
        "postalCode": "03100",
        "lat": 19.3831,
        "lng": -99.1743,
        "areaName": "Del Valle Centro, Ciudad de México",
    }


async def test_37000_is_in_leon(client, headers):
    area = (await client.get("/postal-codes/37000", headers=headers)).json()

    assert calculate_distance_meters(area["lat"], area["lng"], *LEON_CENTER) < 1000
    assert area["areaName"] == "Centro, León de los Aldama"


@pytest.mark.parametrize("postal_code", ["00000", "17000", "99999"])
async def test_unknown_code_is_404(client, headers, postal_code):
    response = await client.get(f"/postal-codes/{postal_code}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (404, "postal_code_not_found")


@pytest.mark.parametrize("text", ["3100", "031000", "0310a"])
async def test_malformed_code_names_the_cause(client, headers, text):
    response = await client.get(f"/postal-codes/{text}", headers=headers)

    assert response.json()["fieldErrors"] == {"cp": "El código postal tiene 5 dígitos."}


async def test_names_area_nearest_to_point(client, headers):
    response = await client.get("/postal-codes/nearest?lat=19.418&lng=-99.162", headers=headers)

    assert response.json()["areaName"] == "Roma Norte, Ciudad de México"


@pytest.mark.parametrize("query", ["lat=40.4&lng=-3.7", "lat=19.4&lng=-150"])
async def test_point_outside_mexico_has_no_area(client, headers, query):
    response = await client.get(f"/postal-codes/nearest?{query}", headers=headers)

    assert response.status_code == 404


@pytest.mark.parametrize("query", ["lat=nan&lng=0", "lat=inf&lng=0", "lat=19.4"])
async def test_refuses_invalid_point(client, headers, query):
    response = await client.get(f"/postal-codes/nearest?{query}", headers=headers)

    assert response.status_code == 422
