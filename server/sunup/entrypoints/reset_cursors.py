"""Run `python -m sunup.entrypoints.reset_cursors` after restoring a database backup."""

from sunup.bootstrap import create_services
from sunup.settings import load_settings
from sunup.sync.change_log import replace_epochs

if __name__ == "__main__":
    with create_services(load_settings()).database.begin_transaction() as session:
        replace_epochs(session)
    print("Sync cursors reset. Every device pulls from zero at its next sync.")
