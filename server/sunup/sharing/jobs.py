from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from sunup.jobs.definition import JobDefinition
from sunup.services import Services
from sunup.sharing.models import InviteRow

# Until its row is deleted, an old link shows why it no longer works.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


def delete_expired_invites(services: Services) -> None:
    cutoff = services.clock.now() - EXPIRED_INVITE_RETENTION
    with services.database.begin_transaction() as session:
        session.execute(delete(InviteRow).where(InviteRow.expires_at <= cutoff))


SHARING_JOBS = (
    JobDefinition(delete_expired_invites, schedule=crontab(minute="41", hour="3")),
)
