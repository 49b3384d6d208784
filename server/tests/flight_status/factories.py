from datetime import UTC, datetime, timedelta

from farewing.locations.service import get_location
from farewing.providers.flight_status import GateTimes, ProviderFlightStatus
from farewing.trips.booking_import import add_booking
from farewing.trips.changes import change_trips
from farewing.trips.drafts import BookingDraft, FlightDraft, build_segment_location
from tests.sockets import get_user_id

DEPARTURE_AT = datetime.fromisoformat("2027-03-09T18:05-05:00")
ARRIVAL_AT = datetime.fromisoformat("2027-03-10T05:35+00:00")


def build_status(delay_minutes=0, shift_minutes=0, **overrides):
    delay, shift = timedelta(minutes=delay_minutes), timedelta(minutes=shift_minutes)
    fields = {
        "carrier": "TP",
        "number": 218,
        "departure_date": DEPARTURE_AT.date(),
        "origin": "BOS",
        "destination": "LIS",
        "state": "scheduled",
        "departure": GateTimes(scheduled_at=DEPARTURE_AT + shift, estimated_at=DEPARTURE_AT + shift + delay),
        "arrival": GateTimes(scheduled_at=ARRIVAL_AT + shift, estimated_at=ARRIVAL_AT + shift + delay),
        "updated_at": DEPARTURE_AT - timedelta(hours=3),
    }
    return ProviderFlightStatus(**fields | overrides)


def add_flight(client, departs_in=timedelta(hours=3), **overrides):
    """Add a flight to the fake feed and return its status."""
    departure_at = (datetime.now(UTC) + departs_in).replace(second=0, microsecond=0)
    plan = {
        "carrier": "TP",
        "number": 218,
        "origin": "BOS",
        "destination": "LIS",
        "departureAt": departure_at.isoformat(),
        "arrivalAt": (departure_at + timedelta(hours=6, minutes=30)).isoformat(),
        "depGate": "C12",
    }
    return client.post("/dev/flights", json=plan | overrides).raise_for_status().json()


def inject_change(client, flight_key, **change):
    return (
        client.post("/dev/flights/changes", json={"flightKey": flight_key, **change})
        .raise_for_status()
        .json()
    )


def track_flight(client, headers, flight_key, label=""):
    return client.post("/tracked-flights", json={"flightKey": flight_key, "label": label}, headers=headers)


def read_status(client, flight_key):
    return (
        client.get("/flight-statuses", params={"flightKeys": flight_key}).json()["statuses"].get(flight_key)
    )


def book_flight(context, headers, carrier="TP", number=218, is_cancelled=False):
    flight = FlightDraft(
        carrier=carrier,
        number=number,
        start_at=DEPARTURE_AT,
        end_at=ARRIVAL_AT,
        start_location=build_segment_location(get_location("BOS")),
        end_location=build_segment_location(get_location("LIS")),
    )
    user_id = get_user_id(context, headers)
    with change_trips(context, user_id) as session:
        add_booking(session, user_id, BookingDraft("email", [flight], "K7QX2M", is_cancelled=is_cancelled))
