"""The values that the shared trip's web page displays."""

from datetime import date, datetime, timedelta
from itertools import groupby

from babel.dates import format_interval

from farewing.trips.schemas import SharedSegment, SharedTrip


def get_sort_time(segment: SharedSegment) -> datetime:
    # A hotel's check-in time is only the earliest one, so the hotel comes last on its day.
    return segment.start_at.replace(hour=23, minute=59) if segment.kind == "hotel" else segment.start_at


def group_by_day(trip: SharedTrip) -> list[tuple[date, list[SharedSegment]]]:
    segments = sorted(trip.segments, key=get_sort_time)
    return [(day, list(group)) for day, group in groupby(segments, lambda segment: segment.start_at.date())]


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    return f"{hours}h {minutes:02}m" if hours else f"{minutes} min"


def build_page_values(trip: SharedTrip) -> dict[str, object]:
    return {
        "title": trip.title,
        "dates": format_interval(trip.start_date, trip.end_date, "yMMMd", locale="en"),
        "days": group_by_day(trip),
        "format_duration": format_duration,
    }
