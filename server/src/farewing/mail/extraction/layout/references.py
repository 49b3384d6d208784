"""Booking references, and which of several belongs to a segment."""

import re
from dataclasses import dataclass

from farewing.mail.extraction.documents.text import fold_text
from farewing.mail.extraction.limits import MAX_RECORD_COUNT
from farewing.mail.extraction.tokens.document import Document, select_between
from farewing.mail.extraction.tokens.phrases import get_phrase_prefixes
from farewing.mail.extraction.tokens.types import DateToken, FlightToken, KeywordToken, Token

PRIORITIES = {"airline_reference": 3, "reference": 2, "weak_reference": 1, "agency_reference": 0}
CODE_PATTERN = re.compile(
    r"(?:[^\W\d]{1,6}[\s:.°#]+){0,2}?[\[(#\s]*(?P<code>[a-z0-9]+(?:[-.][a-z0-9]+){0,3})(?<=[a-z0-9.-]{5})(?![\w@/:])"
)
LETTER_CODE_PATTERN = re.compile(r"(?:[^\W\d]{1,3}:? )?[\[(]?(?P<code>[a-z]{5,10})(?P<rest>\b.*)")
MAX_CODE_LENGTH = 24
MAX_TRAILING_DISTANCE = 250


@dataclass(kw_only=True, eq=False, slots=True)
class Reference(Token):
    code: str
    priority: int


def parse_code(document: Document, label: KeywordToken, value: str) -> str | None:
    folded_value = fold_text(value)
    for offset in (0, *(match.end() for match in re.finditer(r"^[^\W\d]{1,8}[:.°]? ", folded_value))):
        match = CODE_PATTERN.match(folded_value, offset)
        if match and any(map(str.isdigit, match["code"])) and 5 <= len(match["code"]) <= MAX_CODE_LENGTH:
            return match["code"].upper()

    # A code without digits looks like a word, so its label and its position must leave no doubt.
    match = LETTER_CODE_PATTERN.match(folded_value)
    if not match or get_phrase_prefixes().get(match["code"]):
        return None
    has_colon = document.get_cell_suffix(label.end).lstrip()[:1] in (":", "#")
    is_alone = not match["rest"].strip("])")
    if "weak_reference" in label.kinds:
        is_code = has_colon and is_alone and len(match["code"]) == 6
    else:
        is_code = (is_alone and document.is_field_label(label)) or (
            len(match["code"]) == 6
            and (is_alone or has_colon or label.line_index == 0 or match["rest"][0] in ".,")
        )
    return match["code"].upper() if is_code else None


def find_references(document: Document) -> list[Reference]:
    other_values = {
        document.folded_text[token.start : token.end].upper()
        for token in document.tokens
        if isinstance(token, DateToken) or (isinstance(token, FlightToken) and not token.penalty)
    }
    references = []
    for label in document.get_keywords(*PRIORITIES):
        codes = (parse_code(document, label, value) for value in document.get_label_values(label))
        if code := next((code for code in codes if code and code not in other_values), None):
            priority = max(PRIORITIES.get(kind, 0) for kind in label.kinds)
            references.append(
                Reference(
                    start=label.start,
                    end=label.end,
                    line_index=label.line_index,
                    code=code,
                    priority=priority,
                )
            )
    return references[:MAX_RECORD_COUNT]


def select_main_reference(references: list[Reference]) -> str | None:
    return max(references, key=lambda reference: reference.priority).code if references else None


def select_flight_reference(
    references: list[Reference], start_position: int, end_position: int
) -> str | None:
    """Return the reference of the most specific kind that stands within a flight or nearest above it."""
    top_priority = max((reference.priority for reference in references), default=0)
    references = [reference for reference in references if reference.priority == top_priority]
    return select_nearest_reference(references, start_position, end_position)


def select_stay_reference(references: list[Reference], start_position: int, end_position: int) -> str | None:
    references = [
        reference for reference in references if reference.priority < PRIORITIES["airline_reference"]
    ]
    return select_nearest_reference(references, start_position, end_position)


def select_nearest_reference(
    references: list[Reference], start_position: int, end_position: int
) -> str | None:
    inner_references = select_between(references, start_position, end_position)
    return select_main_reference(
        inner_references or select_between(references, 0, start_position)[-1:] or references
    )


def get_trailing_distance(references: list[Reference], last_position: int) -> int:
    """Return how far after a segment its reference can stand: 0 unless one follows the last segment."""
    trailers = select_between(references, last_position, last_position + MAX_TRAILING_DISTANCE)
    return MAX_TRAILING_DISTANCE if trailers else 0
