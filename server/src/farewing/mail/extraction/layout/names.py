"""Names and addresses of hotels and rental stations."""

import re
from collections import defaultdict

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.documents.text import fold_text, normalize_name
from farewing.mail.extraction.tokens.document import Document, select_between
from farewing.mail.extraction.tokens.tokenizer import tokenize_names
from farewing.mail.extraction.tokens.types import DateToken, KeywordToken, LocationToken, TimeToken, Token
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key, get_keyword_kinds

MAX_NAME_WORD_COUNT = 9
SEARCH_DISTANCE = 1500
MIN_ZONE_RANK_SHARE = 0.85
NAME_SEPARATOR_PATTERN = re.compile(r"[:!,;]| - |\. ")
NOT_A_NAME_PATTERN = re.compile(r"[@?€$£%©]|\.(?:com|de|net)\b|www\.|\d{5}|'s local", re.IGNORECASE)
ADDRESS_PATTERN = re.compile(r"^(?=.*\d)(?=.*[^\W\d]{4})[^@:€$£+]{8,160}$")


def get_nearest_keywords(document: Document, anchor: Token, kind: str) -> list[KeywordToken]:
    """Return the keywords near `anchor` and in the subject, nearest first."""
    tokens = select_between(
        document.tokens, anchor.position - SEARCH_DISTANCE, anchor.position + SEARCH_DISTANCE
    )
    subject_tokens = select_between(document.tokens, 0, len(document.get_line(0)))
    keywords = [
        token
        for token in dict.fromkeys(subject_tokens + tokens)
        if isinstance(token, KeywordToken) and kind in token.kinds
    ]
    return sorted(keywords, key=lambda token: abs(token.position - anchor.position))


def find_field_values(document: Document, anchor: Token, kind: str) -> list[str]:
    labels = filter(document.is_field_label, get_nearest_keywords(document, anchor, kind))
    return [value for label in labels for value in document.get_label_values(label)[:1]]


def is_proper_name(text: str) -> bool:
    words = build_phrase_key(text).split()
    kinds = [get_keyword_kinds().get(word, frozenset()) for word in words]
    has_own_word = any(
        not word_kinds and not word.isdecimal() for word, word_kinds in zip(words, kinds, strict=True)
    )
    is_sentence = any("not_name" in word_kinds for word_kinds in kinds)
    return (
        has_own_word
        and not is_sentence
        and len(words) <= MAX_NAME_WORD_COUNT
        and not NOT_A_NAME_PATTERN.search(text)
    )


def slice_name(document: Document, start: int, anchor: Token) -> str:
    """Return the text from offset `start` to the first punctuation, date or closing phrase after `anchor`."""
    end = anchor.end + len(NAME_SEPARATOR_PATTERN.split(document.get_cell_suffix(anchor.end))[0])
    for token in select_between(document.tokens, anchor.position + 1, anchor.position + end - anchor.start):
        if isinstance(token, DateToken) or (
            isinstance(token, KeywordToken) and token.kinds & {"name_end", "check_in"}
        ):
            end = min(end, token.start)
    return normalize_name(document.text[start:end]).strip(' .(-"«»')


def find_hotel_name(document: Document, anchor: Token) -> str | None:
    """Return the candidate with the most support: labelled, repeated or near `anchor`."""
    candidates = [(value, 1.2) for value in find_field_values(document, anchor, "hotel_name")[:1]]
    prefixes = get_nearest_keywords(document, anchor, "hotel_name_prefix")
    candidates += [(slice_name(document, prefix.end, prefix), 1.1) for prefix in prefixes]
    for keyword in get_nearest_keywords(document, anchor, "lodging"):
        start = keyword.start - len(NAME_SEPARATOR_PATTERN.split(document.get_cell_prefix(keyword.start))[-1])
        distance = abs(keyword.position - anchor.position) * (1 if keyword.start < anchor.start else 2)
        candidates.append((slice_name(document, start, keyword), 1 / (1 + distance / 500)))

    scores: dict[str, float] = defaultdict(float)
    spellings: dict[str, str] = {}
    for name, score in candidates:
        if is_proper_name(name) and tokenize_names(name).remaining_text.count("\x00") < len(name):
            scores[spellings.setdefault(fold_text(name), name)] += score
    return normalize_name(max(scores, key=scores.__getitem__)) if scores else None


