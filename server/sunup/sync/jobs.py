from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from sunup.jobs.definition import JobDefinition
from sunup.services import Services
from sunup.sync.models import ProcessedMutationRow

# A mutation retried after this long is merged again, with its original timestamp.
PROCESSED_MUTATION_RETENTION = timedelta(days=180)


def delete_old_mutation_results(services: Services) -> None:
    cutoff = services.clock.now() - PROCESSED_MUTATION_RETENTION
    with services.database.begin_transaction() as session:
        session.execute(
            delete(ProcessedMutationRow).where(
                ProcessedMutationRow.processed_at <= cutoff
            )
        )


SYNC_JOBS = (JobDefinition(delete_old_mutation_results, schedule=crontab(minute="23")),)
