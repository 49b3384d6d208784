"""Applies flight status to the flights on a shared trip's web page."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from farewing.flight_status.changes import has_departed
from farewing.flight_status.schemas import FlightStatus
from farewing.trips.drafts import build_segment_location
from farewing.trips.schemas import SharedFlightSegment

MIN_DELAY = timedelta(minutes=5)
LIVE_WINDOW = timedelta(hours=24)
MAX_STATUS_AGE = timedelta(minutes=20)


@dataclass(frozen=True)
class StatusSummary:
    """All that the page shows of a status."""

    label: str
    tone: str
    # None while the flight is expected on schedule.
    scheduled_arrival_at: datetime | None
    progress_percent: int | None
    details: list[str]


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    return f"{hours}h {minutes:02}m" if hours else f"{minutes} min"


def is_status_applicable(flight: SharedFlightSegment, status: FlightStatus) -> bool:
    # A flight key names only the origin, so the status of a typed-in flight can be for another route.
    return not flight.is_cancelled and status.destination.code == flight.end_location.code


def apply_status(flight: SharedFlightSegment, status: FlightStatus) -> SharedFlightSegment:
    return flight.model_copy(
        update={
            "start_at": status.departure.expected_at,
            "end_at": status.arrival.expected_at,
            "end_location": build_segment_location(status.diverted_to or status.destination),
            "departure_terminal": status.dep_terminal or flight.departure_terminal,
            "is_cancelled": status.state == "cancelled",
        }
    )


def has_arrived(status: FlightStatus) -> bool:
    return status.state == "landed" or status.arrival.actual_at is not None


def is_outdated(status: FlightStatus, now: datetime) -> bool:
    """Return whether updates have stopped and the flight was due to depart or land in the meantime."""
    next_times = status.arrival if has_departed(status) else status.departure
    return next_times.expected_at <= now and now - status.updated_at > MAX_STATUS_AGE


def describe_state(status: FlightStatus, now: datetime) -> tuple[str, str]:
    """Return the label and CSS class of the badge, by the rules of the app's `describeStatus`."""
    delay = timedelta(minutes=status.delay_min)
    if status.diverted_to or status.state == "diverted":
        return "Diverted", "danger"
    if has_arrived(status):
        return "Landed", "success"
    if is_outdated(status, now):
        return "No recent update", ""
    if status.state == "boarding":
        return "Boarding", "accent"
    if status.departure.expected_at - now > LIVE_WINDOW and delay < MIN_DELAY:
        return "Scheduled", ""
    return describe_delay(delay)


def describe_delay(delay: timedelta) -> tuple[str, str]:
    if delay >= MIN_DELAY:
        return f"{format_duration(delay)} late", "warning"
    return f"{format_duration(-delay)} early" if -delay >= MIN_DELAY else "On time", "success"


def summarize_status(status: FlightStatus, now: datetime) -> StatusSummary:
    departure_at, arrival_at = status.departure.expected_at, status.arrival.expected_at
    progress_percent = None
    if has_departed(status) and not has_arrived(status) and arrival_at > departure_at:
        progress_percent = min(max(round(100 * (now - departure_at) / (arrival_at - departure_at)), 0), 99)

    locations = (
        {
            "Arrives at terminal": status.arr_terminal,
            "Gate": status.arr_gate,
            "Baggage belt": status.baggage_belt,
        }
        if has_departed(status)
        else {"Gate": status.dep_gate}
    )
    age = now - status.updated_at
    label, tone = describe_state(status, now)
    return StatusSummary(
        label=label,
        tone=tone,
        scheduled_arrival_at=None
        if arrival_at == status.arrival.scheduled_at
        else status.arrival.scheduled_at,
        progress_percent=progress_percent,
        details=[
            *(f"{name} {value}" for name, value in locations.items() if value),
            f"Updated {format_duration(age)} ago" if age >= timedelta(minutes=1) else "Updated just now",
        ],
    )
