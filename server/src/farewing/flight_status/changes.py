"""Pure rules that decide which differences between two statuses are worth a notification."""

from datetime import timedelta
from typing import Literal, NamedTuple

from farewing.providers.flight_status import FlightStatusFields, ProviderFlightStatus

DELAY_THRESHOLD_MINUTES = 15
ARRIVAL_SCHEDULE_THRESHOLD = timedelta(minutes=15)

StatusChange = Literal[
    "cancellation",
    "reinstatement",
    "diversion",
    "schedule",
    "delay",
    "departure_gate",
    "arrival_gate",
    "baggage_belt",
]


class DetectedChanges(NamedTuple):
    changes: list[StatusChange]
    # The value to pass to the next call for the same flight.
    notified_delay_minutes: int


def has_departed(status: FlightStatusFields) -> bool:
    return status.state in ("departed", "airborne", "landed", "diverted")


def compute_delay_minutes(status: ProviderFlightStatus) -> int:
    times = status.arrival if has_departed(status) and not status.diverted_to else status.departure
    return int((times.expected_at - times.scheduled_at) / timedelta(minutes=1))


def is_rescheduled(previous: ProviderFlightStatus, current: ProviderFlightStatus) -> bool:
    return (
        current.departure.scheduled_at != previous.departure.scheduled_at
        or abs(current.arrival.scheduled_at - previous.arrival.scheduled_at) >= ARRIVAL_SCHEDULE_THRESHOLD
    )


def is_newly_diverted(previous: ProviderFlightStatus, current: ProviderFlightStatus) -> bool:
    if current.diverted_to:
        return current.diverted_to != previous.diverted_to
    return current.state == "diverted" and previous.state != "diverted"


def detect_status_changes(
    previous: ProviderFlightStatus | None, current: ProviderFlightStatus, notified_delay_minutes: int = 0
) -> DetectedChanges:
    """With no `previous`, only a cancellation, a diversion or a delay is a change."""
    previous = previous or current.model_copy(update={"state": "scheduled", "diverted_to": None})
    if current.state == "cancelled":
        return DetectedChanges([] if previous.state == "cancelled" else ["cancellation"], 0)

    changes: list[StatusChange] = []
    if is_newly_diverted(previous, current):
        changes.append("diversion")
    elif previous.state == "cancelled":
        changes.append("reinstatement")
    elif is_rescheduled(previous, current) and not has_departed(current):
        changes.append("schedule")
        notified_delay_minutes = 0

    delay_minutes = max(compute_delay_minutes(current), 0)
    is_delay_relevant = current.state not in ("landed", "diverted") and not current.diverted_to
    if is_delay_relevant and abs(delay_minutes - notified_delay_minutes) >= DELAY_THRESHOLD_MINUTES:
        changes.append("delay")
        notified_delay_minutes = delay_minutes

    if current.dep_gate not in (None, previous.dep_gate) and not has_departed(current):
        changes.append("departure_gate")
    if previous.arr_gate and current.arr_gate not in (None, previous.arr_gate) and "diversion" not in changes:
        changes.append("arrival_gate")
    if current.baggage_belt not in (None, previous.baggage_belt):
        changes.append("baggage_belt")
    return DetectedChanges(changes, notified_delay_minutes)
