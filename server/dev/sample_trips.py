"""The sample traveller's past, current and upcoming trips, on flights of the fake timetable."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime, time, timedelta

from sqlalchemy import delete, select

from dev.airports.gates import SAMPLE_TERMINALS
from dev.flights.network import get_network
from dev.flights.routing import find_legs, list_routing_legs
from dev.flights.schedule import ScheduledFlight, list_route_flights
from dev.hotels.photo_seed import build_hotel_photo_url
from dev.sample_account import SAMPLE_EMAIL
from farewing.auth.users import get_or_create_user
from farewing.context import Context
from farewing.locations.airlines import get_airline
from farewing.locations.service import get_location
from farewing.trips.booking_import import add_booking
from farewing.trips.changes import change_trips
from farewing.trips.drafts import BookingDraft, CarDraft, FlightDraft, HotelDraft, build_segment_location
from farewing.trips.grouping import refresh_trip
from farewing.trips.models import Booking, DeletedBooking

RAW_REF_PREFIX = "sample:"
MIN_TIME_SINCE_DEPARTURE = timedelta(minutes=40)
SINGAPORE_DAY_OFFSET = 102
SINGAPORE_NIGHT_COUNT = 13


def build_flight_draft(flight: ScheduledFlight) -> FlightDraft:
    is_codeshare = flight.operating_carrier is not flight.carrier
    terminal = SAMPLE_TERMINALS.get(flight.origin)
    return FlightDraft(
        carrier=flight.carrier.code,
        number=flight.number,
        operating_carrier=flight.operating_carrier.code if is_codeshare else None,
        operating_number=flight.operating_number if is_codeshare else None,
        start_at=flight.departure_at,
        end_at=flight.arrival_at,
        start_location=build_segment_location(get_location(flight.origin)),
        end_location=build_segment_location(get_location(flight.destination)),
        departure_terminal=terminal.name if terminal else None,
        aircraft=flight.aircraft,
        cabin="economy",
        seat=f"{12 + flight.number % 20}A",
    )


def build_flight_booking(confirmation_code: str, flights: Sequence[ScheduledFlight]) -> BookingDraft:
    airline = get_airline(flights[0].carrier.code)
    return BookingDraft(
        "email", [build_flight_draft(flight) for flight in flights], confirmation_code, airline.name
    )


def build_round_trip(
    confirmation_code: str, destination: str, start_date: date, night_count: int
) -> BookingDraft:
    outbound = find_legs(["BOS"], [destination], start_date)[0]
    inbound = find_legs([destination], ["BOS"], start_date + timedelta(days=night_count))[0]
    return build_flight_booking(confirmation_code, [*outbound, *inbound])


def build_hotel_booking(
    confirmation_code: str, name: str, city_code: str, address: str, check_in_date: date, night_count: int
) -> BookingDraft:
    city = get_location(city_code)
    location = build_segment_location(city, name=city.city, address=address)
    hotel = HotelDraft(
        name=name,
        start_at=datetime.combine(check_in_date, time(15)),
        end_at=datetime.combine(check_in_date + timedelta(days=night_count), time(11)),
        start_location=location,
        end_location=location,
        room="Double room",
        photo_url=build_hotel_photo_url("suite"),
        free_cancellation_until=datetime.combine(check_in_date - timedelta(days=1), time(18)),
    )
    return BookingDraft("email", [hotel], confirmation_code, name)


def find_flights_via_lisbon(origin: str, destination: str, departure_date: date) -> Sequence[ScheduledFlight]:
    routing = tuple(
        next(route for route in get_network().list_routes("LIS", code) if route.carrier.code == "TP")
        for code in (origin, destination)
    )
    legs = list_routing_legs(routing, origin, departure_date)
    return min(legs, key=lambda leg: leg[-1].arrival_at - leg[0].departure_at)


def list_rome_bookings(start_date: date) -> list[BookingDraft]:
    flights = [
        *find_flights_via_lisbon("BOS", "FCO", start_date),
        *find_flights_via_lisbon("FCO", "BOS", start_date + timedelta(days=7)),
    ]
    station = build_segment_location(get_location("ROM"), name="Termini station", address="Via Marsala 53")
    car = CarDraft(
        name="Strada Rent",
        vehicle="Compact, automatic",
        start_at=datetime.combine(start_date + timedelta(days=4), time(9)),
        end_at=datetime.combine(start_date + timedelta(days=6), time(18)),
        start_location=station,
        end_location=station,
    )
    return [
        build_flight_booking("K7QX2M", flights),
        build_hotel_booking(
            "48213907", "Casa Monti Suites", "ROM", "Via Urbana 41", start_date + timedelta(days=1), 5
        ),
        BookingDraft("manual", [car], "SR771204"),
    ]


def build_current_booking(now: datetime) -> BookingDraft:
    """Return a round trip whose flight home is in the air at `now` and lands as late as possible."""
    departed_flights = [
        (flight, route)
        for origin, routes in get_network().routes_by_airport["BOS"].items()
        for route in routes
        for day_offset in (-1, 0, 1)
        for flight in list_route_flights(route, origin, now.date() + timedelta(days=day_offset))
        if route.operating_route is None and flight.departure_at <= now - MIN_TIME_SINCE_DEPARTURE
    ]
    inbound, route = max(departed_flights, key=lambda candidate: candidate[0].arrival_at)
    outbound = list_route_flights(route, "BOS", now.date() - timedelta(days=7))[0]
    return build_flight_booking("H3NW8D", [outbound, inbound])


def list_sample_bookings(now: datetime) -> list[BookingDraft]:
    def get_date(day_offset: int) -> date:
        return now.date() + timedelta(days=day_offset)

    drafts = [
        build_round_trip("P4LM9C", "HND", get_date(-240), 12),
        build_round_trip("B8TR5E", "CDG", get_date(-130), 5),
        build_round_trip("W2JD6A", "LHR", get_date(-48), 6),
        build_current_booking(now),
        *list_rome_bookings(get_date(4)),
        build_round_trip("R5VB3Y", "BER", get_date(45), 4),
        build_hotel_booking("77120458", "Hotel Lindenhof", "BER", "Auguststraße 18", get_date(46), 3),
        build_round_trip("Z9GF4S", "SIN", get_date(SINGAPORE_DAY_OFFSET), SINGAPORE_NIGHT_COUNT),
    ]
    return [
        replace(draft, raw_ref=f"{RAW_REF_PREFIX}{draft.confirmation_code}:{draft.segments[-1].start_at}")
        for draft in drafts
    ]


def seed_sample_trips(context: Context, now: datetime) -> None:
    """Replace the sample bookings whose dates have moved since the last run. Other bookings stay."""
    drafts = {draft.raw_ref: draft for draft in list_sample_bookings(now)}
    with context.database.begin() as session:
        user_id = get_or_create_user(session, SAMPLE_EMAIL).id
    with change_trips(context, user_id) as session:
        is_sample = (Booking.user_id == user_id) & Booking.raw_ref.startswith(RAW_REF_PREFIX)
        outdated = delete(Booking).where(is_sample, Booking.raw_ref.not_in(drafts)).returning(Booking.trip_id)
        for trip_id in filter(None, set(session.scalars(outdated))):
            refresh_trip(session, trip_id)
        session.execute(delete(DeletedBooking).where(DeletedBooking.user_id == user_id))
        stored_refs = set(session.scalars(select(Booking.raw_ref).where(is_sample)))
        for raw_ref, draft in drafts.items():
            if raw_ref not in stored_refs:
                add_booking(session, user_id, draft)
