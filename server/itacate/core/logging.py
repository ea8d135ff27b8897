import logging
import secrets
import sys
import time
from traceback import format_tb

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

logger = structlog.get_logger()

MAX_LOGGED_CAUSE_COUNT = 10

_MIN_LEVELS_BY_LOGGER_NAME = {
    # Each URL, and APNs URLs carry device tokens.
    "httpx2": logging.WARNING,
    # Each packet, which includes tokens and chat messages.
    "engineio.server": logging.ERROR,
    "socketio.server": logging.ERROR,
    # Three lines for each run of a periodic task.
    "celery.app.trace": logging.WARNING,
    "celery.beat": logging.WARNING,
    "celery.worker.strategy": logging.WARNING,
}


def format_exception_without_messages(exc_info: ExcInfo) -> str:
    """Messages quote the rows and inputs that failed, so only types and frames are kept."""
    sections: list[str] = []
    error: BaseException | None = exc_info[1]
    while error and len(sections) < MAX_LOGGED_CAUSE_COUNT:
        sections.append("".join([*format_tb(error.__traceback__), type(error).__qualname__]))
        error = error.__cause__ or error.__context__
    return "\nCaused by:\n".join(sections)


def is_not_websocket_access_record(record: logging.LogRecord) -> bool:
    """Uvicorn writes each handshake's client address and query string to its error log."""
    return '"WebSocket ' not in str(record.msg)


def remove_asyncio_context(record: logging.LogRecord) -> bool:
    """After its first line, asyncio's report of a failed task quotes the exception's message."""
    record.msg = record.getMessage().partition("\n")[0]
    record.args = ()
    return True


def configure_logging(log_level: str) -> None:
    """Writes the server's and the libraries' records to standard output, as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_messages),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            structlog.processors.JSONRenderer(),
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *processors],
        )
    )
    # At DEBUG the libraries log headers and payloads.
    library_level = max(logging.INFO, logging.getLevelNamesMapping()[log_level.upper()])
    logging.basicConfig(handlers=[handler], level=library_level)
    for logger_name, min_level in _MIN_LEVELS_BY_LOGGER_NAME.items():
        logging.getLogger(logger_name).setLevel(max(min_level, library_level))

    logging.getLogger("asyncio").addFilter(remove_asyncio_context)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.getLogger("uvicorn.error").addFilter(is_not_websocket_access_record)
    # The access log holds query strings, which carry coordinates.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Logs one line per request, with the route's template in place of its path and query."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(16)
        start_time = time.perf_counter()
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                logger.info(
                    "request",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_with_request_id)
