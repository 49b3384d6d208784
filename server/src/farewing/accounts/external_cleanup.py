import uuid
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy.orm import Session

from farewing.accounts.models import CleanupJob
from farewing.after_commit import run_after_commit
from farewing.context import Context
from farewing.encryption import encrypt_text

CLEANUP_TASK_NAME = "accounts.run_cleanup_jobs"


@dataclass(frozen=True)
class ExternalCleanup:
    """Removes what a feature keeps for a user outside PostgreSQL.

    `list_references` runs in the transaction that deletes the user. The worker then calls `delete_resource`
    for each reference until it returns without raising, so it must be idempotent. Pending jobs store `name`.
    """

    name: str
    list_references: Callable[[Session, uuid.UUID], Iterable[str]]
    delete_resource: Callable[[Context, str], Awaitable[None]]


def schedule_cleanup(context: Context, session: Session, cleanup: ExternalCleanup, reference: str) -> None:
    session.add(
        CleanupJob(
            cleanup_name=cleanup.name,
            encrypted_reference=encrypt_text(context.settings, reference),
            due_at=datetime.now(UTC),
        )
    )
    run_after_commit(session, lambda: context.adapters.task_queue.enqueue_task(CLEANUP_TASK_NAME))
