"""Add outbound flights to daily fares"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("daily_fares", sa.Column("latest_stop_count", sa.SmallInteger(), nullable=True))
    op.add_column("daily_fares", sa.Column("latest_duration_minutes", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("daily_fares", "latest_duration_minutes")
    op.drop_column("daily_fares", "latest_stop_count")
