import pytest

from sunup.core.logging import RedactingJsonFormatter
from sunup.jobs.definition import JobDefinition
from sunup.jobs.queue import create_celery_client, get_job_name
from sunup.jobs.worker import register_job


@pytest.fixture
def attempts():
    return []


@pytest.fixture
def failing_task(services, attempts):
    def refuse_recipient(services, recipient):
        attempts.append(recipient)
        raise ConnectionError(recipient)

    celery = create_celery_client(services.settings)
    definition = JobDefinition(refuse_recipient, retry_on=(OSError,), max_retries=2)
    register_job(celery, services, definition)
    return celery.tasks[get_job_name(refuse_recipient)]


def test_job_is_retried_up_to_its_limit(failing_task, attempts):
    failing_task.apply(["robin@example.com"])

    assert attempts == ["robin@example.com"] * 3


def test_failure_is_logged_without_the_exception_message(
    failing_task, caplog, monkeypatch
):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingJsonFormatter())

    failing_task.apply(["robin@example.com"])

    assert "ConnectionError" in caplog.text
    assert "robin@example.com" not in caplog.text
