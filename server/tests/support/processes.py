"""Servers that a test starts itself, on free loopback ports."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil

from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def is_running(process):
    """An orphan stays a zombie in a container whose first process does not reap it."""
    try:
        return process.is_running() and process.status() != psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return False


def terminate_process(process):
    process.terminate()
    process.wait(WAIT_TIMEOUT_SECONDS)


def kill_process_group(process):
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_module(arguments, log_path, **environment):
    with log_path.open("a") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-u", "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            process_group=0,
        )
        try:
            yield process
        finally:
            kill_process_group(process)


class RedisProcess:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    async def start(self):
        self.process = subprocess.Popen(  # noqa: ASYNC220
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""],
            cwd=self.directory,
            stdout=subprocess.DEVNULL,
        )
        await wait_until(lambda: is_listening(self.port))

    def stop(self):
        self.process.kill()
        self.process.wait()


def find_postgres_directory():
    """Debian keeps the server's programs off PATH."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresCluster:
    """A temporary cluster, as a context manager. Its methods block."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"postgresql://itacate@127.0.0.1:{self.port}/postgres"
        # PostgreSQL refuses to run as root.
        self.user = "nobody" if os.geteuid() == 0 else None

    def __enter__(self):
        # Another user cannot enter pytest's temporary directory.
        self.directory = tempfile.mkdtemp(prefix="itacate-postgres-")
        if self.user:
            shutil.chown(self.directory, self.user)
        self.run_program("initdb", "-U", "itacate", "--no-sync", "--no-locale", "-E", "UTF8")
        self.start()
        return self

    def __exit__(self, *_):
        with suppress(subprocess.CalledProcessError):
            self.stop("immediate")
        shutil.rmtree(self.directory)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c shared_buffers=16MB"
        self.run_program("pg_ctl", "start", "--log", "postgres.log", "--options", options)

    def stop(self, mode):
        """`mode` "immediate" skips the checkpoint, so the next start recovers as after a crash."""
        self.run_program("pg_ctl", "stop", "--mode", mode)

    def run_program(self, name, *arguments):
        subprocess.run(
            [find_postgres_directory() / name, *arguments, "--pgdata", self.directory],
            cwd=self.directory,
            user=self.user,
            stdout=subprocess.DEVNULL,
            check=True,
        )
