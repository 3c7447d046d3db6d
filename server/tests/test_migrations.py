from uuid import uuid4

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine, inspect

from dev.storage import build_alembic_config, create_temporary_database
from sunup.core.database import build_engine_url
from sunup.models import metadata


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_migrations_have_one_head(database_url):
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))

    assert len(scripts.get_heads()) == 1


def test_full_downgrade_removes_every_table(database_url):
    with create_temporary_database(database_url, f"sunup_test_{uuid4().hex}") as url:
        command.downgrade(build_alembic_config(url), "base")

        engine = create_engine(build_engine_url(url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
