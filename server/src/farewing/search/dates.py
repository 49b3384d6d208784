from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from farewing.locations.schemas import Location

BOOKING_HORIZON = timedelta(days=365)


def find_date_error(travel_date: date, location: Location, now: datetime) -> str | None:
    """Return the user's message when `travel_date` is not bookable by the local date at `location`."""
    local_today = now.astimezone(ZoneInfo(location.tz)).date()
    if travel_date < local_today:
        return f"That date has already passed in {location.city}."
    if travel_date > local_today + BOOKING_HORIZON:
        return "You can search up to a year ahead."
    return None
