from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import delete

from sunup.core.errors import UnauthorizedError
from sunup.sync.models import EntityType
from sunup.sync.transaction import begin_write
from sunup.tasks.service import create_task
from sunup.users.models import UserRow


def write_task(services, account, error=None):
    with begin_write(services, account.user_id) as transaction:
        create_task(transaction, {"title": "Buy paint"})
        if error:
            raise error


def raise_connection_error(services, events):
    raise ConnectionError


def test_exception_rolls_back_the_write(services, owner):
    expected_page = owner.pull_changes()

    with pytest.raises(LookupError):
        write_task(services, owner, LookupError())

    assert owner.pull_changes() == expected_page


def test_listener_runs_after_the_commit(services, owner):
    task_counts = []

    def count_tasks(services, events):
        task_counts.append(len(owner.list_tasks()))

    write_task(replace(services, commit_listeners=(count_tasks,)), owner)

    assert task_counts == [1]


def test_failing_listener_does_not_fail_the_write(services, owner):
    write_task(replace(services, commit_listeners=(raise_connection_error,)), owner)

    assert len(owner.list_tasks()) == 1


def test_change_for_an_unlocked_user_raises(services, owner, stranger):
    with (
        pytest.raises(RuntimeError, match="is not locked"),
        begin_write(services, owner.user_id) as transaction,
    ):
        transaction.record_changes(EntityType.TASK, [uuid4()], [stranger.user_id])


def test_deleted_actor_cannot_write(services, owner):
    with begin_write(services, owner.user_id) as transaction:
        transaction.record_private_change(EntityType.USER, owner.user_id)
        transaction.session.execute(delete(UserRow))

    with pytest.raises(UnauthorizedError):
        write_task(services, owner)
