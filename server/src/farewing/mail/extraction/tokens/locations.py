"""Airport codes, and the narrowing of a city name to one airport.

Many three-letter words are also airport codes, and letter case is not used, so a code needs context.
"""

import re

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.gazetteer import get_gazetteer
from farewing.mail.extraction.tokens.types import FlightToken, KeywordToken, LocationToken, TimeToken, Token
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key, get_phrases

CODE_PATTERN = re.compile(r"(?<![\w@.'])[a-z]{3}(?![\w@']|\.[a-z])")
CODE_PAIR_PATTERN = re.compile(r"\b([a-z]{3})([a-z]{3})\b")
MAJOR_AIRPORT_RANK = 0.05
MINOR_AIRPORT_RANK = 0.005
PROSE_LETTER_COUNT = 40
MAX_NAME_GAP = 30


def get_code_penalty(
    document: Document, match: re.Match[str], is_named: bool, is_scheduled: bool
) -> float | None:
    """Return None if the word is not used as an airport code.

    `is_named`: the document also names the airport. `is_scheduled`: the line has a time or a flight number.
    """
    start, end = match.span()
    rank = get_catalog()[match[0].upper()].rank
    is_bracketed = match.string[start - 1 : start] in ("(", "[") and match.string[end : end + 1] in ")]-,"
    other_letter_count = document.count_other_letters(start, end)
    is_isolated = is_bracketed or other_letter_count <= 4
    if match[0] in get_phrases("common_word"):
        if is_isolated and is_named:
            return 0
        return 0.5 if is_isolated and rank > MAJOR_AIRPORT_RANK else None
    if is_named or (is_isolated and rank):
        return 0
    if is_bracketed or (is_isolated and is_scheduled) or other_letter_count == 0:
        return 0.7
    return 0.5 if rank > MINOR_AIRPORT_RANK and (is_scheduled or other_letter_count < 15) else None


def find_airport_codes(document: Document) -> list[LocationToken]:
    catalog = get_catalog()
    named_codes = {code for token in document.get_tokens(LocationToken) for code in token.airport_codes}
    flight_lines = {token.line_index for token in document.get_tokens(FlightToken)}
    schedule_lines = flight_lines | {token.line_index for token in document.get_tokens(TimeToken)}

    def build_token(start: int, penalty: float) -> LocationToken:
        codes = tuple(catalog[document.folded_text[start : start + 3].upper()].location.airport_codes)
        return LocationToken(start=start, end=start + 3, airport_codes=codes, is_code=True, penalty=penalty)

    tokens = []
    for match in CODE_PATTERN.finditer(document.remaining_text):
        if entry := catalog.get(match[0].upper()):
            is_named = not named_codes.isdisjoint(entry.location.airport_codes)
            is_scheduled = document.get_line_index(match.start()) in schedule_lines
            if (penalty := get_code_penalty(document, match, is_named, is_scheduled)) is not None:
                tokens.append(build_token(match.start(), penalty))
    # Reservation systems print a route as one word, such as "FRAJFK".
    for line_index in flight_lines:
        line_start, line_end = document.line_starts[line_index : line_index + 2]
        for match in CODE_PAIR_PATTERN.finditer(document.remaining_text, line_start, line_end):
            entries = [catalog.get(code.upper()) for code in match.groups()]
            if all(entry and entry.rank > MINOR_AIRPORT_RANK for entry in entries):
                tokens += [build_token(match.start(1), 0.4), build_token(match.start(2), 0.4)]
    return sorted(tokens, key=lambda token: token.start)


def narrow_by_qualifier(document: Document, token: LocationToken) -> None:
    """Narrow "New York" to JFK if a word such as "Kennedy" follows it."""
    words = build_phrase_key(document.get_cell_suffix(token.end)).split()[:3]
    qualifiers = get_gazetteer().qualifiers_by_airport_code
    codes = tuple(
        code for code in token.airport_codes if qualifiers.get(code, frozenset()).intersection(words)
    )
    token.airport_codes = codes or token.airport_codes


def merge_locations(document: Document, first: LocationToken, second: LocationToken) -> bool:
    """Extend `first` over `second` if both describe one airport, and return whether they do."""
    gap = document.folded_text[first.end : second.start]
    if len(gap) > MAX_NAME_GAP or gap.count("\n") > 1 or (first.is_code and second.is_code):
        return False
    name = build_phrase_key(document.text[second.start : second.end])
    locations = [get_catalog()[code].location for code in first.airport_codes]
    shared_codes = tuple(code for code in first.airport_codes if code in second.airport_codes)
    if "\n" in gap or "\t" in gap:
        # The second can be the origin of the next flight, so the tokens inform each other and stay apart.
        if shared_codes:
            first.airport_codes = second.airport_codes = shared_codes
        return False
    region_codes = tuple(
        location.code
        for location in locations
        if name in (build_phrase_key(location.region or ""), build_phrase_key(location.country))
    )
    if shared_codes:
        first.airport_codes = shared_codes
    elif region_codes and gap.strip(" )") in (",", "("):
        first.airport_codes = region_codes
    elif second.is_code and gap.endswith("(") and not re.search(r"[→>)]| - ", gap) and not second.penalty:
        first.airport_codes = second.airport_codes
    else:
        return False
    first.end = second.end
    first.is_code |= second.is_code
    first.penalty = min(first.penalty, second.penalty)
    return True


def get_name_penalty(document: Document, token: LocationToken) -> float:
    is_minor = get_catalog()[token.airport_codes[0]].rank < MINOR_AIRPORT_RANK
    other_letter_count = document.count_other_letters(token.start, token.end)
    return 0.15 + 0.4 * is_minor + 0.6 * min(other_letter_count / PROSE_LETTER_COUNT, 1.5)


def refine_locations(document: Document) -> None:
    """Merge the tokens of each mention, such as "Paris Orly (ORY)", and narrow cities to airports."""
    kept_tokens: list[Token] = []
    previous_location = None
    for token in document.tokens:
        if isinstance(token, LocationToken):
            if not token.is_code:
                token.penalty = get_name_penalty(document, token)
            if len(token.airport_codes) > 1:
                narrow_by_qualifier(document, token)
            if previous_location and merge_locations(document, previous_location, token):
                continue
            previous_location = token
        elif not (isinstance(token, KeywordToken) and "airport_word" in token.kinds):
            previous_location = None
        kept_tokens.append(token)
    document.tokens = kept_tokens

    locations = document.get_tokens(LocationToken)
    stated_codes = {
        token.airport_codes[0] for token in locations if len(token.airport_codes) == 1 and token.penalty < 0.6
    }
    for token in locations:
        token.airport_codes = (
            tuple(code for code in token.airport_codes if code in stated_codes) or token.airport_codes
        )
