"""Checks every table of the schema. `declarations.py` describes what a feature declares."""

from sqlalchemy import func, select

from farewing.accounts.ownership import is_owned_table, list_owned_tables
from farewing.models import load_metadata
from tests.accounts.declarations import collect_set
from tests.accounts.sample_rows import insert_owned_rows
from tests.sign_in import sign_in
from tests.sockets import get_user_id

TABLES = load_metadata().sorted_tables


def sign_in_with_rows(client, context, email):
    headers = sign_in(client, email)
    insert_owned_rows(context, get_user_id(context, headers))
    return headers


def count_owned_rows(context):
    with context.database() as session:
        return {
            table.name: session.scalar(select(func.count()).select_from(table))
            for table in list_owned_tables()
        }


def test_every_table_cascades_from_users_or_is_declared_unowned():
    table_names = {table.name for table in TABLES if not is_owned_table(table)}

    assert table_names == collect_set("UNOWNED_TABLES"), (
        'Give the table a foreign key to its owner with ondelete="CASCADE", '
        "or add it to UNOWNED_TABLES in tests/*/access.py"
    )


def test_no_foreign_key_can_block_the_deletion_of_a_user():
    column_names = [
        str(key.parent)
        for table in TABLES
        for key in table.foreign_keys
        if is_owned_table(key.column.table) and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert not column_names, f'Set ondelete to "CASCADE" or "SET NULL": {column_names}'


def test_deletion_removes_the_rows_of_that_user_only_from_every_table(client, context):
    sign_in_with_rows(client, context, "remaining@example.com")
    expected_counts = count_owned_rows(context)
    headers = sign_in_with_rows(client, context, "deleted@example.com")

    client.delete("/account", headers=headers)

    assert count_owned_rows(context) == expected_counts


def test_export_has_rows_from_every_owned_table(client, context):
    headers = sign_in_with_rows(client, context, "owner@example.com")

    data = client.get("/account/export", headers=headers).json()["data"]

    assert [len(rows) for rows in data.values()] == list(count_owned_rows(context).values())


def test_export_has_no_row_of_another_user(client, context):
    headers = sign_in_with_rows(client, context, "owner@example.com")
    expected_data = client.get("/account/export", headers=headers).json()["data"]

    sign_in_with_rows(client, context, "other@example.com")

    assert client.get("/account/export", headers=headers).json()["data"] == expected_data
