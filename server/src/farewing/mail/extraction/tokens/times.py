"""Clock times, and the durations that resemble them."""

import re
from datetime import time

from farewing.mail.extraction.tokens.document import MASK, Document
from farewing.mail.extraction.tokens.types import DurationToken, TimeToken

DURATION_PATTERN = re.compile(
    r"(?=\d)(?<![\w:.])\d{1,2} ?(?:h|hrs?|hours?|horas?|heures?|std|ore|uur|u|tim|t|ч)(?:\(s\))?[.,:]? ?"
    r"\d{1,2} ?(?:m|mn|mins?|minut\w*|м|мин\w*)\b"
)
TIME_PATTERN = re.compile(
    r"(?=\d)(?<![\d+])(?<!\d[:.,])(?<!gmt-)(?<!utc-)(?P<hour>[0-2]?\d)"
    r"(?:(?P<separator>[:.hu]| h )(?P<minute>[0-5]\d)(?::[0-5]\d(?:[-+]\d\d:[03]0\b(?!:))?)?(?!\d|[.,]\d))?"
    r"(?:\s?(?P<meridiem>[ap])\.? ?m\b(?! \x00)|(?P<letter>[ap])\b"
    r"| ?(?P<before_date>[ap])\.?m\b|(?P<full_hour> noon| uhr| ?h\b))?"
)
CURRENCY = r"(?:[$€£%]|\b(?:eur|usd|gbp|chf|sek|nok|dkk|aud|cad|brl|rub|aed|kr|kg|руб)\b)"
CURRENCY_PREFIX_PATTERN = re.compile(rf"{CURRENCY}[ \t]?$")
CURRENCY_SUFFIX_PATTERN = re.compile(rf"[ \t]?{CURRENCY}(?! ?\d)")
COMPACT_TIME_PATTERN = re.compile(
    r"(?<![^\s\x00(/-])(?<!\d-)(?:(?P<hour>[0-2]\d)|(?P<short_hour>[01]?\d)(?=\d\d ?[apn]m?\b))"
    r"(?P<minute>[0-5]\d)(?: ?(?P<meridiem>[apn])m?| ?hrs?|h)?(?![^\s\x00)/+#-])"
)
# "10.35" and "1035" are often not times.
AMBIGUOUS_TIME_PENALTY = 0.6


def build_time(hour: int, minute: int, meridiem: str | None) -> time | None:
    if meridiem and 1 <= hour <= 12:
        hour = hour % 12 + (0 if meridiem == "a" else 12)
    return time(hour, minute) if hour < 24 else None


def find_durations(text: str) -> list[DurationToken]:
    return [DurationToken(start=match.start(), end=match.end()) for match in DURATION_PATTERN.finditer(text)]


def is_amount(text: str, start: int, end: int) -> bool:
    prefix = CURRENCY_PREFIX_PATTERN.search(text[max(start - 5, 0) : start].replace("\n", "|"))
    return bool(prefix or CURRENCY_SUFFIX_PATTERN.match(text, end))


def find_times(text: str) -> list[TimeToken]:
    """Find the times in folded `text` whose dates are masked."""
    # In "12:30 am 3. Mai", "am" is German. English text with one meridiem has others.
    has_meridiems = re.search(r"\d ?(?:p\.?m\b|am\b(?! \x00))", text) is not None
    tokens = []
    for match in TIME_PATTERN.finditer(text):
        meridiem = match["meridiem"] or (match["before_date"] if has_meridiems else None)
        # "18h" is a time only shortly after a date.
        follows_date = MASK in text[max(match.start() - 6, 0) : match.start()]
        if not (match["minute"] or meridiem or (match["full_hour"] and follows_date)):
            continue
        is_ambiguous = match["separator"] == "." and not meridiem
        value = build_time(int(match["hour"]), int(match["minute"] or 0), meridiem or match["letter"])
        if value and not (is_ambiguous and is_amount(text, *match.span())):
            penalty = AMBIGUOUS_TIME_PENALTY if is_ambiguous else 0
            tokens.append(TimeToken(start=match.start(), end=match.end(), time=value, penalty=penalty))
    return tokens


def find_compact_times(document: Document) -> list[TimeToken]:
    """Find the times of reservation system printouts, such as "0755" and "755A", outside prose."""
    tokens = []
    for match in COMPACT_TIME_PATTERN.finditer(document.remaining_text):
        start, end = match.span()
        value = build_time(int(match["hour"] or match["short_hour"]), int(match["minute"]), match["meridiem"])
        if value and document.count_other_letters(start, end) <= 10:
            tokens.append(TimeToken(start=start, end=end, time=value, penalty=AMBIGUOUS_TIME_PENALTY))
    return tokens
