"""Two API processes, a worker and a scheduler on a Redis server that the tests own."""

import asyncio
from contextlib import ExitStack

import pytest
from httpx2 import AsyncClient
from redis.asyncio import Redis

from itacate.kitchens.models import Kitchen
from tests.support.factories import create_dish, create_user, get_auth_headers
from tests.support.notifications import create_device
from tests.support.processes import RedisProcess, find_free_port, is_listening, run_module
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until


@pytest.fixture(scope="module")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("processes")


@pytest.fixture(scope="module")
async def redis(log_directory):
    redis = RedisProcess(log_directory)
    await redis.start()
    yield redis
    redis.stop()


@pytest.fixture(scope="module")
async def api_urls(app, redis, log_directory):
    ports = [find_free_port(), find_free_port()]
    with ExitStack() as stack:
        for port in ports:
            arguments = ["uvicorn", "dev.main:app", "--host", "127.0.0.1", "--port", str(port)]
            stack.enter_context(
                run_module(arguments, log_directory / f"{port}.log", REDIS_URL=redis.url)
            )
        await wait_until(lambda: all(map(is_listening, ports)))
        yield [f"http://127.0.0.1:{port}" for port in ports]


@pytest.fixture
async def worker_log(runtime, redis, log_directory):
    celery = ["celery", "-A", "dev.worker"]
    worker_log = log_directory / "worker.log"
    worker_arguments = [*celery, "worker", "--pool", "solo", "--loglevel", "INFO"]
    beat_arguments = [*celery, "beat", "--schedule", str(log_directory / "schedule")]
    with (
        run_module(worker_arguments, worker_log, REDIS_URL=redis.url),
        run_module(beat_arguments, log_directory / "beat.log", REDIS_URL=redis.url),
    ):
        await wait_until(lambda: "ready." in worker_log.read_text())
        yield worker_log


@pytest.fixture
def wait_for_subscribers(redis, settings):
    async def wait_for_subscribers():
        channel = f"{settings.redis_key_prefix}:socket.io"
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), Redis.from_url(redis.url) as client:
            while (await client.pubsub_numsub(channel))[0][1] < 2:  # noqa: ASYNC110
                await asyncio.sleep(0.05)

    return wait_for_subscribers


@pytest.fixture
async def participants(api_urls, connect_user, order, wait_for_subscribers):
    """The customer's socket on the first process and the cook's on the second."""
    customer = await connect_user(api_urls[0], order.customer_id)
    cook = await connect_user(api_urls[1], order.cook_id)
    await customer.join_chat(order)
    await cook.join_chat(order)
    await wait_for_subscribers()
    return customer, cook


async def call_api(url, method, path, user_id, **options):
    async with AsyncClient(base_url=url, timeout=WAIT_TIMEOUT_SECONDS) as client:
        return await client.request(method, path, headers=get_auth_headers(user_id), **options)


def get_sequenced_bodies(messages):
    return sorted((message["sequence"], message["body"]) for message in messages)


async def test_both_sides_receive_concurrent_messages_in_one_order(participants, order):
    customer, cook = participants

    await asyncio.gather(
        *(customer.send_message(order, f"Cliente {index}") for index in range(10)),
        *(cook.send_message(order, f"Cocina {index}") for index in range(10)),
    )
    await wait_until(lambda: len(customer.message_bodies) == len(cook.message_bodies) == 20)

    customer_messages = get_sequenced_bodies(customer.events["chat:message"])
    assert customer_messages == get_sequenced_bodies(cook.events["chat:message"])
    assert [sequence for sequence, _ in customer_messages] == list(range(1, 21))


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_ending_session_disconnects_socket_in_other_process(
    api_urls, participants, order, method, path
):
    customer, cook = participants

    response = await call_api(api_urls[0], method, path, order.cook_id)
    response.raise_for_status()
    await customer.send_message(order)
    await wait_until(lambda: not cook.is_connected)

    assert cook.message_bodies == []


async def test_writes_commit_without_redis_and_delivery_resumes(
    session, redis, api_urls, participants, order, worker_log, wait_for_subscribers
):
    customer, cook = participants
    dish = await create_dish(session)
    buyer = await create_user(session)
    order_body = {
        "dishId": str(dish.id),
        "quantity": 1,
        "fulfilment": "pickup",
        "expectedTotalMxn": 80,
    }
    await create_device(session, order.cook_id)
    await create_device(session, (await session.get_one(Kitchen, dish.kitchen_id)).owner_id)

    redis.stop()
    acknowledgement = await customer.send_message(order, "Sin Redis")
    order_response = await call_api(api_urls[0], "POST", "/orders", buyer.id, json=order_body)
    await redis.start()
    await wait_until(lambda: worker_log.read_text().count("fake_push_sent") == 2)
    await wait_for_subscribers()
    await customer.send_message(order, "Con Redis")
    await wait_until(lambda: "Con Redis" in cook.message_bodies)
    history = await call_api(api_urls[1], "GET", f"/orders/{order.id}/messages", order.cook_id)

    assert (acknowledgement["ok"], order_response.is_success) == (True, True)
    assert get_sequenced_bodies(history.json()["items"]) == [(1, "Sin Redis"), (2, "Con Redis")]
