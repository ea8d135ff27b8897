import pytest

from tests.support.factories import create_user


@pytest.fixture
async def viewer(session):
    return await create_user(session)
