"""Index processed mutations by user, for the cascade of an account deletion"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_processed_mutations_user_id", "processed_mutations", ["user_id"]
    )


def downgrade() -> None:
    op.drop_index("ix_processed_mutations_user_id")
