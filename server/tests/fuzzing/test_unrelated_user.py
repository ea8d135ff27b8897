"""Sends every operation's valid request from an account that has no part in the records."""

from dataclasses import replace

import pytest
from sqlmodel import update

from itacate.addresses.models import SavedAddress
from itacate.chat.models import Message
from itacate.cravings.models import Craving, Proposal
from itacate.kitchens.models import Kitchen
from itacate.orders.models import Order
from itacate.users.models import User
from tests.fuzzing.valid_requests import OPERATIONS_BY_ID, build_valid_request, create_records
from tests.support import factories
from tests.support.locations import CENTER

PRIVATE_TEXT = "Privado 4821"
PRIVATE_PHONE = "+525599994821"
PRIVATE_LAT = round(CENTER["lat"] + 0.000482, 6)
PRIVATE_PIN = {"lat": PRIVATE_LAT, "lng": CENTER["lng"], "address_details": PRIVATE_TEXT}
PRIVATE_FIELDS_BY_MODEL = {
    User: {"phone_e164": PRIVATE_PHONE, "last_lat": PRIVATE_LAT, "last_lng": CENTER["lng"]},
    Kitchen: {"address_details": PRIVATE_TEXT},
    SavedAddress: PRIVATE_PIN,
    Craving: PRIVATE_PIN,
    Proposal: {"message": PRIVATE_TEXT},
    Order: {"fulfilment": "delivery", "customer_note": PRIVATE_TEXT, **PRIVATE_PIN},
}

PRIVATE_PATH_PARAMETERS = ("{address_id}", "{order_id}", "{proposal_id}", "{review_id}")
OWNER_OPERATION_IDS = [
    *(
        operation_id
        for operation_id, operation in OPERATIONS_BY_ID.items()
        if any(parameter in operation["path"] for parameter in PRIVATE_PATH_PARAMETERS)
    ),
    "adjust_dish_portions",
    "archive_dish",
    "cancel_craving",
    "create_review",
    "set_dish_availability",
    "update_dish",
]


@pytest.fixture
async def send_as_unrelated_user(clock, client, session):
    """The user has a kitchen nearby, so that no route refuses the role before the record."""
    ids = await create_records(client, session)
    for model, fields in PRIVATE_FIELDS_BY_MODEL.items():
        await session.exec(update(model).values(fields))
    session.add(
        Message(
            order_id=ids["own_order"],
            sender_id=ids["caller"],
            body=PRIVATE_TEXT,
            client_id="first",
            sequence=1,
        )
    )
    unrelated_user_id = (await factories.create_kitchen(session)).owner_id
    ids["photo"] = (await factories.create_upload(session, unrelated_user_id)).url

    def send_request(operation_id):
        request = build_valid_request(operation_id, ids)
        return replace(request, headers=factories.get_auth_headers(unrelated_user_id)).send(client)

    return send_request


@pytest.mark.parametrize("operation_id", OPERATIONS_BY_ID)
async def test_response_holds_no_private_value(send_as_unrelated_user, operation_id):
    response = await send_as_unrelated_user(operation_id)

    private_values = [PRIVATE_TEXT, PRIVATE_PHONE]
    # A proposal grants the craving's pin, but not its address.
    if operation_id != "create_proposal":
        private_values.append(str(PRIVATE_LAT))
    assert response.status_code not in {401, 422, 500}
    assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize("operation_id", OWNER_OPERATION_IDS)
async def test_owner_operation_is_refused(send_as_unrelated_user, operation_id):
    response = await send_as_unrelated_user(operation_id)

    # A nearby cook can see the craving, so the refusal names the role.
    assert response.status_code == (403 if operation_id == "cancel_craving" else 404)
