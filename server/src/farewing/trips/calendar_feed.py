"""A shared trip as an iCalendar feed (RFC 5545)."""

from datetime import UTC, datetime, timedelta

from icalendar import Calendar, Event

from farewing.trips.schemas import SharedSegment, SharedTrip


def build_event(segment: SharedSegment, now: datetime) -> Event:
    event = Event()
    event.add("uid", f"{segment.id}@farewing")
    event.add("dtstamp", now)
    event.add("status", "CANCELLED" if segment.is_cancelled else "CONFIRMED")
    location = segment.start_location
    event.add("location", ", ".join(filter(None, [location.address, location.name])))
    if segment.kind == "flight":
        route = f"{location.city} to {segment.end_location.city}"
        event.add("summary", f"{segment.carrier} {segment.number} {route}")
    else:
        event.add("summary", segment.name if segment.kind == "hotel" else f"Rental car: {segment.name}")
        event.add("transp", "TRANSPARENT")

    if segment.kind == "hotel":
        # All-day dates do not shift with the reader's time zone. DTEND is exclusive.
        event.add("dtstart", segment.start_at.date())
        event.add("dtend", segment.end_at.date() + timedelta(days=1))
    else:
        event.add("dtstart", segment.start_at.astimezone(UTC))
        event.add("dtend", segment.end_at.astimezone(UTC))
    return event


def build_calendar_feed(trip: SharedTrip, now: datetime) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Farewing//Trips//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", trip.title)
    calendar.add("x-published-ttl", "PT1H")
    for segment in trip.segments:
        calendar.add_component(build_event(segment, now))
    return bytes(calendar.to_ical())
