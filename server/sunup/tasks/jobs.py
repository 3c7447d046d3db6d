from sunup.jobs.definition import JobDefinition

TASK_JOBS: tuple[JobDefinition, ...] = ()
