"""One run of mixed load through every fault. Each test checks one property of its outcome."""

import asyncio
import signal
import sys
from contextlib import suppress

import asyncpg
import pytest
from httpx2 import AsyncClient

from tests.faults.deployment import API_PROCESS_COUNT, PROGRAM_NAMES, Deployment
from tests.faults.load import MESSAGE_BODY, PHONE_NUMBER, MixedLoad
from tests.support.locations import CENTER
from tests.support.processes import PostgresCluster, RedisProcess, is_running
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until

CUSTOMER_COUNT = 6
WRITES_PER_PHASE = 20


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    redis = RedisProcess(directory)
    with PostgresCluster() as postgres, Deployment(postgres, redis, directory) as deployment:
        await redis.start()
        deployment.callback(redis.stop)
        await deployment.start()
        yield deployment


async def inject_faults(deployment, acknowledged):
    async def wait_for_writes():
        expected_count = acknowledged.write_count + WRITES_PER_PHASE
        await wait_until(lambda: acknowledged.write_count >= expected_count)

    async def wait_for_push():
        push_count = deployment.count_pushes()
        await wait_until(lambda: deployment.count_pushes() > push_count)

    await wait_for_writes()
    deployment.kill_parent("api")
    await deployment.wait_for_api_starts(2 * API_PROCESS_COUNT)
    await wait_for_writes()

    deployment.kill_api_process()
    await wait_for_writes()
    await deployment.wait_for_api_starts(2 * API_PROCESS_COUNT + 1)

    deployment.kill_parent("beat")
    deployment.kill_parent("worker")
    await wait_for_writes()
    await deployment.wait_for_celery_starts(2)
    await wait_for_push()

    await deployment.kill_pool_child()
    await wait_for_writes()
    await wait_for_push()

    for mode in ["fast", "immediate"]:
        await deployment.restart_postgres(mode)
        await wait_for_writes()

    deployment.redis.stop()
    await wait_for_writes()
    await deployment.redis.start()
    await wait_for_writes()

    deployment.redis.process.send_signal(signal.SIGSTOP)
    await wait_for_writes()
    deployment.redis.process.send_signal(signal.SIGCONT)
    await wait_for_writes()


@pytest.fixture(scope="module")
async def load(deployment):
    async with AsyncClient(base_url=deployment.url, timeout=WAIT_TIMEOUT_SECONDS) as client:
        load = MixedLoad(client, CUSTOMER_COUNT)
        await load.create_accounts()
        async with asyncio.timeout(10 * WAIT_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            for index, customer in enumerate(load.customers):
                tasks.create_task(load.run_customer(customer, index % 3))
            await inject_faults(deployment, load.acknowledged)
            load.is_stopping = True
        yield load
        for account in [load.cook, *load.customers]:
            await account.socket.client.disconnect()


@pytest.fixture
async def database(deployment, load):
    connection = await asyncpg.connect(deployment.postgres.url)
    yield connection
    await connection.close()


async def test_orders_have_exactly_the_acknowledged_statuses(load, database):
    rows = await database.fetch(
        "SELECT order_id::text, array_agg(status ORDER BY created_at)"
        " FROM order_status_events GROUP BY order_id"
    )

    assert dict(rows) == load.acknowledged.statuses_by_order_id


@pytest.mark.parametrize("record_name", ["message", "craving", "proposal"])
async def test_each_acknowledged_record_is_stored_once(load, database, record_name):
    stored_ids = await database.fetchval(f"SELECT array_agg(id::text) FROM {record_name}s")

    assert sorted(stored_ids) == sorted(getattr(load.acknowledged, f"{record_name}_ids"))


async def test_portions_are_conserved(load, database):
    assert (
        await database.fetchval("SELECT portions_left FROM dishes")
        == load.acknowledged.portions_left
    )


async def test_each_status_change_has_one_notification(database):
    notifications = await database.fetch(
        "SELECT ref_id, order_status FROM notifications WHERE type = 'order_status'"
    )
    status_changes = await database.fetch(
        "SELECT order_id, event.status FROM order_status_events event"
        " JOIN orders ON orders.id = order_id WHERE source = 'dish'"
    )

    assert sorted(map(tuple, notifications)) == sorted(map(tuple, status_changes))


async def test_every_cancellation_is_pushed(deployment, database):
    """A push of an earlier status is dropped on purpose when the order has moved on."""
    notification_ids = await database.fetchval(
        "SELECT array_agg(id::text) FROM notifications"
        " WHERE order_status = 'cancelled' AND NOT read"
    )
    # A push that a killed worker had claimed becomes due only after CLAIM_DURATION.
    await database.execute("UPDATE notifications SET push_due_at = now() WHERE push_due_at > now()")

    def list_missing_ids():
        log = deployment.read_log("worker")
        return [item for item in notification_ids if item not in log]

    with suppress(TimeoutError):
        await wait_until(lambda: not list_missing_ids())
    assert list_missing_ids() == []


async def test_periodic_tasks_and_pushes_resume(deployment, load, database):
    order_id = await load.create_order(load.customers[0])
    # The worker records a push after sending it, which would overwrite an earlier UPDATE.
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while await database.fetchval(  # noqa: ASYNC110
            "SELECT push_due_at FROM notifications WHERE ref_id = $1", order_id
        ):
            await asyncio.sleep(0.1)
    assert order_id in deployment.read_log("worker")

    # Only the scheduler's sweep can find a row that no request enqueued.
    await database.execute(
        "UPDATE notifications SET push_due_at = now(), pushed_session_ids = '{}' WHERE ref_id = $1",
        order_id,
    )

    await wait_until(lambda: deployment.read_log("worker").count(order_id) == 2)


async def test_events_reach_sockets_again(load):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        for customer in load.customers:
            await customer.connect_socket()

    # A process that has not resubscribed yet loses the event, so the change is repeated.
    async with asyncio.timeout(2 * WAIT_TIMEOUT_SECONDS):
        for customer in load.customers:
            while not customer.socket.events["notification:new"]:
                await load.cook.set_order_status(await load.create_order(customer), "declined")
                await asyncio.sleep(0.2)


@pytest.mark.parametrize("program_name", PROGRAM_NAMES)
def test_program_restarts_only_after_its_own_kill(deployment, load, program_name):
    """Supervisor would otherwise hide a crash that PostgreSQL, Redis or a child's exit caused."""
    assert len(deployment.list_program_process_ids(program_name)) == 2


@pytest.mark.skipif(sys.platform != "linux", reason="Celery's pool children need PR_SET_PDEATHSIG")
def test_children_of_killed_parents_exit(deployment, load):
    assert list(filter(is_running, deployment.orphaned_processes)) == []


@pytest.mark.parametrize("log_name", PROGRAM_NAMES)
def test_log_reports_no_unexpected_error(deployment, load, log_name):
    assert "unexpected_error" not in deployment.read_log(log_name)


@pytest.mark.parametrize("log_name", PROGRAM_NAMES)
def test_log_holds_no_private_value(deployment, load, log_name):
    coordinates = [str(value) for value in [*load.pin.values(), CENTER["lat"]]]
    private_values = [*load.acknowledged.tokens, PHONE_NUMBER[3:], MESSAGE_BODY, *coordinates]

    log = deployment.read_log(log_name)

    assert [value for value in private_values if value in log] == []
