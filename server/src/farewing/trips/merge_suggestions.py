"""Finds two trips that are the halves of one, such as an open jaw on separate tickets."""

from collections.abc import Sequence
from datetime import timedelta

from farewing.trips.schemas import MergeSuggestion, TripDetail

MAX_TIME_AWAY = timedelta(days=60)


def get_flown_route(trip: TripDetail) -> tuple[str, str] | None:
    """Return the city of the trip's first departure and the city of its last arrival."""
    flights = [segment for segment in trip.segments if segment.kind == "flight" and not segment.is_cancelled]
    return (flights[0].start_location.city, flights[-1].end_location.city) if flights else None


def list_merge_suggestions(trips: Sequence[TripDetail]) -> list[MergeSuggestion]:
    """Pair each one-way trip with the next one that flies back to its origin. `trips` are earliest first."""
    suggestions = []
    outbound_trips_by_origin: dict[str, TripDetail] = {}
    for trip in trips:
        route = get_flown_route(trip)
        if route is None or route[0] == route[1]:
            continue
        outbound_trip = outbound_trips_by_origin.pop(route[1], None)
        if outbound_trip and trip.start_at - outbound_trip.end_at <= MAX_TIME_AWAY:
            suggestions.append(MergeSuggestion(trip_id=outbound_trip.id, other_trip_id=trip.id))
        else:
            outbound_trips_by_origin[route[0]] = trip
    return suggestions
