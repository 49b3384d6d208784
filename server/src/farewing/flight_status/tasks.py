from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from farewing.context import Context
from farewing.flight_status.models import Flight, StoredTrackedFlight
from farewing.flight_status.polling import poll_due_flights
from farewing.flight_status.watching import MAX_PAST_PERIOD
from farewing.task_queue import Task

STATUS_RETENTION_PERIOD = timedelta(days=30)


def delete_expired_flights(context: Context) -> None:
    today = datetime.now(UTC).date()
    with context.database.begin() as session:
        session.execute(
            delete(StoredTrackedFlight).where(StoredTrackedFlight.departure_date < today - MAX_PAST_PERIOD)
        )
        session.execute(delete(Flight).where(Flight.departure_date < today - STATUS_RETENTION_PERIOD))


FLIGHT_STATUS_TASKS = [
    Task("flight_status.poll", poll_due_flights, interval=timedelta(seconds=15)),
    Task("flight_status.delete_expired", delete_expired_flights, interval=timedelta(hours=1)),
]
