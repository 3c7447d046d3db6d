from dataclasses import dataclass, field
from uuid import UUID


@dataclass(frozen=True)
class HandOff:
    """The actor made another user responsible for a task."""

    task_id: UUID
    assignee_id: UUID


@dataclass(frozen=True)
class DeletedProject:
    """A deleted project that was shared. `member_ids` excludes its owner."""

    project_id: UUID
    name: str
    member_ids: frozenset[UUID]


@dataclass
class CommitEvents:
    """What a write transaction did, for the listeners that run after its commit."""

    actor_id: UUID
    # The session that pushed the mutations; None for every other writer.
    actor_session_id: UUID | None = None
    # Users who have something new to pull.
    changed_user_ids: set[UUID] = field(default_factory=set)
    # Users whose reminders, scheduled dates or summary settings changed.
    schedule_changed_user_ids: set[UUID] = field(default_factory=set)
    # Whether one of the actor's focus sessions changed.
    focus_changed: bool = False
    hand_offs: list[HandOff] = field(default_factory=list)
    deleted_projects: list[DeletedProject] = field(default_factory=list)
