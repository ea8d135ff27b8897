import os
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import event, make_url

from dev.databases import create_database_if_missing, drop_database
from dev.environment import DEVELOPMENT_DEFAULTS, apply_development_defaults
from dev.identity import create_fake_identity_verifiers
from itacate.application import create_app
from itacate.core.database import get_database_url
from itacate.core.settings import get_settings
from itacate.tables import metadata


@pytest.fixture(scope="session", autouse=True)
def settings(tmp_path_factory):
    """Each test process gets its own database, Redis keys and media directory."""
    name = f"itacate_test_{uuid4().hex[:12]}"
    server_url = make_url(os.environ.get("DATABASE_URL") or DEVELOPMENT_DEFAULTS["DATABASE_URL"])
    os.environ.update(
        DATABASE_URL=server_url.set(database=name).render_as_string(hide_password=False),
        # Parallel test processes share the server's 100 default connections.
        DATABASE_POOL_SIZE="8",
        # Race tests queue hundreds of requests for those connections.
        DATABASE_POOL_TIMEOUT_SECONDS="300",
        REDIS_KEY_PREFIX=name,
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
    )
    apply_development_defaults()
    get_settings.cache_clear()
    return get_settings()


@pytest.fixture(scope="session")
async def app(settings):
    database_url = get_database_url(settings)
    await create_database_if_missing(database_url)
    app = create_app(create_fake_identity_verifiers())
    async with app.state.runtime.engine.begin() as connection:
        await connection.run_sync(metadata.create_all)
    async with app.router.lifespan_context(app):
        yield app
    await drop_database(database_url)


@pytest.fixture
def published_events(app, monkeypatch):
    """Records the socket events and tasks that commits publish, instead of sending them."""
    events = []

    async def record_events(committed_events):
        events.extend(committed_events)

    monkeypatch.setattr(app.state.runtime.event_publisher, "publish_events", record_events)
    return events


@pytest.fixture
async def runtime(app, published_events):
    runtime = app.state.runtime
    async with runtime.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    return runtime


@pytest.fixture
async def session(runtime):
    async with runtime.open_session() as session:
        yield session


@pytest.fixture
async def client(app, runtime):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client


@pytest.fixture
def executed_statements(runtime):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
