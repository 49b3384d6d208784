"""Pairs of a start and an end date, which describe a hotel stay or a car rental."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from itertools import pairwise

from farewing.mail.extraction.results import LocalTime
from farewing.mail.extraction.tokens.document import Document, TokenType, select_between
from farewing.mail.extraction.tokens.types import DateToken, KeywordToken, TimeToken, Token

MAX_LABEL_DISTANCE = 900
MAX_VALUE_DISTANCE = 260
MAX_PROSE_LETTER_COUNT = 30
NIGHT_COUNT_PATTERN = re.compile(r"(?<![\d.,])(\d{1,2})[ -]?$")


@dataclass(frozen=True)
class Period:
    start: LocalTime
    end: LocalTime
    # The labels of the two dates, or the dates themselves if they have none.
    start_token: Token
    end_token: Token


def get_travel_dates(document: Document) -> list[DateToken]:
    return [token for token in document.get_tokens(DateToken) if "other_date" not in token.labels]


def get_travel_times(document: Document) -> list[TimeToken]:
    """Return the times without opening hours and without four-digit numbers, which can be postal codes."""
    date_ends = {token.end for token in document.get_tokens(DateToken)}
    return [
        token
        for token in document.get_tokens(TimeToken)
        if not token.labels & {"other_time", "other_date"}
        and (not document.text[token.start : token.end].isdecimal() or token.start - 1 in date_ends)
    ]


def select_after(tokens: list[TokenType], label: Token) -> list[TokenType]:
    return select_between(tokens, label.position, label.position + MAX_VALUE_DISTANCE)


def select_dates(dates: list[DateToken], start_label: Token, end_label: Token) -> list[DateToken]:
    """Return the dates of two labels. The order is LDLD, LLDD or DLDL (L: label, D: date)."""
    between = [token for token in select_after(dates, start_label) if token.start < end_label.start]
    after = select_after(dates, end_label)
    if not between:
        return after[:2] if end_label.position - start_label.position < 80 else []
    before = select_between(dates, start_label.position - 80, start_label.position)
    is_mirrored = bool(before) and (
        start_label.line_index - before[-1].line_index == end_label.line_index - between[-1].line_index
    )
    is_parallel = bool(after) and (
        between[0].line_index - start_label.line_index == after[0].line_index - end_label.line_index
    )
    if is_mirrored and not is_parallel and before[-1].date < between[-1].date:
        return [before[-1], between[-1]]
    return [between[0], *after[:1]]


def select_times(
    times: list[TimeToken], start_date: DateToken, end_date: DateToken, start_label: Token, end_label: Token
) -> tuple[TimeToken | None, TimeToken | None]:
    def select_nearest(date: DateToken, start_position: int, end_position: int) -> TimeToken | None:
        candidates = select_between(times, start_position, min(end_position, date.position + 120))
        return min(candidates, key=lambda token: abs(token.line_index - date.line_index), default=None)

    first_position = min(start_label.position, start_date.position)
    if end_label.start < start_date.start:
        candidates = select_between(times, first_position, end_date.position + 120)
        if len(candidates) in (2, 4):
            return candidates[0], candidates[len(candidates) // 2]
    split_position = (
        end_label.position if start_date.start < end_label.start < end_date.start else end_date.position
    )
    return (
        select_nearest(start_date, first_position, split_position),
        select_nearest(end_date, split_position, end_date.position + 120),
    )


def find_labelled_periods(document: Document, start_kinds: set[str], end_kinds: set[str]) -> Iterator[Period]:
    dates, times = get_travel_dates(document), get_travel_times(document)

    def is_label(keyword: KeywordToken) -> bool:
        if select_between(dates, keyword.position, keyword.position + keyword.end - keyword.start + 16):
            return True
        if keyword.kinds & {"start", "end"}:
            return document.is_field_label(keyword)
        return document.count_other_letters(keyword.start, keyword.end) <= MAX_PROSE_LETTER_COUNT

    start_labels: list[KeywordToken] = []
    for label in filter(is_label, document.get_keywords(*start_kinds, *end_kinds)):
        if label.kinds & start_kinds:
            start_labels = [*start_labels[-3:], label]
            continue
        for start_label in reversed(start_labels):
            pair = select_dates(dates, start_label, label)
            if label.position - start_label.position > MAX_LABEL_DISTANCE or len(pair) < 2:
                continue
            start_time, end_time = select_times(times, pair[0], pair[1], start_label, label)
            start = LocalTime(pair[0].date, start_time.time if start_time else None)
            end = LocalTime(pair[1].date, end_time.time if end_time else None)
            if start.to_datetime() < end.to_datetime():
                yield Period(start, end, start_label, label)
                start_labels = []
                break


def find_date_ranges(document: Document) -> Iterator[Period]:
    """Find "3 May - 6 May" and "3 May 10:00 - 6 May 12:00"."""
    times = get_travel_times(document)
    for first, second in pairwise(get_travel_dates(document)):
        gap = document.remaining_text[first.end : second.start]
        has_times = len(gap) < 30 and re.fullmatch(r"[\s\x00,()@]*(?:at)?[\s\x00,()]*[-→]\s*", gap)
        if second.is_range_end or has_times:
            start_time, end_time = select_times(times, first, second, first, second)
            start = LocalTime(first.date, start_time.time if start_time else None)
            yield Period(
                start,
                LocalTime(second.date, end_time.time if start_time and end_time else None),
                first,
                second,
            )


def find_night_counts(document: Document) -> Iterator[Period]:
    """Find an arrival date with a number of nights."""
    labels = document.get_keywords("nights")
    for token in get_travel_dates(document):
        for label in select_between(labels, token.position - 100, token.position + MAX_VALUE_DISTANCE):
            if not (token.labels & {"check_in", "arrival"} or token.line_index == label.line_index):
                continue
            match = NIGHT_COUNT_PATTERN.search(document.get_cell_prefix(label.start))
            values = [match[1]] if match else document.get_label_values(label)
            if values and values[0].isdecimal() and len(values[0]) <= 2:
                end_date = token.date + timedelta(days=int(values[0]))
                yield Period(LocalTime(token.date), LocalTime(end_date), token, token)
                return
