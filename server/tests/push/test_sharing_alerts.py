import pytest
from sqlalchemy import select

from sunup.push.models import PushDeliveryRow
from tests.support.fakes import START_TIME
from tests.support.push import run_scan


@pytest.fixture
def task_id(owner, shared_project_id):
    return owner.create_task("Buy paint", projectId=shared_project_id)


def test_hand_off_alerts_the_assignee(
    services, gateway, owner, member, member_phone, task_id
):
    owner.update_task(task_id, assigneeId=member.id)

    run_scan(services, START_TIME)

    assert gateway.list_alerts(member_phone) == [
        {
            "type": "alert",
            "kind": "handOff",
            "notificationId": f"handOff:{task_id}:1803891600",
            "occurrenceKey": f"handOff:{task_id}:1803891600",
            "title": "Buy paint",
            "body": "Robin handed this to you",
            "taskId": task_id,
        }
    ]


def test_hand_off_undone_before_the_scan_does_not_alert(
    services, gateway, owner, member, member_phone, task_id
):
    owner.update_task(task_id, assigneeId=member.id)
    owner.update_task(task_id, assigneeId=None)

    run_scan(services, START_TIME)

    assert gateway.pushes == []


def test_deleting_a_project_alerts_its_member(
    services, gateway, owner, member_phone, shared_project_id
):
    owner.push_mutation("project.delete", shared_project_id)

    run_scan(services, START_TIME)

    assert gateway.list_alerts(member_phone) == [
        {
            "type": "alert",
            "kind": "projectDeleted",
            "notificationId": f"projectDeleted:{shared_project_id}",
            "occurrenceKey": f"projectDeleted:{shared_project_id}",
            "title": "“Home” was deleted",
            "body": "The tasks you added to it are still yours.",
            "taskId": None,
        }
    ]


def test_deleting_a_project_does_not_alert_its_owner(
    services, gateway, owner, iphone, shared_project_id
):
    owner.push_mutation("project.delete", shared_project_id)

    run_scan(services, START_TIME)

    assert gateway.pushes == []


def test_deleting_an_account_alerts_the_members_of_its_projects(
    services, gateway, owner, member_phone, shared_project_id
):
    owner.send_request("DELETE", "/account")

    run_scan(services, START_TIME)

    assert gateway.list_alert_keys(member_phone) == [
        f"projectDeleted:{shared_project_id}"
    ]


def test_name_of_a_deleted_project_is_erased_once_the_alert_is_sent(
    services, database, owner, member_phone, shared_project_id
):
    owner.push_mutation("project.delete", shared_project_id)

    run_scan(services, START_TIME)

    with database.open_read_session() as session:
        assert session.scalars(select(PushDeliveryRow.project_name)).all() == [None]
