"""A request that succeeds for each route that takes input, in the form of `OWNER_REQUESTS`.

Generated requests rarely name an existing airport, offer or row, so alone they stop at 404 or 422.
"""

from datetime import UTC, datetime

from tests.accounts.declarations import collect_dict
from tests.accounts.factories import build_traveller
from tests.bookings.factories import get_future_date
from tests.flight_status.factories import add_flight
from tests.polls.factories import post_poll
from tests.search.car_factories import build_car_request
from tests.search.factories import build_search_request, run_search, start_search
from tests.search.hotel_factories import build_hotel_request
from tests.trips.access import FLIGHT_BOOKING

DATE = get_future_date(60)
ROUTE = {"origin": "BOS", "destination": "FCO"}
MONTH = {"month": DATE[:7], "nights": 7, "currency": "EUR"}
HOTEL = {
    "name": "Casa Alfama",
    "location": "LIS",
    "checkInLocal": f"{DATE}T15:00",
    "checkOutLocal": f"{get_future_date(63)}T11:00",
}
CONNECTION = ROUTE | {
    "arrivalAirport": "LHR",
    "departureAirport": "LHR",
    "arrivalAt": datetime.now(UTC).isoformat(),
}


def declare_request(route, **arguments):
    return route, lambda client, context, headers: {"url": route.split()[1], **arguments}


def get_offer_id(client):
    return run_search(client)["offers"][0]["id"]


def build_offer_page_request(client, context, headers):
    run_search(client)
    return {"url": "/offers", "params": {"queryId": start_search(client), "cursor": 0}}


def build_offer_request(client, context, headers):
    return {"url": f"/offers/{get_offer_id(client)}"}


def build_poll_request(client, context, headers):
    return {"url": "/polls", "json": {"title": "Rome", "offerIds": [get_offer_id(client)]}}


def build_vote_request(client, context, headers):
    poll = post_poll(client, headers, [get_offer_id(client)]).json()
    return {"url": f"/polls/{poll['token']}/vote", "json": {"optionId": poll["options"][0]["id"]}}


def build_shared_trip_request(client, context, headers):
    booking = client.post("/bookings/manual", json=FLIGHT_BOOKING, headers=headers).json()
    trip = client.post(f"/trips/{booking['tripId']}/share", headers=headers).json()
    return {"url": f"/shared-trips/{trip['shareToken']}"}


def build_status_request(client, context, headers):
    return {"url": "/flight-statuses", "params": {"flightKeys": add_flight(client)["flightKey"]}}


def build_tracking_request(client, context, headers):
    return {"url": "/tracked-flights", "json": {"flightKey": add_flight(client)["flightKey"], "label": "Mum"}}


VALID_REQUESTS = [
    *collect_dict("OWNER_REQUESTS").items(),
    ("GET /offers", build_offer_page_request),
    ("GET /offers/{offer_id}", build_offer_request),
    ("POST /polls", build_poll_request),
    ("PUT /polls/{token}/vote", build_vote_request),
    ("GET /shared-trips/{token}", build_shared_trip_request),
    ("GET /flight-statuses", build_status_request),
    ("POST /tracked-flights", build_tracking_request),
    declare_request("POST /auth/email/code", json={"email": "new@example.com"}),
    declare_request("PATCH /account", json={"displayName": "Maya", "currency": "EUR"}),
    declare_request("POST /travellers", json=build_traveller()),
    declare_request("GET /locations", params={"query": "rome", "kind": "hotel"}),
    declare_request("POST /searches", json=build_search_request()),
    declare_request("POST /searches", json=build_hotel_request()),
    declare_request("POST /searches", json=build_car_request()),
    declare_request("POST /alerts", json=build_search_request()),
    declare_request("POST /alerts", json=build_hotel_request()),
    declare_request("POST /alerts", json={"kind": "flight", **ROUTE, "flexibleMonth": DATE[:7], "nights": 7}),
    declare_request("GET /fares/calendar", params=ROUTE | MONTH),
    declare_request("GET /fares/destinations", params={"origin": "BOS", "maxBudget": "900", **MONTH}),
    declare_request("GET /fares/meet-up", params={"origins": ["BOS", "LHR"], **MONTH}),
    declare_request("GET /forecast", params={**ROUTE, "startDate": DATE}),
    declare_request("GET /airports/{iata}", url="/airports/BOS"),
    declare_request("GET /airports/{iata}/map", url="/airports/BOS/map"),
    declare_request("GET /airports/{iata}/security-waits", url="/airports/BOS/security-waits"),
    declare_request("POST /bookings/manual", json=FLIGHT_BOOKING),
    declare_request("POST /bookings/manual", json={"kind": "hotel", "segments": [HOTEL], "notes": "Late"}),
    declare_request("GET /connections/estimate", params=CONNECTION),
    declare_request(
        "GET /flight-statuses/search", params={"date": get_future_date(1), "airline": "AZ", **ROUTE}
    ),
    declare_request("PUT /push-token", json={"platform": "ios", "token": "a" * 64}),
]
