import pytest

from tests.support.factories import create_kitchen, create_order


@pytest.fixture
async def kitchen(session):
    return await create_kitchen(session, name="Cocina de Lupita")


@pytest.fixture
async def order(session, kitchen):
    return await create_order(session, kitchen=kitchen, status="completed")
