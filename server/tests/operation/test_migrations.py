import asyncio
from uuid import uuid4

import pytest
from alembic import command
from pydantic import SecretStr
from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession
from typer.testing import CliRunner

from dev.databases import create_database_if_missing, drop_database
from itacate import cli
from itacate.core.database import get_database_url
from itacate.core.migration import create_alembic_config, upgrade_database
from itacate.users.models import User

# Alembic's own comparison skips check constraints and the expressions and predicates of indexes.
SELECT_DEFINITIONS = text("""
    SELECT relname, definition FROM pg_class JOIN (
        SELECT attrelid AS table_id, concat_ws(
            ' ', attname, format_type(atttypid, atttypmod), attnotnull, attcollation, attidentity,
            pg_get_expr(adbin, adrelid)
        ) AS definition
        FROM pg_attribute LEFT JOIN pg_attrdef ON (adrelid, adnum) = (attrelid, attnum)
        WHERE attnum > 0 AND NOT attisdropped
        UNION ALL SELECT conrelid, conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
        UNION ALL SELECT indrelid, pg_get_indexdef(indexrelid) FROM pg_index
    ) definitions ON table_id = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'alembic_version'
""")

INSERT_FIRST_RELEASE_USER = text("""
    INSERT INTO users (
        id, created_at, auth_id, display_name, is_cook, rating_count, score_counts,
        muted_notification_types
    )
    VALUES (gen_random_uuid(), now(), 'google:ana', 'Ana', false, 0, '{0,0,0,0,0}', '{}')
""")


async def load_definitions(engine):
    async with engine.connect() as connection:
        return set(await connection.execute(SELECT_DEFINITIONS))


@pytest.fixture
async def empty_engine(app, settings, monkeypatch):
    url = get_database_url(settings).set(database=f"itacate_test_{uuid4().hex[:12]}")
    await create_database_if_missing(url)
    monkeypatch.setattr(settings, "database_url", SecretStr(url.render_as_string(False)))
    yield create_async_engine(url, poolclass=NullPool)
    await drop_database(url)


async def test_migrate_command_creates_exactly_the_schema_of_the_models(runtime, empty_engine):
    result = await asyncio.to_thread(CliRunner().invoke, cli.app, ["migrate"])

    expected_definitions = await load_definitions(runtime.engine)
    assert result.output == "The database is up to date.\n"
    assert ("orders", "ck_orders_quantity CHECK ((quantity > 0))") in expected_definitions
    assert await load_definitions(empty_engine) == expected_definitions


async def test_downgrade_removes_every_table(empty_engine):
    await asyncio.to_thread(upgrade_database)

    await asyncio.to_thread(command.downgrade, create_alembic_config(), "base")

    assert await load_definitions(empty_engine) == set()


async def test_upgrade_from_first_release_keeps_stored_account(empty_engine):
    await asyncio.to_thread(command.upgrade, create_alembic_config(), "0001")
    async with empty_engine.begin() as connection:
        await connection.execute(INSERT_FIRST_RELEASE_USER)

    await asyncio.to_thread(upgrade_database)

    async with AsyncSession(empty_engine) as session:
        user = (await session.exec(select(User))).one()
    assert (user.display_name, user.is_active, user.erasure_due_at) == ("Ana", True, None)
