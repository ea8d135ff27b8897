import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.support.sockets import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_module(arguments, redis_url, log_path):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-u", "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "REDIS_URL": redis_url},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        try:
            yield process
        finally:
            process.kill()
            process.wait()


class RedisProcess:
    """A Redis server of the test's own, which the test can stop and start again."""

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
