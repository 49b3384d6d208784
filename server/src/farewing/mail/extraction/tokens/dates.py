"""Dates, with the missing year and the order of day and month inferred from the whole document."""

import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import date, timedelta
from itertools import pairwise

from farewing.mail.extraction.tokens.types import DateToken
from farewing.mail.extraction.tokens.vocabulary import build_phrase_key, get_calendar_names, get_phrases

NOT_TIME = r"(?!\d|[:h]\d\d|\.\d\d(?![\d.])| ?[ap]\.?m\b)"
DAY = r"(?P<day>[0-3]?\d)(?:st|nd|rd|th|er|o\b|:e)?"
MONTH_NAME = r"(?P<month>[^\W\d_]{3,12})(?![^\W\d_])"
YEAR = r"(?:19|20)\d\d"
NUMBER_START = r"(?=\d)(?<![\d:/])(?<!\d[.,])"
# In order of precedence.
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{NUMBER_START}(?P<year>{YEAR})([-/.])(?P<month>[01]?\d)\2(?P<day>[0-3]?\d)(?:t(?=\d)|(?!\d))",
        rf"{NUMBER_START}(?P<day>[0-3]?\d)(?P<separator>[-/.]|\. | / )(?P<month>[0-3]?\d)(?P=separator)"
        rf"(?P<year>{YEAR}|(?<! )\d\d)(?![\d:]|[-/.]\d+\b(?![:/.]))",
        rf"{NUMBER_START}{DAY}\.?(?: ?- ?| (?P<connector>[^\W\d]{{1,4}}) )(?P<last_day>[0-3]?\d)\.? (?:de )?"
        rf"{MONTH_NAME}\.?,? (?:de )?(?P<year>{YEAR})",
        rf"\b{MONTH_NAME}\.? {DAY} ?- ?(?P<last_day>[0-3]?\d), (?P<year>{YEAR})",
        rf"{NUMBER_START}{DAY}[-/.,]?\s?(?:de |of )?{MONTH_NAME}\.?[-/,]?\s?(?:del? )?"
        rf"(?P<year>{YEAR})(?!\d)",
        rf"\b{MONTH_NAME}[-/.]?\s?{DAY}(?: ?,\s?|[-/\s])(?P<year>{YEAR})(?!\d)",
        rf"{NUMBER_START}(?P<year>{YEAR})[-/ ]{MONTH_NAME}\.?[-/ ]{DAY}{NOT_TIME}",
        rf"{NUMBER_START}{DAY}[-/.]? ?(?:de |of )?{MONTH_NAME}(?:\.?,?[-/ ]?'?(?P<year>\d\d){NOT_TIME})?",
        # "out", "set" and "ago" are months only in languages that put the day first.
        rf"\b(?!out|set|ago){MONTH_NAME}\.? ?{DAY}{NOT_TIME}\b",
        rf"(?m)^{DAY}[\t\n]{MONTH_NAME}\.?$",
        rf"(?m)^{MONTH_NAME}[\t\n]{DAY}$",
        rf"{NUMBER_START}(?P<day>[0-3]?\d)(?P<separator>[/.])(?P<month>[0-3]?\d)(?P<final_dot>\.)?(?![\w/])",
    )
]
WEEKDAY_PATTERN = re.compile(r"\b([^\W\d_]{2,12}(?:-feira)?)\.?[,\s-]{0,3}(?:(?:den|der|le|the) )?$")
TRAILING_WEEKDAY_PATTERN = re.compile(r",? ?\(([^\W\d_]{2,12})\.?\)")
NUMBERED_ITEM_PATTERN = re.compile(r"\b(?:[a-z]\w|flight|terminal|gate) $")
# Unless punctuation follows them, these mean Vienna and Manchester.
AIRPORT_CODE_WEEKDAYS = {"vie", "man"}
US_CONVENTION_PATTERN = re.compile(r"\d ?[ap]m\b|(?<![a-z])\$|\busd\b")
OTHER_CONVENTION_PATTERN = re.compile(r"[€£₹]|\b(?:eur|gbp|aud|nzd|inr)\b")
# A receipt can be sent shortly after the journey.
MAX_AGE = timedelta(days=14)
PLAUSIBLE_YEAR_OFFSETS = range(-3, 3)


