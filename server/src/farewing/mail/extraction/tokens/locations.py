"""Merges the tokens of one location and narrows a city name to one airport."""

import re

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.gazetteer import MINOR_AIRPORT_RANK, get_gazetteer
from farewing.mail.extraction.tokens.types import KeywordToken, LocationToken, Token
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key

PROSE_LETTER_COUNT = 40
MAX_NAME_GAP = 30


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
