import asyncio

from hypothesis import seed
from hypothesis.stateful import run_state_machine_as_test

from tests.fuzzing.budget import SEED, build_settings
from tests.fuzzing.marketplace import Marketplace
from tests.fuzzing.marketplace_machine import MarketplaceMachine
from tests.fuzzing.valid_requests import NOON


async def test_invariants_hold_after_every_step(client, runtime, clock):
    marketplace = Marketplace(client, runtime, clock)

    @seed(SEED)
    def create_machine():
        clock.move_to(NOON)
        return MarketplaceMachine(marketplace)

    settings = build_settings(example_count=12, stateful_step_count=20)
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=settings)
