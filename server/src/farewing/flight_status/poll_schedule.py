"""When a flight is polled next."""

from datetime import UTC, date, datetime, time, timedelta

from farewing.providers.flight_status import ProviderFlightStatus

ACTIVE_INTERVAL = timedelta(minutes=5)
ADVANCE_INTERVAL = timedelta(days=1)
ACTIVE_BEFORE_DEPARTURE = timedelta(hours=24)
ACTIVE_AFTER_LANDING = timedelta(hours=1)
LANDING_REPORT_TIMEOUT = timedelta(hours=12)
# Relative to 00:00 UTC on a local date of departure, over all time zones and flight durations.
EARLIEST_DEPARTURE = timedelta(hours=-14)
LATEST_ARRIVAL = timedelta(hours=56)


def get_active_period(departure_date: date, status: ProviderFlightStatus | None) -> tuple[datetime, datetime]:
    if status is None:
        midnight = datetime.combine(departure_date, time(), UTC)
        return midnight + EARLIEST_DEPARTURE - ACTIVE_BEFORE_DEPARTURE, midnight + LATEST_ARRIVAL
    has_ended = status.arrival.actual_at is not None or status.state in ("landed", "cancelled")
    return (
        status.departure.scheduled_at - ACTIVE_BEFORE_DEPARTURE,
        status.arrival.expected_at + (ACTIVE_AFTER_LANDING if has_ended else LANDING_REPORT_TIMEOUT),
    )


def compute_next_poll_time(
    departure_date: date, status: ProviderFlightStatus | None, now: datetime
) -> datetime | None:
    start_at, end_at = get_active_period(departure_date, status)
    if now < start_at:
        return min(now + ADVANCE_INTERVAL, start_at)
    return now + ACTIVE_INTERVAL if now < end_at else None
