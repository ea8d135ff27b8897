import asyncio
from contextlib import asynccontextmanager

import uvicorn

from tests.support.sockets import wait_until


@asynccontextmanager
async def serve_app(app, **options):
    """Serves `app` on the test's event loop and yields its URL."""
    config = uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None, **options)
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    await serving
