"""Create flights and tracked flights"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "flights",
        sa.Column("flight_key", sa.Text(), nullable=False),
        sa.Column("flight_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("departure_date", sa.Date(), nullable=False),
        sa.Column("status", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "previous_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("notified_delay_minutes", sa.Integer(), nullable=False),
        sa.Column("is_watched", sa.Boolean(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("flight_key", name=op.f("pk_flights")),
    )
    op.create_index(
        op.f("ix_flights_flight_keys"),
        "flights",
        ["flight_keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_flights_is_watched_next_poll_at"), "flights", ["is_watched", "next_poll_at"], unique=False
    )
    op.create_table(
        "tracked_flights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("flight_key", sa.Text(), nullable=False),
        sa.Column("departure_date", sa.Date(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracked_flights_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracked_flights")),
        sa.UniqueConstraint("user_id", "flight_key", name=op.f("uq_tracked_flights_user_id_flight_key")),
    )
    op.create_index(op.f("ix_tracked_flights_flight_key"), "tracked_flights", ["flight_key"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_tracked_flights_flight_key"), table_name="tracked_flights")
    op.drop_table("tracked_flights")
    op.drop_index(op.f("ix_flights_is_watched_next_poll_at"), table_name="flights")
    op.drop_index(
        op.f("ix_flights_flight_keys"),
        table_name="flights",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_table("flights")
