"""Attaches a keyword such as "Departure" or "Boarding" to the values that follow it or stand below it."""

from itertools import groupby, pairwise

from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.types import DurationToken, KeywordToken, LocationToken, TimeToken, Token

LABEL_KINDS = frozenset(
    {"departure", "arrival", "other_time", "other_date", "check_in", "check_out", "pickup", "dropoff"}
    | {"operated_by", "flight", "previous", "traveller", "address"}
)
# "From" and "to" label only locations.
PREPOSITION_KINDS = frozenset({"start", "end"})
MAX_GAP_LETTER_COUNT = 14
MAX_LINE_DISTANCE = 2
MAX_TABLE_LINE_COUNT = 12


def is_label(document: Document, keyword: KeywordToken) -> bool:
    if keyword.kinds & LABEL_KINDS:
        return True
    # The "de" of "Aéroport de Nice" is no label.
    is_part_of_name = "airport_word" in keyword.kinds and document.text[keyword.start - 1] not in "\t\n"
    return bool(keyword.kinds & PREPOSITION_KINDS) and not is_part_of_name


def is_in_scope(document: Document, label: KeywordToken, token: Token) -> bool:
    if token.line_index - label.line_index > MAX_LINE_DISTANCE or token.start - label.end > 120:
        return False
    gap_letter_count = sum(map(str.isalnum, document.remaining_text[label.end : token.start]))
    if token.line_index == label.line_index:
        return gap_letter_count <= MAX_GAP_LETTER_COUNT
    return (
        gap_letter_count == 0 and document.count_other_letters(label.start, label.end) <= MAX_GAP_LETTER_COUNT
    )


def is_header_sequence(document: Document, first: KeywordToken, second: KeywordToken) -> bool:
    """Return whether two labels head columns, in which case the next value is not that of `second`."""
    gap = document.remaining_text[first.end : second.start].strip(" :")
    is_adjacent = gap == "\t" or (gap == "\n" and bool(first.kinds & {"departure", "arrival"}))
    return is_adjacent and not document.get_cell_suffix(second.end).strip(": ")


def assign_inline_labels(document: Document) -> None:
    """A label applies to the first value of each type in the line where its first value stands."""
    label = None
    is_header = False
    values: dict[type[Token], Token] = {}
    for token in document.tokens:
        if isinstance(token, KeywordToken):
            if token.kinds & LABEL_KINDS:
                is_header = bool(label and not values and is_header_sequence(document, label, token))
                label, values = token, {}
            continue
        value_type = TimeToken if isinstance(token, DurationToken) else type(token)
        if label is None or value_type in values:
            continue
        is_same_line = all(value.line_index == token.line_index for value in values.values())
        if is_same_line and not is_header and is_in_scope(document, label, token):
            token.labels = label.kinds
        values[value_type] = token


def assign_preposition_labels(document: Document) -> None:
    for keyword, token in pairwise(document.tokens):
        if (
            isinstance(keyword, KeywordToken)
            and isinstance(token, LocationToken)
            and keyword.kinds & PREPOSITION_KINDS
        ):
            gap = document.text[keyword.end : token.start]
            is_line_end = "\n" in gap and document.text[keyword.start - 1] != "\n"
            if is_label(document, keyword) and not gap.strip(": \t\n") and not is_line_end:
                token.labels = keyword.kinds


def assign_column_labels(document: Document) -> None:
    """A header row labels the cells below it, in rows with the same number of cells."""
    kinds_by_column: dict[int, frozenset[str]] = {}
    header_index = header_tab_count = 0
    for line_index, group in groupby(document.tokens, key=lambda token: token.line_index):
        tab_count = document.get_line(line_index).count("\t")
        if not tab_count:
            continue
        tokens = list(group)
        labels = [token for token in tokens if isinstance(token, KeywordToken) and is_label(document, token)]
        values = [token for token in tokens if not isinstance(token, KeywordToken)]
        if labels and not values and (len(labels) > 1 or tab_count > 1):
            kinds_by_column = {
                document.get_column_index(label.start): label.kinds for label in reversed(labels)
            }
            header_index, header_tab_count = line_index, tab_count
        elif (
            tab_count == header_tab_count and line_index - header_index <= MAX_TABLE_LINE_COUNT and not labels
        ):
            for value in values:
                value.labels = kinds_by_column.get(document.get_column_index(value.start), frozenset())


def assign_labels(document: Document) -> None:
    assign_inline_labels(document)
    assign_preposition_labels(document)
    assign_column_labels(document)
