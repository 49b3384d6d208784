"""Replaces an airport's stored guide in one transaction."""

import math
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from farewing.airports.importing.builder import AirportData
from farewing.airports.importing.routes import compute_gate_walks
from farewing.airports.models import ImportedAirport, Venue
from farewing.airports.photos import delete_photo_objects
from farewing.context import Context


def measure_venue_distance(first: Venue, second: Venue) -> float:
    return math.hypot(*(first.point[axis] - second.point[axis] for axis in ("x", "y", "level")))


def carry_over_identities(venues: list[Venue], previous_venues: list[Venue]) -> list[Venue]:
    """Give each venue the id and photos of the nearest previous venue of its name. Return those left over."""
    pairs = [
        (venue, previous) for venue in venues for previous in previous_venues if venue.name == previous.name
    ]
    matched: set[Venue] = set()
    for venue, previous in sorted(pairs, key=lambda pair: measure_venue_distance(*pair)):
        if matched.isdisjoint([venue, previous]):
            matched.update([venue, previous])
            venue.id, venue.photo_names = previous.id, venue.photo_names or previous.photo_names
    return [previous for previous in previous_venues if previous not in matched]


def save_airport(context: Context, iata: str, data: AirportData, *, is_sample: bool = False) -> None:
    terminal_map = data.terminal_map
    gate_walks = compute_gate_walks(terminal_map) if terminal_map else {}
    values = {
        "is_sample": is_sample,
        "imported_at": datetime.now(UTC),
        "map_version": terminal_map.version if terminal_map else None,
        "map_json": terminal_map.model_dump_json() if terminal_map else None,
        "gate_walks": {
            start_name: {end_name: walk.model_dump() for end_name, walk in walks.items()}
            for start_name, walks in gate_walks.items()
        },
    }
    with context.database.begin() as session:
        # The upsert locks the airport's row, which serializes concurrent imports.
        session.execute(
            insert(ImportedAirport)
            .values(iata=iata, **values)
            .on_conflict_do_update(index_elements=[ImportedAirport.iata], set_=values)
        )
        previous_venues = session.scalars(select(Venue).where(Venue.iata == iata).with_for_update())
        removed_venues = carry_over_identities(data.venues, list(previous_venues))
        for venue in removed_venues:
            session.delete(venue)
        with session.no_autoflush:
            for venue in data.venues:
                session.merge(venue)
    delete_photo_objects(context, [name for venue in removed_venues for name in venue.photo_names])
