import uuid
from collections import defaultdict

from farewing.airports.importing import tags
from farewing.airports.importing.attachments import attach_feature, derive_airside
from farewing.airports.importing.extract import Feature
from farewing.airports.importing.security_zones import Zone
from farewing.airports.importing.spatial_index import SpatialIndex
from farewing.airports.importing.walkways import Node
from farewing.airports.models import Venue

# A business is often mapped twice: as a point and as its room, or as a counter and its seating.
MAX_DUPLICATE_DISTANCE_METERS = 5


def list_venue_features(features: list[Feature]) -> list[Feature]:
    """Return one feature per venue. Of duplicates, the one with the most tags is kept."""
    features_by_name: dict[str | None, list[Feature]] = defaultdict(list)
    for feature in sorted(filter(tags.get_venue_type, features), key=lambda feature: -len(feature.tags)):
        if not any(
            other.levels == feature.levels
            and other.geometry.distance(feature.geometry) <= MAX_DUPLICATE_DISTANCE_METERS
            for other in features_by_name[feature.name]
        ):
            features_by_name[feature.name].append(feature)
    return [feature for group in features_by_name.values() for feature in group]


def build_venues(
    iata: str,
    features: list[Feature],
    index: SpatialIndex,
    zones: dict[Node, Zone],
    node_indexes: dict[Node, int],
) -> list[Venue]:
    venues = []
    for feature in list_venue_features(features):
        attachment = attach_feature(feature, index)
        venues.append(
            Venue(
                id=uuid.uuid4(),
                iata=iata,
                name=feature.name,
                type=tags.get_venue_type(feature),
                category=tags.get_venue_category(feature),
                terminal=index.find_terminal_name(feature.center),
                airside=derive_airside(feature, index, zones),
                opening_hours=feature.tags.get("opening_hours"),
                point=attachment.point._asdict(),
                node_index=node_indexes.get(attachment.node) if attachment.node else None,
                photo_names=[],
            )
        )
    return venues
