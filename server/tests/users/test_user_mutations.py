from datetime import timedelta

import pytest

from tests.support.results import get_outcome


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("displayName", "Robin Berg"),
        ("locale", "zh-Hans-CN"),
        ("timezone", "Asia/Calcutta"),
        ("summaryTime", "06:05"),
        ("summaryEnabled", False),
    ],
)
def test_update_sets_a_profile_field(owner, name, value):
    owner.push_mutation("user.update", owner.id, **{name: value})

    assert owner.pull_changes()["user"] == owner.user | {name: value}


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": " "},
        {"locale": "../en"},
        {"timezone": "Europe/Atlantis"},
        {"summaryTime": "24:00"},
        {"email": "other@example.com"},
    ],
)
def test_invalid_field_is_rejected(owner, fields):
    assert (
        get_outcome(owner.push_mutation("user.update", owner.id, **fields))
        == "invalidRequest"
    )


def test_earlier_edit_loses(owner, clock):
    owner.push_mutation("user.update", owner.id, summaryTime="06:00")

    owner.push_mutation(
        "user.update", owner.id, clock.now() - timedelta(1), summaryTime="09:00"
    )

    assert owner.pull_changes()["user"]["summaryTime"] == "06:00"


def test_update_of_another_user_is_rejected(owner, stranger):
    assert (
        get_outcome(stranger.push_mutation("user.update", owner.id, locale="de"))
        == "notFound"
    )


def test_new_display_name_reaches_project_members(owner, member, shared_project_id):
    cursor = member.get_cursor()

    owner.push_mutation("user.update", owner.id, displayName="Robin Berg")

    [project] = member.pull_changes(cursor)["projects"]
    assert [entry["displayName"] for entry in project["members"]] == [
        "Robin Berg",
        "Sam",
    ]
