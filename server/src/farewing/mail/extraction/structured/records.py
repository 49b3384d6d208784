"""What the structured sources share: their result, and the reading of timestamps."""

import re
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import date, datetime, time

from farewing.mail.extraction.documents.mime import VALID_YEARS
from farewing.mail.extraction.results import LocalTime, Segment
from farewing.mail.extraction.tokens.tokenizer import parse_local_time
from farewing.mail.extraction.validation import (
    STOP_COST,
    compute_arrival,
    compute_duration_cost,
    get_duration_range,
    get_time_zone,
)

Timestamp = datetime | date

# A departure time that the message shows outweighs any duration.
HIDDEN_TIME_COST = 10.0
PREFERENCE_MARGIN = 0.5


@dataclass(frozen=True)
class FlightTimes:
    start: LocalTime
    end: LocalTime | None
    cost: float


@dataclass
class Records:
    segments: list[Segment] = field(default_factory=list)
    cancelled_segments: list[Segment] = field(default_factory=list)
    has_cancellation: bool = False
    confirmation_codes: list[str] = field(default_factory=list)
    traveller_names: list[str] = field(default_factory=list)

    def add_segment(self, segment: Segment | None, *, is_cancelled: bool = False) -> None:
        self.has_cancellation |= is_cancelled
        if segment:
            (self.cancelled_segments if is_cancelled else self.segments).append(segment)


@dataclass(frozen=True)
class MessageContext:
    sent_date: date
    sender_carrier: str | None
    # The clock times that the reader of the message sees.
    visible_times: frozenset[time]


def parse_timestamp(text: str, sent_date: date) -> Timestamp | None:
    with suppress(ValueError):
        if (
            re.search(r"\d[T ]\d", text.upper())
            and (value := datetime.fromisoformat(text.upper())).year in VALID_YEARS
        ):
            return value
    local_time = parse_local_time(text, sent_date)
    if local_time is None:
        return None
    return local_time.to_datetime() if local_time.time else local_time.date


def get_wall_time(value: Timestamp) -> LocalTime:
    return LocalTime.from_datetime(value) if isinstance(value, datetime) else LocalTime(value)


def convert_timestamp(value: Timestamp, location_code: str | None) -> LocalTime:
    if isinstance(value, datetime) and value.tzinfo and location_code:
        value = value.astimezone(get_time_zone(location_code))
    return get_wall_time(value)


def evaluate_times(
    route: tuple[str, str], start: LocalTime, end: LocalTime | None, context: MessageContext
) -> FlightTimes:
    cost = 0.0 if start.time in context.visible_times else HIDDEN_TIME_COST
    duration_range = get_duration_range(*route)
    if not (duration_range and start.time and end and end.time):
        return FlightTimes(start, None, cost)
    end, minutes = compute_arrival(*route, start.to_datetime(), end.time)
    duration_cost = compute_duration_cost(duration_range, minutes)
    return FlightTimes(
        start, end if duration_cost <= STOP_COST else None, cost + min(duration_cost, 2 * STOP_COST)
    )


def resolve_flight_times(
    route: tuple[str, str],
    departure: Timestamp,
    arrival: Timestamp | None,
    context: MessageContext,
    *,
    is_offset_reliable: bool,
) -> tuple[LocalTime, LocalTime | None]:
    """Return local times. Senders often add "Z" or their own offset to a time that is already local."""
    written = evaluate_times(
        route, get_wall_time(departure), get_wall_time(arrival) if arrival else None, context
    )
    converted_arrival = convert_timestamp(arrival, route[1]) if arrival else None
    converted = evaluate_times(route, convert_timestamp(departure, route[0]), converted_arrival, context)
    preferred, other = (converted, written) if is_offset_reliable else (written, converted)
    times = other if other.cost + PREFERENCE_MARGIN < preferred.cost else preferred
    return times.start, times.end
