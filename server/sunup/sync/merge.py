"""Last-writer-wins merging, field by field."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from sunup.core.clock import to_epoch_ms
from sunup.core.errors import InvalidRequestError
from sunup.focus.models import FocusSessionRow
from sunup.tasks.record import TaskRecord
from sunup.users.models import UserRow

FieldsT = TypeVar("FieldsT", bound=Mapping[str, object])

# Each has `field_timestamps`: the epoch milliseconds of the edit that last set each
# field.
MergeableEntity = TaskRecord | FocusSessionRow | UserRow


@dataclass(frozen=True)
class Edit(Generic[FieldsT]):
    """A validated create or update. `updated_at` is never in the future."""

    target_id: UUID
    updated_at: datetime
    fields: FieldsT

    def with_fields(self, fields: FieldsT) -> "Edit[FieldsT]":
        return Edit(self.target_id, self.updated_at, fields)


def require_fields(edit: Edit[FieldsT], *names: str) -> None:
    if missing_names := [name for name in names if name not in edit.fields]:
        raise InvalidRequestError(f"fields must include {', '.join(missing_names)}")


def select_winning_fields(
    entity: MergeableEntity, edit: Edit[FieldsT]
) -> dict[str, object]:
    """Return the fields that no later edit has set. The later arrival wins a tie."""
    edit_timestamp = to_epoch_ms(edit.updated_at)
    return {
        name: value
        for name, value in edit.fields.items()
        if edit_timestamp >= entity.field_timestamps.get(name, 0)
    }


def merge_fields(
    entity: MergeableEntity, fields: Mapping[str, object], updated_at: datetime
) -> None:
    if not fields:
        return
    for name, value in fields.items():
        setattr(entity, name, value)
    # A new dict, because neither the ORM nor TaskBatch detects a change made in place.
    entity.field_timestamps = entity.field_timestamps | dict.fromkeys(
        fields, to_epoch_ms(updated_at)
    )
    entity.updated_at = max(entity.updated_at, updated_at)
