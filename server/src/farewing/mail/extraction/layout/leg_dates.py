"""Finds the departure date of each leg. It can stand inside the leg, above it, after it or nowhere."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from farewing.mail.extraction.layout.legs import Leg
from farewing.mail.extraction.results import LocalTime
from farewing.mail.extraction.tokens.document import Document, select_between
from farewing.mail.extraction.tokens.types import DateToken
from farewing.mail.extraction.validation import compute_arrival

UNRELATED_LABELS = frozenset({"other_date", "check_out", "pickup", "other_time"})
MAX_HEADING_DISTANCE = 900
MAX_TRAILING_DISTANCE = 200


def get_arrival(leg: Leg, departure_date: date) -> LocalTime | None:
    if len(leg.times) < 2:
        return None
    return compute_arrival(
        *leg.route, datetime.combine(departure_date, leg.times[0].time), leg.times[1].time
    )[0]


def select_date(leg: Leg, dates: list[DateToken], has_trailing_date: bool) -> date:
    """Choose among `dates`, which stand above or inside `leg`."""
    anchor = leg.times[0] if leg.times else leg.flight
    dates = [token for token in dates if not token.labels & {"arrival", "check_in"}] or dates
    earlier_dates = [token for token in dates if token.start < anchor.start]
    later_dates = [token for token in dates if token.start > anchor.start]
    if later_dates and not (earlier_dates and earlier_dates[-1].position >= leg.start_position):
        index = len(earlier_dates)
    else:
        index = len(earlier_dates) - 1
    token = dates[index]

    arrival = get_arrival(leg, token.date)
    if arrival is None or arrival.date == token.date:
        return token.date
    # The flight is overnight, so `token` can be its arrival date.
    implied_date = token.date - (arrival.date - token.date)
    is_stated = index > 0 and dates[index - 1].date == implied_date
    is_followed_by_arrival_date = any(other.date == arrival.date for other in dates[index + 1 :])
    is_beside_arrival = (
        token.start > anchor.start and anchor.line_index < token.line_index == leg.times[1].line_index
    )
    if is_followed_by_arrival_date or (has_trailing_date and not is_beside_arrival):
        return token.date
    return implied_date if is_stated or is_beside_arrival or "arrival" in token.labels else token.date


def infer_connection_date(leg: Leg, previous_leg: Leg, previous_date: date) -> date | None:
    """Return the date of the first departure after `previous_leg` lands, if `leg` continues from there."""
    previous_arrival = get_arrival(previous_leg, previous_date)
    if not (previous_arrival and leg.times and leg.origin.overlaps(previous_leg.destination)):
        return None
    is_next_day = leg.times[0].time < previous_leg.times[1].time
    if is_next_day and leg.destination.overlaps(previous_leg.origin):
        return None
    return previous_arrival.date + timedelta(days=is_next_day)


def has_trailing_dates(legs: list[Leg], dates: list[DateToken]) -> bool:
    """Return whether the layout puts each date after its leg."""
    first, last = legs[0], legs[-1]
    if select_between(dates, first.start_position, first.end_position):
        return False
    headings = select_between(dates, first.start_position - MAX_HEADING_DISTANCE, first.start_position)
    first_trailers, last_trailers = (
        select_between(dates, leg.end_position, leg.end_position + MAX_TRAILING_DISTANCE)
        for leg in (first, last)
    )
    if not (first_trailers and last_trailers):
        return False
    if not headings or headings[-1].line_index == 0:
        return True
    heading_line_count = first.tokens[0].line_index - headings[-1].line_index
    trailer_line_count = first_trailers[0].line_index - first.tokens[-1].line_index
    arrival = get_arrival(first, headings[-1].date)
    is_arrival_date = arrival is not None and headings[-1].date != arrival.date == first_trailers[0].date
    return not is_arrival_date and heading_line_count > 3 * trailer_line_count


def assign_dates(document: Document, legs: list[Leg]) -> Iterator[tuple[Leg, date]]:
    dates = [
        token
        for token in document.get_tokens(DateToken)
        if not (token.labels & UNRELATED_LABELS or token.is_range_end)
    ]
    is_trailing = has_trailing_dates(legs, dates)
    previous: tuple[Leg, date] | None = None
    used_position = -1
    for leg, next_leg in zip(legs, [*legs[1:], None], strict=True):
        start_position = max(used_position + 1, leg.start_position - MAX_HEADING_DISTANCE)
        own_dates = select_between(dates, start_position, leg.end_position)
        trailers = select_between(dates, leg.end_position, leg.end_position + MAX_TRAILING_DISTANCE)[:1]
        trailers = [
            token for token in trailers if next_leg is None or token.position < next_leg.start_position
        ]
        used_position = leg.end_position

        departure_date = None
        if is_trailing and trailers:
            departure_date, used_position = trailers[0].date, trailers[0].position
        elif own_dates:
            arrival = get_arrival(leg, own_dates[-1].date)
            has_arrival_date = bool(arrival and trailers and trailers[0].date == arrival.date)
            departure_date = select_date(leg, own_dates, has_arrival_date)
        elif previous:
            departure_date = infer_connection_date(leg, *previous)
        previous = (leg, departure_date) if departure_date else None
        if previous:
            yield previous
