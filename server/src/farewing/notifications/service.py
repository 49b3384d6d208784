"""Creates notifications. Other features use only this module."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.after_commit import run_after_commit
from farewing.context import Context
from farewing.notifications.kinds import CATEGORIES_BY_KIND, NotificationKind
from farewing.notifications.models import MutedCategory, StoredNotification
from farewing.notifications.schemas import NotificationTarget

DELIVERY_TASK_NAME = "notifications.deliver"


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    user_id: uuid.UUID
    # Identifies the change, with the feature's name as prefix. A user gets one notification per key.
    change_key: str
    kind: NotificationKind
    title: str
    body: str
    target: NotificationTarget


def create_notifications(context: Context, session: Session, drafts: Sequence[NotificationDraft]) -> int:
    """Store `drafts` in the transaction of `session`, for delivery after commit. Return how many are new."""
    if not drafts:
        return 0
    user_ids = literal(list({draft.user_id for draft in drafts}), ARRAY(Uuid))
    muted_pairs = {
        (row.user_id, row.category)
        for row in session.scalars(select(MutedCategory).where(MutedCategory.user_id == any_(user_ids)))
    }
    now = datetime.now(UTC)
    # RETURNING would join the rows into one long statement, which the driver takes far longer to parse.
    result = session.connection().execute(
        insert(StoredNotification).on_conflict_do_nothing().execution_options(preserve_rowcount=True),
        [
            {
                "user_id": draft.user_id,
                "change_key": draft.change_key,
                "kind": draft.kind,
                "category": CATEGORIES_BY_KIND[draft.kind],
                "title": draft.title,
                "body": draft.body,
                "target": draft.target.model_dump(),
                "is_muted": (draft.user_id, CATEGORIES_BY_KIND[draft.kind]) in muted_pairs,
                "created_at": now,
                "next_attempt_at": now,
            }
            for draft in drafts
        ],
    )
    if result.rowcount:
        run_after_commit(session, lambda: context.adapters.task_queue.enqueue_task(DELIVERY_TASK_NAME))
    return result.rowcount


def create_notification(context: Context, session: Session, draft: NotificationDraft) -> bool:
    """Return False if the user already has a notification with `draft.change_key`."""
    return create_notifications(context, session, [draft]) == 1
