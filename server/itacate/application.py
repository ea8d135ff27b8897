import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

import itacate.tables  # noqa: F401
from itacate.auth.identity import IdentityVerifiers
from itacate.core.error_handlers import register_error_handlers
from itacate.core.errors import ErrorBody
from itacate.core.logging import RequestLogMiddleware, configure_logging
from itacate.core.runtime import Runtime
from itacate.core.settings import get_settings
from itacate.realtime.server import SocketServer
from itacate.routers import ROUTERS

MAX_JSON_BODY_BYTES = 64 * 1024
GC_ALLOCATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    # Otherwise every full collection pauses all requests to traverse the imported modules.
    gc.freeze()
    # The default of 700 allocations makes each collection traverse the requests in progress.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(identity_verifiers: IdentityVerifiers) -> FastAPI:
    settings = get_settings()
    configure_logging(settings.log_level)
    runtime = Runtime(settings, serves_sockets=True)
    socket_server = SocketServer(runtime)

    @asynccontextmanager
    async def manage_runtime(_app: FastAPI) -> AsyncIterator[None]:
        configure_garbage_collector()
        session_monitor = asyncio.create_task(socket_server.monitor_sessions())
        yield
        session_monitor.cancel()
        await runtime.close()

    app = FastAPI(
        title="Itacate",
        version="1.0.0",
        docs=None,
        lifespan=manage_runtime,
        max_body_size=MAX_JSON_BODY_BYTES,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.runtime = runtime
    app.state.socket_server = socket_server
    app.state.identity_verifiers = identity_verifiers
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(packages=[("itacate.core", "static")]))
    app.mount("/socket.io", socket_server.asgi_app)
    return app
