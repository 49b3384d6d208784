"""Create travellers, Apple grants and cleanup jobs"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cleanup_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("cleanup_name", sa.Text(), nullable=False),
        sa.Column("encrypted_reference", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cleanup_jobs")),
    )
    op.create_index(op.f("ix_cleanup_jobs_due_at"), "cleanup_jobs", ["due_at"], unique=False)
    op.create_table(
        "apple_grants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "client_id", name=op.f("pk_apple_grants")),
    )
    op.create_table(
        "travellers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("nationality", sa.Text(), nullable=False),
        sa.Column("encrypted_passport_no", sa.Text(), nullable=True),
        sa.Column("passport_expiry", sa.Date(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_travellers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travellers")),
    )
    op.create_index(op.f("ix_travellers_user_id"), "travellers", ["user_id"], unique=False)
    op.add_column("users", sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False))


def downgrade() -> None:
    op.drop_column("users", "time_zone")
    op.drop_index(op.f("ix_travellers_user_id"), table_name="travellers")
    op.drop_table("travellers")
    op.drop_table("apple_grants")
    op.drop_index(op.f("ix_cleanup_jobs_due_at"), table_name="cleanup_jobs")
    op.drop_table("cleanup_jobs")
