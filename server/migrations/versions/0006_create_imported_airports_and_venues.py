"""Create imported airports and venues"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "imported_airports",
        sa.Column("iata", sa.Text(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("map_version", sa.Text(), nullable=True),
        sa.Column("map_json", sa.Text(), nullable=True),
        sa.Column("gate_walks", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("iata", name=op.f("pk_imported_airports")),
    )
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("iata", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("terminal", sa.Text(), nullable=True),
        sa.Column("airside", sa.Boolean(), nullable=True),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("point", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("node_index", sa.Integer(), nullable=True),
        sa.Column("photo_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["iata"], ["imported_airports.iata"], name=op.f("fk_venues_iata"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(op.f("ix_venues_iata"), "venues", ["iata"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_venues_iata"), table_name="venues")
    op.drop_table("venues")
    op.drop_table("imported_airports")
