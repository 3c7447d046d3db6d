from sunup.identities.jobs import IDENTITY_JOBS

ACCOUNT_JOBS = IDENTITY_JOBS
