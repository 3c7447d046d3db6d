from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from sunup.i18n.translator import translate
from sunup.mail.schemas import OutgoingMail
from sunup.sync.events import DeletedProject
from sunup.users.models import UserRow


def build_deletion_mails(
    session: Session, owner: UserRow, projects: Iterable[DeletedProject]
) -> list[OutgoingMail]:
    """Build one mail for each member of the deleted owner's `projects`."""
    project_names_by_member: dict[UUID, list[str]] = defaultdict(list)
    for project in projects:
        for member_id in project.member_ids:
            project_names_by_member[member_id].append(project.name)
    return [
        build_member_mail(session.get_one(UserRow, member_id), owner, sorted(names))
        for member_id, names in project_names_by_member.items()
    ]


def build_member_mail(
    member: UserRow, owner: UserRow, project_names: Sequence[str]
) -> OutgoingMail:
    translate_key = partial(translate, member.locale, owner=owner.display_name)
    subject = translate_key("accounts.projectsDeletedSubject", count=len(project_names))
    return OutgoingMail(
        recipient=member.email,
        locale=member.locale,
        subject=subject,
        heading=subject,
        paragraphs=[
            translate_key("accounts.ownerLeft"),
            *(
                translate_key("accounts.projectDeleted", project=name)
                for name in project_names
            ),
            translate_key("accounts.tasksKept"),
        ],
        footer=translate_key("accounts.projectsDeletedFooter"),
    )
