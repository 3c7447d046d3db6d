"""Builds each kind of alert, or None if the alert no longer applies."""

from sunup.core.text import truncate_text
from sunup.i18n.translator import translate
from sunup.push.payloads import AlertPayload, PushKind
from sunup.push.snapshot import Snapshot

# Keeps an encrypted alert within the 4 KB limit of APNs and Web Push.
MAX_ALERT_TITLE_LENGTH = 200


def build_reminder_alert(snapshot: Snapshot) -> AlertPayload | None:
    task = snapshot.task
    if task is None or task.reminder_key != snapshot.delivery.occurrence_key:
        return None
    body = task.project_name or translate(snapshot.user.locale, "push.reminderBody")
    return build_alert(snapshot, task.title, body)


def build_summary_alert(snapshot: Snapshot) -> AlertPayload | None:
    counts, locale = snapshot.summary_counts, snapshot.user.locale
    if counts is None or not snapshot.user.summary_enabled:
        return None
    if counts.today_count == 0 and counts.inbox_count == 0:
        return None
    body = translate(
        locale,
        "push.summaryBody",
        today=translate(locale, "push.summaryToday", count=counts.today_count),
        inbox=translate(locale, "push.summaryInbox", count=counts.inbox_count),
    )
    return build_alert(snapshot, translate(locale, "push.summaryTitle"), body)


def build_hand_off_alert(snapshot: Snapshot) -> AlertPayload | None:
    task = snapshot.task
    if task is None or task.assigner_name is None:
        return None
    body = translate(snapshot.user.locale, "push.handOffBody", name=task.assigner_name)
    return build_alert(snapshot, task.title, body)


def build_project_deleted_alert(snapshot: Snapshot) -> AlertPayload:
    locale, project_name = snapshot.user.locale, snapshot.delivery.project_name
    return build_alert(
        snapshot,
        translate(locale, "push.projectDeletedTitle", project=project_name),
        translate(locale, "push.projectDeletedBody"),
    )


def build_alert(snapshot: Snapshot, title: str, body: str) -> AlertPayload:
    delivery = snapshot.delivery
    # A reminder has the id of its local notification, so that one replaces the other.
    is_reminder = delivery.kind is PushKind.REMINDER
    notification_id = str(delivery.task_id) if is_reminder else delivery.occurrence_key
    return AlertPayload(
        kind=delivery.kind,
        notification_id=notification_id,
        occurrence_key=delivery.occurrence_key,
        title=truncate_text(title, MAX_ALERT_TITLE_LENGTH),
        body=body,
        task_id=delivery.task_id,
    )
