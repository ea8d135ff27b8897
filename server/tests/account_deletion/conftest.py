import pytest

from tests.account_deletion.records import (
    SECRET,
    Account,
    create_account_records,
    create_cook_records,
    create_customer_records,
)
from tests.support.factories import (
    create_dish,
    create_kitchen,
    create_user,
)


@pytest.fixture
async def counterpart_user(session):
    return await create_user(session, is_cook=True)


@pytest.fixture
async def counterpart(client, counterpart_user):
    return Account(client, counterpart_user)


@pytest.fixture
async def account(client, session, counterpart, counterpart_user, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    account = Account(client, await create_user(session, auth_id=f"google:{SECRET}"))
    kitchen = await create_kitchen(session, counterpart_user, offers_delivery=True)
    dish = await create_dish(session, kitchen, photo_urls=[await counterpart.upload_photo()])
    await create_account_records(client, session, account)
    await create_customer_records(session, account, counterpart, dish)
    await create_cook_records(session, account, counterpart)
    return account
