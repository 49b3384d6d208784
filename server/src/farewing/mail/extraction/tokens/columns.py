"""Tables that give each flight a column instead of a row."""

from collections import defaultdict
from itertools import groupby

from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.types import FlightToken, TimeToken

MIN_ROW_COUNT = 3


def find_flight_rows(document: Document) -> set[int]:
    """Return the indexes of the lines that have no time and different flight numbers in several cells."""
    designators_by_line: dict[int, dict[int, str]] = defaultdict(dict)
    for token in document.get_tokens(FlightToken):
        if token.penalty < 1 and "operated_by" not in token.labels:
            designators_by_line[token.line_index][document.get_column_index(token.start)] = token.designator
    line_indexes = {index for index, cells in designators_by_line.items() if len(set(cells.values())) > 1}
    return line_indexes - {token.line_index for token in document.get_tokens(TimeToken)}


def transpose_flight_tables(document: Document) -> str:
    """Return the document's text with the rows and columns of such tables exchanged."""
    flight_rows = find_flight_rows(document)
    if not flight_rows:
        return document.text
    lines: list[str] = []
    for _, group in groupby(enumerate(document.text.split("\n")), key=lambda row: row[1].count("\t")):
        rows = dict(group)
        if len(rows) >= MIN_ROW_COUNT and not flight_rows.isdisjoint(rows):
            lines += map("\t".join, zip(*(row.split("\t") for row in rows.values()), strict=True))
        else:
            lines += rows.values()
    return "\n".join(lines)
