from datetime import date, datetime, time, timedelta
from functools import lru_cache

from opening_hours import OpeningHours, State, validate

MINUTES_PER_WEEK = 7 * 24 * 60


@lru_cache(maxsize=4096)
def compute_weekly_hours(expression: str | None, local_date: date) -> list[tuple[int, int]] | None:
    """Evaluate an OpenStreetMap `expression` for the week of `local_date`, in minutes from Monday 00:00.

    Return None if it is missing or invalid, or has no open interval without a condition in a comment.
    """
    if not expression or not validate(expression):
        return None
    monday = datetime.combine(local_date - timedelta(days=local_date.weekday()), time())
    # Two weeks, so that an interval that begins on Sunday keeps its real end.
    intervals = [
        ((start - monday) // timedelta(minutes=1), (end - monday) // timedelta(minutes=1))
        for start, end, state, comment in OpeningHours(expression).intervals(
            monday, monday + timedelta(weeks=2)
        )
        if state == State.OPEN and not comment
    ]
    return [(start, end) for start, end in intervals if start < MINUTES_PER_WEEK] or None
