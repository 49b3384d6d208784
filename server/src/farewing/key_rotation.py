"""Encrypts every stored ciphertext again with ENCRYPTION_KEY, while the other processes keep running."""

import re
from typing import Any

from cryptography.fernet import InvalidToken
from sqlalchemy import Column, Engine, RowMapping, select

from farewing.accounts.models import CleanupJob
from farewing.auth.apple_grants import APPLE_GRANT_CLEANUP
from farewing.encryption import ENCRYPTED_COLUMN_PREFIX, decrypt_text, encrypt_text
from farewing.mail.cleanup import GMAIL_GRANT_CLEANUP
from farewing.models import load_metadata
from farewing.settings import Settings

# The reference of these cleanup jobs contains the encrypted refresh token of the deleted row.
GRANT_CLEANUP_NAMES = {APPLE_GRANT_CLEANUP.name, GMAIL_GRANT_CLEANUP.name}
FERNET_TOKEN_PATTERN = re.compile(r"gAAAAA[\w=-]+")


def rotate_stored_values(settings: Settings, engine: Engine) -> dict[str, int]:
    """Return, by column, the number of values that no configured key decrypts. They stay unchanged."""
    # Cleanup jobs come last, because a deletion during the run can move an old ciphertext into a new job.
    tables = sorted(load_metadata().sorted_tables, key=lambda table: table is CleanupJob.__table__)
    columns = [
        column for table in tables for column in table.c if column.name.startswith(ENCRYPTED_COLUMN_PREFIX)
    ]
    return {str(column): count for column in columns if (count := rotate_column(settings, engine, column))}


def rotate_column(settings: Settings, engine: Engine, column: Column[Any]) -> int:
    """Return the number of unreadable values."""
    table, unreadable_count = column.table, 0
    statement = select(table).where(column.is_not(None)).execution_options(yield_per=1000)
    with (
        engine.connect() as reader,
        engine.connect().execution_options(isolation_level="AUTOCOMMIT") as writer,
    ):
        for row in reader.execute(statement).mappings():
            try:
                ciphertext = rotate_value(settings, row, column)
            except InvalidToken:
                unreadable_count += 1
                continue
            # A value that has changed since it was read is left alone. It already has the new key.
            conditions = [key == row[key] for key in [*table.primary_key, column]]
            writer.execute(table.update().where(*conditions).values({column: ciphertext}))
    return unreadable_count


def rotate_value(settings: Settings, row: RowMapping, column: Column[Any]) -> str:
    plaintext = decrypt_text(settings, row[column])
    if column.table is CleanupJob.__table__ and row["cleanup_name"] in GRANT_CLEANUP_NAMES:
        plaintext = FERNET_TOKEN_PATTERN.sub(
            lambda match: encrypt_text(settings, decrypt_text(settings, match[0])), plaintext
        )
    return encrypt_text(settings, plaintext)
