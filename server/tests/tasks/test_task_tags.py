from tests.support.fakes import START_TIME


def test_each_member_sees_only_their_own_tags(owner, member, shared_project_id):
    owner_tag_id, member_tag_id = owner.create_tag(), member.create_tag()
    task_id = owner.create_task(projectId=shared_project_id, tagIds=[owner_tag_id])

    member.update_task(task_id, tagIds=[member_tag_id])

    assert owner.find_task(task_id)["tagIds"] == [owner_tag_id]
    assert member.find_task(task_id)["tagIds"] == [member_tag_id]


def test_each_member_has_their_own_tag_timestamp(
    owner, member, clock, shared_project_id
):
    task_id, tag_id = (
        owner.create_task(projectId=shared_project_id),
        member.create_tag(),
    )
    clock.advance_time(minutes=1)
    owner.update_task(task_id, tagIds=[])

    member.update_task(task_id, updated_at=START_TIME, tagIds=[tag_id])

    assert member.find_task(task_id)["tagIds"] == [tag_id]


def test_tagging_is_not_a_change_for_other_members(owner, member, shared_project_id):
    task_id = owner.create_task(projectId=shared_project_id)
    cursor = member.get_cursor()

    owner.update_task(task_id, tagIds=[owner.create_tag()])

    assert member.get_cursor() == cursor


def test_earlier_tag_edit_loses(owner, clock):
    task_id, tag_id = owner.create_task(), owner.create_tag()
    clock.advance_time(minutes=1)
    owner.update_task(task_id, tagIds=[tag_id])

    owner.update_task(task_id, updated_at=START_TIME, tagIds=[])

    assert owner.find_task(task_id)["tagIds"] == [tag_id]


def test_tag_edit_advances_the_task_timestamp(owner, clock):
    task_id = owner.create_task()
    clock.advance_time(minutes=1)

    owner.update_task(task_id, tagIds=[])

    assert owner.find_task(task_id)["updatedAt"] == "2027-03-01T09:01:00.000Z"


def test_tag_of_another_user_is_dropped(owner, stranger):
    task_id = stranger.create_task(tagIds=[owner.create_tag()])

    assert stranger.find_task(task_id)["tagIds"] == []
