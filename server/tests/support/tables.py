from sunup.models import metadata


def find_rows(database, *values):
    """Return the rows that contain any of `values`, as sorted text by table name."""
    rows_by_table = {}
    with database.open_read_session() as session:
        for table in metadata.sorted_tables:
            rows = sorted(repr(tuple(row)) for row in session.execute(table.select()))
            matches = [row for row in rows if any(value in row for value in values)]
            if matches:
                rows_by_table[table.name] = matches
    return rows_by_table