@dataclass(frozen=True)
class WrittenDate:
    start: int
    end: int
    day: int
    month: int
    year: int | None
    weekday: int | None
    # Whether `day` and `month` can be the other way round.
    is_ambiguous: bool

    def swap_day_and_month(self) -> "WrittenDate":
        return replace(self, day=self.month, month=self.day) if self.is_ambiguous else self


def read_weekday(match: re.Match[str]) -> tuple[int | None, int, int]:
    """Return the weekday that stands beside the date `match`, and the span of both."""
    start, end = match.span()
    weekdays = get_calendar_names("days")
    prefix = WEEKDAY_PATTERN.search(match.string, max(start - 24, 0), start)
    if prefix and prefix[0].strip() not in AIRPORT_CODE_WEEKDAYS and build_phrase_key(prefix[1]) in weekdays:
        is_same_cell = "\n" not in prefix[0] and "\t" not in prefix[0]
        return weekdays[build_phrase_key(prefix[1])], prefix.start() if is_same_cell else start, end
    suffix = TRAILING_WEEKDAY_PATTERN.match(match.string, end)
    if suffix and suffix[1] in weekdays:
        return weekdays[suffix[1]], start, suffix.end()
    return None, start, end


def read_year(match: re.Match[str], sent_date: date) -> int | None:
    """Return None also for the weight in "12 Mar 20 kg" and for the time in "12MAR 2050"."""
    if not (digits := match.groupdict().get("year")):
        return None
    year = int(digits) + (2000 if len(digits) == 2 else 0)
    is_detached = match.string[match.end("month") : match.start("year")].lstrip(".,") in (" ", "\t")
    is_doubtful = is_detached and (len(digits) == 2 or match.end("day") == match.start("month"))
    return None if is_doubtful and year - sent_date.year not in PLAUSIBLE_YEAR_OFFSETS else year


def is_other_number(match: re.Match[str], year: int | None) -> bool:
    """Return whether `match`, which has no weekday, is more likely something other than a date."""
    fields = match.groupdict()
    if "final_dot" in fields:
        # "1/2" is a fraction, and "10.05" is a price or a time.
        is_padded = len(fields["day"] + fields["month"]) == 4
        return not is_padded or (fields["separator"] == "." and not fields["final_dot"])
    # The date in "BA 16 May 29" starts at the month.
    has_second_day = year is None and 1 <= int(fields.get("year") or 0) <= 31
    return has_second_day and bool(
        NUMBERED_ITEM_PATTERN.search(match.string, max(match.start() - 10, 0), match.start())
    )


def read_match(match: re.Match[str], sent_date: date) -> Iterator[WrittenDate]:
    fields = match.groupdict()
    month = (
        int(fields["month"])
        if fields["month"].isdecimal()
        else get_calendar_names("months").get(fields["month"])
    )
    if not month or (fields.get("connector") and fields["connector"] not in get_phrases("end")):
        return
    weekday, start, end = read_weekday(match)
    year = read_year(match, sent_date)
    if weekday is None and is_other_number(match, year):
        return
    if year is None and fields.get("year"):
        end = match.end("month")

    is_ambiguous = "." not in fields.get("separator", ".")
    written_date = WrittenDate(start, end, int(fields["day"]), month, year, weekday, is_ambiguous)
    if "last_day" not in fields:
        yield written_date
    elif written_date.day < int(fields["last_day"]):
        yield replace(written_date, end=match.end("day"))
        yield replace(written_date, start=match.start("last_day"), day=int(fields["last_day"]), weekday=None)


