"""Keywords, calendar names and airline names. Keys are folded words joined by single spaces."""

import csv
import re
import tomllib
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Literal

from babel import Locale

from farewing.locations.airlines import get_airlines
from farewing.mail.extraction.documents.text import fold_text

DATA_DIRECTORY = files("farewing.mail.extraction") / "data"
WORD_PATTERN = re.compile(r"[^\W_]+")
# Languages without a keyword file whose unabbreviated month and weekday names are still read.
CALENDAR_ONLY_LANGUAGES = ("fi", "pl", "tr")
# Shorter keywords, such as "de", do not identify a language.
MIN_DISTINCTIVE_LENGTH = 5
# A phrase has these kinds if one of its words has them.
INHERITED_KINDS = {"confirmed", "hotel"}


@dataclass(frozen=True)
class AirlineIndex:
    names_by_carrier: dict[str, str]
    carriers_by_name: dict[str, str]
    carriers_by_icao_code: dict[str, str]


def build_phrase_key(text: str) -> str:
    return " ".join(WORD_PATTERN.findall(fold_text(text)))


@cache
def load_keyword_files() -> dict[str, dict[str, str]]:
    paths = sorted((DATA_DIRECTORY / "keywords").iterdir(), key=lambda path: path.name)
    return {path.name.removesuffix(".toml"): tomllib.loads(path.read_text("utf-8")) for path in paths}


@cache
def get_keyword_kinds() -> dict[str, frozenset[str]]:
    kinds_by_phrase = defaultdict(set)
    for keywords in load_keyword_files().values():
        for kind, phrases in keywords.items():
            for phrase in phrases.split(","):
                kinds_by_phrase[build_phrase_key(phrase)].add(kind)
    for phrase, kinds in kinds_by_phrase.items():
        for word in phrase.split():
            kinds |= kinds_by_phrase.get(word, set()) & INHERITED_KINDS
    return {phrase: frozenset(kinds) for phrase, kinds in kinds_by_phrase.items()}


@cache
def get_phrases(kind: str) -> frozenset[str]:
    return frozenset(phrase for phrase, kinds in get_keyword_kinds().items() if kind in kinds)


@cache
def get_phrases_by_language() -> dict[str, frozenset[str]]:
    return {
        language: frozenset(map(build_phrase_key, ",".join(keywords.values()).split(",")))
        for language, keywords in load_keyword_files().items()
    }


def get_words_of_languages(keywords: set[str]) -> frozenset[str]:
    """Return the vocabulary of English and of each language that has one of the non-English `keywords`."""
    vocabularies = get_phrases_by_language()
    languages = {"en"}
    for keyword in keywords - vocabularies["en"]:
        if len(keyword) >= MIN_DISTINCTIVE_LENGTH:
            languages.update(language for language, phrases in vocabularies.items() if keyword in phrases)
    return frozenset().union(*(vocabularies[language] for language in languages))


@cache
def get_calendar_names(unit: Literal["months", "days"]) -> dict[str, int]:
    """Return the month (1 to 12) or weekday (0 is Monday) of each CLDR name and of its abbreviations."""
    numbers_by_name: dict[str, int] = {}
    numbers_by_prefix = defaultdict(set)
    for language in (*load_keyword_files(), *CALENDAR_ONLY_LANGUAGES):
        has_abbreviations = language not in CALENDAR_ONLY_LANGUAGES
        for names_by_width in getattr(Locale(language), unit).values():
            for width in ("wide", "abbreviated") if has_abbreviations else ("wide",):
                for number, name in names_by_width[width].items():
                    key = build_phrase_key(name)
                    numbers_by_name.setdefault(key, number)
                    for length in (3, 4) if has_abbreviations else ():
                        numbers_by_prefix[key[:length]].add(number)
    prefixes = {prefix: min(numbers) for prefix, numbers in numbers_by_prefix.items() if len(numbers) == 1}
    return prefixes | numbers_by_name


@cache
def get_airline_index() -> AirlineIndex:
    """Combine the airlines that search knows with other airlines, former airlines and alternative names."""
    rows = [(airline.code, airline.icao_code or "", airline.name) for airline in get_airlines().values()]
    with (DATA_DIRECTORY / "airline_names.csv").open(encoding="utf-8") as file:
        rows += [(row["code"], row["icao_codes"], row["names"]) for row in csv.DictReader(file)]

    index = AirlineIndex({}, {}, {})
    for carrier, icao_codes, names in rows:
        for name in names.split("|"):
            index.names_by_carrier.setdefault(carrier, name)
            index.carriers_by_name.setdefault(build_phrase_key(name), carrier)
            index.carriers_by_name.setdefault(build_phrase_key(name).replace(" ", ""), carrier)
        for icao_code in filter(None, icao_codes.split("|")):
            index.carriers_by_icao_code.setdefault(icao_code, carrier)
    return index
