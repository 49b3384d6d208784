"""What the structured sources share: their result, and the reading of timestamps."""

import re
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import date, datetime, time

from farewing.mail.extraction.documents.mime import VALID_YEARS
from farewing.mail.extraction.results import LocalTime, Segment
from farewing.mail.extraction.tokens.tokenizer import parse_local_time
from farewing.mail.extraction.validation import (
    compute_arrival,
    compute_duration_cost,
    get_duration_range,
    get_time_zone,
)

Timestamp = datetime | date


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


def resolve_flight_times(
    route: tuple[str, str],
    departure: Timestamp,
    arrival: Timestamp | None,
    context: MessageContext,
    *,
    is_offset_reliable: bool,
) -> tuple[LocalTime, LocalTime | None]:
    """Return local times. Senders often add "Z" or their own offset to a time that is already local."""
    duration_range = get_duration_range(*route)

    def evaluate_reading(
        start: LocalTime, end: LocalTime | None
    ) -> tuple[tuple[bool, float], LocalTime, LocalTime | None]:
        cost = 0.0
        if duration_range and start.time and end and end.time:
            end, minutes = compute_arrival(*route, start.to_datetime(), end.time)
            cost = compute_duration_cost(duration_range, minutes)
        return (
            (start.time not in context.visible_times, cost),
            start,
            end if cost <= 3 and start.time and end and end.time else None,
        )

    readings = [
        evaluate_reading(get_wall_time(departure), get_wall_time(arrival) if arrival else None),
        evaluate_reading(
            convert_timestamp(departure, route[0]), convert_timestamp(arrival, route[1]) if arrival else None
        ),
    ]
    preferred, other = reversed(readings) if is_offset_reliable else readings
    (is_hidden, cost), _, _ = preferred
    _, start, end = other if other[0] < (is_hidden, cost - 0.5) else preferred
    return start, end