def find_written_dates(text: str, sent_date: date) -> list[WrittenDate]:
    written_dates = []
    is_used = bytearray(len(text))
    for pattern in DATE_PATTERNS:
        offset = 0
        while match := pattern.search(text, offset):
            new_dates = (
                [] if any(is_used[match.start() : match.end()]) else list(read_match(match, sent_date))
            )
            if new_dates:
                is_used[match.start() : match.end()] = b"\x01" * len(match[0])
                written_dates += new_dates
            offset = match.end() if new_dates else match.end("day" if match[0][0].isdigit() else "month")
    return sorted(written_dates, key=lambda written_date: written_date.start)


def resolve_date(written_date: WrittenDate, sent_date: date, full_dates: set[date]) -> date | None:
    """Return None for an impossible date. A missing year is the next one that fits the weekday."""
    years = [written_date.year] if written_date.year else range(sent_date.year - 3, sent_date.year + 2)
    candidates = []
    for year in years:
        with suppress(ValueError):
            candidates.append(date(year, written_date.month, written_date.day))

    def get_priority(candidate: date) -> tuple[bool, bool, bool, timedelta]:
        has_other_weekday = written_date.weekday not in (None, candidate.weekday())
        is_past = candidate < sent_date - MAX_AGE
        return has_other_weekday, candidate not in full_dates, is_past, abs(candidate - sent_date)

    return min(candidates, key=get_priority, default=None)


def compute_order_cost(written_dates: list[WrittenDate], sent_date: date, full_dates: set[date]) -> float:
    """Return how unlikely one reading of the ambiguous dates is. A trip is short and follows its booking."""
    cost = 0.0
    future_dates = []
    for written_date in written_dates:
        value = resolve_date(written_date, sent_date, full_dates)
        if value is None:
            cost += 10 if written_date.year else 2
        elif written_date.weekday not in (None, value.weekday()):
            cost += 5
        elif value in full_dates or abs((value - sent_date).days) <= 1:
            cost -= 3
        elif value < sent_date:
            cost += 2.5
        else:
            future_dates.append(value)
    if future_dates:
        cost += min((max(future_dates) - min(future_dates)).days / 20, 2)
        cost += min((min(future_dates) - sent_date).days / 200, 1.5)
    return cost


def is_month_first(
    text: str, written_dates: list[WrittenDate], sent_date: date, full_dates: set[date]
) -> bool:
    ambiguous_dates = [written_date for written_date in written_dates if written_date.is_ambiguous]
    if not ambiguous_dates:
        return False
    has_us_conventions = US_CONVENTION_PATTERN.search(text) and not OTHER_CONVENTION_PATTERN.search(text)
    day_first_cost = compute_order_cost(ambiguous_dates, sent_date, full_dates)
    month_first_cost = compute_order_cost(
        [value.swap_day_and_month() for value in ambiguous_dates], sent_date, full_dates
    )
    return month_first_cost + (-1 if has_us_conventions else 1.6) < day_first_cost


def find_dates(text: str, sent_date: date) -> list[DateToken]:
    """Find the dates in the folded `text` of a message that was sent on `sent_date`."""
    written_dates = find_written_dates(text, sent_date)
    complete_dates = (value for value in written_dates if value.year and not value.is_ambiguous)
    full_dates = set(filter(None, (resolve_date(value, sent_date, set()) for value in complete_dates)))
    if is_month_first(text, written_dates, sent_date, full_dates):
        written_dates = [written_date.swap_day_and_month() for written_date in written_dates]

    tokens = [
        DateToken(start=written_date.start, end=written_date.end, date=value)
        for written_date in written_dates
        if (
            value := resolve_date(written_date, sent_date, full_dates)
            or resolve_date(written_date.swap_day_and_month(), sent_date, full_dates)
        )
    ]
    for first, second in pairwise(tokens):
        separator = text[first.end : second.start].strip(" \t\n.,г")
        is_range = separator in ("-", "→", ">", "~") or separator in get_phrases("end")
        second.is_range_end = is_range and first.date < second.date
    return tokens
