"""Creates one entity of each kind for a user."""

from dataclasses import dataclass
from uuid import uuid4

from sunup.inbound_mail.handler import deliver_message
from tests.support.assistant import Assistant
from tests.support.sharing import SentInvite, create_invite

# Occurs in all the text that only its author may read.
PRIVATE_TEXT = "confidential"

DEVICE_REGISTRATION = {
    "platform": "android",
    "push": {
        "transport": "webPush",
        "endpoint": f"https://push.sunup.example/{PRIVATE_TEXT}",
        "p256dh": "public-key",
        "auth": "secret",
    },
}

FOCUS_FIELDS = {
    "deviceId": "00000000-0000-4000-8000-000000000001",
    "phase": "focus",
    "state": "running",
    "startedAt": "2027-03-01T09:00:00.000Z",
    "durationSec": 1500,
}


@dataclass(frozen=True)
class UserData:
    private_task_id: str
    private_project_id: str
    shared_task_id: str
    shared_project_id: str
    tag_id: str
    focus_session_id: str
    device_id: str
    user_id: str
    assistant: Assistant
    invite: SentInvite


def create_user_data(services, client, mailbox, account, shared_project_id):
    project_id = account.create_project(f"{PRIVATE_TEXT} project")
    tag_id = account.create_tag(f"{PRIVATE_TEXT} tag")
    device_id = str(uuid4())
    account.send_request("PUT", f"/devices/{device_id}", json=DEVICE_REGISTRATION)
    deliver_message(
        services,
        [account.user["inboxAddress"]],
        f"Subject: {PRIVATE_TEXT} mail\r\n\r\n".encode(),
    )
    return UserData(
        private_task_id=account.create_task(PRIVATE_TEXT, projectId=project_id),
        private_project_id=project_id,
        shared_task_id=account.create_task(
            "Shared task", projectId=shared_project_id, tagIds=[tag_id]
        ),
        shared_project_id=shared_project_id,
        tag_id=tag_id,
        focus_session_id=account.create_entity("focusSession", **FOCUS_FIELDS),
        device_id=device_id,
        user_id=account.id,
        assistant=Assistant(client, account, f"{PRIVATE_TEXT} assistant"),
        invite=create_invite(
            mailbox, account, project_id, f"{PRIVATE_TEXT}@example.com"
        ),
    )
