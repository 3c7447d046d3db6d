from datetime import timedelta
from uuid import uuid4

from dev.push.receivers import ApnsReceiver, WebPushReceiver
from sunup.core.schemas import format_instant
from sunup.push.gateway import PushGateway, SendResult
from sunup.reminders.jobs import scan_reminders
from tests.support.fakes import START_TIME

REMINDER_TIME = START_TIME + timedelta(hours=1)


class RecordingPushGateway(PushGateway):
    """Gives each push `result`, and calls `on_send` once during the next send."""

    def __init__(self, database):
        super().__init__(database)
        self.pushes = []
        self.result = SendResult.ACCEPTED
        self.on_send = None

    def send(self, pushes):
        on_send, self.on_send = self.on_send, None
        if on_send:
            on_send()
        self.pushes.extend(pushes)
        return [self.result] * len(pushes)

    def list_payloads(self, device, payload_type):
        return [
            push.payload.model_dump(mode="json")
            for push in self.pushes
            if str(push.device_id) == device.id and push.payload.type == payload_type
        ]

    def list_alerts(self, device):
        return self.list_payloads(device, "alert")

    def list_alert_keys(self, device):
        return [alert["occurrenceKey"] for alert in self.list_alerts(device)]


class Device:
    """The app that uses `account`'s session."""

    def __init__(self, account, platform, device_id=None):
        self.id = device_id or str(uuid4())
        self.account = account
        self.platform = platform

    def send_registration(self, push):
        body = {"platform": self.platform, "push": push}
        return self.account.send_request("PUT", f"/devices/{self.id}", json=body)

    def send_activity_token(self, token):
        path = f"/devices/{self.id}/activity-token"
        return self.account.send_request("PUT", path, json={"activityPushToken": token})

    def send_report(self, *mutations, **fields):
        report = {
            "deviceId": self.id,
            "platform": self.platform,
            "notificationsAllowed": True,
            "exactAlarmsAllowed": True,
            "scheduledKeys": [],
            "deliveredKeys": [],
        }
        return self.account.push_mutations(*mutations, deviceReport=report | fields)


def create_registration(platform):
    if platform == "ios":
        return ApnsReceiver().create_registration()
    return WebPushReceiver("https://push.sunup.example").create_registration()


def register_device(account, platform, registration=None):
    device = Device(account, platform)
    registration = registration or create_registration(platform)
    response = device.send_registration(registration.model_dump())
    assert response.status_code == 204, response.text
    return device


def create_reminder(account, reminder_at=REMINDER_TIME, **fields):
    return account.create_task(reminderAt=format_instant(reminder_at), **fields)


def build_reminder_key(task_id, reminder_at=REMINDER_TIME):
    return f"{task_id}:{int(reminder_at.timestamp())}"


def run_scan(services, instant, **offset):
    """Set the clock to `instant` plus `offset`, and run a scan to its end."""
    services.clock.current_time = instant + timedelta(**offset)
    scan_reminders(services)
    services.job_queue.run_due_jobs()


def start_focus_activity(device, activity_token):
    """Start a 25-minute block at START_TIME and return the focus session's id."""
    device.send_activity_token(activity_token).raise_for_status()
    return device.account.create_entity(
        "focusSession",
        deviceId=device.id,
        phase="focus",
        state="running",
        startedAt=format_instant(START_TIME),
        durationSec=1500,
        endsAt=format_instant(START_TIME + timedelta(seconds=1500)),
    )
