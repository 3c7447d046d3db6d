from datetime import timedelta

from celery.schedules import crontab

from sunup.auth.models import SessionRow, SignInCodeRow
from sunup.jobs.definition import JobDefinition
from sunup.jobs.retention import delete_old_rows
from sunup.services import Services

# Until its row is deleted, an expired code gets `codeExpired` rather than `wrongCode`.
CODE_RETENTION = timedelta(days=1)


def delete_expired_credentials(services: Services) -> None:
    delete_old_rows(services, SessionRow.expires_at, retention=timedelta(0))
    delete_old_rows(services, SignInCodeRow.created_at, CODE_RETENTION)


AUTH_JOBS = (JobDefinition(delete_expired_credentials, schedule=crontab(minute="17")),)
