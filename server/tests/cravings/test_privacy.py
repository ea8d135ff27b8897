"""Searches everything that a cook can receive for the craving's private values."""

import json
from base64 import urlsafe_b64decode
from datetime import timedelta
from uuid import UUID

import pytest

from itacate.core.events import SocketEvent, commit_and_publish_events, get_user_room
from itacate.cravings.tasks import expire_cravings
from itacate.moderation.content import set_content_visibility
from itacate.moderation.models import ReportTargetType
from itacate.moderation.suspension import suspend_account
from tests.support.cravings import (
    accept_proposal,
    cancel_craving,
    format_future_time,
    get_craving,
    post_craving,
    post_proposal,
    withdraw_proposal,
)
from tests.support.factories import create_craving, create_kitchen, get_auth_headers
from tests.support.locations import offset_point
from tests.support.orders import patch_order_status

PIN = offset_point(637, bearing_degrees=50)
ADDRESS_DETAILS = "Portón azul"


class CookSession:
    """One cook near one craving, with each action that grants or removes the pin."""

    def __init__(self, client, session, events, time_machine, customer_id, cook_id):
        self.client = client
        self.session = session
        self.events = events
        self.time_machine = time_machine
        self.customer_id = customer_id
        self.cook_id = cook_id
        self.proposal_request = None
        self.order_id = None

    async def post_craving(self):
        response = await post_craving(
            self.client, self.customer_id, addressDetails=ADDRESS_DETAILS, **PIN
        )
        self.craving_id = response.json()["id"]

    async def apply(self):
        self.proposal_request = {
            "headers": {"Idempotency-Key": "proposal"},
            "readyAt": format_future_time(hours=1),
        }
        self.proposal_id = (await self.send_proposal()).json()["id"]

    async def send_proposal(self):
        return await post_proposal(
            self.client, self.craving_id, self.cook_id, **self.proposal_request
        )

    async def withdraw(self):
        await withdraw_proposal(self.client, self.proposal_id, self.cook_id)

    async def cancel(self):
        await cancel_craving(self.client, self.craving_id, self.customer_id)

    async def accept_rival(self):
        rival = await create_kitchen(self.session)
        response = await post_proposal(self.client, self.craving_id, rival.owner_id)
        await accept_proposal(self.client, response.json()["id"], self.customer_id)

    async def pass_expiry(self):
        self.time_machine.shift(timedelta(hours=3))

    async def run_expiry_task(self):
        await self.pass_expiry()
        await expire_cravings(self.session)

    async def accept(self):
        response = await accept_proposal(self.client, self.proposal_id, self.customer_id)
        self.order_id = response.json()["id"]

    async def lock_order_chat(self):
        await self.accept()
        await patch_order_status(self.client, self.order_id, self.customer_id, "cancelled")
        self.time_machine.shift(timedelta(hours=48))

    async def block_after_acceptance(self):
        await self.accept()
        await self.block()

    async def block(self):
        headers = get_auth_headers(self.customer_id)
        response = await self.client.post(
            "/me/blocks", json={"userId": str(self.cook_id)}, headers=headers
        )
        response.raise_for_status()

    async def hide_craving(self):
        await set_content_visibility(
            self.session, ReportTargetType.CRAVING, UUID(self.craving_id), is_hidden=True
        )
        await commit_and_publish_events(self.session)

    async def suspend_customer(self):
        await suspend_account(self.session, self.customer_id)
        await commit_and_publish_events(self.session)

    async def delete_customer(self):
        response = await self.client.delete("/me", headers=get_auth_headers(self.customer_id))
        response.raise_for_status()

    async def delete_customer_after_acceptance(self):
        await self.accept()
        await self.delete_customer()

    async def collect_payloads(self):
        paths = [
            f"/cravings/{self.craving_id}",
            "/cravings/nearby?limit=1",
            "/cravings/applied",
            "/orders?role=cook&state=active",
            "/orders?role=cook&state=history",
            "/notifications",
        ]
        if self.order_id:
            paths.append(f"/orders/{self.order_id}")
        headers = get_auth_headers(self.cook_id)
        responses = [await self.client.get(path, headers=headers) for path in paths]
        if self.proposal_request:
            responses.append(await self.send_proposal())
        return [response.json() for response in responses] + [
            event.payload
            for event in self.events
            if isinstance(event, SocketEvent) and get_user_room(self.cook_id) in event.rooms
        ]


def find_private_values(value):
    if isinstance(value, dict):
        cursor = value.get("nextCursor")
        return find_private_values(
            [*value.values(), cursor and json.loads(urlsafe_b64decode(cursor))]
        )
    if isinstance(value, list):
        return [found for item in value for found in find_private_values(item)]
    if isinstance(value, str):
        private_texts = (ADDRESS_DETAILS, "19.39", "99.15", "637 ")
        is_timestamp = value.endswith("Z")
        return [value] if not is_timestamp and any(text in value for text in private_texts) else []
    if isinstance(value, int | float):
        private_numbers = (PIN["lat"], PIN["lng"], 637)
        return [value] if any(abs(value - number) < 1 for number in private_numbers) else []
    return []


@pytest.fixture
async def cook_session(client, session, published_events, time_machine, customer, kitchen):
    time_machine.move_to(customer.created_at)
    # An earlier craving gives the nearby list a second page, and so a cursor.
    await create_craving(session)
    cook_session = CookSession(
        client, session, published_events, time_machine, customer.id, kitchen.owner_id
    )
    await cook_session.post_craving()
    return cook_session


async def test_nothing_private_is_sent_before_applying(cook_session):
    assert find_private_values(await cook_session.collect_payloads()) == []


async def test_applying_reveals_only_the_pin(cook_session):
    await cook_session.apply()

    assert set(find_private_values(await cook_session.collect_payloads())) == set(PIN.values())


@pytest.mark.parametrize(
    "remove_grant",
    [
        CookSession.withdraw,
        CookSession.cancel,
        CookSession.accept_rival,
        CookSession.pass_expiry,
        CookSession.run_expiry_task,
        CookSession.lock_order_chat,
        CookSession.block,
        CookSession.block_after_acceptance,
        CookSession.hide_craving,
        CookSession.suspend_customer,
        CookSession.delete_customer,
        CookSession.delete_customer_after_acceptance,
    ],
)
async def test_nothing_private_is_sent_after_losing_access(cook_session, remove_grant):
    await cook_session.apply()

    await remove_grant(cook_session)

    assert find_private_values(await cook_session.collect_payloads()) == []


@pytest.mark.parametrize(
    ("distance_meters", "expected_meters"), [(0, 100), (149, 100), (951, 1000)]
)
async def test_distance_is_rounded(client, session, kitchen, distance_meters, expected_meters):
    craving = await create_craving(session, **offset_point(distance_meters))

    response = await get_craving(client, craving.id, kitchen.owner_id)

    assert response.json()["distanceMeters"] == expected_meters
