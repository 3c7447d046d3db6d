from sunup.jobs.definition import JobDefinition

INBOUND_MAIL_JOBS: tuple[JobDefinition, ...] = ()
