"""Starts and stops the server's processes."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager

from dev.environment import LOOPBACK_HOST
from dev.ports import Ports
from dev.storage import SERVER_DIRECTORY

POLL_INTERVAL_SEC = 0.1
START_TIMEOUT_SEC = 120
STOP_TIMEOUT_SEC = 4

Process = subprocess.Popen[bytes]


def build_process_arguments(
    ports: Ports, api_host: str = LOOPBACK_HOST
) -> dict[str, list[str]]:
    """Return the arguments of `dev.entrypoint` by process name."""
    return {
        "api": ["api", api_host, str(ports.api)],
        "worker": [
            *("celery", "--quiet", "worker", "--pool=threads", "--concurrency=4"),
            *("--without-mingle", "--without-gossip", "--without-heartbeat"),
        ],
        "beat": ["celery", "--quiet", "beat"],
        "inbound-mail": ["inbound-mail"],
    }


def start_process(arguments: Sequence[str], environment: Mapping[str, str]) -> Process:
    return subprocess.Popen(
        [sys.executable, "-u", "-m", "dev.entrypoint", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
    )


def stop_processes(processes: Sequence[Process]) -> None:
    for process in processes:
        process.terminate()
    deadline = time.monotonic() + STOP_TIMEOUT_SEC
    for process in processes:
        try:
            process.wait(max(0, deadline - time.monotonic()))
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_processes(
    arguments_by_name: Mapping[str, Sequence[str]], environment: Mapping[str, str]
) -> Iterator[dict[str, Process]]:
    processes: dict[str, Process] = {}
    try:
        for name, arguments in arguments_by_name.items():
            processes[name] = start_process(arguments, environment)
        yield processes
    finally:
        stop_processes(list(processes.values()))


def check_processes(processes: Mapping[str, Process]) -> None:
    for name, process in processes.items():
        if process.poll() is not None:
            raise SystemExit(
                f"The {name} process exited with status {process.returncode}"
            )


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_for_port(port: int, processes: Mapping[str, Process]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SEC
    while not is_port_open(port):
        check_processes(processes)
        if time.monotonic() > deadline:
            raise SystemExit(
                f"Port {port} did not open within {START_TIMEOUT_SEC} seconds"
            )
        time.sleep(POLL_INTERVAL_SEC)


def supervise_processes(processes: Mapping[str, Process]) -> None:
    """Block until one of `processes` exits, then raise SystemExit."""
    while True:
        check_processes(processes)
        time.sleep(POLL_INTERVAL_SEC)
