import re
from bisect import bisect_right
from itertools import accumulate
from typing import TypeVar

from farewing.mail.extraction.documents.text import fold_text
from farewing.mail.extraction.tokens.types import KeywordToken, Token

TokenType = TypeVar("TokenType", bound=Token)

MASK = "\x00"
# Bounds each look-around, which keeps the work linear in a document that is one long line.
CONTEXT_LENGTH = 160
CELL_BOUNDARY_PATTERN = re.compile(r"[\t\n]")


class Document:
    """Normalized text and the tokens found in it so far."""

    def __init__(self, text: str) -> None:
        self.text = text
        # Rules read only folded text, so that letter case cannot change a result.
        self.folded_text = fold_text(text)
        # `folded_text` with each token overwritten by MASK.
        self.remaining_text = self.folded_text
        self.line_starts = [0, *accumulate(len(line) + 1 for line in text.split("\n"))]
        self.tokens: list[Token] = []

    def add_tokens(self, tokens: list[TokenType]) -> None:
        """Add `tokens`, which are in text order. One that overlaps its predecessor is dropped."""
        pieces = []
        offset = 0
        for token in tokens:
            if token.start >= offset:
                token.line_index = self.get_line_index(token.start)
                pieces += [self.remaining_text[offset : token.start], MASK * (token.end - token.start)]
                offset = token.end
                self.tokens.append(token)
        self.remaining_text = "".join(pieces) + self.remaining_text[offset:]
        self.tokens.sort(key=lambda token: token.start)

    def get_tokens(self, token_type: type[TokenType]) -> list[TokenType]:
        return [token for token in self.tokens if isinstance(token, token_type)]

    def get_keywords(self, *kinds: str) -> list[KeywordToken]:
        return [token for token in self.get_tokens(KeywordToken) if not token.kinds.isdisjoint(kinds)]

    def get_line_index(self, offset: int) -> int:
        return bisect_right(self.line_starts, offset) - 1

    def get_line(self, line_index: int) -> str:
        if not 0 <= line_index < len(self.line_starts) - 1:
            return ""
        start, next_start = self.line_starts[line_index : line_index + 2]
        return self.text[start : min(next_start - 1, start + 4 * CONTEXT_LENGTH)]

    def get_column_index(self, offset: int) -> int:
        line_index = self.get_line_index(offset)
        return self.get_line(line_index).count("\t", 0, offset - self.line_starts[line_index])

    def get_cell_prefix(self, offset: int) -> str:
        return CELL_BOUNDARY_PATTERN.split(self.text[max(offset - CONTEXT_LENGTH, 0) : offset])[-1]

    def get_cell_suffix(self, offset: int) -> str:
        return CELL_BOUNDARY_PATTERN.split(self.text[offset : offset + CONTEXT_LENGTH], maxsplit=1)[0]

    def count_other_letters(self, start: int, end: int) -> int:
        """Count the letters that share a cell with the span and belong to no token. Prose has many."""
        prefix = self.remaining_text[start - len(self.get_cell_prefix(start)) : start]
        suffix = self.remaining_text[end : end + len(self.get_cell_suffix(end))]
        return sum(map(str.isalpha, prefix + suffix))

    def get_label_values(self, label: Token) -> list[str]:
        """Return the texts that `label` can refer to: the rest of its cell, the next cell, the cell below."""
        rest_of_line = self.text[label.end : label.end + CONTEXT_LENGTH].partition("\n")[0]
        cells_below = self.get_line(label.line_index + 1).split("\t")
        column_index = min(self.get_column_index(label.start), len(cells_below) - 1)
        values = (
            value.strip(" :#.-") for value in [*rest_of_line.split("\t")[:2], cells_below[column_index]]
        )
        return [value for value in values if value]

    def is_field_label(self, keyword: Token) -> bool:
        """Return whether `keyword` opens a cell and is followed by a colon or by the end of the cell."""
        suffix = self.get_cell_suffix(keyword.end).lstrip(" ()0123456789")
        return suffix[:1] in ("", ":") and not any(map(str.isalpha, self.get_cell_prefix(keyword.start)))


def select_between(tokens: list[TokenType], start_position: int, end_position: int) -> list[TokenType]:
    """Return those of the ordered `tokens` whose position is in the inclusive range."""
    start_index = bisect_right(tokens, start_position - 1, key=lambda token: token.position)
    return tokens[start_index : bisect_right(tokens, end_position, key=lambda token: token.position)]
