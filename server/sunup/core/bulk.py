"""Statements that write any number of rows from one JSON parameter.

The SQL text does not depend on the row count, so PostgreSQL prepares it once.
"""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from sunup.core.database import get_connection
from sunup.core.models import Base, get_table


def build_bulk_insert(model: type[Base]) -> Insert:
    table = get_table(model)
    column_names = table.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    return insert(table).from_select(column_names, select(rows))


def build_bulk_upsert(model: type[Base], timestamp_column: str | None = None) -> Insert:
    """With `timestamp_column`, a stored row that has a later timestamp is kept."""
    statement = build_bulk_insert(model)
    stored, incoming = get_table(model).columns, statement.excluded
    return statement.on_conflict_do_update(
        constraint=get_table(model).primary_key,
        set_={
            column.name: incoming[column.name]
            for column in stored
            if not column.primary_key
        },
        where=stored[timestamp_column] <= incoming[timestamp_column]
        if timestamp_column
        else None,
    )


def write_rows(session: Session, statement: Insert, rows: Sequence[object]) -> None:
    """`rows` are dicts or dataclasses with a value for every column."""
    if rows:
        get_connection(session).execute(statement, {"rows": to_json(rows).decode()})
