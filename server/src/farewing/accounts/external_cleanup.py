import uuid
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass

from sqlalchemy.orm import Session

from farewing.context import Context


@dataclass(frozen=True)
class ExternalCleanup:
    """Removes what a feature keeps for a user outside PostgreSQL.

    `list_references` runs in the transaction that deletes the user. The worker then calls `delete_resource`
    for each reference until it returns without raising, so it must be idempotent. Pending jobs store `name`.
    """

    name: str
    list_references: Callable[[Session, uuid.UUID], Iterable[str]]
    delete_resource: Callable[[Context, str], Awaitable[None]]
