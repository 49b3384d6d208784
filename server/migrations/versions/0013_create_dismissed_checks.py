"""Create dismissed checks"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "dismissed_checks",
        sa.Column("segment_id", sa.Uuid(), nullable=False),
        sa.Column("check_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["segment_id"], ["segments.id"], name=op.f("fk_dismissed_checks_segment_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("segment_id", "check_key", name=op.f("pk_dismissed_checks")),
    )


def downgrade() -> None:
    op.drop_table("dismissed_checks")
