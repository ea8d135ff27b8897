"""A blocking client for a small marketplace. Hypothesis runs in a thread beside the event loop."""

import asyncio
import json
from decimal import Decimal

from sqlmodel import select

from itacate.cravings.tasks import expire_cravings
from itacate.orders.tasks import finish_overdue_orders, send_order_reminders
from itacate.tables import metadata
from tests.support import factories

DELIVERY_MXN = Decimal("12.35")


class Marketplace:
    def __init__(self, client, runtime, clock):
        self.client = client
        self.runtime = runtime
        self.clock = clock
        self.loop = asyncio.get_running_loop()

    def run_in_session(self, operation):
        async def run_operation():
            async with self.runtime.open_session() as session:
                return await operation(session)

        return asyncio.run_coroutine_threadsafe(run_operation(), self.loop).result()

    def reset_accounts(self):
        """Returns the IDs of two cooks and of two other users, in an otherwise empty database."""

        async def reset_tables(session):
            for table in reversed(metadata.sorted_tables):
                await session.exec(table.delete())
            delivery = {"offers_delivery": True, "default_delivery_mxn": DELIVERY_MXN}
            kitchens = [await factories.create_kitchen(session, **delivery) for _ in range(2)]
            users = [await factories.create_user(session) for _ in range(2)]
            return [str(item.owner_id) for item in kitchens], [str(item.id) for item in users]

        return self.run_in_session(reset_tables)

    def call_api(self, user_id, method, path, body=None):
        """Returns the response's body, or None after a refusal."""
        request = self.client.request(
            method, path, json=body, headers=factories.get_auth_headers(user_id)
        )
        response = asyncio.run_coroutine_threadsafe(request, self.loop).result()
        assert response.status_code in {200, 201, 204, 403, 404, 409, 422}, response.text
        if not response.is_success:
            return None
        return json.loads(response.content or "{}", parse_float=Decimal)

    def run_periodic_tasks(self):
        for task in [send_order_reminders, finish_overdue_orders, expire_cravings]:
            self.run_in_session(task)

    def load_tables(self, *models):
        async def load_rows(session):
            return [(await session.exec(select(model))).all() for model in models]

        return self.run_in_session(load_rows)
