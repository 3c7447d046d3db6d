from sunup.tasks.jobs import purge_dropped_tasks


def test_task_dropped_over_30_days_ago_is_removed_from_every_device(
    services, clock, owner, member, shared_project_id
):
    task_id = owner.create_task(projectId=shared_project_id, status="dropped")
    cursor = member.get_cursor()
    clock.advance_time(days=30, seconds=1)

    purge_dropped_tasks(services)

    removed_entities = member.pull_changes(cursor)["removedEntities"]
    assert removed_entities == [{"type": "task", "id": task_id}]


def test_purge_covers_every_user(services, clock, owner, stranger):
    owner.create_task(status="dropped")
    stranger.create_task(status="dropped")
    clock.advance_time(days=31)

    purge_dropped_tasks(services)

    assert owner.list_tasks() + stranger.list_tasks() == []


def test_task_dropped_30_days_ago_is_kept(services, clock, owner):
    task_id = owner.create_task(status="dropped")
    clock.advance_time(days=30)

    purge_dropped_tasks(services)

    assert owner.find_task(task_id)["status"] == "dropped"


def test_restored_task_is_kept(services, clock, owner):
    task_id = owner.create_task(status="dropped")
    owner.update_task(task_id, status="inbox")
    clock.advance_time(days=31)

    purge_dropped_tasks(services)

    assert owner.find_task(task_id)["status"] == "inbox"
