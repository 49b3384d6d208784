"""Look-up and ranked search of cities and towns. A town's code is `G` and its GeoNames id."""

import math
import re
import sqlite3
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from farewing.locations.index import get_max_typo_count
from farewing.locations.schemas import Location
from farewing.locations.town_database import open_town_database, tokenize_town_name

MAX_TOKEN_COUNT = 8

# FTS5 expressions, each with the bonus that a match adds to the decimal logarithm of the population.
NAME_PATTERNS = [
    ('name_key: "{key}"', 1.5),
    ('alias_keys: "{key}"', 0.3),
    ('name_key: "{key}"*', 0.0),
    ('name_words: "{words}"*', -0.7),
    ('alias_keys: "{key}"*', -2.0),
]

ScoredExpression = tuple[str, float]


@dataclass(frozen=True)
class Town:
    location: Location
    population: int


def build_town(row: sqlite3.Row) -> Town:
    location = Location.model_validate(
        {**row, "code": f"G{row['id']}", "kind": "town", "city": row["name"], "airport_codes": []}
    )
    return Town(location, row["population"])


def find_town(code: str) -> Town | None:
    if not re.fullmatch(r"G[1-9][0-9]{0,9}", code):
        return None
    with open_town_database() as database:
        row = database.execute("SELECT * FROM towns WHERE id = ?", [int(code[1:])]).fetchone()
    return build_town(row) if row else None


def search_towns(query: str, limit: int) -> list[Location]:
    """Match a name that may be followed by its region or country. Without a match, allow typos."""
    tokens = tokenize_town_name(query)[:MAX_TOKEN_COUNT]
    with open_town_database() as database:
        return rank_matches(database, list_name_expressions(tokens), limit) or rank_matches(
            database, list_typo_expressions(database, tokens), limit
        )


def split_name_and_area(tokens: list[str]) -> Iterator[tuple[list[str], str]]:
    """Yield each reading of `tokens` as the tokens of a name and an FTS5 condition on the area."""
    for name_length in range(1, len(tokens) + 1):
        yield tokens[:name_length], "".join(f' AND area_words: "{token}"*' for token in tokens[name_length:])


def list_name_expressions(tokens: list[str]) -> Iterator[ScoredExpression]:
    for name_tokens, area_condition in split_name_and_area(tokens):
        for pattern, bonus in NAME_PATTERNS:
            # Only the end of a query can be an incomplete word.
            if not (area_condition and pattern.endswith("*")):
                name_condition = pattern.format(key="".join(name_tokens), words=" ".join(name_tokens))
                yield name_condition + area_condition, bonus


def list_typo_expressions(database: sqlite3.Connection, tokens: list[str]) -> Iterator[ScoredExpression]:
    if not tokens:
        return
    rows = database.execute("SELECT name_key FROM name_keys WHERE name_key GLOB ?", [f"{tokens[0][0]}*"])
    candidate_keys = [row["name_key"] for row in rows]
    for name_tokens, area_condition in split_name_and_area(tokens):
        key = "".join(name_tokens)
        yield f'name_words: "{" ".join(name_tokens)}"{area_condition}', 0
        for candidate_key, typo_count, _ in process.extract(
            key, candidate_keys, scorer=OSA.distance, score_cutoff=get_max_typo_count(key), limit=20
        ):
            yield f'name_key: "{candidate_key}"{area_condition}', -typo_count


def rank_matches(
    database: sqlite3.Connection, expressions: Iterable[ScoredExpression], limit: int
) -> list[Location]:
    scored_rows = [
        (math.log10(row["population"] + 100) + bonus, row)
        for expression, bonus in expressions
        for row in database.execute(
            "SELECT * FROM towns WHERE position IN (SELECT rowid FROM town_text(?) ORDER BY rowid LIMIT ?)",
            [expression, limit],
        )
    ]
    scored_rows.sort(key=lambda scored_row: scored_row[0], reverse=True)
    rows_by_id = {row["id"]: row for _, row in scored_rows}
    return [build_town(row).location for row in list(rows_by_id.values())[:limit]]
