from sunup.push.outbox import (
    queue_activity_pushes,
    queue_hand_off_alert,
    queue_project_deleted_alerts,
    queue_sync_pushes,
)
from sunup.services import Services
from sunup.sync.events import CommitEvents


def enqueue_pushes(services: Services, events: CommitEvents) -> None:
    """Enqueue the pushes that a committed write transaction calls for."""
    sync_user_ids = set(events.schedule_changed_user_ids)
    if events.focus_changed:
        # The phone that started the phase has scheduled a notification for its end.
        sync_user_ids.add(events.actor_id)
    if not (sync_user_ids or events.hand_offs or events.deleted_projects):
        return

    now = services.clock.now()
    with services.database.begin_transaction() as session:
        queue_sync_pushes(session, sync_user_ids, events.actor_session_id, now)
        if events.focus_changed:
            queue_activity_pushes(
                session, events.actor_id, events.actor_session_id, now
            )
        for hand_off in events.hand_offs:
            queue_hand_off_alert(session, hand_off, now)
        for project in events.deleted_projects:
            queue_project_deleted_alerts(session, project, now)
