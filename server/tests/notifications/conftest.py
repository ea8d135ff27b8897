from datetime import timedelta

import pytest
import time_machine

from dev.push import FakePushSender
from itacate.core.clock import get_current_time
from itacate.notifications import tasks
from tests.support.factories import (
    create_order,
)
from tests.support.notifications import create_device


@pytest.fixture
def sender():
    return FakePushSender()


@pytest.fixture
def run_sweep(runtime, sender):
    async def run_sweep(**delay):
        with time_machine.travel(get_current_time() + timedelta(**delay)):
            async with runtime.open_session() as session:
                await tasks.send_due_pushes(sender, session)

    return run_sweep


@pytest.fixture
async def order(session):
    return await create_order(session)


@pytest.fixture
async def device(session, order):
    return await create_device(session, order.cook_id)
