from datetime import timedelta
from functools import partial

from sqlalchemy.orm import Session

from sunup.i18n.translator import translate
from sunup.mail.schemas import MailButton, OutgoingMail
from sunup.projects.models import ProjectRow
from sunup.users.models import UserRow
from sunup.users.service import find_user_by_email


def build_invite_mail(
    session: Session, project: ProjectRow, email: str, url: str, lifetime: timedelta
) -> OutgoingMail:
    """An invitee without an account gets the inviter's language."""
    inviter = session.get_one(UserRow, project.owner_id)
    locale = (find_user_by_email(session, email) or inviter).locale
    translate_key = partial(
        translate,
        locale,
        inviter=inviter.display_name,
        inviterEmail=inviter.email,
        project=project.name,
        email=email,
    )
    return OutgoingMail(
        recipient=email,
        locale=locale,
        subject=translate_key("sharing.inviteSubject"),
        heading=translate_key("sharing.inviteHeading"),
        paragraphs=[
            translate_key("sharing.inviteIntroduction"),
            translate_key("sharing.inviteInstructions", count=lifetime.days),
        ],
        button=MailButton(label=translate_key("sharing.inviteButton"), url=url),
        footer=translate_key("sharing.inviteFooter"),
    )
