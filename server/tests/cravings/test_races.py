import asyncio
import os
import random

import pytest
from sqlmodel import select

from itacate.core.clock import get_current_time
from itacate.cravings.models import Craving, Proposal
from itacate.cravings.tasks import expire_cravings
from itacate.orders.models import Order
from tests.support.cravings import accept_proposal, cancel_craving, post_proposal, withdraw_proposal
from tests.support.factories import create_kitchen, create_proposal, reload_record

ROUND_COUNT = int(os.environ.get("RACE_ROUND_COUNT", "25"))
MAX_START_DELAY_SECONDS = 0.03


async def run_after_delay(delay_seconds, coroutine):
    await asyncio.sleep(delay_seconds)
    return await coroutine


async def wait_for_completions(tasks, count):
    while sum(task.done() for task in tasks) < count:
        running_tasks = [task for task in tasks if not task.done()]
        await asyncio.wait(running_tasks, return_when=asyncio.FIRST_COMPLETED)


async def force_expiry(runtime, craving_id):
    async with runtime.open_session() as session:
        craving = await session.get_one(Craving, craving_id)
        craving.expires_at = get_current_time()
        await session.commit()
        await expire_cravings(session)


@pytest.mark.parametrize("seed", range(ROUND_COUNT))
async def test_racing_writes_leave_one_consistent_outcome(
    client, session, runtime, customer, craving, seed
):
    kitchens = [await create_kitchen(session) for _ in range(4)]
    proposals = [await create_proposal(session, craving, kitchen) for kitchen in kitchens[:2]]
    generator = random.Random(seed)

    def start_operation(coroutine):
        delay_seconds = generator.uniform(0, MAX_START_DELAY_SECONDS)
        return asyncio.create_task(run_after_delay(delay_seconds, coroutine))

    requests = [
        *(accept_proposal(client, proposal.id, customer.id) for proposal in proposals),
        withdraw_proposal(client, proposals[0].id, kitchens[0].owner_id),
        *(post_proposal(client, craving.id, kitchen.owner_id) for kitchen in kitchens[2:]),
    ]
    tasks = [start_operation(request) for request in requests]
    # Cancellation and expiry need the fewest queries. If they always started with the other
    # requests, an acceptance would almost never win.
    await wait_for_completions(tasks, count=seed % len(tasks))
    *responses, _ = await asyncio.gather(
        *tasks,
        start_operation(cancel_craving(client, craving.id, customer.id)),
        start_operation(force_expiry(runtime, craving.id)),
    )
    # The task skips a locked row and expires it on its next run.
    await expire_cravings(session)

    is_matched = (await reload_record(session, craving)).status == "matched"
    proposal_statuses = (await session.exec(select(Proposal.status))).all()
    order_count = len((await session.exec(select(Order.id))).all())
    assert {response.status_code for response in responses} <= {200, 201, 409}
    assert order_count == proposal_statuses.count("accepted") == int(is_matched)
    assert "pending" not in proposal_statuses
