from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from sunup.auth.models import SessionRow, SignInCodeRow
from sunup.jobs.definition import JobDefinition
from sunup.services import Services

# Until its row is deleted, an expired code gets `codeExpired` rather than `wrongCode`.
CODE_RETENTION = timedelta(days=1)


def delete_expired_credentials(services: Services) -> None:
    now = services.clock.now()
    with services.database.begin_transaction() as session:
        session.execute(delete(SessionRow).where(SessionRow.expires_at <= now))
        session.execute(
            delete(SignInCodeRow).where(
                SignInCodeRow.created_at <= now - CODE_RETENTION
            )
        )


AUTH_JOBS = (JobDefinition(delete_expired_credentials, schedule=crontab(minute="17")),)
