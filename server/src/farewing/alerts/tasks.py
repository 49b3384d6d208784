from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, exists

from farewing.alerts.checking import check_due_searches
from farewing.alerts.models import AlertSearch, PriceAlert
from farewing.context import Context
from farewing.task_queue import Task

ENDED_ALERT_RETENTION = timedelta(days=30)


def delete_expired_alerts(context: Context) -> None:
    with context.database.begin() as session:
        session.execute(
            delete(PriceAlert).where(PriceAlert.ends_at < datetime.now(UTC) - ENDED_ALERT_RETENTION)
        )
    has_alerts = exists().where(PriceAlert.search_key == AlertSearch.key)
    with context.database.begin() as session:
        session.execute(delete(AlertSearch).where(AlertSearch.check_due_at.is_(None), ~has_alerts))


CHECK_ALERTS_TASK = Task("alerts.check_due_searches", check_due_searches, interval=timedelta(minutes=1))
ALERT_TASKS = [
    CHECK_ALERTS_TASK,
    Task("alerts.delete_expired", delete_expired_alerts, interval=timedelta(hours=1)),
]
