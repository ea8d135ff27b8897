"""Clients that behave like the app: they retry a lost request or a 503, and nothing else."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from itertools import cycle
from uuid import uuid4
from zoneinfo import ZoneInfo

from httpx2 import TransportError
from socketio.exceptions import SocketIOError

from tests.support.cravings import format_future_time
from tests.support.locations import CENTER
from tests.support.sockets import SocketClient

TIJUANA = {"lat": 32.5149, "lng": -117.0382}
PHONE_NUMBER = "+525598761234"
MESSAGE_BODY = "Toca el timbre azul"
PORTION_COUNT = 100
RETRY_DELAY_SECONDS = 0.1
# Leaves processor time for the processes that are restarting.
SCENARIO_INTERVAL_SECONDS = 0.5
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 5


def select_pin_far_from_midnight():
    """Portions end at the kitchen's midnight, and the test cannot set its servers' clock."""
    is_late = datetime.now(ZoneInfo("America/Mexico_City")).hour == 23
    return TIJUANA if is_late else CENTER


@dataclass
class AcknowledgedState:
    """What the server has acknowledged."""

    write_count: int = 0
    tokens: list[str] = field(default_factory=list)
    statuses_by_order_id: dict[str, list[str]] = field(default_factory=dict)
    message_ids: list[str] = field(default_factory=list)
    craving_ids: list[str] = field(default_factory=list)
    proposal_ids: list[str] = field(default_factory=list)
    portions_left: int = PORTION_COUNT


class Account:
    def __init__(self, client, acknowledged):
        self.client = client
        self.acknowledged = acknowledged
        self.headers = {}
        self.socket = SocketClient()

    async def call_api(self, method, path, body=None, **options):
        headers = self.headers | {"Idempotency-Key": uuid4().hex}
        while True:
            with suppress(TransportError):
                response = await self.client.request(
                    method, path, json=body, headers=headers, **options
                )
                if response.status_code != 503:
                    break
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        self.acknowledged.write_count += method != "GET"
        return response.json() if response.content else None

    async def sign_in(self):
        session = await self.call_api("POST", "/auth/google", {"idToken": f"dev:{uuid4()}:Ana"})
        push_token = uuid4().hex
        self.acknowledged.tokens += [session["token"], push_token]
        self.token = session["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}
        await self.call_api("PATCH", "/me", {"phoneE164": PHONE_NUMBER})
        await self.call_api("PUT", "/me/push-token", {"token": push_token, "platform": "ios"})

    async def connect_socket(self):
        """Retries, since an idle process keeps its dead connections after PostgreSQL restarts."""
        # The query shows whether the handshake's URL reaches the log.
        url = f"{self.client.base_url}?lat={CENTER['lat']}"
        while True:
            await self.socket.client.disconnect()
            self.socket = SocketClient()
            with suppress(SocketIOError):
                # A process that is killed during the handshake costs the whole `wait_timeout`.
                await self.socket.connect(
                    url, auth={"token": self.token}, wait_timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS
                )
                return
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def send_message(self, order_id):
        payload = {"orderId": order_id, "body": MESSAGE_BODY, "clientId": uuid4().hex}
        while True:
            with suppress(SocketIOError):
                if not self.socket.is_connected:
                    await self.connect_socket()
                acknowledgement = await self.socket.client.call(
                    "chat:send", payload, timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS
                )
                if acknowledgement.get("status") != 503:
                    break
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        assert acknowledgement["ok"], acknowledgement
        self.acknowledged.write_count += 1
        self.acknowledged.message_ids.append(acknowledgement["chatMessage"]["id"])

    async def set_order_status(self, order_id, status):
        body = {"status": status, "cancelReason": "Cambio de planes"}
        await self.call_api("PATCH", f"/orders/{order_id}/status", body)
        self.acknowledged.statuses_by_order_id[order_id].append(status)


class MixedLoad:
    """Customers who order from one cook until `is_stopping` is set."""

    def __init__(self, client, customer_count):
        self.acknowledged = AcknowledgedState()
        self.cook = Account(client, self.acknowledged)
        self.customers = [Account(client, self.acknowledged) for _ in range(customer_count)]
        self.pin = select_pin_far_from_midnight()
        self.is_stopping = False

    async def create_accounts(self):
        for account in [self.cook, *self.customers]:
            await account.sign_in()
        kitchen = {"name": "Cocina", "offersDelivery": True, **self.pin}
        await self.cook.call_api("PUT", "/me/kitchen", kitchen)
        dish = {"title": "Mole", "priceMxn": 80, "portionsLeft": PORTION_COUNT}
        self.dish_id = (await self.cook.call_api("POST", "/dishes", dish))["id"]

    async def run_customer(self, customer, first_scenario_index):
        scenarios = [self.complete_order, self.cancel_order, self.accept_proposal]
        for scenario in cycle(scenarios[first_scenario_index:] + scenarios[:first_scenario_index]):
            if self.is_stopping:
                return
            await customer.call_api("GET", "/dishes", params=self.pin)
            await scenario(customer)
            await asyncio.sleep(SCENARIO_INTERVAL_SECONDS)

    async def create_order(self, customer):
        body = {"dishId": self.dish_id, "quantity": 1, "fulfilment": "delivery", **self.pin}
        order = await customer.call_api("POST", "/orders", body | {"expectedTotalMxn": 80})
        self.acknowledged.statuses_by_order_id[order["id"]] = ["requested"]
        self.acknowledged.portions_left -= 1
        return order["id"]

    async def complete_order(self, customer):
        order_id = await self.create_order(customer)
        for status in ["accepted", "preparing", "on_the_way"]:
            await self.cook.set_order_status(order_id, status)
            await customer.send_message(order_id)
        await customer.set_order_status(order_id, "completed")

    async def cancel_order(self, customer):
        await customer.set_order_status(await self.create_order(customer), "cancelled")
        await self.cook.call_api(
            "POST", f"/dishes/{self.dish_id}/portion-adjustments", {"portionDelta": 1}
        )
        self.acknowledged.portions_left += 2

    async def accept_proposal(self, customer):
        body = {"text": "Unos chilaquiles verdes", "fulfilment": "delivery", **self.pin}
        craving = await customer.call_api(
            "POST", "/cravings", body | {"wantedBy": format_future_time(hours=2)}
        )
        self.acknowledged.craving_ids.append(craving["id"])
        proposal = await self.cook.call_api(
            "POST",
            f"/cravings/{craving['id']}/proposals",
            {"priceMxn": 90, "readyAt": format_future_time(hours=1)},
        )
        self.acknowledged.proposal_ids.append(proposal["id"])
        order = await customer.call_api("POST", f"/proposals/{proposal['id']}/accept")
        self.acknowledged.statuses_by_order_id[order["id"]] = ["accepted"]
        await customer.send_message(order["id"])
