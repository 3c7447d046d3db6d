from sunup.jobs.definition import JobDefinition

ACCOUNT_JOBS: tuple[JobDefinition, ...] = ()
