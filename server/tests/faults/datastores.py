"""A PostgreSQL cluster and a Redis server that the tests own, and so may crash."""

import os
import shutil
import subprocess
from pathlib import Path

from dev.ports import LOOPBACK_HOST, is_port_open
from tests.support.waiting import wait_until

# PostgreSQL refuses to run as root.
POSTGRES_OS_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_directory():
    if pg_ctl_path := shutil.which("pg_ctl"):
        return Path(pg_ctl_path).parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class PostgresInstance:
    def __init__(self, directory, port):
        self.url = f"postgresql://sunup@{LOOPBACK_HOST}:{port}/postgres"
        self._directory = directory
        self._port = port
        if POSTGRES_OS_USER:
            shutil.chown(directory, POSTGRES_OS_USER)
        self._run_program(
            "initdb", "-U", "sunup", "-E", "UTF8", "--no-locale", "--no-sync"
        )

    def start_server(self):
        options = f"-p {self._port} -h {LOOPBACK_HOST} -k ''"
        self._run_program("pg_ctl", "start", "--log=postgres.log", "-o", options)

    def crash_server(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self._run_program("pg_ctl", "stop", "--mode=immediate")

    def _run_program(self, name, *arguments):
        subprocess.run(
            [find_postgres_directory() / name, "--pgdata=data", *arguments],
            cwd=self._directory,
            user=POSTGRES_OS_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )


class RedisInstance:
    """Persists nothing, so a crash loses every queued job."""

    def __init__(self, directory, port):
        self.url = f"redis://{LOOPBACK_HOST}:{port}/0"
        self._directory = directory
        self._port = port

    def start_server(self):
        self._process = subprocess.Popen(
            [
                "redis-server",
                "--bind",
                LOOPBACK_HOST,
                "--port",
                str(self._port),
                "--save",
                "",
            ],
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(lambda: is_port_open(self._port))

    def crash_server(self):
        self._process.kill()
        self._process.wait()
