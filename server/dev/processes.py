import os
import subprocess
import time
from collections.abc import Mapping, Sequence
from contextlib import nullcontext
from pathlib import Path

from dev.ports import is_port_open
from dev.storage import SERVER_DIRECTORY

POLL_INTERVAL_SEC = 0.1
START_TIMEOUT_SEC = 120
STOP_TIMEOUT_SEC = 4


class ProcessSupervisor:
    """Runs named commands. With `log_directory`, each writes to `<name>.log` there."""

    def __init__(
        self,
        commands: Mapping[str, Sequence[str]],
        environment: Mapping[str, str],
        log_directory: Path | None = None,
    ) -> None:
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        self._commands = commands
        self._environment = {**os.environ, "PYTHONUNBUFFERED": "1", **environment}
        self._log_directory = log_directory

    def start_all(self) -> None:
        for name in self._commands:
            self.start_process(name)

    def start_process(self, name: str) -> None:
        directory = self._log_directory
        with (
            (directory / f"{name}.log").open("ab")
            if directory
            else nullcontext() as log
        ):
            self.processes[name] = subprocess.Popen(
                self._commands[name],
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log,
                stderr=log,
            )

    def kill_process(self, name: str) -> None:
        process = self.processes.pop(name)
        process.kill()
        process.wait()

    def wait_for_port(self, port: int) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SEC
        while not is_port_open(port):
            self._check_processes()
            if time.monotonic() > deadline:
                raise SystemExit(f"Port {port} did not open in {START_TIMEOUT_SEC} s")
            time.sleep(POLL_INTERVAL_SEC)

    def wait_for_failure(self) -> None:
        """Block until a process exits, then raise SystemExit."""
        while True:
            self._check_processes()
            time.sleep(POLL_INTERVAL_SEC)

    def close(self) -> None:
        for process in self.processes.values():
            process.terminate()
        deadline = time.monotonic() + STOP_TIMEOUT_SEC
        for name, process in list(self.processes.items()):
            try:
                process.wait(max(0, deadline - time.monotonic()))
            except subprocess.TimeoutExpired:
                self.kill_process(name)

    def _check_processes(self) -> None:
        for name, process in self.processes.items():
            if (status := process.poll()) is not None:
                raise SystemExit(f"The {name} process exited with status {status}")
