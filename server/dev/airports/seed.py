import uuid
from pathlib import Path

from dev.airports.gates import SAMPLE_TERMINALS
from dev.airports.layouts import build_sample_document
from dev.airports.venues import SAMPLE_VENUES
from farewing.airports.importing.builder import build_airport_data
from farewing.airports.importing.store import save_airport
from farewing.airports.models import ImportedAirport
from farewing.airports.photos import build_photo_name
from farewing.context import Context
from farewing.locations.service import get_location
from farewing.storage.object_store import ObjectStore
from farewing.storage.photos import save_photo

PHOTO_DIRECTORY = Path(__file__).with_name("photos")


def save_sample_photo(store: ObjectStore, iata: str, venue_name: str, photo_stem: str) -> str:
    # Each venue has its own copy, because deleting a venue deletes its photos.
    name = build_photo_name(uuid.uuid5(uuid.NAMESPACE_URL, f"{iata}/{venue_name}/{photo_stem}"))
    save_photo(store, name, (PHOTO_DIRECTORY / f"{photo_stem}.jpg").read_bytes())
    return name


def seed_sample_airport(context: Context, iata: str) -> None:
    """Import the sample layout, unless real data has been imported for the airport."""
    with context.database() as session:
        existing_airport = session.get(ImportedAirport, iata)
    if existing_airport and not existing_airport.is_sample:
        return
    airport = get_location(iata)
    data = build_airport_data(airport, build_sample_document(airport))
    if store := context.adapters.object_store:
        for venue in data.venues:
            photo_stems = SAMPLE_VENUES[venue.name].photo_stems
            venue.photo_names = [save_sample_photo(store, iata, venue.name, stem) for stem in photo_stems]
    save_airport(context, iata, data, is_sample=True)


def seed_sample_airports(context: Context) -> None:
    for iata in SAMPLE_TERMINALS:
        seed_sample_airport(context, iata)
