from sunup.jobs.definition import JobDefinition

PUSH_JOBS: tuple[JobDefinition, ...] = ()
