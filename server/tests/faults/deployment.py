"""Two API processes, two workers, beat and the mail receiver, all on loopback."""

import json
import smtplib
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from websockets.sync.client import connect

from dev.mailbox.store import MessageStore
from dev.ports import LOOPBACK_HOST, Ports
from dev.processes import ProcessSupervisor
from sunup.services import Services
from tests.faults.datastores import PostgresInstance, RedisInstance

TIMEOUT_SEC = 30
WORKER_NAMES = ("worker", "second_worker")


@dataclass
class Deployment:
    ports: Ports
    second_api_port: int
    datastores: dict[str, PostgresInstance | RedisInstance]
    supervisor: ProcessSupervisor
    log_directory: Path
    mailbox: MessageStore
    services: Services

    @contextmanager
    def inject_outage(self, *names):
        """Kill the named processes or datastores, and start them after the block."""
        for name in names:
            if name in self.datastores:
                self.datastores[name].crash_server()
            else:
                self.supervisor.kill_process(name)
        try:
            yield
        finally:
            for name in names:
                if name in self.datastores:
                    self.datastores[name].start_server()
                else:
                    self.supervisor.start_process(name)
            self.wait_for_listeners()

    def crash_and_restart(self, *names):
        with self.inject_outage(*names):
            pass

    def wait_for_listeners(self):
        for port in (self.ports.api, self.second_api_port, self.ports.inbound_smtp):
            self.supervisor.wait_for_port(port)

    def read_logs(self, *names):
        return "".join(
            (self.log_directory / f"{name}.log").read_text() for name in names
        )

    def send_mail(self, account, subject):
        """Sending a subject again is a redelivery: it has the same Message-ID."""
        message = f"Message-ID: <{subject}@example.com>\r\nSubject: {subject}\r\n\r\n"
        with smtplib.SMTP(
            LOOPBACK_HOST, self.ports.inbound_smtp, "localhost", TIMEOUT_SEC
        ) as connection:
            connection.sendmail(
                "sender@example.com", account.user["inboxAddress"], message
            )

    @contextmanager
    def subscribe_on_second_api(self, account):
        url = f"ws://{LOOPBACK_HOST}:{self.second_api_port}/sync/live"
        with connect(url, proxy=None) as websocket:
            websocket.send(json.dumps({"token": account.token}))
            websocket.recv(TIMEOUT_SEC)
            yield websocket
