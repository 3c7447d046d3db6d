"""The rules for task mutations. Each function raises before it changes anything."""

from uuid import UUID

from sunup.core.clock import to_epoch_ms
from sunup.core.errors import ForbiddenError, NotFoundError
from sunup.sync.merge import Edit, merge_fields, require_fields, select_winning_fields
from sunup.tasks.batch import TaskBatch
from sunup.tasks.record import TaskRecord
from sunup.tasks.schemas import TaskFields, TaskStatus

INBOX_FIELDS = TaskFields(status=TaskStatus.INBOX, scheduled_date=None)


def apply_task_create(batch: TaskBatch, edit: Edit[TaskFields]) -> TaskRecord:
    require_fields(edit, "title")
    if batch.has_task(edit.target_id):
        return batch.get_visible_task(edit.target_id)

    if requested_project_id := edit.fields.get("project_id"):
        project_id = batch.resolve_project_id(requested_project_id)
        edit = edit.with_fields(edit.fields | {"project_id": project_id})
        if project_id is None:
            edit = edit.with_fields(edit.fields | INBOX_FIELDS)

    task = TaskRecord(
        id=edit.target_id,
        owner_id=batch.actor_id,
        title=edit.fields["title"],
        sort_index=float(to_epoch_ms(edit.updated_at)),
        created_at=edit.updated_at,
        updated_at=edit.updated_at,
    )
    merge_task_edit(batch, task, edit)
    batch.add_task(task)
    return task


def apply_task_update(batch: TaskBatch, edit: Edit[TaskFields]) -> TaskRecord:
    task = batch.get_visible_task(edit.target_id)
    if requested_project_id := edit.fields.get("project_id"):
        project_id = batch.resolve_project_id(requested_project_id)
        if project_id is None:
            raise NotFoundError(f"project {requested_project_id} not found")
        edit = edit.with_fields(edit.fields | {"project_id": project_id})
    merge_task_edit(batch, task, edit)
    return task


def apply_task_delete(batch: TaskBatch, task_id: UUID) -> None:
    if not batch.has_task(task_id):
        return
    task = batch.get_visible_task(task_id)
    project_owner_id = (
        batch.projects[task.project_id].owner_id if task.project_id else None
    )
    if batch.actor_id not in (task.owner_id, project_owner_id):
        raise ForbiddenError(
            f"only the owner of task {task_id} or of its project may delete it"
        )
    batch.remove_task(task_id)


def merge_task_edit(batch: TaskBatch, task: TaskRecord, edit: Edit[TaskFields]) -> None:
    fields = select_winning_fields(task, edit)
    is_leaving_project = (
        task.project_id is not None
        and fields.get("project_id", task.project_id) != task.project_id
    )
    if is_leaving_project:
        if batch.actor_id != task.owner_id:
            raise ForbiddenError(
                f"only the owner of task {task.id} may move it out of its project"
            )
        task.assignee_id = None

    if "tag_ids" in edit.fields:
        # Tags are stored per user, with their own timestamp.
        batch.set_tags(task.id, edit.fields["tag_ids"], edit.updated_at)
        del fields["tag_ids"]
    fields.pop("closed_at", None)
    merge_fields(task, fields, edit.updated_at)

    if "status" in fields:
        closed_at = min(
            edit.fields.get("closed_at") or edit.updated_at, edit.updated_at
        )
        task.completed_at = closed_at if task.status is TaskStatus.DONE else None
        task.dropped_at = closed_at if task.status is TaskStatus.DROPPED else None
    if "assignee_id" in fields:
        task.assigned_by_id = batch.actor_id
    if not is_assigned_to_member(batch, task):
        task.assignee_id = task.assigned_by_id = None


def is_assigned_to_member(batch: TaskBatch, task: TaskRecord) -> bool:
    if task.project_id is None:
        return False
    return task.assignee_id in batch.projects[task.project_id].member_ids
