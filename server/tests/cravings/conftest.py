import pytest

from tests.support.factories import create_craving, create_kitchen, create_proposal, create_user


@pytest.fixture
async def customer(session):
    return await create_user(session)


@pytest.fixture
async def kitchen(session):
    return await create_kitchen(session)


@pytest.fixture
async def craving(session, customer):
    return await create_craving(session, customer, budget_mxn=100, address_details="Depto 4")


@pytest.fixture
async def proposal(session, craving, kitchen):
    return await create_proposal(session, craving, kitchen)
