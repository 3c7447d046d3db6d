from uuid import UUID, uuid4

from sunup.core.schemas import format_instant


class Account:
    """A signed-in user of the HTTP API. Ids are strings and fields are camelCase."""

    def __init__(self, client, clock, token, user):
        self.token = token
        self.user = user
        self.id = user["id"]
        self.user_id = UUID(user["id"])
        self.email = user["email"]
        self.headers = {"Authorization": f"Bearer {token}"}
        self._client = client
        self._clock = clock

    def send_request(self, method, path, **options):
        return self._client.request(method, path, headers=self.headers, **options)

    def build_mutation(self, mutation_type, target_id=None, updated_at=None, **fields):
        return {
            "id": str(uuid4()),
            "type": mutation_type,
            "targetId": target_id or str(uuid4()),
            "updatedAt": format_instant(updated_at or self._clock.now()),
            "fields": fields,
        }

    def push_mutations(self, *mutations, **body):
        response = self.send_request(
            "POST", "/sync", json={"mutations": mutations, **body}
        )
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def push_mutation(self, mutation_type, target_id=None, updated_at=None, **fields):
        """Push one mutation and return its result."""
        mutation = self.build_mutation(mutation_type, target_id, updated_at, **fields)
        return self.push_mutations(mutation)[0]

    def create_entity(self, entity_type, **fields):
        entity_id = str(uuid4())
        result = self.push_mutation(f"{entity_type}.create", entity_id, **fields)
        assert result["status"] == "accepted", result
        return entity_id

    def create_task(self, title="Buy paint", **fields):
        return self.create_entity("task", title=title, **fields)

    def create_project(self, name="Home"):
        return self.create_entity("project", name=name)

    def create_tag(self, name="errand"):
        return self.create_entity("tag", name=name)

    def update_task(self, task_id, **fields):
        return self.push_mutation("task.update", task_id, **fields)

    def pull_changes(self, since=None):
        response = self.send_request(
            "GET", "/sync", params={"since": since} if since else None
        )
        assert response.status_code == 200, response.text
        return response.json()

    def get_cursor(self):
        return self.pull_changes()["cursor"]

    def list_tasks(self):
        return self.pull_changes()["tasks"]

    def list_titles(self):
        return sorted(task["title"] for task in self.list_tasks())

    def find_task(self, task_id):
        return next((task for task in self.list_tasks() if task["id"] == task_id), None)
