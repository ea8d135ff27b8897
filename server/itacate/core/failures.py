"""Classification of the exceptions that no domain raised on purpose."""

import structlog
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from itacate.core.errors import DomainError, InternalError, ServiceUnavailableError

# asyncpg raises OSError and PostgresError unwrapped while it opens a connection.
DEPENDENCY_ERROR_CLASSES = (DBAPIError, PoolTimeoutError, PostgresError, OSError)

# Connection exception; transaction rollback (deadlock); insufficient resources; shutdown or cancel.
_TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = structlog.get_logger()


def is_transient_failure(error: Exception) -> bool:
    """Whether the same request can succeed later."""
    if isinstance(error, DBAPIError):
        sqlstate: str = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(_TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, DEPENDENCY_ERROR_CLASSES)


def report_failure(error: Exception) -> DomainError:
    """Logs `error` and returns the 503 or 500 with which to answer it."""
    if not is_transient_failure(error):
        logger.error("unexpected_error", exc_info=error)
        return InternalError("Unexpected server error")
    error_type = type(error.orig if isinstance(error, DBAPIError) else error).__name__
    logger.warning("dependency_unavailable", error_type=error_type)
    return ServiceUnavailableError(f"A dependency is unavailable: {error_type}")
