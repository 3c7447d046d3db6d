"""Builds the JSON of each synced entity in SQL, which is faster than in Python.

The keys come from the response models, so a field without a column fails at import.
"""

from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import Session

from sunup.core.models import Base, get_table
from sunup.core.schemas import ApiModel
from sunup.focus.models import FocusSessionRow
from sunup.focus.schemas import FocusSession
from sunup.projects.models import MembershipRow, ProjectRow
from sunup.projects.schemas import Project, ProjectMember, ProjectRole
from sunup.sync.visibility import (
    is_focus_session_visible,
    is_project_visible,
    is_tag_visible,
    is_task_visible,
)
from sunup.tags.models import TagRow
from sunup.tags.schemas import Tag
from sunup.tasks.models import TaskRow, TaskTagsRow
from sunup.tasks.schemas import Task
from sunup.users.models import UserRow
from sunup.users.schemas import User

# The reader. Every statement built here takes this parameter.
USER_ID = bindparam("user_id", type_=Uuid())
INBOX_DOMAIN = bindparam("inbox_domain", type_=Text())

# The same text as `format_instant`, given that connections use UTC.
INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text())

EntitySelect = Select[*tuple[object, ...]]


def select_fields(
    schema: type[ApiModel], model: type[Base], **computed: SQLColumnExpression[object]
) -> EntitySelect:
    """Select each field of `schema` from `computed`, or else from `model`'s table."""
    columns = []
    for name in schema.model_fields:
        value = (
            computed[name] if name in computed else get_table(model).c[name]
        ).label(name)
        formatted = (
            func.to_char(value, INSTANT_FORMAT)
            if isinstance(value.type, DateTime)
            else value
        )
        columns.append(formatted.label(to_camel(name)))
    return select(*columns).select_from(model)


def build_json(entity: EntitySelect) -> ColumnElement[str]:
    """Return the JSON text of the row that `entity` selects, or NULL for no row."""
    row = entity.subquery()
    return select(cast(func.row_to_json(row.table_valued()), Text)).scalar_subquery()


def select_tasks() -> EntitySelect:
    own_tags = and_(TaskTagsRow.task_id == TaskRow.id, TaskTagsRow.user_id == USER_ID)
    return (
        select_fields(
            Task,
            TaskRow,
            tag_ids=func.coalesce(TaskTagsRow.tag_ids, literal_column("'{}'")),
            updated_at=func.greatest(
                TaskRow.updated_at, TaskTagsRow.updated_at, type_=DateTime
            ),
        )
        .outerjoin(TaskTagsRow, own_tags)
        .where(is_task_visible(USER_ID))
    )


def select_projects() -> EntitySelect:
    is_owner = MembershipRow.user_id == ProjectRow.owner_id
    member = (
        select_fields(
            ProjectMember,
            MembershipRow,
            display_name=UserRow.display_name,
            email=UserRow.email,
            role=case(
                (is_owner, ProjectRole.OWNER.value), else_=ProjectRole.MEMBER.value
            ),
        )
        .join(UserRow)
        .where(MembershipRow.project_id == ProjectRow.id)
        .order_by(is_owner.desc(), MembershipRow.joined_at, MembershipRow.user_id)
        .correlate(ProjectRow)
        .subquery()
    )
    members = select(func.json_agg(member.table_valued())).scalar_subquery()
    return select_fields(Project, ProjectRow, members=members).where(
        is_project_visible(USER_ID)
    )


def select_tags() -> EntitySelect:
    return select_fields(Tag, TagRow).where(is_tag_visible(USER_ID))


def select_focus_sessions() -> EntitySelect:
    return select_fields(FocusSession, FocusSessionRow).where(
        is_focus_session_visible(USER_ID)
    )


def select_user() -> EntitySelect:
    return select_fields(
        User,
        UserRow,
        inbox_address=UserRow.inbox_alias + "@" + INBOX_DOMAIN,
        has_password=UserRow.password_hash.is_not(None),
    ).where(UserRow.id == USER_ID)


SELECT_USER = select_user()


def load_user(session: Session, user_id: UUID, inbox_domain: str) -> User:
    rows = session.execute(
        SELECT_USER, {"user_id": user_id, "inbox_domain": inbox_domain}
    )
    return User.model_validate(rows.mappings().one())
