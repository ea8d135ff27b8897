import pytest
import time_machine
from sqlmodel.ext.asyncio.session import AsyncSession

from tests.fuzzing.valid_requests import NOON, create_records


@pytest.fixture(autouse=True)
def disable_rate_limit(settings, monkeypatch):
    monkeypatch.setattr(settings, "max_writes_per_minute", 1_000_000)


@pytest.fixture
def clock():
    with time_machine.travel(NOON) as clock:
        yield clock


@pytest.fixture
async def record_ids(clock, client, session, monkeypatch):
    """Afterwards every request is rolled back, so that each one meets the same records."""
    record_ids = await create_records(client, session)
    await session.close()
    monkeypatch.setattr(AsyncSession, "commit", AsyncSession.flush)
    return record_ids
