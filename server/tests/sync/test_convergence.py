from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from random import Random

import pytest

from tests.support.factories import add_member
from tests.sync.simulated_device import SimulatedDevice, apply_page

ROUND_COUNT = 3
STEPS_PER_ROUND = 4


@pytest.mark.parametrize("seed", range(6))
def test_concurrent_devices_converge(services, clock, owner, member, stranger, seed):
    random = Random(seed)
    accounts = [owner, member, stranger]
    user_ids = [account.id for account in accounts]
    devices = [
        SimulatedDevice(account, clock, Random(random.random()), user_ids)
        for account in accounts * 2
    ]

    for round_index in range(ROUND_COUNT):
        inviter, invitee = random.sample(accounts, 2)
        add_member(services, inviter.create_project(f"Shared {round_index}"), invitee)
        with ThreadPoolExecutor(len(devices)) as executor:
            list(
                executor.map(lambda device: device.run_steps(STEPS_PER_ROUND), devices)
            )

        for device in devices:
            device.sync_changes()
            assert device.entities == apply_page({}, device.account.pull_changes())


@pytest.mark.parametrize("seed", range(6))
def test_merged_task_does_not_depend_on_arrival_order(owner, clock, seed):
    random = Random(seed)
    values_by_field = {
        "title": ["A", "B", "C"],
        "notes": [None, "D"],
        "status": ["inbox", "scheduled", "done", "dropped"],
        "scheduledDate": [None, "2027-03-02"],
        "tagIds": [[], [owner.create_tag()]],
    }
    edits = [
        {
            name: random.choice(values_by_field[name])
            for name in random.sample([*values_by_field], 2)
        }
        | {"updated_at": clock.now() + timedelta(seconds=index)}
        for index in range(12)
    ]
    ordered_task_id, shuffled_task_id = owner.create_task(), owner.create_task()
    clock.advance_time(minutes=1)

    for edit in edits:
        owner.update_task(ordered_task_id, **edit)
    random.shuffle(edits)
    for batch in (edits[:6], edits[6:]):
        owner.push_mutations(
            *(
                owner.build_mutation("task.update", shuffled_task_id, **edit)
                for edit in batch
            )
        )

    expected_task = owner.find_task(ordered_task_id) | {"id": shuffled_task_id}
    assert owner.find_task(shuffled_task_id) == expected_task
