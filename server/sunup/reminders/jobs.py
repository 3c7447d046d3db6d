from sunup.jobs.definition import JobDefinition

REMINDER_JOBS: tuple[JobDefinition, ...] = ()
