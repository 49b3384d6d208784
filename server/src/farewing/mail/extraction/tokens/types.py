"""Typed spans of a document's text."""

import datetime as dt
from dataclasses import dataclass

# A line break separates two tokens as much as this many characters.
LINE_BREAK_DISTANCE = 8


@dataclass(kw_only=True, eq=False, slots=True)
class Token:
    start: int
    end: int
    line_index: int = 0
    # Kinds of the keyword that labels this token, such as "departure".
    labels: frozenset[str] = frozenset()
    # 0 for an unambiguous token; higher if the text could mean something else.
    penalty: float = 0.0

    @property
    def position(self) -> int:
        return self.start + LINE_BREAK_DISTANCE * self.line_index


@dataclass(kw_only=True, eq=False, slots=True)
class KeywordToken(Token):
    kinds: frozenset[str]


@dataclass(kw_only=True, eq=False, slots=True)
class DateToken(Token):
    date: dt.date
    is_range_end: bool = False


@dataclass(kw_only=True, eq=False, slots=True)
class TimeToken(Token):
    time: dt.time


@dataclass(kw_only=True, eq=False, slots=True)
class DurationToken(Token):
    pass


@dataclass(kw_only=True, eq=False, slots=True)
class LocationToken(Token):
    # The airports that the text can mean, busiest first.
    airport_codes: tuple[str, ...]
    is_code: bool = False

    def overlaps(self, other: "LocationToken") -> bool:
        return not set(self.airport_codes).isdisjoint(other.airport_codes)


@dataclass(kw_only=True, eq=False, slots=True)
class AirlineToken(Token):
    carrier: str


@dataclass(kw_only=True, eq=False, slots=True)
class FlightToken(Token):
    carrier: str
    number: str

    @property
    def designator(self) -> str:
        return self.carrier + self.number
