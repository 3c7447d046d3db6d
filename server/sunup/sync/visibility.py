"""What a user may read. Every query on behalf of a user applies one of these."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, any_, func, or_, select
from sqlalchemy.orm import aliased

from sunup.focus.models import FocusSessionRow
from sunup.projects.models import MembershipRow, ProjectRow
from sunup.tags.models import TagRow
from sunup.tasks.models import TaskRow

UserIdValue = UUID | BindParameter[UUID]


def select_project_ids(user_id: UserIdValue) -> Select[UUID]:
    membership = aliased(MembershipRow)
    return select(membership.project_id).where(membership.user_id == user_id)


def is_project_visible(user_id: UserIdValue) -> ColumnElement[bool]:
    return ProjectRow.id.in_(select_project_ids(user_id))


def is_task_visible(user_id: UserIdValue) -> ColumnElement[bool]:
    # Under OR, PostgreSQL uses an index for `= ANY(array)` but not for `IN (subquery)`.
    project_ids = func.array(select_project_ids(user_id).scalar_subquery())
    return or_(TaskRow.owner_id == user_id, TaskRow.project_id == any_(project_ids))


def is_tag_visible(user_id: UserIdValue) -> ColumnElement[bool]:
    return TagRow.owner_id == user_id


def is_focus_session_visible(user_id: UserIdValue) -> ColumnElement[bool]:
    return FocusSessionRow.user_id == user_id
