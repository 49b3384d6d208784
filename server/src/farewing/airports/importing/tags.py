"""What a feature is, according to its OpenStreetMap tags."""

import re

from farewing.airports.importing.extract import Feature
from farewing.airports.map_schemas import EdgeKind, LandmarkKind
from farewing.airports.schemas import VenueType

WALKWAY_VALUES = {"footway", "corridor", "steps", "pedestrian", "path"}
CHECKPOINT_KEYS = ("amenity", "aeroway", "barrier", "room", "checkpoint", "indoor")
CHECKPOINT_VALUES = {"security_control", "security_check", "security_checkpoint", "security_screening"}
FOOD_AMENITIES = {"restaurant", "fast_food", "cafe", "bar", "pub", "food_court", "ice_cream", "biergarten"}
FOOD_SHOPS = {"bakery", "deli", "coffee", "pastry"}
SERVICE_AMENITIES = {
    "bank",
    "bureau_de_change",
    "car_rental",
    "clinic",
    "doctors",
    "left_luggage",
    "lost_property_office",
    "pharmacy",
    "place_of_worship",
    "post_office",
    "shower",
    "spa",
}
CATEGORY_LABELS = {
    "alcohol": "Wine and spirits",
    "bag": "Bags",
    "bureau_de_change": "Currency exchange",
    "cafe": "Café",
    "coffee_shop": "Coffee",
    "gift": "Gifts",
    "newsagent": "News",
}

CHECKPOINT_NAME_PATTERN = re.compile(
    r"security|check ?point|screening|\btsa\b|pre ?check|sicherheitskontrolle|s[uû]ret[eé]"
    r"|contr[oô]le de s[eé]curit[eé]|control de seguridad|controll[oi] (di )?sicurezza|controlo? de segurança"
    r"|veiligheidscontrole|turvatarkastus|s[aä]kerhetskontroll|sikkerhe[dt]skontrol|kontrola bezpieczeństwa"
    r"|保安検査|安检|보안 ?검색",
    re.IGNORECASE,
)
# Names that only refer to a checkpoint, such as "Post-security connector" and "TSA storage".
CHECKPOINT_REFERENCE_PATTERN = re.compile(
    r"\b(pre|post|before|after|past|beyond|to|from|outside|inside|non)[- ](security|check ?point)"
    r"|\b(exit|bypass|office|storage|break ?room|staff|employees?|baggage|badging)\b",
    re.IGNORECASE,
)
LOUNGE_NAME_PATTERN = re.compile(r"\b(lounge|club|clubhouse)\b", re.IGNORECASE)
CHECK_IN_NAME_PATTERN = re.compile(r"\b(check-? ?in|ticketing)\b", re.IGNORECASE)


def is_public(feature: Feature) -> bool:
    access = feature.tags.get("foot") or feature.tags.get("access")
    return access not in {"no", "private", "emergency", "employees"}


def is_walkway(feature: Feature) -> bool:
    return (
        feature.tags.get("highway") in WALKWAY_VALUES or feature.tags.get("indoor") in {"corridor", "highway"}
    ) and ("LineString" in feature.geometry.geom_type and is_public(feature))


def is_corridor_area(feature: Feature) -> bool:
    # A sterile corridor leads arriving passengers to passport control, and cannot be entered from the gates.
    is_sterile = "sterile" in (feature.name or "").lower()
    return (
        feature.tags.get("indoor") == "corridor" and feature.is_area and is_public(feature) and not is_sterile
    )


def is_elevator(feature: Feature) -> bool:
    return "elevator" in (feature.tags.get("highway"), feature.tags.get("room")) and is_public(feature)


def is_gate(feature: Feature) -> bool:
    return feature.tags.get("aeroway") == "gate"


def is_terminal(feature: Feature) -> bool:
    return "terminal" in (feature.tags.get("aeroway"), feature.tags.get("building")) and feature.is_area


def is_wall(feature: Feature) -> bool:
    return feature.tags.get("indoor") == "wall"


def is_checkpoint(feature: Feature) -> bool:
    tags = feature.tags
    if any(tags.get(key) in CHECKPOINT_VALUES for key in CHECKPOINT_KEYS):
        return True
    if tags.get("aeroway") in {"security", "checkpoint"} or tags.get("barrier") == "checkpoint":
        return True
    name = feature.name or ""
    return (
        bool(CHECKPOINT_NAME_PATTERN.search(name))
        and not CHECKPOINT_REFERENCE_PATTERN.search(name)
        and get_venue_type(feature) is None
    )


def get_walkway_kind(feature: Feature) -> EdgeKind:
    if feature.tags.get("highway") == "steps":
        return "stairs" if feature.tags.get("conveying", "no") == "no" else "escalator"
    return "walk"


def get_walkway_direction(feature: Feature) -> int:
    """Return 1 if the line is walked only from its start, -1 if only from its end, and 0 if both ways."""
    oneway = feature.tags.get("oneway:foot") or feature.tags.get("oneway")
    conveying = feature.tags.get("conveying")
    if oneway == "yes" or conveying == "forward":
        return 1
    return -1 if oneway == "-1" or conveying == "backward" else 0


def get_landmark_kind(feature: Feature) -> LandmarkKind | None:
    tags = feature.tags
    values = {tags.get("aeroway"), tags.get("amenity")}
    name = feature.name or ""
    if not is_public(feature):
        return None
    if values & {"check-in", "checkin", "check_in"} or CHECK_IN_NAME_PATTERN.search(name):
        return "checkIn"
    if values & {"baggage_claim", "baggage_reclaim"} or "baggage claim" in name.lower():
        return "baggageClaim"
    if tags.get("entrance") == "main" or tags.get("room") == "entrance":
        return "entrance"
    if tags.get("railway") == "station":
        return "station"
    return "toilets" if "toilets" in values else None


def get_venue_type(feature: Feature) -> VenueType | None:
    tags = feature.tags
    amenity = tags.get("amenity")
    if not feature.name or tags.get("shop") in {"vacant", "no"}:
        return None
    # Airline lounges are often mapped as bars, restaurants or plain rooms.
    can_be_lounge = amenity in {"bar", "restaurant"} or (
        tags.get("indoor") == "room" and not tags.keys() & {"amenity", "shop", "room"}
    )
    if "lounge" in (amenity, tags.get("aeroway")) or (
        can_be_lounge and "cuisine" not in tags and LOUNGE_NAME_PATTERN.search(feature.name)
    ):
        return "lounge"
    if amenity in FOOD_AMENITIES or tags.get("shop") in FOOD_SHOPS:
        return "food"
    if "shop" in tags:
        return "shop"
    return "other" if amenity in SERVICE_AMENITIES or tags.get("tourism") in {"museum", "hotel"} else None


def get_venue_category(feature: Feature) -> str | None:
    if get_venue_type(feature) == "lounge":
        return None
    values = (feature.tags.get(key, "yes") for key in ("cuisine", "shop", "amenity", "tourism"))
    value = next((value.split(";")[0] for value in values if value != "yes"), None)
    return value and CATEGORY_LABELS.get(value, value.replace("_", " ").capitalize())
