from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.demo.tasks import ROBIN_TASKS, SAM_TASKS, DemoTask
from sunup.projects.service import create_project, join_project
from sunup.services import Services
from sunup.sync.merge import Edit
from sunup.sync.transaction import WriteTransaction, begin_write
from sunup.tags.service import create_tag
from sunup.tasks.batch import open_task_batch
from sunup.tasks.mutations import apply_task_create
from sunup.tasks.schemas import TaskFields
from sunup.users.service import find_user_by_email, get_or_create_user

ROBIN_EMAIL = "robin@example.com"
SAM_EMAIL = "sam@example.com"
DEMO_PASSWORD = "sunup-demo-password"
PROJECT_AGE = timedelta(days=30)


def seed_demo_accounts(services: Services) -> None:
    """Create Robin and Sam, who share the project Home, unless either exists."""
    with services.database.open_read_session() as session:
        if find_user_by_email(session, ROBIN_EMAIL) or find_user_by_email(
            session, SAM_EMAIL
        ):
            return
    robin_id = create_demo_user(services, ROBIN_EMAIL, "Robin")
    sam_id = create_demo_user(services, SAM_EMAIL, "Sam")

    project_ids = {name: uuid4() for name in ("Home", "Work", "Trip")}
    with begin_write(services, robin_id) as transaction:
        for name, project_id in project_ids.items():
            create_project(transaction, project_id, name, transaction.now - PROJECT_AGE)
    with begin_write(
        services, sam_id, joining_project_id=project_ids["Home"]
    ) as transaction:
        join_project(transaction, project_ids["Home"], transaction.now - PROJECT_AGE)
        create_demo_tasks(transaction, SAM_TASKS, project_ids, other_member_id=robin_id)
    with begin_write(services, robin_id) as transaction:
        create_demo_tasks(transaction, ROBIN_TASKS, project_ids, other_member_id=sam_id)


def create_demo_user(services: Services, email: str, display_name: str) -> UUID:
    with services.database.begin_transaction() as session:
        user = get_or_create_user(
            session, email, services.clock.now(), display_name=display_name
        )
        user.password_hash = services.secret_hasher.hash_secret(DEMO_PASSWORD)
        return user.id


def create_demo_tasks(
    transaction: WriteTransaction,
    tasks: Sequence[DemoTask],
    project_ids: Mapping[str, UUID],
    other_member_id: UUID,
) -> None:
    tag_ids = {name: uuid4() for task in tasks for name in task.tags}
    for name, tag_id in tag_ids.items():
        create_tag(transaction, tag_id, name, transaction.now)

    tasks_by_id = {uuid4(): task for task in tasks}
    with open_task_batch(transaction, tasks_by_id) as batch:
        for index, (task_id, task) in enumerate(tasks_by_id.items()):
            fields = build_schedule_fields(task, transaction.now) | TaskFields(
                title=task.title,
                notes=task.notes,
                source=task.source,
                project_id=project_ids[task.project] if task.project else None,
                tag_ids=[tag_ids[name] for name in task.tags],
                assignee_id=other_member_id if task.is_handed_off else None,
                sort_index=float(index),
            )
            apply_task_create(batch, Edit(task_id, transaction.now - task.age, fields))


def build_schedule_fields(task: DemoTask, now: datetime) -> TaskFields:
    local_now = now.astimezone()
    fields = TaskFields(status=task.status)
    if task.day_offset is not None:
        fields["scheduled_date"] = local_now.date() + timedelta(days=task.day_offset)
    if task.reminder_delay is not None:
        start_of_hour = local_now.replace(minute=0, second=0, microsecond=0)
        fields["reminder_at"] = start_of_hour + task.reminder_delay
    return fields
