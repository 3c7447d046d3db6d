from sunup.jobs.definition import JobDefinition

SHARING_JOBS: tuple[JobDefinition, ...] = ()
