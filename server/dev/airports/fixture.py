"""Prints Boston's sample guide for the app's stories and tests (dev/fixtures/airportGuide.json)."""

import json
import uuid

from dev.airports.layouts import build_sample_document
from dev.airports.venues import SAMPLE_VENUES
from farewing.airports.importing.builder import build_airport_data
from farewing.airports.service import serialize_venue
from farewing.locations.service import get_location


def print_fixture() -> None:
    airport = get_location("BOS")
    data = build_airport_data(airport, build_sample_document(airport))
    assert data.terminal_map
    for venue in data.venues:
        venue.id = uuid.uuid5(uuid.NAMESPACE_URL, venue.name)
        venue.photo_names = [f"{stem}.jpg" for stem in SAMPLE_VENUES[venue.name].photo_stems]
    venues = [serialize_venue(venue).model_dump(mode="json") for venue in data.venues]
    print(json.dumps({"venues": venues, "map": data.terminal_map.model_dump(mode="json")}))


if __name__ == "__main__":
    print_fixture()
