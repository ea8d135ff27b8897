"""The processes of supervisord.conf, with the development entries, on private services."""

import asyncio
import os
import re
import signal
import sys
import sysconfig
from contextlib import ExitStack

import psutil

from tests.support.processes import (
    SERVER_DIRECTORY,
    find_free_port,
    is_running,
    run_module,
    terminate_process,
)
from tests.support.sockets import wait_until

PROGRAM_NAMES = ["api", "worker", "beat"]
API_PROCESS_COUNT = 2


def build_supervisor_configuration(port):
    configuration = (SERVER_DIRECTORY / "supervisord.conf").read_text()
    replacements = {
        "itacate.main": "dev.main",
        "itacate.worker": "dev.worker",
        "--port 8000": f"--port {port}",
        # On a saturated machine a starting worker misses the default health check of 5 s.
        "--workers 2": f"--workers {API_PROCESS_COUNT} --timeout-worker-healthcheck 60",
        # With one pool child, a push after its kill can come only from its replacement.
        "--concurrency 2": "--concurrency 1",
    }
    for original, replacement in replacements.items():
        assert original in configuration, f"supervisord.conf does not contain {original!r}"
        configuration = configuration.replace(original, replacement)
    return configuration


class Deployment(ExitStack):
    def __init__(self, postgres, redis, directory):
        super().__init__()
        self.postgres = postgres
        self.redis = redis
        self.directory = directory
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.orphaned_processes = []
        self.environment = {
            "PATH": sysconfig.get_path("scripts") + os.pathsep + os.environ["PATH"],
            # When Redis stops, Celery dumps its unacknowledged tasks to a temporary file.
            "TMPDIR": str(directory),
            "DATABASE_URL": postgres.url,
            "REDIS_URL": redis.url,
            "LOG_LEVEL": "DEBUG",
            "MAX_WRITES_PER_MINUTE": "1000000",
        }

    async def start(self):
        migration = await asyncio.create_subprocess_exec(
            *[sys.executable, "-c", "from itacate.cli import app; app()", "migrate"],
            env=os.environ | self.environment,
        )
        assert await migration.wait() == 0
        self.start_supervisor()
        await self.wait_for_api_starts(API_PROCESS_COUNT)
        await self.wait_for_celery_starts(1)

    def start_supervisor(self):
        configuration_path = self.directory / "supervisord.conf"
        configuration_path.write_text(build_supervisor_configuration(self.port))
        arguments = ["supervisor.supervisord", "--configuration", str(configuration_path)]
        log_path = self.directory / "supervisord-output.log"
        supervisor = self.enter_context(run_module(arguments, log_path, **self.environment))
        # Each program has its own process group, which `run_module` does not kill.
        self.callback(terminate_process, supervisor)

    def read_log(self, name):
        path = self.directory / f"{name}.log"
        return path.read_text() if path.exists() else ""

    def list_process_ids(self, log_name, pattern):
        return [int(match) for match in re.findall(pattern, self.read_log(log_name))]

    def list_program_process_ids(self, program_name):
        """Returns one ID for each time that Supervisor started the program, oldest first."""
        return self.list_process_ids("supervisord", rf"spawned: '{program_name}' with pid (\d+)")

    def list_api_process_ids(self):
        return self.list_process_ids("api", r"Started server process \[(\d+)\]")

    def count_pushes(self):
        return self.read_log("worker").count("fake_push_sent")

    async def wait_for_api_starts(self, start_count):
        await wait_until(lambda: len(self.list_api_process_ids()) >= start_count)

    async def wait_for_celery_starts(self, start_count):
        await wait_until(lambda: self.read_log("worker").count("ready.") >= start_count)
        await wait_until(lambda: len(self.list_program_process_ids("beat")) >= start_count)

    def get_parent(self, program_name):
        process = psutil.Process(self.list_program_process_ids(program_name)[-1])
        # Supervisor starts Uvicorn through a shell.
        return process.children()[0] if program_name == "api" else process

    def kill_parent(self, program_name):
        """Sends SIGKILL to the parent alone, as the kernel's out-of-memory killer does."""
        parent = self.get_parent(program_name)
        self.orphaned_processes += parent.children()
        parent.kill()

    def kill_api_process(self):
        os.kill(self.list_api_process_ids()[-1], signal.SIGKILL)

    async def kill_pool_child(self):
        [child] = self.get_parent("worker").children()
        child.kill()
        await wait_until(lambda: not is_running(child))

    async def restart_postgres(self, mode):
        failure_count = self.read_log("api").count("dependency_unavailable")
        await asyncio.to_thread(self.postgres.stop, mode)
        await wait_until(
            lambda: self.read_log("api").count("dependency_unavailable") > failure_count + 10
        )
        await asyncio.to_thread(self.postgres.start)
