import re
from datetime import datetime
from zoneinfo import ZoneInfo

from anyascii import anyascii
from sqlalchemy import func, select

from farewing.airports.gate_names import list_gate_name_candidates
from farewing.airports.map_schemas import MapPoint
from farewing.airports.models import ImportedAirport, Venue
from farewing.airports.schemas import AirportGuide, AirportVenue, GateWalk
from farewing.airports.weekly_hours import compute_weekly_hours
from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.locations.schemas import Location
from farewing.locations.service import find_airport
from farewing.storage.photos import build_photo_url

GENERIC_NAME_SUFFIX_PATTERN = re.compile(r"( International)? Airport$")


def require_airport(iata: str) -> Location:
    airport = find_airport(iata)
    if airport is None:
        raise NotFoundError("We don't know this airport.")
    return airport


def format_airport_name(airport: Location) -> str:
    name = GENERIC_NAME_SUFFIX_PATTERN.sub("", airport.name)
    return name if anyascii(airport.city) in anyascii(name) else f"{airport.city} {name}"


def serialize_venue(venue: Venue) -> AirportVenue:
    local_date = datetime.now(ZoneInfo(require_airport(venue.iata).tz)).date()
    return AirportVenue(
        id=venue.id,
        iata=venue.iata,
        name=venue.name,
        type=venue.type,
        category=venue.category,
        terminal=venue.terminal,
        airside=venue.airside,
        photo_urls=[build_photo_url(name) for name in venue.photo_names],
        weekly_hours=compute_weekly_hours(venue.opening_hours, local_date),
        point=MapPoint.model_validate(venue.point),
        node_index=venue.node_index,
    )


def get_guide(context: Context, iata: str) -> AirportGuide:
    airport = require_airport(iata)
    with context.database() as session:
        # One statement, so that the venues belong to the map version even during an import.
        rows = session.execute(
            select(ImportedAirport.map_version, ImportedAirport.is_sample, Venue)
            .select_from(ImportedAirport)
            .outerjoin(Venue)
            .where(ImportedAirport.iata == iata)
            .order_by(Venue.name, Venue.id)
        ).all()
    return AirportGuide(
        iata=iata,
        name=format_airport_name(airport),
        city=airport.city,
        tz=airport.tz,
        map_version=rows[0].map_version if rows else None,
        is_sample=bool(rows and rows[0].is_sample),
        venues=[serialize_venue(row.Venue) for row in rows if row.Venue],
    )


def get_map_json(context: Context, iata: str) -> str:
    with context.database() as session:
        map_json = session.scalar(select(ImportedAirport.map_json).where(ImportedAirport.iata == iata))
    if map_json is None:
        raise NotFoundError("We have no terminal map for this airport yet.")
    return map_json


def find_gate_walk(context: Context, iata: str, start_gate: str, end_gate: str) -> GateWalk | None:
    """Return None if the airport has no map, a gate is not on it, or no mapped route joins the gates."""
    candidates = [
        ImportedAirport.gate_walks[start_name][end_name]
        for start_name in list_gate_name_candidates(start_gate)
        for end_name in list_gate_name_candidates(end_gate)
    ]
    with context.database() as session:
        walk = session.scalar(select(func.coalesce(*candidates)).where(ImportedAirport.iata == iata))
    return GateWalk.model_validate(walk) if walk else None
