from datetime import UTC, datetime

from farewing.locations.flight_numbers import parse_flight_number
from farewing.locations.service import get_location
from farewing.trips.drafts import BookingDraft, FlightDraft, HotelDraft, build_segment_location


def build_flight(
    flight_number="TP218", route="BOS-LIS", start="2027-03-09T18:05", end="2027-03-10T05:35", **fields
):
    origin, destination = route.split("-")
    parsed_number = parse_flight_number(flight_number)
    return FlightDraft(
        carrier=parsed_number.carrier,
        number=parsed_number.number,
        start_at=start,
        end_at=end,
        start_location=build_segment_location(get_location(origin)),
        end_location=build_segment_location(get_location(destination)),
        **fields,
    )


def build_return_flight(**fields):
    return build_flight("TP217", "LIS-BOS", "2027-03-16T11:00", "2027-03-16T14:40", **fields)


def build_hotel(check_in="2027-03-10", check_out="2027-03-15", name="Casa Alfama", location=None, **fields):
    location = location or build_segment_location(get_location("LIS"))
    return HotelDraft(
        name=name,
        start_at=f"{check_in}T15:00",
        end_at=f"{check_out}T11:00",
        start_location=location,
        end_location=location,
        **fields,
    )


def build_draft(*segments, source="email", code="K7QX2M", issue_day=1, **fields):
    """`issue_day` orders the messages of one booking."""
    return BookingDraft(
        source=source,
        segments=list(segments),
        confirmation_code=code,
        issued_at=datetime(2026, 12, issue_day, tzinfo=UTC),
        **fields,
    )
