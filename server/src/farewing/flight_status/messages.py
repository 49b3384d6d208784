"""The text of flight notifications. Times are local to the airport that they refer to."""

from datetime import datetime, timedelta
from typing import NamedTuple

from farewing.flight_status.changes import StatusChange, compute_delay_minutes, has_departed
from farewing.flight_status.presentation import convert_to_airport_time
from farewing.locations.service import get_location
from farewing.notifications.kinds import NotificationKind
from farewing.providers.flight_status import ProviderFlightStatus


class Message(NamedTuple):
    kind: NotificationKind
    title: str
    body: str


def format_time(value: datetime, airport_code: str) -> str:
    return f"{convert_to_airport_time(value, airport_code):%H:%M}"


def format_date(value: datetime, airport_code: str) -> str:
    local_time = convert_to_airport_time(value, airport_code)
    return f"{local_time:%b} {local_time.day}"


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(round(abs(duration) / timedelta(minutes=1)), 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours}h {minutes}m" if minutes else f"{hours}h"


def format_airport(code: str) -> str:
    return f"{get_location(code).city} ({code})"


def describe_diversion(subject: str, current: ProviderFlightStatus) -> Message:
    title = f"Diverted to {format_airport(current.diverted_to)}" if current.diverted_to else "Flight diverted"
    arrival_at = current.arrival.actual_at or current.arrival.estimated_at
    if not (current.diverted_to and arrival_at):
        return Message("diversion", title, f"{subject} has been diverted.")
    verb = "landed" if current.arrival.actual_at else "lands"
    local_time = format_time(arrival_at, current.diverted_to)
    return Message(
        "diversion", title, f"{subject} {verb} at {current.diverted_to} at {local_time} local time."
    )


def describe_schedule(subject: str, previous: ProviderFlightStatus, current: ProviderFlightStatus) -> Message:
    if current.departure.scheduled_at != previous.departure.scheduled_at:
        verb, airport_code = "leaves", current.origin
        old_at, new_at = previous.departure.scheduled_at, current.departure.scheduled_at
    else:
        verb, airport_code = "lands", current.destination
        old_at, new_at = previous.arrival.scheduled_at, current.arrival.scheduled_at
    old_date, new_date = format_date(old_at, airport_code), format_date(new_at, airport_code)
    old_text = format_time(old_at, airport_code) + ("" if old_date == new_date else f" on {old_date}")
    shift_text = f"{format_duration(new_at - old_at)} {'later' if new_at > old_at else 'earlier'}"
    return Message(
        "scheduleChange",
        f"Now {verb} {shift_text}"
        if abs(new_at - old_at) < timedelta(days=1)
        else f"Now {verb} on {new_date}",
        f"{subject} {verb} at {format_time(new_at, airport_code)} on {new_date} instead of {old_text}.",
    )


def describe_delay(subject: str, current: ProviderFlightStatus) -> Message:
    if has_departed(current):
        verb, times, airport_code = "lands", current.arrival, current.destination
    else:
        verb, times, airport_code = "leaves", current.departure, current.origin
    body = f"{subject} now {verb} at {format_time(times.expected_at, airport_code)}"
    delay_minutes = compute_delay_minutes(current)
    if delay_minutes <= 0:
        return Message("delay", "Back on time", f"{body}.")
    return Message(
        "delay",
        f"Delayed {format_duration(timedelta(minutes=delay_minutes))}",
        f"{body} instead of {format_time(times.scheduled_at, airport_code)}.",
    )


def describe_departure_gate(
    subject: str, previous: ProviderFlightStatus, current: ProviderFlightStatus
) -> Message:
    local_time = format_time(current.departure.expected_at, current.origin)
    if previous.dep_gate is None:
        terminal = f" from Terminal {current.dep_terminal}" if current.dep_terminal else ""
        return Message(
            "gateChange", f"Gate {current.dep_gate}", f"{subject} leaves{terminal} at {local_time}."
        )
    terminal = f" to Terminal {current.dep_terminal}" if current.dep_terminal != previous.dep_terminal else ""
    adverb = "Still" if current.departure.expected_at == previous.departure.expected_at else "Now"
    return Message(
        "gateChange",
        f"New gate: {current.dep_gate}",
        f"{subject} moved from {previous.dep_gate}{terminal}. {adverb} leaves at {local_time}.",
    )


def describe_change(
    change: StatusChange, subject: str, previous: ProviderFlightStatus, current: ProviderFlightStatus
) -> Message:
    """`subject` names the flight, such as `TP 218 to Lisbon`."""
    match change:
        case "cancellation":
            local_date = format_date(current.departure.scheduled_at, current.origin)
            body = f"{subject} on {local_date} is cancelled. Tap to see later flights."
            return Message("cancellation", "Flight cancelled", body)
        case "reinstatement":
            local_time = format_time(current.departure.expected_at, current.origin)
            local_date = format_date(current.departure.expected_at, current.origin)
            body = f"{subject} is back on the schedule for {local_time} on {local_date}."
            return Message("scheduleChange", "No longer cancelled", body)
        case "diversion":
            return describe_diversion(subject, current)
        case "schedule":
            return describe_schedule(subject, previous, current)
        case "delay":
            return describe_delay(subject, current)
        case "departure_gate":
            return describe_departure_gate(subject, previous, current)
        case "arrival_gate":
            body = f"{subject} arrives at {current.arr_gate} instead of {previous.arr_gate}."
            return Message("gateChange", f"New arrival gate: {current.arr_gate}", body)
        case "baggage_belt":
            prefix = "New baggage belt:" if previous.baggage_belt else "Baggage belt"
            body = f"Bags from {subject} arrive on belt {current.baggage_belt}."
            return Message("baggageBelt", f"{prefix} {current.baggage_belt}", body)
