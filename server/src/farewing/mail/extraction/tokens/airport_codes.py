"""Airport codes. Many three-letter words are codes and letter case is not used, so a code needs context."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.tokens.document import MASK, Document
from farewing.mail.extraction.tokens.gazetteer import MAJOR_AIRPORT_RANK, MINOR_AIRPORT_RANK
from farewing.mail.extraction.tokens.types import (
    DateToken,
    FlightToken,
    KeywordToken,
    LocationToken,
    TimeToken,
)
from farewing.mail.extraction.tokens.vocabulary import get_words_of_languages

CODE_PATTERN = re.compile(r"(?<![^\W\d])(?<![@.'])[a-z]{3}(?![^\W\d]|[@']|\.[a-z])")
CODE_PAIR_PATTERN = re.compile(r"\b([a-z]{3})([a-z]{3})\b")
# A terminal or a status can share the cell of a code.
MAX_ISOLATED_LETTER_COUNT = 4
MAX_SHORT_CELL_LETTER_COUNT = 14


@dataclass(frozen=True)
class CodeContext:
    rank: float
    other_letter_count: int
    is_bracketed: bool
    # The code is a word in a language of the document.
    is_word: bool
    # The document also has the name of the airport or its city.
    is_named: bool
    # The line has a time or a flight number.
    is_scheduled: bool


def get_code_penalty(context: CodeContext) -> float | None:
    """Return None if the letters are not used as an airport code."""
    is_isolated = context.is_bracketed or context.other_letter_count <= MAX_ISOLATED_LETTER_COUNT
    if context.is_word:
        if is_isolated and context.is_named:
            return 0
        return 0.5 if is_isolated and context.rank > MAJOR_AIRPORT_RANK else None
    if context.is_named or (is_isolated and context.rank):
        return 0
    if context.is_bracketed or (is_isolated and context.is_scheduled) or context.other_letter_count == 0:
        return 0.7
    is_outside_prose = context.is_scheduled or context.other_letter_count <= MAX_SHORT_CELL_LETTER_COUNT
    return 0.5 if is_outside_prose and context.rank > MINOR_AIRPORT_RANK else None


def build_code_token(match: re.Match[str], group: int, penalty: float) -> LocationToken:
    codes = tuple(get_catalog()[match[group].upper()].location.airport_codes)
    return LocationToken(
        start=match.start(group), end=match.end(group), airport_codes=codes, is_code=True, penalty=penalty
    )


def find_single_codes(document: Document) -> Iterator[LocationToken]:
    text = document.folded_text
    keywords, names = document.get_tokens(KeywordToken), document.get_tokens(LocationToken)
    words = get_words_of_languages({text[keyword.start : keyword.end] for keyword in keywords})
    keyword_spans = {(keyword.start, keyword.end) for keyword in keywords}
    named_codes = {code for name in names for code in name.airport_codes}
    name_ends = {name.end for name in names}
    date_starts = {token.start for token in document.get_tokens(DateToken)}
    schedule_lines = {
        token.line_index for token in document.tokens if isinstance(token, FlightToken | TimeToken)
    }

    for match in CODE_PATTERN.finditer(text):
        start, end = match.span()
        entry = get_catalog().get(match[0].upper())
        if not entry or any(map(str.isdigit, document.remaining_text[max(start - 1, 0) : end + 1])):
            continue
        is_word = match[0] in words
        is_bracketed = text[start - 1 : start] in ("(", "[") and text[end : end + 1] in ")]-,"
        is_named = not named_codes.isdisjoint(entry.location.airport_codes)
        # "del" and "fra" are keywords, and "vie" is a weekday, only in their own languages.
        replaces_keyword = match.span() in keyword_spans and (
            is_bracketed or not is_word or (is_named and start - 1 in name_ends)
        )
        is_weekday = (
            is_word and not is_named and end + 1 in date_starts and not document.get_cell_prefix(start)
        )
        if is_weekday or (document.remaining_text[start] == MASK and not replaces_keyword):
            continue
        is_scheduled = document.get_line_index(start) in schedule_lines
        other_letter_count = document.count_other_letters(start, end)
        context = CodeContext(entry.rank, other_letter_count, is_bracketed, is_word, is_named, is_scheduled)
        if (penalty := get_code_penalty(context)) is not None:
            yield build_code_token(match, 0, penalty)


def find_code_pairs(document: Document) -> Iterator[LocationToken]:
    """Find routes such as "FRAJFK", which reservation systems print beside the flight number."""
    for line_index in {token.line_index for token in document.get_tokens(FlightToken)}:
        line_start, line_end = document.line_starts[line_index : line_index + 2]
        for match in CODE_PAIR_PATTERN.finditer(document.remaining_text, line_start, line_end):
            entries = [get_catalog().get(code.upper()) for code in match.groups()]
            if all(entry and entry.rank > MINOR_AIRPORT_RANK for entry in entries):
                yield from (build_code_token(match, group, 0.4) for group in (1, 2))


def add_airport_codes(document: Document) -> None:
    tokens = sorted([*find_single_codes(document), *find_code_pairs(document)], key=lambda token: token.start)
    code_starts = {token.start for token in tokens}
    document.tokens = [token for token in document.tokens if token.start not in code_starts]
    document.add_tokens(tokens)
