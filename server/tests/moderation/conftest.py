import pytest

from tests.support.factories import create_kitchen, create_user


@pytest.fixture
async def customer(session):
    return await create_user(session)


@pytest.fixture
async def cook(session):
    return await create_user(session, is_cook=True)


@pytest.fixture
async def kitchen(session, cook):
    return await create_kitchen(session, cook)
