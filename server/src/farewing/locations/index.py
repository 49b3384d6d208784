"""Ranked, typo-tolerant search over catalog entries."""

import heapq
import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable

from anyascii import anyascii
from rapidfuzz import process
from rapidfuzz.distance import OSA

from farewing.locations.catalog import CatalogEntry
from farewing.locations.schemas import Location

CODE_WEIGHT = 2.0
CITY_WEIGHT = 1.0
NAME_WEIGHT = 0.8
WHOLE_ALIAS_WEIGHT = 0.7
ALIAS_WEIGHT = 0.55
AREA_WEIGHT = 0.45

PREFIX_FACTOR = 0.85
TYPO_FACTOR = 0.4
WHOLE_CITY_NAME_BONUS = 0.25
# Keeps an airstrip whose code is the start of a big city's name below that city.
NO_SERVICE_PENALTY = 0.8


def tokenize_text(text: str) -> list[str]:
    return re.findall(r"[a-z0-9]+", anyascii(text).lower().replace("'", ""))


def get_max_typo_count(token: str) -> int:
    if len(token) < 4:
        return 0
    return 1 if len(token) < 8 else 2


class LocationIndex:
    """An entry matches when every query token equals, starts or misspells one of its words."""

    def __init__(self, entries: Iterable[CatalogEntry]) -> None:
        self._entries = {entry.location.code: entry for entry in entries}
        self._city_names = {
            code: {" ".join(tokenize_text(name)) for name in (entry.location.city, *entry.aliases)}
            for code, entry in self._entries.items()
        }
        self._weights_by_word: dict[str, dict[str, float]] = defaultdict(dict)
        for entry in self._entries.values():
            self._add_entry(entry)
        self._sorted_words = sorted(self._weights_by_word)

    def search(self, query: str, limit: int) -> list[Location]:
        tokens = tokenize_text(query)
        if not tokens:
            return []
        joined_query = " ".join(tokens)
        token_scores = [self._score_token(token) for token in tokens]
        matching_codes = set(token_scores[0]).intersection(*token_scores[1:])

        def score_entry(code: str) -> tuple[float, str]:
            rank = self._entries[code].rank
            score = sum(scores[code] for scores in token_scores) / len(tokens)
            if joined_query in self._city_names[code]:
                score = max(score, WHOLE_ALIAS_WEIGHT) + WHOLE_CITY_NAME_BONUS
            return score + (rank**0.5 if rank else -NO_SERVICE_PENALTY), code

        return [self._entries[code].location for code in heapq.nlargest(limit, matching_codes, score_entry)]

    def _add_entry(self, entry: CatalogEntry) -> None:
        location = entry.location
        # In ascending weight, so that a word that occurs in several fields keeps the highest.
        for text, weight in [
            (f"{location.country} {location.country_code} {location.region or ''}", AREA_WEIGHT),
            (" ".join(entry.aliases), ALIAS_WEIGHT),
            ("".join(tokenize_text(location.city)), NAME_WEIGHT),
            (location.name, NAME_WEIGHT),
            (location.city, CITY_WEIGHT),
        ]:
            for word in tokenize_text(text):
                self._weights_by_word[word][location.code] = weight

    def _score_token(self, token: str) -> dict[str, float]:
        """Return the best score of `token` by location code."""
        scores: dict[str, float] = {}
        for word, factor in self._match_words(token).items():
            for code, weight in self._weights_by_word[word].items():
                scores[code] = max(scores.get(code, 0), weight * factor)
        if token.upper() in self._entries:
            scores[token.upper()] = CODE_WEIGHT
        return scores

    def _match_words(self, token: str) -> dict[str, float]:
        factors: dict[str, float] = {}
        if max_typo_count := get_max_typo_count(token):
            matches = process.extract(
                token, self._sorted_words, scorer=OSA.distance, score_cutoff=max_typo_count, limit=None
            )
            factors = {word: TYPO_FACTOR / typo_count for word, typo_count, _ in matches if typo_count}
        start_index = bisect_left(self._sorted_words, token)
        end_index = bisect_left(self._sorted_words, token + "\x7f")
        for word in self._sorted_words[start_index:end_index]:
            factors[word] = 1 if word == token else PREFIX_FACTOR
        return factors
