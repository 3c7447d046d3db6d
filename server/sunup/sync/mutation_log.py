from collections.abc import Callable, Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from sunup.core.bulk import build_bulk_insert, write_rows
from sunup.core.errors import ServiceError
from sunup.sync.models import ProcessedMutationRow
from sunup.sync.schemas import MutationResult, MutationStatus
from sunup.sync.transaction import WriteTransaction

SELECT_RESULTS = select(
    ProcessedMutationRow.id,
    ProcessedMutationRow.status,
    ProcessedMutationRow.error_code,
    ProcessedMutationRow.canonical_id,
).where(
    ProcessedMutationRow.id == any_(bindparam("mutation_ids", type_=ARRAY(Uuid))),
    ProcessedMutationRow.user_id == bindparam("user_id"),
)
INSERT_RESULTS = build_bulk_insert(ProcessedMutationRow)


class MutationLog:
    """Gives each mutation id one result, however often a device sends it."""

    def __init__(
        self, transaction: WriteTransaction, mutation_ids: Iterable[UUID]
    ) -> None:
        self._transaction = transaction
        parameters = {
            "mutation_ids": list(mutation_ids),
            "user_id": transaction.actor_id,
        }
        rows = transaction.session.execute(SELECT_RESULTS, parameters).mappings()
        self._results = {row["id"]: MutationResult(**row) for row in rows}
        self._new_results: list[MutationResult] = []

    def apply_once(
        self, mutation_id: UUID, apply_mutation: Callable[[], UUID | None]
    ) -> None:
        """`apply_mutation` returns any canonical id, or raises before it writes."""
        if mutation_id in self._results:
            return
        try:
            result = MutationResult(
                id=mutation_id,
                status=MutationStatus.ACCEPTED,
                canonical_id=apply_mutation(),
            )
        except ServiceError as error:
            result = MutationResult(
                id=mutation_id,
                status=MutationStatus.REJECTED,
                error_code=error.error_code,
            )
        self._results[mutation_id] = result
        self._new_results.append(result)

    def get_result(self, mutation_id: UUID) -> MutationResult:
        return self._results[mutation_id]

    def write_results(self) -> None:
        transaction = self._transaction
        common_values = {
            "user_id": transaction.actor_id,
            "processed_at": transaction.now,
        }
        rows = [vars(result) | common_values for result in self._new_results]
        write_rows(transaction.session, INSERT_RESULTS, rows)
