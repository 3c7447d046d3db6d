"""Loads tasks at once, lets mutations edit them in memory, and writes them back."""

from collections.abc import Collection, Iterable, Iterator
from contextlib import contextmanager
from copy import copy
from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, select

from sunup.core.bulk import build_bulk_insert, build_bulk_upsert, write_rows
from sunup.core.database import get_connection
from sunup.core.errors import NotFoundError
from sunup.projects.access import ProjectAccess, load_accessible_projects
from sunup.sync.aliases import load_aliases
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.tags.service import load_tag_ids
from sunup.tasks.changes import record_task_change
from sunup.tasks.models import TaskRow, TaskTagsRow
from sunup.tasks.record import TaskRecord, TaskTagsRecord

SELECT_TASKS = select(TaskRow.__table__).where(
    TaskRow.id == any_(bindparam("task_ids", type_=ARRAY(Uuid)))
)
INSERT_TASKS = build_bulk_insert(TaskRow)
UPSERT_TASKS = build_bulk_upsert(TaskRow)
UPSERT_TASK_TAGS = build_bulk_upsert(TaskTagsRow, timestamp_column="updated_at")


class TaskBatch:
    """Caches projects, tags and aliases, which must not change while it is open."""

    def __init__(
        self, transaction: WriteTransaction, task_ids: Collection[UUID]
    ) -> None:
        self.actor_id = transaction.actor_id
        self._transaction = transaction
        connection = get_connection(transaction.session)
        rows = connection.execute(SELECT_TASKS, {"task_ids": list(task_ids)})
        self._stored_tasks = {row["id"]: TaskRecord(**row) for row in rows.mappings()}
        self._tasks = {
            task_id: copy(task) for task_id, task in self._stored_tasks.items()
        }
        self._task_tags: dict[UUID, TaskTagsRecord] = {}

    @cached_property
    def projects(self) -> dict[UUID, ProjectAccess]:
        return load_accessible_projects(self._transaction.session, self.actor_id)

    @cached_property
    def _own_tag_ids(self) -> set[UUID]:
        return load_tag_ids(self._transaction.session, self.actor_id)

    @cached_property
    def _aliases(self) -> dict[UUID, UUID]:
        return load_aliases(self._transaction)

    def has_task(self, task_id: UUID) -> bool:
        """Return whether the task exists, even if the actor cannot read it."""
        return task_id in self._tasks

    def get_visible_task(self, task_id: UUID) -> TaskRecord:
        task = self._tasks.get(task_id)
        if task and (
            task.owner_id == self.actor_id or task.project_id in self.projects
        ):
            return task
        raise NotFoundError(f"task {task_id} not found")

    def resolve_project_id(self, project_id: UUID) -> UUID | None:
        """Return the canonical id, or None if the actor is not a member."""
        return self._resolve_id(project_id, self.projects)

    def add_task(self, task: TaskRecord) -> None:
        self._tasks[task.id] = task

    def remove_task(self, task_id: UUID) -> None:
        del self._tasks[task_id]
        self._task_tags.pop(task_id, None)

    def set_tags(
        self, task_id: UUID, tag_ids: Iterable[UUID], updated_at: datetime
    ) -> None:
        """Replace the actor's tags unless a later edit has. Drops foreign tag ids."""
        if (
            task_id in self._task_tags
            and updated_at < self._task_tags[task_id].updated_at
        ):
            return
        resolved_ids = (
            self._resolve_id(tag_id, self._own_tag_ids) for tag_id in tag_ids
        )
        unique_ids = list(dict.fromkeys(filter(None, resolved_ids)))
        self._task_tags[task_id] = TaskTagsRecord(
            task_id, self.actor_id, unique_ids, updated_at
        )

    def write_changes(self) -> None:
        changes = [
            (self._stored_tasks.get(task_id), self._tasks.get(task_id))
            for task_id in self._stored_tasks | self._tasks
            if self._stored_tasks.get(task_id) != self._tasks.get(task_id)
        ]
        session = self._transaction.session
        write_rows(
            session, INSERT_TASKS, [after for before, after in changes if not before]
        )
        write_rows(
            session,
            UPSERT_TASKS,
            [after for before, after in changes if before and after],
        )
        if deleted_ids := self._stored_tasks.keys() - self._tasks.keys():
            session.execute(delete(TaskRow).where(TaskRow.id.in_(deleted_ids)))
        write_rows(session, UPSERT_TASK_TAGS, list(self._task_tags.values()))

        needs_projects = any(
            task and task.project_id for change in changes for task in change
        )
        projects = self.projects if needs_projects else {}
        for before, after in changes:
            record_task_change(self._transaction, before, after, projects)
        self._transaction.record_changes(
            EntityType.TASK, self._task_tags, [self.actor_id]
        )

    def _resolve_id(self, entity_id: UUID, known_ids: Collection[UUID]) -> UUID | None:
        if entity_id in known_ids:
            return entity_id
        canonical_id = self._aliases.get(entity_id)
        return canonical_id if canonical_id in known_ids else None


@contextmanager
def open_task_batch(
    transaction: WriteTransaction, task_ids: Collection[UUID]
) -> Iterator[TaskBatch]:
    """`task_ids` must include every task that the block creates, edits or deletes."""
    batch = TaskBatch(transaction, task_ids)
    yield batch
    batch.write_changes()
