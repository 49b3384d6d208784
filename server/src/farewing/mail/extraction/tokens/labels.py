"""Attaches a keyword such as "Departure" or "Boarding" to the values that follow it or stand below it."""

from itertools import groupby

from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.types import DurationToken, KeywordToken, LocationToken, TimeToken, Token

LABEL_KINDS = frozenset(
    {"departure", "arrival", "other_time", "other_date", "check_in", "check_out", "pickup", "dropoff"}
    | {"operated_by", "flight", "previous", "traveller", "address"}
)
# "From" and "to" are labels only at the start of a cell.
PREPOSITION_KINDS = frozenset({"start", "end"})
MAX_GAP_LETTER_COUNT = 14
MAX_LINE_DISTANCE = 2
MAX_TABLE_LINE_COUNT = 12


def is_label(document: Document, keyword: KeywordToken) -> bool:
    if keyword.kinds & LABEL_KINDS:
        return True
    return bool(keyword.kinds & PREPOSITION_KINDS) and document.text[keyword.start - 1] in "\t\n"


def is_in_scope(document: Document, label: KeywordToken, token: Token) -> bool:
    if token.line_index - label.line_index > MAX_LINE_DISTANCE or token.start - label.end > 120:
        return False
    gap_letter_count = sum(map(str.isalnum, document.remaining_text[label.end : token.start]))
    if token.line_index == label.line_index:
        return gap_letter_count <= MAX_GAP_LETTER_COUNT
    return (
        gap_letter_count == 0 and document.count_other_letters(label.start, label.end) <= MAX_GAP_LETTER_COUNT
    )


def assign_inline_labels(document: Document) -> None:
    """A label applies to the first value of each type in the line where its first value stands."""
    label = None
    labelled_tokens: dict[type[Token], Token] = {}
    for token in document.tokens:
        if isinstance(token, KeywordToken):
            if is_label(document, token):
                # Labels in consecutive cells are column headers, and the next value belongs to the first.
                gap = (
                    document.remaining_text[label.end : token.start] if label and not labelled_tokens else ""
                )
                is_header = gap.strip(" :") in ("\t", "\n") and not document.get_cell_suffix(token.end).strip(
                    ": "
                )
                is_header &= label is not None and (
                    "\t" in gap or "departure" in label.kinds or not label.kinds
                )
                label, labelled_tokens = token, {}
                if is_header:
                    label = KeywordToken(start=token.start, end=token.end, kinds=frozenset())
            continue
        value_type = TimeToken if isinstance(token, DurationToken) else type(token)
        if label is None or value_type in labelled_tokens:
            continue
        is_same_line = all(other.line_index == token.line_index for other in labelled_tokens.values())
        is_preposition = not label.kinds & LABEL_KINDS
        if (
            is_same_line
            and is_in_scope(document, label, token)
            and (value_type is LocationToken or not is_preposition)
        ):
            token.labels = label.kinds
        labelled_tokens[value_type] = token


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
    assign_column_labels(document)
