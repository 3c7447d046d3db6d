from sqlalchemy import text

from sunup.core.database import Database
from sunup.sync.pull import read_changes

TASK_COUNT = 500
# Enough for psycopg to prepare a statement and for PostgreSQL to cache its plan.
WARM_UP_PULL_COUNT = 15

COUNT_TASK_ROWS_READ = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
    " WHERE relname = 'tasks'"
)


def count_rows_read_by_pull(database, clock, account):
    with database.begin_transaction() as session:
        initial_count = session.scalar(COUNT_TASK_ROWS_READ)
        read_changes(session, account.user_id, None, "in.example.com", clock.now())
        return session.scalar(COUNT_TASK_ROWS_READ) - initial_count


def test_pull_planned_on_a_small_table_reads_each_task_once(database_url, clock, owner):
    database = Database(database_url, pool_size=1)
    owner.create_task()
    with database.open_read_session() as session:
        session.execute(text("VACUUM FULL ANALYZE tasks"))
    for _ in range(WARM_UP_PULL_COUNT):
        count_rows_read_by_pull(database, clock, owner)
    owner.push_mutations(
        *(owner.build_mutation("task.create", title="A") for _ in range(TASK_COUNT - 1))
    )

    row_count = count_rows_read_by_pull(database, clock, owner)

    database.engine.dispose()
    assert row_count == TASK_COUNT
