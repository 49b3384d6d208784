"""Airports and metropolitan areas, from the OpenTravelData file that the neobase package ships."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from typing import Any, Literal

from neobase import NeoBase

from farewing.locations.schemas import Location

COUNTRIES_WITH_REGIONS = {"US", "CA", "AU"}
ALIAS_LANGUAGES = {"en", "de", "fr", "es", "pt", "it", "nl", "sv", "da", "no", "fi", "pl", "cs", "tr", "ru"}
# A city excludes airports below this share of its busiest airport's rank, such as business airfields.
MIN_CITY_RANK_SHARE = 0.05
# By city code, where the data names a suburb or an official form instead of the name that travellers use.
CITY_NAME_OVERRIDES = {
    "BAH": "Bahrain",
    "CHS": "Charleston",
    "CKG": "Chongqing",
    "DJJ": "Jayapura",
    "FOC": "Fuzhou",
    "GUA": "Guatemala City",
    "NYC": "New York",
    "POS": "Port of Spain",
    "RDU": "Raleigh-Durham",
    "WAS": "Washington",
}

Row = dict[str, Any]


@dataclass(frozen=True)
class CatalogEntry:
    location: Location
    # PageRank in the scheduled flight network, from 0 (no known service) to 1.
    rank: float
    # Names of the location's city in other languages.
    aliases: tuple[str, ...]


def parse_aliases(alternate_names: str) -> tuple[str, ...]:
    """Parse `language|name|flags` items that are joined by `=`."""
    items = (item.split("|") for item in alternate_names.split("="))
    return tuple(dict.fromkeys(item[1] for item in items if item[0] in ALIAS_LANGUAGES))


class TravelData(NeoBase):
    FIELDS = (*NeoBase.FIELDS, ("envelope_id", 5, None), ("region", 21, None), ("alternate_names", 43, None))


def get_rank(row: Row) -> float:
    return row["page_rank"] or 0.0


def build_entry(
    kind: Literal["airport", "city"], row: Row, city_row: Row, airport_rows: list[Row]
) -> CatalogEntry:
    city_name = CITY_NAME_OVERRIDES.get(city_row["iata_code"], city_row["city_name_list"][0])
    location = Location(
        code=row["iata_code"],
        kind=kind,
        name=row["name"] if kind == "airport" else city_name,
        city=city_name,
        region=(row["region"] or None) if row["country_code"] in COUNTRIES_WITH_REGIONS else None,
        country=row["country_name"],
        country_code=row["country_code"],
        airport_codes=[airport_row["iata_code"] for airport_row in airport_rows],
        lat=row["lat"],
        lon=row["lng"],
        tz=row["timezone"],
    )
    rank = max(get_rank(ranked_row) for ranked_row in [row, *airport_rows])
    return CatalogEntry(location, rank, parse_aliases(city_row["alternate_names"]))


def select_main_airports(airport_rows: list[Row]) -> list[Row]:
    busiest_row, *other_rows = sorted(airport_rows, key=get_rank, reverse=True)
    min_rank = get_rank(busiest_row) * MIN_CITY_RANK_SHARE
    return [busiest_row, *(row for row in other_rows if get_rank(row) > min_rank)]


@cache
def get_catalog() -> dict[str, CatalogEntry]:
    """Return the entries by IATA code. A code that names both an airport and a city means the airport."""
    data = TravelData()
    rows = [row for row in map(data.get, data) if not row["envelope_id"] and row["lat"] and row["timezone"]]
    city_rows = {row["iata_code"]: row for row in rows if "C" in row["location_type"]}
    airport_rows = {row["iata_code"]: row for row in rows if "A" in row["location_type"]}

    catalog: dict[str, CatalogEntry] = {}
    airport_rows_by_city: dict[str, list[Row]] = defaultdict(list)
    for code, row in airport_rows.items():
        # EuroAirport lists itself as its first city, ahead of Basel.
        served_cities = zip(row["city_code_list"], row["city_name_list"], strict=False)
        city_code = next((served_code for served_code, name in served_cities if name != row["name"]), code)
        catalog[code] = build_entry("airport", row, city_rows.get(city_code, row), [row])
        airport_rows_by_city[city_code].append(row)

    for code, member_rows in airport_rows_by_city.items():
        if code in city_rows and code not in catalog:
            catalog[code] = build_entry(
                "city", city_rows[code], city_rows[code], select_main_airports(member_rows)
            )
    return catalog
