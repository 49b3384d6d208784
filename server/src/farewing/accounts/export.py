"""The data export: every row that a user owns, without credentials."""

import re
import uuid
from datetime import UTC, datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, LargeBinary, Table, select
from sqlalchemy.orm import Session

from farewing.accounts.ownership import build_owner_condition, list_owned_tables
from farewing.accounts.schemas import AccountExport
from farewing.context import Context
from farewing.encryption import ENCRYPTED_COLUMN_PREFIX, decrypt_text

CREDENTIAL_NAME_PATTERN = re.compile("encrypted|token|secret|password|hash")


def is_exported_column(column: Column[Any]) -> bool:
    """`mapped_column(info={"is_exported": ...})` overrides the default."""
    is_omitted = CREDENTIAL_NAME_PATTERN.search(column.name) or isinstance(column.type, LargeBinary)
    return bool(column.info.get("is_exported", not is_omitted))


def export_account(context: Context, user_id: uuid.UUID) -> AccountExport:
    with context.database() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        data = {
            to_camel(table.name): export_table(context, session, table, user_id)
            for table in list_owned_tables()
        }
    return AccountExport(exported_at=datetime.now(UTC), data=data)


def export_table(
    context: Context, session: Session, table: Table, user_id: uuid.UUID
) -> list[dict[str, Any]]:
    columns = [column for column in table.columns if is_exported_column(column)]
    field_names = [to_camel(column.name.removeprefix(ENCRYPTED_COLUMN_PREFIX)) for column in columns]
    return [
        {
            field_name: export_value(context, column, value)
            for field_name, column, value in zip(field_names, columns, row, strict=True)
        }
        for row in session.execute(select(*columns).where(build_owner_condition(table, user_id)))
    ]


def export_value(context: Context, column: Column[Any], value: object) -> object:
    if isinstance(value, str) and column.name.startswith(ENCRYPTED_COLUMN_PREFIX):
        return decrypt_text(context.settings, value)
    return value
