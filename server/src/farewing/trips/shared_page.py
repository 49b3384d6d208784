"""The values that the shared trip's web page displays."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import groupby

from babel.dates import format_interval

from farewing.flight_status.schemas import FlightStatus
from farewing.trips.grouping import get_date_range
from farewing.trips.layovers import Layover
from farewing.trips.live_flights import (
    StatusSummary,
    apply_status,
    format_duration,
    is_status_applicable,
    summarize_status,
)
from farewing.trips.schemas import SharedSegment, SharedTrip

# Within the subscription limit of one socket.
MAX_LIVE_FLIGHT_COUNT = 100
TIGHT_CONNECTION_TIME = timedelta(minutes=45)


@dataclass(frozen=True)
class LayoverSummary:
    """All that the page shows of a layover."""

    city: str
    arrival_airport: str | None
    departure_airport: str | None
    # Negative when the inbound flight lands after the outbound flight leaves.
    duration: timedelta

    @property
    def is_tight(self) -> bool:
        return self.duration < TIGHT_CONNECTION_TIME

    @property
    def is_missed(self) -> bool:
        return self.duration < timedelta(0)


@dataclass(frozen=True)
class PageEntry:
    segment: SharedSegment
    status: StatusSummary | None = None


def summarize_layover(layover: Layover) -> LayoverSummary:
    inbound, outbound = layover.inbound.current, layover.outbound.current
    return LayoverSummary(
        city=inbound.end_location.city,
        arrival_airport=inbound.end_location.code,
        departure_airport=outbound.start_location.code,
        duration=outbound.start_at - inbound.end_at,
    )


def list_flight_keys(trip: SharedTrip) -> list[str]:
    keys = [segment.flight_key for segment in trip.segments if segment.kind == "flight"]
    return list(dict.fromkeys(keys))[-MAX_LIVE_FLIGHT_COUNT:]


def build_entry(segment: SharedSegment, statuses: Mapping[str, FlightStatus], now: datetime) -> PageEntry:
    if segment.kind != "flight":
        return PageEntry(segment)
    status = statuses.get(segment.flight_key)
    if status is None or not is_status_applicable(segment, status):
        return PageEntry(segment)
    flight = apply_status(segment, status)
    return PageEntry(flight, None if flight.is_cancelled else summarize_status(status, now))


def get_sort_time(entry: PageEntry) -> datetime:
    # A hotel's check-in time is only the earliest one, so the hotel comes last on its day.
    start_at = entry.segment.start_at
    return start_at.replace(hour=23, minute=59) if entry.segment.kind == "hotel" else start_at


def group_by_day(entries: list[PageEntry]) -> list[tuple[date, list[PageEntry]]]:
    groups = groupby(sorted(entries, key=get_sort_time), lambda entry: entry.segment.start_at.date())
    return [(day, list(group)) for day, group in groups]


def format_trip_dates(trip: SharedTrip, entries: Sequence[PageEntry]) -> str:
    """Format the current dates of the segments that are still booked, or of all if none is."""
    booked_ids = {segment.id for segment in trip.segments if not segment.is_cancelled}
    segments = [entry.segment for entry in entries if entry.segment.id in booked_ids]
    return format_interval(*get_date_range(segments or trip.segments), "yMMMd", locale="en")


def build_page_values(
    trip: SharedTrip, statuses: Mapping[str, FlightStatus], layovers: Sequence[Layover], now: datetime
) -> dict[str, object]:
    entries = [build_entry(segment, statuses, now) for segment in trip.segments]
    return {
        "title": trip.title,
        "dates": format_trip_dates(trip, entries),
        "days": group_by_day(entries),
        "layovers_by_inbound_id": {layover.inbound.id: summarize_layover(layover) for layover in layovers},
        "format_duration": format_duration,
    }
