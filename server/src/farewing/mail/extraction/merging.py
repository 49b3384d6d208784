"""Combines the segments that several sources give for one booking."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import fields, replace
from datetime import UTC, time
from itertools import islice

from farewing.mail.extraction.limits import MAX_RECORD_COUNT
from farewing.mail.extraction.results import FlightSegment, Segment
from farewing.mail.extraction.validation import get_city_codes, get_time_zone


def is_same_flight(first: FlightSegment, second: FlightSegment) -> bool:
    def is_same_city(first_code: str, second_code: str) -> bool:
        return get_city_codes().get(first_code, first_code) == get_city_codes().get(second_code, second_code)

    has_same_origin = is_same_city(first.origin, second.origin)
    if (first.carrier, first.flight_number) != (second.carrier, second.flight_number):
        # A codeshare has two numbers.
        return has_same_origin and first.start == second.start
    # One number can cover consecutive legs.
    is_consecutive = (first.destination == second.origin) != (second.destination == first.origin)
    return abs((first.start.date - second.start.date).days) <= 1 and not is_consecutive


def is_same_segment(first: Segment, second: Segment) -> bool:
    if isinstance(first, FlightSegment) or isinstance(second, FlightSegment):
        return (
            isinstance(first, FlightSegment)
            and isinstance(second, FlightSegment)
            and is_same_flight(first, second)
        )
    is_overlapping = first.start.date < second.end.date and second.start.date < first.end.date
    return first.kind == second.kind and (is_overlapping or first.start.date == second.start.date)


def remove_contradicted_flights(segments: list[Segment], structured_segments: list[Segment]) -> list[Segment]:
    """Remove the flights that `structured_segments` list, but only on other dates."""
    dates_by_designator = defaultdict(set)
    for segment in structured_segments:
        if isinstance(segment, FlightSegment):
            dates_by_designator[segment.carrier, segment.flight_number].add(segment.start.date)

    def is_contradicted(flight: FlightSegment) -> bool:
        dates = dates_by_designator[flight.carrier, flight.flight_number]
        return bool(dates) and flight.start.date not in dates

    return [
        segment
        for segment in segments
        if not (isinstance(segment, FlightSegment) and is_contradicted(segment))
    ]


def fill_missing_fields(segment: Segment, other: Segment) -> Segment:
    changes = {
        field.name: getattr(other, field.name)
        for field in fields(segment)
        if getattr(segment, field.name) is None
    }
    for name in ("start", "end"):
        value, other_value = getattr(segment, name), getattr(other, name)
        if value and other_value and value.time is None and value.date == other_value.date:
            changes[name] = other_value
    return replace(segment, **changes)


def get_start_timestamp(segment: Segment) -> float:
    location_code = segment.origin if isinstance(segment, FlightSegment) else segment.location_code
    start = segment.start.to_datetime(default_time=time(23, 59))
    return start.replace(tzinfo=get_time_zone(location_code) if location_code else UTC).timestamp()


def merge_segments(segments: Iterable[Segment]) -> list[Segment]:
    """Remove repetitions from `segments`, which are in order of reliability, and sort them by start."""
    merged_segments: list[Segment] = []
    for segment in islice(segments, 5 * MAX_RECORD_COUNT):
        index = next(
            (index for index, other in enumerate(merged_segments) if is_same_segment(other, segment)), None
        )
        if index is None:
            merged_segments.append(segment)
        elif merged_segments[index].start.date == segment.start.date:
            merged_segments[index] = fill_missing_fields(merged_segments[index], segment)
    return sorted(merged_segments, key=get_start_timestamp)
