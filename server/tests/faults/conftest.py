from contextlib import ExitStack, closing
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx2
import pytest

from dev.commands import (
    build_dev_commands,
    build_production_listener_commands,
)
from dev.environment import build_environment
from dev.mailbox.server import run_mailbox
from dev.ports import LOOPBACK_HOST, Ports, find_free_ports
from dev.processes import ProcessSupervisor
from dev.storage import migrate_database
from sunup.bootstrap import create_services
from tests.faults.datastores import PostgresInstance, RedisInstance
from tests.faults.deployment import TIMEOUT_SEC, Deployment
from tests.support.factories import build_settings, create_account


@pytest.fixture(scope="package")
def datastores():
    postgres_port, redis_port = find_free_ports(2)
    # Not under pytest's temporary directory, which another OS user cannot enter.
    with TemporaryDirectory() as directory, ExitStack() as stack:
        datastores = {
            "postgres": PostgresInstance(directory, postgres_port),
            "redis": RedisInstance(directory, redis_port),
        }
        for datastore in datastores.values():
            datastore.start_server()
            stack.callback(datastore.crash_server)
        migrate_database(datastores["postgres"].url)
        yield datastores


@pytest.fixture(scope="package")
def deployment(datastores, tmp_path_factory):
    second_api_port, *other_ports = find_free_ports(6)
    ports = Ports(*other_ports)
    environment = build_environment(ports) | {
        "DATABASE_URL": datastores["postgres"].url,
        "REDIS_URL": datastores["redis"].url,
    }
    # The workers and the second API use the fake push gateway, which logs each push.
    commands = build_dev_commands(ports) | build_production_listener_commands(ports)
    commands["second_api"] = build_dev_commands(Ports(api=second_api_port))["api"]
    commands["second_worker"] = commands["worker"]
    log_directory = tmp_path_factory.mktemp("logs")
    services = create_services(build_settings(environment))

    with (
        run_mailbox(ports) as mailbox,
        closing(ProcessSupervisor(commands, environment, log_directory)) as supervisor,
    ):
        supervisor.start_all()
        deployment = Deployment(
            ports,
            second_api_port,
            datastores,
            supervisor,
            log_directory,
            mailbox,
            services,
        )
        deployment.wait_for_listeners()
        yield deployment
    services.database.engine.dispose()


@pytest.fixture(scope="package")
def client(deployment):
    base_url = f"http://{LOOPBACK_HOST}:{deployment.ports.api}"
    with httpx2.Client(
        base_url=base_url, timeout=TIMEOUT_SEC, trust_env=False
    ) as client:
        yield client


@pytest.fixture(scope="class")
def owner(deployment, client):
    """A new account for each test function, or for each class of tests."""
    return create_account(deployment.services, client, f"{uuid4().hex}@example.com")
