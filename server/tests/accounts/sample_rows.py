"""Fills every table that a user can own with a row generated from the column types."""

import itertools
import uuid
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from sqlalchemy import JSON, select

from farewing.accounts.ownership import is_owned_table, list_owned_tables
from farewing.auth.models import User
from farewing.encryption import encrypt_text
from tests.accounts.declarations import collect_dict

SAMPLE_COLUMN_VALUES = collect_dict("SAMPLE_COLUMN_VALUES")

VALUE_FACTORIES = {
    str: lambda: uuid.uuid4().hex,
    uuid.UUID: uuid.uuid4,
    int: itertools.count(1).__next__,
    datetime: lambda: datetime.now(UTC),
    date: lambda: datetime.now(UTC).date(),
    **{empty_type: empty_type for empty_type in (bool, bytes, float, list, Decimal, timedelta)},
}


def generate_value(context, column):
    if column.name.startswith("encrypted_"):
        return encrypt_text(context.settings, "sample")
    return {} if isinstance(column.type, JSON) else VALUE_FACTORIES[column.type.python_type]()


def insert_row(context, session, table, rows):
    """Insert a row and the rows that it references, once per table. `rows` holds those inserted so far."""
    if table in rows:
        return rows[table]
    values = {
        column.name: generate_value(context, column)
        for column in table.columns
        if not column.nullable and column.default is None and column.server_default is None
    }
    for key in table.foreign_keys:
        parent_table = key.column.table
        if parent_table is not table and (is_owned_table(parent_table) or not key.parent.nullable):
            values[key.parent.name] = insert_row(context, session, parent_table, rows)[key.column.name]
    for column in table.columns:
        if str(column) in SAMPLE_COLUMN_VALUES:
            values[column.name] = SAMPLE_COLUMN_VALUES[str(column)]
    rows[table] = session.execute(table.insert().values(values).returning(table)).mappings().one()
    return rows[table]


def insert_owned_rows(context, user_id):
    with context.database.begin() as session:
        users = User.__table__
        rows = {users: session.execute(select(users).filter_by(id=user_id)).mappings().one()}
        for table in list_owned_tables():
            try:
                insert_row(context, session, table, rows)
            except Exception as error:
                error.add_note(f"Add values for {table.name} to SAMPLE_COLUMN_VALUES in tests/*/access.py")
                raise
