"""The declarative base and the column types that all tables share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Double,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Table,
    Text,
    column,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            # Stored as the API's value, so that SQL can serialise the column unchanged.
            StrEnum: Enum(
                StrEnum, native_enum=False, length=32, values_callable=list_enum_values
            ),
        },
    )


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def build_sparse_index(column_name: str) -> Index:
    """Index only non-null values, so that most writes do not update the index."""
    return Index(None, column_name, postgresql_where=column(column_name).is_not(None))


# A column whose row is deleted with the user.
UserForeignKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
]
