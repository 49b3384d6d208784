"""Pure rules for the border formalities of a connection."""

from typing import NamedTuple

from farewing.connections.schemas import Connection
from farewing.locations.service import get_location

SCHENGEN_ZONE = "schengen"
US_ZONE = "US"
# Countries with no passport control between them. Any other country is a zone of its own.
COUNTRY_CODES_BY_ZONE = {
    SCHENGEN_ZONE: "AT BE BG CH CZ DE DK EE ES FI FR GR HR HU IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK",
    "GB": "GB GG IM JE",
    US_ZONE: "US PR VI",
}
ZONES_BY_COUNTRY_CODE = {
    code: zone for zone, codes in COUNTRY_CODES_BY_ZONE.items() for code in codes.split()
}
ZONES_WITHOUT_EXIT_CONTROL = {US_ZONE, "CA", "GB", "IE", "MX"}
# Schengen airports can accept the security screening of these zones.
ONE_STOP_SECURITY_ZONES = {US_ZONE, "CA"}
# Passengers clear the US border before departure, and land as domestic passengers.
US_PRECLEARANCE_AIRPORTS = {
    *("AUA", "AUH", "BDA", "DUB", "NAS", "SNN"),
    *("YEG", "YHZ", "YOW", "YUL", "YVR", "YWG", "YYC", "YYZ"),
}


class Formalities(NamedTuple):
    has_entry_control: bool
    has_exit_control: bool
    # The US has no airside transit: every arriving passenger enters it, with their bags.
    enters_united_states: bool
    has_transfer_screening: bool


def get_border_zone(airport_code: str) -> str:
    country_code = get_location(airport_code).country_code
    return ZONES_BY_COUNTRY_CODE.get(country_code, country_code)


def determine_formalities(connection: Connection, *, goes_landside: bool) -> Formalities:
    origin_zone = get_border_zone(connection.origin)
    zone = get_border_zone(connection.arrival_airport)
    is_precleared = zone == US_ZONE and connection.origin in US_PRECLEARANCE_AIRPORTS
    arrives_from_abroad = origin_zone != zone and not is_precleared
    leaves_zone = get_border_zone(connection.destination) != zone
    is_airside_transit = arrives_from_abroad and leaves_zone and not goes_landside and zone != US_ZONE
    has_one_stop_security = zone == SCHENGEN_ZONE and origin_zone in ONE_STOP_SECURITY_ZONES
    return Formalities(
        has_entry_control=arrives_from_abroad and not is_airside_transit,
        has_exit_control=leaves_zone and not is_airside_transit and zone not in ZONES_WITHOUT_EXIT_CONTROL,
        enters_united_states=arrives_from_abroad and zone == US_ZONE,
        has_transfer_screening=arrives_from_abroad and not has_one_stop_security,
    )
