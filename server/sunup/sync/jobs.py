from datetime import timedelta

from celery.schedules import crontab

from sunup.jobs.definition import JobDefinition
from sunup.jobs.retention import delete_old_rows
from sunup.services import Services
from sunup.sync.models import ProcessedMutationRow

# A mutation retried after this long is merged again, with its original timestamp.
PROCESSED_MUTATION_RETENTION = timedelta(days=180)


def delete_old_mutation_results(services: Services) -> None:
    delete_old_rows(
        services, ProcessedMutationRow.processed_at, PROCESSED_MUTATION_RETENTION
    )


SYNC_JOBS = (JobDefinition(delete_old_mutation_results, schedule=crontab(minute="23")),)
