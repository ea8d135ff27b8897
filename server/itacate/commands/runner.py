import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.errors import DomainError
from itacate.core.events import commit_and_publish_events
from itacate.core.runtime import Runtime
from itacate.core.settings import get_settings

ResultT = TypeVar("ResultT")


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Commits `operation`, or prints its `DomainError` and exits with status 1."""
    try:
        return asyncio.run(_run_in_session(operation))
    except DomainError as error:
        typer.echo(f"Error: {error.detail}", err=True)
        raise typer.Exit(1) from error


async def _run_in_session(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    runtime = Runtime(get_settings())
    try:
        async with runtime.open_session() as session:
            result = await operation(session)
            await commit_and_publish_events(session)
            return result
    finally:
        await runtime.close()
