from datetime import timedelta

from celery.schedules import crontab

from sunup.inbound_mail.models import ReceivedMailRow
from sunup.jobs.definition import JobDefinition
from sunup.jobs.retention import delete_old_rows
from sunup.services import Services

# Mail servers stop retrying after about five days.
RECEIVED_MAIL_RETENTION = timedelta(days=30)


def delete_old_mail_fingerprints(services: Services) -> None:
    delete_old_rows(services, ReceivedMailRow.received_at, RECEIVED_MAIL_RETENTION)


INBOUND_MAIL_JOBS = (
    JobDefinition(delete_old_mail_fingerprints, schedule=crontab(minute="37")),
)
