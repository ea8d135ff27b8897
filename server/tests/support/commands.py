import asyncio

from typer.testing import CliRunner

from itacate.cli import app


async def run_command(*arguments, stdin=None):
    """A command runs its own event loop, so it needs another thread than the test's."""
    return await asyncio.to_thread(CliRunner().invoke, app, list(map(str, arguments)), stdin)
