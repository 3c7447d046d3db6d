from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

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

DEMO_NAMES = ("Robin", "Sam")
DEMO_DOMAIN = "example.com"
DEMO_PASSWORD = "sunup-demo-password"
PROJECT_AGE = timedelta(days=30)


def has_demo_accounts(services: Services, domain: str) -> bool:
    with services.database.open_read_session() as session:
        return any(
            find_user_by_email(session, build_email(name, domain))
            for name in DEMO_NAMES
        )


def build_email(display_name: str, domain: str) -> str:
    return f"{display_name.lower()}@{domain}"


def create_demo_accounts(
    services: Services,
    domain: str,
    locale: str | None = None,
    timezone: str | None = None,
) -> tuple[UUID, UUID]:
    """Create Robin and Sam, who share Home. `timezone` defaults to the machine's."""
    robin_id, sam_id = (
        create_demo_user(services, name, domain, locale, timezone)
        for name in DEMO_NAMES
    )
    local_now = services.clock.now().astimezone(
        ZoneInfo(timezone) if timezone else None
    )

    project_ids = {name: uuid4() for name in ("Home", "Work", "Trip")}
    with begin_write(services, robin_id) as transaction:
        for name, project_id in project_ids.items():
            create_project(transaction, project_id, name, transaction.now - PROJECT_AGE)
    with begin_write(
        services, sam_id, joining_project_id=project_ids["Home"]
    ) as transaction:
        join_project(transaction, project_ids["Home"], transaction.now - PROJECT_AGE)
        create_demo_tasks(transaction, SAM_TASKS, project_ids, robin_id, local_now)
    with begin_write(services, robin_id) as transaction:
        create_demo_tasks(transaction, ROBIN_TASKS, project_ids, sam_id, local_now)
    return robin_id, sam_id


def create_demo_user(
    services: Services,
    display_name: str,
    domain: str,
    locale: str | None,
    timezone: str | None,
) -> UUID:
    with services.database.begin_transaction() as session:
        user = get_or_create_user(
            session,
            build_email(display_name, domain),
            services.clock.now(),
            locale=locale,
            timezone=timezone,
            display_name=display_name,
        )
        user.password_hash = services.secret_hasher.hash_secret(DEMO_PASSWORD)
        return user.id


def create_demo_tasks(
    transaction: WriteTransaction,
    tasks: Sequence[DemoTask],
    project_ids: Mapping[str, UUID],
    other_member_id: UUID,
    local_now: datetime,
) -> None:
    tag_ids = {name: uuid4() for task in tasks for name in task.tags}
    for name, tag_id in tag_ids.items():
        create_tag(transaction, tag_id, name, transaction.now)

    tasks_by_id = {uuid4(): task for task in tasks}
    with open_task_batch(transaction, tasks_by_id) as batch:
        for index, (task_id, task) in enumerate(tasks_by_id.items()):
            fields = build_schedule_fields(task, local_now) | TaskFields(
                title=task.title,
                notes=task.notes,
                source=task.source,
                project_id=project_ids[task.project] if task.project else None,
                tag_ids=[tag_ids[name] for name in task.tags],
                assignee_id=other_member_id if task.is_handed_off else None,
                sort_index=float(index),
            )
            apply_task_create(batch, Edit(task_id, transaction.now - task.age, fields))


def build_schedule_fields(task: DemoTask, local_now: datetime) -> TaskFields:
    fields = TaskFields(status=task.status)
    if task.day_offset is not None:
        fields["scheduled_date"] = local_now.date() + timedelta(days=task.day_offset)
    if task.reminder_delay is not None:
        start_of_hour = local_now.replace(minute=0, second=0, microsecond=0)
        fields["reminder_at"] = start_of_hour + task.reminder_delay
    return fields
