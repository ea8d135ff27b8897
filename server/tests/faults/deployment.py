"""The processes of docs/deployment.md, with the development entries, on private services."""

import asyncio
import os
import re
import signal
import sys
from contextlib import ExitStack

from tests.support.processes import find_free_port, kill_process_group, run_module
from tests.support.sockets import wait_until

API_PROCESS_COUNT = 2


class Deployment(ExitStack):
    def __init__(self, postgres, redis, directory):
        super().__init__()
        self.postgres = postgres
        self.redis = redis
        self.directory = directory
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.environment = {
            "DATABASE_URL": postgres.url,
            "REDIS_URL": redis.url,
            "LOG_LEVEL": "DEBUG",
            "MAX_WRITES_PER_MINUTE": "1000000",
        }

    def start_module(self, name, *arguments):
        log_path = self.directory / f"{name}.log"
        return self.enter_context(run_module(arguments, log_path, **self.environment))

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text()

    def list_api_process_ids(self):
        return re.findall(r"Started server process \[(\d+)\]", self.read_log("api"))

    def start_worker(self):
        self.worker = self.start_module("worker", "celery", "-A", "dev.worker", "worker", "-c", "1")

    async def start(self):
        migration = await asyncio.create_subprocess_exec(
            *[sys.executable, "-c", "from itacate.cli import app; app()", "migrate"],
            env=os.environ | self.environment,
        )
        assert await migration.wait() == 0
        self.start_module(
            *["api", "uvicorn", "dev.main:app", "--port", str(self.port)],
            *["--workers", str(API_PROCESS_COUNT), "--timeout-worker-healthcheck", "60"],
        )
        self.start_worker()
        schedule_path = str(self.directory / "schedule")
        self.start_module("beat", "celery", "-A", "dev.worker", "beat", "--schedule", schedule_path)
        await wait_until(lambda: len(self.list_api_process_ids()) == API_PROCESS_COUNT)
        await wait_until(lambda: "ready." in self.read_log("worker"))

    def kill_api_process(self):
        os.kill(int(self.list_api_process_ids()[0]), signal.SIGKILL)

    async def wait_for_api_replacement(self):
        await wait_until(lambda: len(self.list_api_process_ids()) > API_PROCESS_COUNT)

    def kill_worker(self):
        kill_process_group(self.worker)

    async def restart_postgres(self, mode):
        failure_count = self.read_log("api").count("dependency_unavailable")
        await asyncio.to_thread(self.postgres.stop, mode)
        await wait_until(
            lambda: self.read_log("api").count("dependency_unavailable") > failure_count + 10
        )
        await asyncio.to_thread(self.postgres.start)
