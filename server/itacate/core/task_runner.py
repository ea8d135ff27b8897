import asyncio
from collections.abc import Awaitable, Callable
from contextvars import copy_context
from functools import cached_property

import structlog
from celery import Celery
from celery.signals import setup_logging

from itacate.core.failures import report_failure
from itacate.core.runtime import Runtime
from itacate.core.settings import Settings
from itacate.core.task_queue import create_celery

# Receives a database session, then the task's arguments.
AsyncTask = Callable[..., Awaitable[None]]


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the process's logging configuration unless this signal has a receiver."""


class TaskRunner:
    """Runs async functions as Celery tasks on one event loop per worker process."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.celery: Celery = create_celery(settings)
        self.loop_runner = asyncio.Runner()

    @cached_property
    def runtime(self) -> Runtime:
        """Created at the first task, which is after Celery has forked the worker process."""
        return Runtime(self.settings)

    def register_task(self, name: str, task: AsyncTask) -> None:
        async def run_in_session(*arguments: object) -> None:
            async with self.runtime.open_session() as session:
                await task(session, *arguments)

        @self.celery.task(name=name, shared=False)
        def run_on_event_loop(*arguments: object) -> None:
            with structlog.contextvars.bound_contextvars(task=name):
                try:
                    self.loop_runner.run(run_in_session(*arguments), context=copy_context())
                except Exception as error:
                    # Celery would log the error's message. The next periodic run is the retry.
                    report_failure(error)

    def register_periodic_task(self, name: str, task: AsyncTask, interval_seconds: int) -> None:
        self.register_task(name, task)
        self.celery.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval_seconds,
            # Runs that queue up while no worker is alive are dropped; the next one does their work.
            "options": {"expires": interval_seconds},
        }
