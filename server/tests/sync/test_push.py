import json

import pytest

from sunup.sync.jobs import delete_old_mutation_results
from tests.support.results import ACCEPTED, get_outcome


def push_ascii_json(account, *mutations):
    """Send escaped JSON, the only form in which a lone surrogate can be sent."""
    account.headers["Content-Type"] = "application/json"
    response = account.send_request(
        "POST", "/sync", content=json.dumps({"mutations": mutations})
    )
    return [get_outcome(result) for result in response.json()["results"]]


def test_retried_mutation_is_not_applied_again(owner):
    task_id = owner.create_task()
    mutation = owner.build_mutation("task.update", task_id, title="First")
    owner.push_mutations(mutation)
    owner.update_task(task_id, title="Second")

    owner.push_mutations(mutation)

    assert owner.find_task(task_id)["title"] == "Second"


def test_retried_push_gets_the_same_results(owner):
    owner.create_project("Home")
    mutations = [
        owner.build_mutation("project.create", name="Home"),
        owner.build_mutation("task.update", title="Missing"),
    ]
    expected_results = owner.push_mutations(*mutations)

    assert owner.push_mutations(*mutations) == expected_results


def test_mutation_repeated_in_one_push_gets_its_result_twice(owner):
    mutation = owner.build_mutation("task.create", title="Buy paint")

    assert push_ascii_json(owner, mutation, mutation) == [ACCEPTED, ACCEPTED]


def test_mutation_ids_are_scoped_to_the_user(owner, stranger):
    mutation_id = owner.push_mutation("task.create", title="A")["id"]

    stranger.push_mutations(
        stranger.build_mutation("task.create", title="B") | {"id": mutation_id}
    )

    assert [task["title"] for task in stranger.list_tasks()] == ["B"]


@pytest.mark.parametrize(
    "invalid_part",
    [
        {"type": "task.archive"},
        {"targetId": "1"},
        {"updatedAt": "2027-03-01T09:00:00"},
        {"updatedAt": "0001-01-01T00:00:00+14:00"},
        {"updatedAt": 1803891600},
        {"fields": None},
        {"fields": []},
        {"fields": {}},
        {"fields": {"title": None}},
        {"fields": {"title": " \n\u3000"}},
        {"fields": {"title": "a\x00b"}},
        {"fields": {"title": "a\ud800b"}},
        {"fields": {"title": "A", "\ud800": 1}},
        {"fields": {"title": "A", "notes": "\x00"}},
        {"fields": {"title": "A", "notes": "\udfff"}},
        {"fields": {"title": "A", "status": "later"}},
        {"fields": {"title": "A", "scheduledDate": "2027-02-30"}},
        {"fields": {"title": "A", "scheduledDate": "86400"}},
        {"fields": {"title": "A", "reminderAt": "9999-12-31T23:59:59-12:00"}},
        {"fields": {"title": "A", "sortIndex": float("inf")}},
        {"fields": {"title": "A", "sortIndex": 10**400}},
        {"fields": {"title": "A", "ownerId": "4c1d3b0e-7f43-4b6e-9d0a-0c1f6f0e2a11"}},
    ],
)
def test_invalid_mutation_does_not_block_the_queue(owner, invalid_part):
    first, second, third = (
        owner.build_mutation("task.create", title=title) for title in "ABC"
    )

    outcomes = push_ascii_json(owner, first, second | invalid_part, third)

    assert outcomes == [ACCEPTED, "invalidRequest", ACCEPTED]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", '"quoted" \\u0000 \'; -- %(x)s <b>👩‍👩‍👧 日本語'),
        ("notes", " line one\r\n\tline two\x1f\u2028"),
        ("scheduledDate", "0001-01-01"),
        ("scheduledDate", "9999-12-31"),
        ("sortIndex", 1803891600000.0002),
        ("sortIndex", 5e-324),
        ("sortIndex", -1.7976931348623157e308),
    ],
)
def test_unusual_value_is_returned_unchanged(owner, name, value):
    task_id = owner.create_task(**{name: value})

    assert owner.find_task(task_id)[name] == value


@pytest.mark.parametrize(
    ("age_days", "expected_title"), [(179, "Second"), (180, "First")]
)
def test_results_are_kept_for_180_days(
    services, clock, owner, age_days, expected_title
):
    task_id = owner.create_task()
    mutation = owner.build_mutation("task.update", task_id, title="First")
    owner.push_mutations(
        mutation, owner.build_mutation("task.update", task_id, title="Second")
    )
    clock.advance_time(days=age_days)

    delete_old_mutation_results(services)

    owner.push_mutations(mutation)
    assert owner.find_task(task_id)["title"] == expected_title
