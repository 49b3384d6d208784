"""Which rows belong to a user, derived from the foreign keys with ON DELETE CASCADE."""

import uuid
from functools import cache

from sqlalchemy import ColumnElement, ForeignKeyConstraint, Table, select, tuple_, union

from farewing.auth.models import User
from farewing.models import load_metadata


def is_owned_table(table: Table) -> bool:
    return table is User.__table__ or bool(list_owner_keys(table))


@cache
def list_owner_keys(table: Table) -> list[ForeignKeyConstraint]:
    """Return the keys that lead to a row's owner.

    A key to `users` takes precedence: a row that one user adds to another's resource belongs to the first.
    """
    keys = [
        key
        for key in table.foreign_key_constraints
        if key.ondelete == "CASCADE"
        and key.referred_table is not table
        and is_owned_table(key.referred_table)
    ]
    return [key for key in keys if key.referred_table is User.__table__] or keys


@cache
def list_owned_tables() -> list[Table]:
    return [table for table in load_metadata().sorted_tables if is_owned_table(table)]


def build_owner_condition(table: Table, user_id: uuid.UUID) -> ColumnElement[bool]:
    if table is User.__table__:
        return table.c.id == user_id
    conditions = []
    for key in list_owner_keys(table):
        parent_columns = [element.column for element in key.elements]
        parent_rows = select(*parent_columns).where(build_owner_condition(key.referred_table, user_id))
        conditions.append(tuple_(*key.columns).in_(parent_rows))
    if len(conditions) == 1:
        return conditions[0]
    # With OR in place of UNION, PostgreSQL scans the rows of every user.
    owned_rows = union(*(select(*table.primary_key).where(condition) for condition in conditions))
    return tuple_(*table.primary_key).in_(owned_rows)
