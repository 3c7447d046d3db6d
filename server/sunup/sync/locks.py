from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select, union
from sqlalchemy.orm import Session

from sunup.core.database import get_connection
from sunup.core.errors import UnauthorizedError
from sunup.projects.models import MembershipRow
from sunup.sync.models import SyncCounterRow
from sunup.sync.visibility import select_project_ids

ACTOR_ID = bindparam("actor_id", type_=Uuid())

# Everyone who can read something that the actor can write.
SELECT_AFFECTED_USER_IDS = union(
    select(ACTOR_ID),
    select(MembershipRow.user_id).where(
        MembershipRow.project_id.in_(select_project_ids(ACTOR_ID))
    ),
    select(MembershipRow.user_id).where(
        MembershipRow.project_id == bindparam("joining_project_id")
    ),
)

# The common lock order prevents deadlocks.
LOCK_COUNTERS = (
    select(SyncCounterRow.user_id)
    .where(
        SyncCounterRow.user_id
        == any_(func.array(SELECT_AFFECTED_USER_IDS.scalar_subquery()))
    )
    .order_by(SyncCounterRow.user_id)
    .with_for_update()
)


def lock_sync_counters(
    session: Session, actor_id: UUID, joining_project_id: UUID | None
) -> set[UUID]:
    """Lock the counters of all affected users, and return their ids.

    It must come first in the transaction, which it may roll back and begin again.
    """
    parameters = {"actor_id": actor_id, "joining_project_id": joining_project_id}
    while True:
        connection = get_connection(session)
        locked_ids = set(connection.scalars(LOCK_COUNTERS, parameters))
        if actor_id not in locked_ids:
            raise UnauthorizedError(f"user {actor_id} has been deleted")
        # Someone may have joined a project while the statement above waited for a lock.
        if locked_ids >= set(connection.scalars(SELECT_AFFECTED_USER_IDS, parameters)):
            return locked_ids
        session.rollback()
