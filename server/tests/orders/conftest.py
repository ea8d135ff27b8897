import pytest

from tests.support.factories import create_dish, create_kitchen, create_user


@pytest.fixture
async def customer(session):
    return await create_user(session)


@pytest.fixture
async def kitchen(session):
    return await create_kitchen(
        session, offers_delivery=True, default_delivery_mxn=25, address_details="Portón verde"
    )


@pytest.fixture
async def dish(session, kitchen):
    return await create_dish(session, kitchen)
