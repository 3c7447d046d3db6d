from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from sunup.inbound_mail.models import ReceivedMailRow
from sunup.jobs.definition import JobDefinition
from sunup.services import Services

# Mail servers stop retrying after about five days.
RECEIVED_MAIL_RETENTION = timedelta(days=30)


def delete_old_mail_fingerprints(services: Services) -> None:
    cutoff = services.clock.now() - RECEIVED_MAIL_RETENTION
    with services.database.begin_transaction() as session:
        session.execute(
            delete(ReceivedMailRow).where(ReceivedMailRow.received_at <= cutoff)
        )


INBOUND_MAIL_JOBS = (
    JobDefinition(delete_old_mail_fingerprints, schedule=crontab(minute="37")),
)
