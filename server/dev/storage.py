"""Creates and removes the databases and Redis keys of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).parent.parent
CONNECT_TIMEOUT_SEC = 5


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, as that of `database_url` may not exist."""
    try:
        maintenance_url = replace_database_name(database_url, "postgres")
        return psycopg.connect(
            maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC
        )
    except (psycopg.Error, ArgumentError, ValueError) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL. Check DATABASE_URL: {reason}"
        ) from None


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end in a database name")
    return name


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with connect_to_cluster(database_url) as connection:
        name = get_database_name(database_url)
        if not connection.execute(
            "SELECT FROM pg_database WHERE datname = %s", [name]
        ).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(
            statement.format(sql.Identifier(get_database_name(database_url)))
        )


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"database_url": database_url},
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "heads")


@contextmanager
def create_temporary_database(cluster_url: str, name: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database `name` in the cluster."""
    database_url = replace_database_name(cluster_url, name)
    drop_database(database_url)
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(
            redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SEC
        ) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        raise SystemExit(f"Cannot reach Redis. Check REDIS_URL: {error}") from None


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*", count=1000):
            redis.delete(key)
