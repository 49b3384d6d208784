"""The names by which messages refer to airports and their cities."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from farewing.locations.catalog import TravelData, get_catalog, parse_aliases
from farewing.mail.extraction.documents.text import normalize_name
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key, get_calendar_names, get_phrases

UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
MAJOR_AIRPORT_RANK = 0.05
MINOR_AIRPORT_RANK = 0.005
MIN_NAME_LENGTH = 3
MIN_QUALIFIER_LENGTH = 4


@dataclass(frozen=True)
class Gazetteer:
    # Busiest airport first.
    airport_codes_by_name: dict[str, tuple[str, ...]]
    # Words that tell an airport from the others of its city, such as "kennedy".
    qualifiers_by_airport_code: dict[str, frozenset[str]]


def build_name_keys(names: Iterable[str]) -> set[str]:
    spellings = {spelling for name in names for spelling in (name, name.translate(UMLAUT_SPELLINGS))}
    keys = {build_phrase_key(normalize_name(spelling)) for spelling in spellings}
    return keys | {re.sub(r"^(saint|sankt) ", "st ", key).replace("fort ", "ft ") for key in keys}


def strip_words(name: str, removed_words: frozenset[str]) -> str:
    """Remove `removed_words` from both ends of `name`."""
    words = name.split()
    kept_indexes = [index for index, word in enumerate(words) if word not in removed_words]
    return " ".join(words[kept_indexes[0] : kept_indexes[-1] + 1]) if kept_indexes else ""


@cache
def get_gazetteer() -> Gazetteer:
    catalog = get_catalog()
    data = TravelData()
    rows = [row for row in map(data.get, data) if not row["envelope_id"]]
    city_rows = {row["iata_code"]: row for row in rows if "C" in row["location_type"] and row["page_rank"]}
    airport_rows = {row["iata_code"]: row for row in rows if "A" in row["location_type"]}
    generic_words = get_phrases("airport_word")

    codes_by_city_name, codes_by_airport_name = defaultdict(set), defaultdict(set)
    qualifiers = {}
    for code, row in airport_rows.items():
        served_city_rows = [city_rows[city] for city in row["city_code_list"] if city in city_rows]
        if code not in catalog or not (catalog[code].rank or served_city_rows):
            continue
        aliases = [alias for city in served_city_rows for alias in parse_aliases(city["alternate_names"])]
        city_names = build_name_keys([catalog[code].location.city, *row["city_name_list"], *aliases])
        shared_words = generic_words.union(*map(str.split, city_names))
        full_names = build_name_keys([row["name"], *parse_aliases(row["alternate_names"])])
        short_names = {strip_words(name, shared_words) for name in full_names}
        words = {word for name in short_names for word in name.split() if len(word) >= MIN_QUALIFIER_LENGTH}
        qualifiers[code] = frozenset(words - shared_words)
        for name in city_names:
            codes_by_city_name[name].add(code)
        for name in full_names | short_names | {strip_words(name, generic_words) for name in full_names}:
            if len(name) >= MIN_QUALIFIER_LENGTH and strip_words(name, generic_words):
                codes_by_airport_name[name].add(code)

    calendar_names = get_calendar_names("days") | get_calendar_names("months")
    airport_codes_by_name = {
        name: tuple(sorted(codes, key=lambda code: (-catalog[code].rank, code)))
        for name, codes in (codes_by_airport_name | codes_by_city_name).items()
        if len(name) >= MIN_NAME_LENGTH and not name.isdigit() and name not in calendar_names
    }
    return Gazetteer(airport_codes_by_name, qualifiers)
