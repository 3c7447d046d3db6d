import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from sunup.core.database import build_engine_url
from sunup.models import metadata

# A caller of Alembic's Python API passes the URL as an attribute.
database_url = context.config.attributes.get("database_url") or os.environ.get(
    "DATABASE_URL"
)
if not database_url:
    raise SystemExit("DATABASE_URL is not set")

with create_engine(
    build_engine_url(database_url), poolclass=NullPool
).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
