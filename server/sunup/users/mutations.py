from sunup.core.errors import NotFoundError
from sunup.projects.access import load_accessible_projects
from sunup.reminders.summary_schedule import schedule_next_summary
from sunup.sync.merge import Edit, merge_fields, select_winning_fields
from sunup.sync.models import EntityType
from sunup.sync.transaction import WriteTransaction
from sunup.users.models import UserRow
from sunup.users.schemas import UserFields

SUMMARY_SCHEDULE_FIELDS = {"timezone", "summary_time", "summary_enabled"}


def apply_user_update(transaction: WriteTransaction, edit: Edit[UserFields]) -> None:
    if edit.target_id != transaction.actor_id:
        raise NotFoundError(f"user {edit.target_id} not found")
    user = transaction.session.get_one(UserRow, edit.target_id)
    fields = select_winning_fields(user, edit)
    merge_fields(user, fields, edit.updated_at)
    transaction.record_private_change(EntityType.USER, user.id)

    if fields.keys() & SUMMARY_SCHEDULE_FIELDS:
        transaction.events.schedule_changed_user_ids.add(user.id)
        schedule_next_summary(transaction.session, user, transaction.now)
    if "display_name" in fields:
        # A project embeds the names of its members.
        for project_id, project in load_accessible_projects(
            transaction.session, user.id
        ).items():
            transaction.record_changes(
                EntityType.PROJECT, [project_id], project.member_ids
            )
