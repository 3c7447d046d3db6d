"""Create the push and inbound mail tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "received_mails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_received_mails_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "fingerprint", name=op.f("pk_received_mails")
        ),
    )
    op.create_index(
        op.f("ix_received_mails_user_id_received_at"),
        "received_mails",
        ["user_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "summary_schedules",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_summary_schedules_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_summary_schedules")),
    )
    op.create_index(
        op.f("ix_summary_schedules_due_at"),
        "summary_schedules",
        ["due_at"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "ios",
                "android",
                "web",
                name="deviceplatform",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "push_registration",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("activity_push_token", sa.Text(), nullable=True),
        sa.Column("notifications_allowed", sa.Boolean(), nullable=False),
        sa.Column("exact_alarms_allowed", sa.Boolean(), nullable=False),
        sa.Column("scheduled_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("delivered_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_devices_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_devices_session_id")),
    )
    op.create_index(
        op.f("ix_devices_activity_push_token"),
        "devices",
        ["activity_push_token"],
        unique=False,
    )
    op.create_index(
        op.f("ix_devices_push_token"), "devices", ["push_token"], unique=False
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "push_deliveries",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_key", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "summary",
                "handOff",
                "projectDeleted",
                "sync",
                "liveActivity",
                name="pushkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("project_name", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_push_deliveries_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "device_id", "occurrence_key", name=op.f("pk_push_deliveries")
        ),
    )
    op.create_index(
        op.f("ix_push_deliveries_next_attempt_at"),
        "push_deliveries",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_push_deliveries_next_attempt_at"),
        table_name="push_deliveries",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("push_deliveries")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_push_token"), table_name="devices")
    op.drop_index(op.f("ix_devices_activity_push_token"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_summary_schedules_due_at"), table_name="summary_schedules")
    op.drop_table("summary_schedules")
    op.drop_index(
        op.f("ix_received_mails_user_id_received_at"), table_name="received_mails"
    )
    op.drop_table("received_mails")
