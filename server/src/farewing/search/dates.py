from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from farewing.locations.schemas import Location

BOOKING_HORIZON = timedelta(days=365)
MAX_DEADLINE_DISTANCE = 2 * BOOKING_HORIZON


def find_date_error(travel_date: date, location: Location, now: datetime) -> str | None:
    """Return the user's message when `travel_date` is not bookable by the local date at `location`."""
    local_today = now.astimezone(ZoneInfo(location.tz)).date()
    if travel_date < local_today:
        return f"That date has already passed in {location.city}."
    if travel_date > local_today + BOOKING_HORIZON:
        return "You can search up to a year ahead."
    return None


def build_local_datetime(local_date: date, local_time: time, zone: ZoneInfo) -> datetime:
    """A `local_time` that the start of summer time skips moves forward by the length of the gap."""
    return datetime.combine(local_date, local_time, zone).astimezone(UTC).astimezone(zone)


def localize_deadline(deadline: datetime | None, zone_name: str, now: datetime) -> datetime | None:
    """Return `deadline` in the zone, or None when it has passed or is too distant to be valid."""
    if deadline is None or not now < deadline < now + MAX_DEADLINE_DISTANCE:
        return None
    return deadline.astimezone(ZoneInfo(zone_name))
