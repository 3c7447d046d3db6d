from datetime import timedelta

from celery.schedules import crontab

from sunup.jobs.definition import JobDefinition
from sunup.jobs.retention import delete_old_rows
from sunup.services import Services
from sunup.sharing.models import InviteRow

# Until its row is deleted, an old link shows why it no longer works.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


def delete_expired_invites(services: Services) -> None:
    delete_old_rows(services, InviteRow.expires_at, EXPIRED_INVITE_RETENTION)


SHARING_JOBS = (
    JobDefinition(delete_expired_invites, schedule=crontab(minute="41", hour="3")),
)
