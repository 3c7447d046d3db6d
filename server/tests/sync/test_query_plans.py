from sqlalchemy import text

from sunup.core.database import Database
from sunup.sync.pull import MAX_PAGE_SIZE, read_changes

TASK_COUNT = 500
# Enough for psycopg to prepare a statement and for PostgreSQL to cache its plan.
WARM_UP_PULL_COUNT = 15
# Enough rows for the planner to consider a bitmap scan and a sort.
LARGE_UPLOAD_BATCH_COUNT = 20

COUNT_ROWS_READ = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
    " WHERE relname = :table_name"
)


def count_rows_read_by_pull(
    database, clock, account, table_name="tasks", limit=MAX_PAGE_SIZE
):
    statement = COUNT_ROWS_READ.bindparams(table_name=table_name)
    with database.begin_transaction() as session:
        initial_count = session.scalar(statement)
        read_changes(
            session, account.user_id, None, "in.example.com", clock.now(), limit
        )
        return session.scalar(statement) - initial_count


def create_tasks(account, task_count):
    account.push_mutations(
        *(account.build_mutation("task.create", title="A") for _ in range(task_count))
    )


def test_pull_planned_on_a_small_table_reads_each_task_once(database_url, clock, owner):
    database = Database(database_url, pool_size=1)
    owner.create_task()
    with database.open_read_session() as session:
        session.execute(text("VACUUM FULL ANALYZE tasks"))
    for _ in range(WARM_UP_PULL_COUNT):
        count_rows_read_by_pull(database, clock, owner)
    create_tasks(owner, TASK_COUNT - 1)

    row_count = count_rows_read_by_pull(database, clock, owner)

    database.engine.dispose()
    assert row_count == TASK_COUNT


def test_pull_after_a_large_upload_reads_one_page_of_changes(
    database_url, clock, owner
):
    database = Database(database_url, pool_size=1)
    with database.open_read_session() as session:
        # TRUNCATE also resets the planner's row count to unknown.
        session.execute(text("TRUNCATE sync_changes"))
    for _ in range(LARGE_UPLOAD_BATCH_COUNT):
        create_tasks(owner, TASK_COUNT)

    row_count = count_rows_read_by_pull(
        database, clock, owner, "sync_changes", limit=100
    )

    database.engine.dispose()
    assert row_count == 100
