"""Each test holds one transaction open until another writer waits for its locks."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from sunup.projects.service import join_project
from sunup.sync.transaction import begin_write
from sunup.tasks.service import create_task
from tests.support.waiting import count_lock_waiters, wait_for_lock_waiter, wait_until


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as executor:
        yield executor


def list_titles(page):
    return [task["title"] for task in page["tasks"]]


def test_cursor_does_not_skip_a_write_that_commits_late(
    services, executor, owner, member, shared_project_id
):
    with begin_write(services, owner.user_id) as transaction:
        create_task(
            transaction, {"title": "Slow", "project_id": UUID(shared_project_id)}
        )
        second_write = executor.submit(member.create_task, "Fast")
        wait_for_lock_waiter(services.database)
        cursor = member.get_cursor()
    second_write.result()

    assert list_titles(member.pull_changes(cursor)) == ["Slow", "Fast"]


def test_task_created_during_a_join_reaches_the_new_member(
    services, executor, owner, member
):
    project_id = UUID(owner.create_project())

    with begin_write(
        services, member.user_id, joining_project_id=project_id
    ) as transaction:
        join_project(transaction, project_id, transaction.now)
        write = executor.submit(
            owner.create_task, "During join", projectId=str(project_id)
        )
        wait_for_lock_waiter(services.database)
    write.result()

    assert list_titles(member.pull_changes()) == ["During join"]


def test_concurrent_creates_of_one_name_give_one_project(services, executor, owner):
    with begin_write(services, owner.user_id):
        writes = [executor.submit(owner.create_project, "Home") for _ in range(2)]
        wait_until(lambda: count_lock_waiters(services.database) == 2)
    project_ids = [write.result() for write in writes]

    [project] = owner.pull_changes()["projects"]
    assert project["id"] in project_ids


def test_open_transaction_does_not_block_an_unrelated_user(
    services, executor, owner, stranger
):
    with begin_write(services, owner.user_id):
        executor.submit(stranger.create_task, "Unrelated").result(timeout=30)

        assert list_titles(stranger.pull_changes()) == ["Unrelated"]
