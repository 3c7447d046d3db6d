"""Each pytest process has its own database, and each test its own Redis key prefix."""

from dataclasses import replace
from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.environment import build_environment, get_database_url
from dev.identity.wiring import create_dev_identity_services
from dev.ports import Ports
from dev.push.wiring import create_dev_push_services
from dev.storage import create_temporary_database, delete_redis_keys
from sunup.app import create_app
from sunup.auth.settings import AuthSettings
from sunup.bootstrap import create_services
from sunup.core.database import Database
from sunup.core.hashing import SecretHasher
from sunup.models import metadata
from tests.support.factories import add_member, build_settings, create_account
from tests.support.fakes import FakeClock, FakeJobQueue, FakeMailbox


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(
        get_database_url(), f"sunup_test_{uuid4().hex}"
    ) as url:
        yield url


@pytest.fixture(scope="session")
def shared_database(database_url):
    database = Database(database_url, pool_size=4)
    yield database
    database.engine.dispose()


@pytest.fixture
def database(shared_database):
    with shared_database.begin_transaction() as session:
        for table in reversed(metadata.sorted_tables):
            session.execute(table.delete())
    return shared_database


@pytest.fixture(scope="session")
def base_settings(database_url):
    """The development settings, with the production rate limits and CORS origins."""
    environment = build_environment(Ports()) | {"DATABASE_URL": database_url}
    return build_settings(environment).model_copy(
        update={"auth": AuthSettings.model_construct(), "extra_cors_origins": []}
    )


@pytest.fixture
def settings(base_settings):
    key_prefix = f"sunup_test_{uuid4().hex}"
    yield base_settings.model_copy(update={"redis_key_prefix": key_prefix}, deep=True)
    delete_redis_keys(base_settings.redis_url, key_prefix)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def job_queue(clock):
    return FakeJobQueue(clock)


@pytest.fixture
def mailbox(job_queue):
    return FakeMailbox(job_queue)


@pytest.fixture
def push_services(settings, clock, database):
    return create_dev_push_services(settings, clock, database)


@pytest.fixture
def identity_services(settings, clock):
    return create_dev_identity_services(settings, clock)


@pytest.fixture
def services(
    settings, clock, database, job_queue, mailbox, push_services, identity_services
):
    services = replace(
        create_services(
            settings, lambda *_: push_services, lambda *_: identity_services
        ),
        clock=clock,
        database=database,
        job_queue=job_queue,
        mail_transport=mailbox,
        secret_hasher=SecretHasher(memory_cost_kib=8),
    )
    job_queue.services = services
    yield services
    services.redis.close()


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def sign_in(services, client):
    """`sign_in(email, locale=, timezone=, display_name=)` returns an Account."""
    return partial(create_account, services, client)


@pytest.fixture
def owner(sign_in):
    return sign_in("robin@example.com", display_name="Robin")


@pytest.fixture
def member(sign_in):
    return sign_in("sam@example.com", display_name="Sam")


@pytest.fixture
def stranger(sign_in):
    return sign_in("kim@example.com", display_name="Kim")


@pytest.fixture
def shared_project_id(services, owner, member):
    """The project Home, which `owner` shares with `member`."""
    project_id = owner.create_project("Home")
    add_member(services, project_id, member)
    return project_id
