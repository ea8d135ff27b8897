"""Oversized input against an API process that cannot allocate much more than it holds at rest."""

import asyncio
import re
import resource
import sys
from pathlib import Path

import pytest
from httpx2 import AsyncClient
from PIL import Image

from tests.media.images import (
    build_jpeg_with_declared_size,
    build_png_with_declared_size,
    build_webp_with_declared_size,
    encode_image,
)
from tests.support.factories import create_order, create_user, get_auth_headers
from tests.support.processes import find_free_port, is_listening, run_module
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, SocketClient, wait_until

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="The memory cap needs prlimit")

# Less than the 200 MB that the pixels of an image just over the limit would take.
MEMORY_HEADROOM_BYTES = 128 * 2**20
JSON_ROUTE = ("/orders", "application/json")
UPLOAD_ROUTE = ("/media", "multipart/form-data; boundary=b")
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


def cap_memory(process_id):
    status = Path(f"/proc/{process_id}/status").read_text()
    limit = int(re.search(r"VmData:\s+(\d+) kB", status)[1]) * 1024 + MEMORY_HEADROOM_BYTES
    resource.prlimit(process_id, resource.RLIMIT_DATA, (limit, limit))


@pytest.fixture(scope="module")
async def port(app, tmp_path_factory):
    port = find_free_port()
    arguments = ["uvicorn", "dev.main:app", "--port", str(port), "--ws-max-size", "16384"]
    with run_module(arguments, tmp_path_factory.mktemp("limits") / "api.log") as process:
        await wait_until(lambda: is_listening(port))
        cap_memory(process.pid)
        yield port


@pytest.fixture
async def headers(session):
    return get_auth_headers((await create_user(session)).id)


@pytest.fixture
async def live_client(port, headers):
    url = f"http://127.0.0.1:{port}"
    async with AsyncClient(base_url=url, headers=headers, timeout=WAIT_TIMEOUT_SECONDS) as client:
        yield client


async def post_unfinished_body(port, path, headers, body_start=b""):
    """Returns the status. A server that waited for the rest of the body would never send one."""
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    reader, writer = await asyncio.open_connection("127.0.0.1", port)
    writer.write(f"POST {path} HTTP/1.1\r\nHost: localhost\r\n{header_lines}\r\n".encode())
    writer.write(body_start)
    status_line = await asyncio.wait_for(reader.readline(), WAIT_TIMEOUT_SECONDS)
    writer.transport.abort()
    return int(status_line.split()[1])


@pytest.mark.parametrize(("path", "content_type"), [JSON_ROUTE, UPLOAD_ROUTE])
async def test_declared_length_is_refused_before_the_body(port, headers, path, content_type):
    headers |= {"Content-Type": content_type, "Content-Length": 10 * 2**30}

    assert await post_unfinished_body(port, path, headers) == 413


@pytest.mark.parametrize(
    ("path", "content_type", "size"), [(*JSON_ROUTE, 64 * 1024), (*UPLOAD_ROUTE, 10 * 2**20 + 4096)]
)
async def test_chunked_body_is_refused_at_the_limit(port, headers, path, content_type, size):
    headers |= {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = FILE_PART_HEADER.ljust(size + 1)

    status = await post_unfinished_body(port, path, headers, b"%x\r\n%b" % (len(chunk), chunk))

    assert status == 413


async def test_json_body_at_the_limit_is_accepted(live_client):
    content = b'{"displayName": "Ana"}'.ljust(64 * 1024)

    response = await live_client.patch(
        "/me", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    "build_image",
    [build_png_with_declared_size, build_jpeg_with_declared_size, build_webp_with_declared_size],
)
@pytest.mark.parametrize("side_pixels", [7_100, 10_000, 16_000])
async def test_small_file_with_huge_dimensions_is_refused(live_client, build_image, side_pixels):
    files = {"file": build_image(side_pixels, side_pixels)}

    response = await live_client.post("/media", files=files)

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


async def test_phone_photo_is_accepted(live_client):
    files = {"file": encode_image(Image.new("RGB", (8000, 6000)))}

    assert (await live_client.post("/media", files=files)).status_code == 200


async def test_oversized_socket_message_closes_only_its_socket(port, session, live_client):
    order = await create_order(session, status="accepted")
    socket = SocketClient()
    await socket.connect(f"http://127.0.0.1:{port}", headers=get_auth_headers(order.customer_id))

    await socket.client.emit("chat:send", {"orderId": str(order.id), "body": "a" * 16 * 1024})
    await wait_until(lambda: not socket.is_connected)

    assert (await live_client.get("/me")).status_code == 200
