from collections.abc import Callable, Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from sunup.core.bulk import build_bulk_insert, write_rows
from sunup.core.database import get_connection
from sunup.core.errors import ServiceError
from sunup.sync.models import ProcessedMutationRow
from sunup.sync.schemas import MutationResult, MutationStatus
from sunup.sync.transaction import WriteTransaction

# Filtered by user in Python: with that condition in SQL, stale statistics can make
# PostgreSQL scan all of the user's rows.
SELECT_RESULTS = select(ProcessedMutationRow).where(
    ProcessedMutationRow.id == any_(bindparam("mutation_ids", type_=ARRAY(Uuid)))
)
INSERT_RESULTS = build_bulk_insert(ProcessedMutationRow)


class MutationLog:
    """Gives each mutation id one result, however often a device sends it."""

    def __init__(
        self, transaction: WriteTransaction, mutation_ids: Iterable[UUID]
    ) -> None:
        self._transaction = transaction
        connection = get_connection(transaction.session)
        rows = connection.execute(SELECT_RESULTS, {"mutation_ids": list(mutation_ids)})
        self._results = {
            row.id: MutationResult.model_validate(row, from_attributes=True)
            for row in rows
            if row.user_id == transaction.actor_id
        }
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
