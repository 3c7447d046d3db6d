"""Applies a device's mutations in order, and accepts or rejects each on its own."""

from collections.abc import Sequence
from functools import partial
from itertools import groupby
from typing import TypeGuard
from uuid import UUID

from sunup.core.errors import InvalidRequestError
from sunup.focus.mutations import apply_focus_create, apply_focus_update
from sunup.projects.mutations import (
    apply_project_create,
    apply_project_delete,
    apply_project_update,
)
from sunup.sync.mutation_log import MutationLog
from sunup.sync.schemas import MalformedMutation, Mutation, MutationResult, MutationType
from sunup.sync.transaction import WriteTransaction
from sunup.sync.validation import (
    FOCUS_FIELDS,
    PROJECT_FIELDS,
    TAG_FIELDS,
    TASK_FIELDS,
    USER_FIELDS,
    parse_edit,
)
from sunup.tags.mutations import apply_tag_create, apply_tag_delete, apply_tag_update
from sunup.tasks.batch import TaskBatch, open_task_batch
from sunup.tasks.mutations import (
    apply_task_create,
    apply_task_delete,
    apply_task_update,
)
from sunup.users.mutations import apply_user_update

TASK_MUTATION_TYPES = {
    MutationType.TASK_CREATE,
    MutationType.TASK_UPDATE,
    MutationType.TASK_DELETE,
}


def apply_mutations(
    transaction: WriteTransaction, mutations: Sequence[Mutation | MalformedMutation]
) -> list[MutationResult]:
    log = MutationLog(transaction, (mutation.id for mutation in mutations))
    for is_task_group, group in groupby(mutations, is_task_mutation):
        if is_task_group:
            apply_task_mutations(
                transaction, log, list(filter(is_task_mutation, group))
            )
        else:
            for mutation in group:
                log.apply_once(
                    mutation.id, partial(apply_other_mutation, transaction, mutation)
                )
    log.write_results()
    return [log.get_result(mutation.id) for mutation in mutations]


def is_task_mutation(mutation: Mutation | MalformedMutation) -> TypeGuard[Mutation]:
    return isinstance(mutation, Mutation) and mutation.type in TASK_MUTATION_TYPES


def apply_task_mutations(
    transaction: WriteTransaction, log: MutationLog, mutations: Sequence[Mutation]
) -> None:
    """Consecutive task mutations share one read and one write."""
    with open_task_batch(
        transaction, {mutation.target_id for mutation in mutations}
    ) as batch:
        for mutation in mutations:
            log.apply_once(
                mutation.id, partial(apply_task_mutation, transaction, batch, mutation)
            )


def apply_task_mutation(
    transaction: WriteTransaction, batch: TaskBatch, mutation: Mutation
) -> None:
    match mutation.type:
        case MutationType.TASK_CREATE:
            apply_task_create(batch, parse_edit(mutation, TASK_FIELDS, transaction.now))
        case MutationType.TASK_UPDATE:
            apply_task_update(batch, parse_edit(mutation, TASK_FIELDS, transaction.now))
        case MutationType.TASK_DELETE:
            apply_task_delete(batch, mutation.target_id)


def apply_other_mutation(
    transaction: WriteTransaction, mutation: Mutation | MalformedMutation
) -> UUID | None:
    """Return the canonical id if the mutation's target id became an alias."""
    if isinstance(mutation, MalformedMutation):
        raise InvalidRequestError(
            f"mutation {mutation.id} has a bad type, targetId or updatedAt"
        )
    now = transaction.now
    entity_id = mutation.target_id
    match mutation.type:
        case MutationType.PROJECT_CREATE:
            entity_id = apply_project_create(
                transaction, parse_edit(mutation, PROJECT_FIELDS, now)
            )
        case MutationType.PROJECT_UPDATE:
            apply_project_update(transaction, parse_edit(mutation, PROJECT_FIELDS, now))
        case MutationType.PROJECT_DELETE:
            apply_project_delete(transaction, entity_id)
        case MutationType.TAG_CREATE:
            entity_id = apply_tag_create(
                transaction, parse_edit(mutation, TAG_FIELDS, now)
            )
        case MutationType.TAG_UPDATE:
            apply_tag_update(transaction, parse_edit(mutation, TAG_FIELDS, now))
        case MutationType.TAG_DELETE:
            apply_tag_delete(transaction, entity_id)
        case MutationType.FOCUS_SESSION_CREATE:
            apply_focus_create(transaction, parse_edit(mutation, FOCUS_FIELDS, now))
        case MutationType.FOCUS_SESSION_UPDATE:
            apply_focus_update(transaction, parse_edit(mutation, FOCUS_FIELDS, now))
        case MutationType.USER_UPDATE:
            apply_user_update(transaction, parse_edit(mutation, USER_FIELDS, now))
    return None if entity_id == mutation.target_id else entity_id
