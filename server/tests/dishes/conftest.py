import pytest

from tests.support.factories import create_kitchen


@pytest.fixture
async def kitchen(session):
    return await create_kitchen(session)
