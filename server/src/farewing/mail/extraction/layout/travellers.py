"""Traveller names."""

import re
from itertools import takewhile

from farewing.mail.extraction.documents.text import normalize_name
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key, get_keyword_kinds, get_phrases

NAME_PATTERN = re.compile(r"[^\W\d_]{2,}(?:[ '-][^\W\d_]+){1,4}")
TICKET_NAME_PATTERN = re.compile(r"[^\W\d][\w -]+/[\w .-]+")
# Kinds of words that also occur in personal names, such as "van", "de" and "John".
NAME_WORD_KINDS = {"common_word", "airport_word", "start", "end", "header_from", "header_recipient"}
MAX_TRAVELLER_COUNT = 9


def format_traveller_name(text: str) -> str:
    """Convert "DOE/JANE MS" and "Ms Jane Doe" to "Jane Doe"."""
    family_name, _, given_names = normalize_name(text).partition("(")[0].replace(".", " ").partition("/")
    words = f"{given_names} {family_name}".split()
    return " ".join(word for word in words if word.lower() not in get_phrases("title")).title()


def is_personal_name(name: str) -> bool:
    kinds = (get_keyword_kinds().get(word, frozenset()) for word in build_phrase_key(name).split())
    return bool(NAME_PATTERN.fullmatch(name)) and all(word_kinds <= NAME_WORD_KINDS for word_kinds in kinds)


def find_traveller_names(document: Document) -> list[str]:
    values = []
    for keyword in document.get_keywords("traveller", "title"):
        if "title" in keyword.kinds:
            prefix = document.get_cell_prefix(keyword.start).rpartition(":")[2]
            values.append(
                prefix if "/" in prefix else document.get_cell_suffix(keyword.end).partition(",")[0]
            )
        elif document.is_field_label(keyword):
            cells = (value.lstrip("0123456789():. ") for value in document.get_label_values(keyword))
            values += next(filter(None, cells), "").split(",")
            lines = (
                document.get_line(keyword.line_index + 1 + offset) for offset in range(MAX_TRAVELLER_COUNT)
            )
            values += takewhile(TICKET_NAME_PATTERN.fullmatch, (line.partition("\t")[0] for line in lines))
    names = filter(is_personal_name, map(format_traveller_name, values))
    return list(dict.fromkeys(names))[:MAX_TRAVELLER_COUNT]
