"""Enable the unaccent extension, which the assistants' search uses"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    # A trusted extension: the database's owner can create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")


def downgrade() -> None:
    op.execute("DROP EXTENSION unaccent")
