from datetime import timedelta
from uuid import UUID

COLLECTION_BY_ENTITY_TYPE = {"task": "tasks", "project": "projects", "tag": "tags"}
NAMES = ["Home", "home", "Work", "Trip"]
LOST_RESPONSE_PROBABILITY = 0.3


def apply_page(entities, page):
    for entity_type, collection in COLLECTION_BY_ENTITY_TYPE.items():
        entities.update(
            {(entity_type, entity["id"]): entity for entity in page[collection]}
        )
    for removed in page["removedEntities"]:
        entities.pop((removed["type"], removed["id"]), None)
    return entities


class SimulatedDevice:
    """Queues random edits on a skewed clock, and syncs over a lossy connection."""

    def __init__(self, account, clock, random, user_ids):
        self.account = account
        self.entities = {}
        self._clock = clock
        self._random = random
        self._user_ids = user_ids
        self._cursor = None
        self._pending_mutations = []
        # Ids are never forgotten, so some edits name deleted or inaccessible entities.
        self._known_ids = {
            entity_type: set() for entity_type in COLLECTION_BY_ENTITY_TYPE
        }

    def run_steps(self, step_count):
        for _ in range(step_count):
            for _ in range(self._random.randint(1, 5)):
                self._queue_mutation()
            self.sync_changes(self._random.random() < LOST_RESPONSE_PROBABILITY)

    def sync_changes(self, is_response_lost=False):
        self.account.push_mutations(*self._pending_mutations)
        if is_response_lost:
            return
        self._pending_mutations = []
        page = self.account.pull_changes(self._cursor)
        self._cursor = page["cursor"]
        for entity_type, entity_id in apply_page(self.entities, page):
            self._known_ids[entity_type].add(entity_id)

    def _queue_mutation(self):
        [entity_type] = self._random.choices(["task", "project", "tag"], [8, 1, 1])
        [action] = self._random.choices(["create", "update", "delete"], [4, 6, 1])
        target_id = self._choose_id(entity_type)
        if action == "create" or target_id is None:
            action, target_id = "create", str(UUID(int=self._random.getrandbits(128)))
            self._known_ids[entity_type].add(target_id)
        updated_at = self._clock.now() + timedelta(
            seconds=self._random.randint(-60, 10)
        )
        fields = self._build_fields(entity_type, action)
        self._pending_mutations.append(
            self.account.build_mutation(
                f"{entity_type}.{action}", target_id, updated_at, **fields
            )
        )

    def _choose_id(self, entity_type):
        return self._random.choice([None, *sorted(self._known_ids[entity_type])])

    def _build_fields(self, entity_type, action):
        if entity_type != "task":
            return {"name": self._random.choice(NAMES)}
        fields = {
            "title": f"Task {self._random.randrange(1000)}",
            "status": self._random.choice(["inbox", "scheduled", "done", "dropped"]),
            "projectId": self._choose_id("project"),
            "assigneeId": self._random.choice([None, *self._user_ids]),
            "tagIds": list(filter(None, [self._choose_id("tag")])),
        }
        return (
            fields
            if action == "create"
            else dict(self._random.sample([*fields.items()], 2))
        )
