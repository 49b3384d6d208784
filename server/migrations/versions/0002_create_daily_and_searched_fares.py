"""Create daily and searched fares"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "daily_fares",
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("cabin", sa.Text(), nullable=False),
        sa.Column("trip_days", sa.SmallInteger(), nullable=False),
        sa.Column("departure_date", sa.Date(), nullable=False),
        sa.Column("observed_date", sa.Date(), nullable=False),
        sa.Column("lowest_price_usd", sa.Numeric(), nullable=False),
        sa.Column("latest_price", sa.Numeric(), nullable=False),
        sa.Column("latest_currency", sa.Text(), nullable=False),
        sa.Column("latest_observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "origin",
            "destination",
            "cabin",
            "trip_days",
            "departure_date",
            "observed_date",
            name=op.f("pk_daily_fares"),
        ),
    )
    op.create_index(
        op.f("ix_daily_fares_observed_date_origin_departure_date"),
        "daily_fares",
        ["observed_date", "origin", "departure_date"],
        unique=False,
    )
    op.create_table(
        "searched_fares",
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("cabin", sa.Text(), nullable=False),
        sa.Column("trip_days", sa.SmallInteger(), nullable=False),
        sa.Column("departure_date", sa.Date(), nullable=False),
        sa.Column("searched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "origin", "destination", "cabin", "trip_days", "departure_date", name=op.f("pk_searched_fares")
        ),
    )
    op.create_index(
        op.f("ix_searched_fares_refresh_due_at"), "searched_fares", ["refresh_due_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_searched_fares_refresh_due_at"), table_name="searched_fares")
    op.drop_table("searched_fares")
    op.drop_index(op.f("ix_daily_fares_observed_date_origin_departure_date"), table_name="daily_fares")
    op.drop_table("daily_fares")
