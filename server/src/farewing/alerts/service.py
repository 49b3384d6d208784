"""Creates, edits, pauses and deletes alerts. Rows are locked in the order user, search, alert."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farewing.after_commit import run_after_commit
from farewing.alerts.criteria import build_criteria, compute_end_time, compute_search_key
from farewing.alerts.models import AlertSearch, PriceAlert, StoredPricePoint, match_active_alerts
from farewing.alerts.queries import load_alert, require_alert
from farewing.alerts.schemas import Alert, AlertRequest
from farewing.alerts.tasks import CHECK_ALERTS_TASK
from farewing.auth.models import User
from farewing.auth.users import serialize_user_changes
from farewing.context import Context
from farewing.errors import ConflictError, UnauthorizedError
from farewing.realtime.events import AlertsChangedEvent
from farewing.realtime.publishing import publish_after_commit
from farewing.realtime.topics import build_topic
from farewing.search.service import get_providers

MAX_ACTIVE_COUNT = 20
MAX_STORED_COUNT = 100


@contextmanager
def change_alerts(context: Context, user_id: uuid.UUID) -> Iterator[Session]:
    """Yield a transaction that is serialized per user, and roll it back if it exceeds a limit."""
    with context.database.begin() as session:
        # A check that has locked a search must still be able to notify this user.
        if serialize_user_changes(session, user_id) is None:
            raise UnauthorizedError("This account has been deleted.")
        yield session
        enforce_limits(session, user_id)
        publish_after_commit(context, session, build_topic("user", user_id), AlertsChangedEvent())


def enforce_limits(session: Session, user_id: uuid.UUID) -> None:
    counts = select(func.count().filter(match_active_alerts(datetime.now(UTC))), func.count())
    active_count, stored_count = session.execute(counts.where(PriceAlert.user_id == user_id)).one()
    if active_count > MAX_ACTIVE_COUNT:
        raise ConflictError(
            f"You've reached the limit of {MAX_ACTIVE_COUNT} active alerts. Pause or delete one first.",
            code="alert_limit",
        )
    if stored_count > MAX_STORED_COUNT:
        raise ConflictError(
            f"You can keep up to {MAX_STORED_COUNT} alerts. Delete a paused or ended one first.",
            code="stored_alert_limit",
        )


def schedule_check(context: Context, session: Session, search_key: str) -> None:
    now = datetime.now(UTC)
    session.execute(
        insert(AlertSearch)
        .values(key=search_key, check_due_at=now)
        .on_conflict_do_update(index_elements=[AlertSearch.key], set_={"check_due_at": now})
    )
    run_after_commit(
        session, lambda: context.adapters.task_queue.enqueue_task(CHECK_ALERTS_TASK.name, search_key)
    )


def create_alert(context: Context, user: User, request: AlertRequest) -> Alert:
    now = datetime.now(UTC)
    criteria = build_criteria(request, user.currency, now)
    # Raises NotConfiguredError for a kind that nothing could price.
    get_providers(context, criteria.kind)
    row = PriceAlert(
        user_id=user.id,
        search_key=compute_search_key(criteria),
        criteria=criteria.model_dump(mode="json"),
        drops_only=request.drops_only,
        target_price=request.target_price,
        is_paused=request.active is False,
        created_at=now,
        ends_at=compute_end_time(criteria),
    )
    with change_alerts(context, user.id) as session:
        schedule_check(context, session, row.search_key)
        session.add(row)
    return load_alert(context, user.id, row.id)


def replace_alert(context: Context, user_id: uuid.UUID, alert_id: uuid.UUID, request: AlertRequest) -> Alert:
    """Changed criteria start a new history, because their prices are not comparable with the old ones."""
    with change_alerts(context, user_id) as session:
        row = require_alert(session, user_id, alert_id)
        criteria = build_criteria(request, row.criteria["currency"], datetime.now(UTC))
        search_key = compute_search_key(criteria)
        if search_key != row.search_key or request.active:
            schedule_check(context, session, search_key)
        if search_key != row.search_key:
            session.refresh(row, with_for_update=True)
            session.execute(delete(StoredPricePoint).where(StoredPricePoint.alert_id == row.id))
            row.search_key = search_key
            row.criteria = criteria.model_dump(mode="json")
            row.ends_at = compute_end_time(criteria)
            row.checked_at = None
            row.latest_quote = row.baseline_quote = row.latest_change = None
        if request.active is not None:
            row.is_paused = not request.active
        row.drops_only = request.drops_only
        row.target_price = request.target_price
    return load_alert(context, user_id, alert_id)


def set_alert_active(context: Context, user_id: uuid.UUID, alert_id: uuid.UUID, *, is_active: bool) -> Alert:
    with change_alerts(context, user_id) as session:
        row = require_alert(session, user_id, alert_id)
        status = row.get_status(datetime.now(UTC))
        if is_active and status == "ended":
            raise ConflictError(
                "This alert's dates have passed. Edit it to choose new ones.", code="alert_ended"
            )
        if is_active and status == "paused":
            schedule_check(context, session, row.search_key)
        row.is_paused = not is_active
    return load_alert(context, user_id, alert_id)


def delete_alert(context: Context, user_id: uuid.UUID, alert_id: uuid.UUID) -> None:
    with change_alerts(context, user_id) as session:
        session.delete(require_alert(session, user_id, alert_id))