def find_hotel_address(document: Document, anchor: Token, name: str | None) -> str | None:
    """Return the lines below the hotel's name if they look like an address, or else a labelled address."""
    line_indexes = range(max(anchor.line_index - 40, 1), anchor.line_index + 40)
    nearby_tokens = select_between(
        document.tokens, anchor.position - 2 * SEARCH_DISTANCE, anchor.position + 2 * SEARCH_DISTANCE
    )
    other_lines = {
        token.line_index
        for token in nearby_tokens
        if isinstance(token, DateToken)
        or (
            isinstance(token, KeywordToken)
            and token.kinds & {"nights", "hotel", "reference", "weak_reference"}
        )
    }
    for index in line_indexes if name else ():
        if fold_text(document.get_line(index)).endswith(fold_text(name or "")):
            lines = [
                document.get_line(index + offset) if index + offset not in other_lines else ""
                for offset in (1, 2)
            ]
            if ADDRESS_PATTERN.match(lines[0]) and "\t" not in lines[0]:
                return normalize_name(
                    ", ".join(line.partition(" - ")[0] for line in lines if ADDRESS_PATTERN.match(line)), 200
                )
    values = filter(ADDRESS_PATTERN.match, find_field_values(document, anchor, "address"))
    return next((normalize_name(value, 200) for value in values), None)


def find_rental_company(document: Document, anchor: Token) -> str | None:
    if labelled_names := list(
        filter(lambda value: len(value) < 40, find_field_values(document, anchor, "company_name"))
    ):
        return normalize_name(labelled_names[0])
    for keyword in get_nearest_keywords(document, anchor, "rental_company"):
        # Names that are also ordinary words are listed with the word that follows them.
        return re.sub(r" (car|rent)$", "", document.folded_text[keyword.start : keyword.end]).title()
    return None


def find_rental_location(document: Document, anchor: Token, kind: str) -> str | None:
    """Return the cell with a city or an airport that most closely follows a label of `kind`."""
    candidates = []
    for label in get_nearest_keywords(document, anchor, kind)[:3]:
        tokens = select_between(document.tokens, label.position, label.position + 160)
        if location := next((token for token in tokens if isinstance(token, LocationToken)), None):
            values = [
                token for token in tokens if isinstance(token, DateToken | TimeToken) and not token.penalty
            ]
            cell_start = location.start - len(document.get_cell_prefix(location.start))
            cell_end = location.end + len(document.get_cell_suffix(location.end))
            start = max(
                cell_start, label.end, *(token.end for token in values if token.start < location.start)
            )
            end = min([cell_end, *(token.start for token in values if token.start > location.start)])
            candidates.append((location.position - label.position, document.text[start:end].strip(" :,-")))
    return re.sub(r"(?i)^(?:at|in) ", "", normalize_name(min(candidates)[1])) if candidates else None


def select_city_airport(token: LocationToken, text: str) -> str | None:
    """Return the busiest airport of `token`, or None if cities in several time zones have its name."""
    entries = [get_catalog()[code] for code in token.airport_codes]
    entries = [entry for entry in entries if fold_text(entry.location.country) in fold_text(text)] or entries
    zone_rank = sum(entry.rank for entry in entries if entry.location.tz == entries[0].location.tz)
    return (
        entries[0].location.code
        if zone_rank > MIN_ZONE_RANK_SHARE * sum(entry.rank for entry in entries)
        else None
    )


def find_location_code(*texts: str | None) -> str | None:
    """Return the catalog code of the last city or airport in the first of `texts` that names one."""
    for text in filter(None, texts):
        if tokens := tokenize_names(text).get_tokens(LocationToken):
            return select_city_airport(tokens[-1], text)
    return None
