"""Requests that succeed, in the form of `OWNER_REQUESTS`.

Generated requests rarely name an existing airport, offer or row, so alone they stop at 404 or 422.
The benchmark suite `routes` times the same requests.
"""

import io
import json
import time
import uuid
from contextlib import closing
from datetime import UTC, datetime
from pathlib import PurePosixPath
from urllib.parse import parse_qsl, urlsplit

from PIL import Image
from sqlalchemy import delete

from dev.bookings.provider import NOTICE_KEY
from dev.mail.google import FakeGoogle
from dev.settings import OPERATOR_KEY
from farewing.airports.models import ImportedAirport
from farewing.airports.service import get_guide
from farewing.bookings.processing import PROCESS_TASK_NAME
from farewing.context import create_context
from farewing.worker import TaskRunner
from tests.accounts.declarations import collect_dict
from tests.accounts.factories import build_traveller
from tests.airports.factories import store_terminal_with_cafe
from tests.auth.sign_ins import issue_apple_credential, post_apple_sign_in, receive_code
from tests.bookings.factories import Customer, build_card_entry, get_future_date
from tests.fake_worker import TASKS_BY_NAME
from tests.flight_status.factories import add_flight
from tests.mailbox import read_latest_code
from tests.polls.factories import post_poll
from tests.search.car_factories import build_car_request
from tests.search.factories import build_search_request, run_search, start_search
from tests.search.hotel_factories import build_hotel_request
from tests.trips.access import FLIGHT_BOOKING

DATE = get_future_date(60)
OPERATOR_HEADERS = {"X-Operator-Key": OPERATOR_KEY}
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


def build_option_quote_request(client, context, headers):
    poll = post_poll(client, headers, [Customer(client, headers).find_offer()["id"]]).json()
    return {"url": f"/polls/{poll['token']}/options/{poll['options'][0]['id']}/quote"}


def build_shared_trip_request(client, context, headers):
    booking = client.post("/bookings/manual", json=FLIGHT_BOOKING, headers=headers).json()
    trip = client.post(f"/trips/{booking['tripId']}/share", headers=headers).json()
    return {"url": f"/shared-trips/{trip['shareToken']}"}


def build_status_request(client, context, headers):
    return {"url": "/flight-statuses", "params": {"flightKeys": add_flight(client)["flightKey"]}}


def build_tracking_request(client, context, headers):
    return {"url": "/tracked-flights", "json": {"flightKey": add_flight(client)["flightKey"], "label": "Mum"}}


def build_apple_sign_in_request(client, context, headers):
    return {"url": "/auth/apple", "json": issue_apple_credential(context.adapters)}


def build_apple_notification_request(client, context, headers):
    post_apple_sign_in(client, context.adapters, sub="001.maya")
    event = {"type": "consent-revoked", "sub": "001.maya", "event_time": time.time_ns() // 10**6 + 1}
    payload = context.adapters.apple_id_provider.sign_token({"events": json.dumps(event)})
    return {"url": "/auth/apple/notifications", "json": {"payload": payload}}


def build_email_sign_in_request(client, context, headers):
    email = f"{uuid.uuid4().hex}@example.com"
    return {"url": "/auth/email", "json": {"email": email, "code": receive_code(client, email)}}


def build_sender_verification_request(client, context, headers):
    email = f"{uuid.uuid4().hex}@example.com"
    client.post("/sender-addresses/code", json={"email": email}, headers=headers)
    return {"url": "/sender-addresses", "json": {"email": email, "code": read_latest_code(client, email)}}


def build_gmail_connection_request(client, context, headers):
    consent_url = client.post("/gmail/authorizations", headers=headers).json()["url"]
    parameters = dict(parse_qsl(urlsplit(consent_url).query))
    code = FakeGoogle(context.settings).issue_code("maya@gmail.com", parameters)
    return {"url": "/gmail/connection", "json": {"code": code, "state": parameters["state"]}}


def build_card_request(client, context, headers):
    card_session = client.post("/cards/sessions", headers=headers).json()
    client.post(card_session["url"], json=build_card_entry(expMonth=12))
    return {"url": "/cards", "json": {"sessionId": card_session["id"]}}


def build_cancellation_request(client, context, headers):
    booking = Customer(client, headers).submit_booking()
    with closing(TaskRunner(create_context(context.settings, context.adapters))) as runner:
        runner.run_task(TASKS_BY_NAME[PROCESS_TASK_NAME], booking["id"])
    return {
        "url": "/providers/aerobook/cancellations",
        "json": {"bookingId": booking["id"], "refundAmount": "20"},
        "headers": {"Authorization": f"Bearer {NOTICE_KEY}"},
    }


def create_venue(context):
    """Return the id of a venue that has no photos."""
    with context.database.begin() as session:
        session.execute(delete(ImportedAirport).filter_by(iata="OSL"))
    store_terminal_with_cafe(context)
    return get_guide(context, "OSL").venues[0].id


def upload_photo(client, venue_id):
    """Return the path of the new photo."""
    photo = io.BytesIO()
    Image.new("RGB", (1200, 800)).save(photo, "JPEG")
    files = {"file": ("photo.jpg", photo.getvalue(), "image/jpeg")}
    venue = client.post(f"/venues/{venue_id}/photos", files=files, headers=OPERATOR_HEADERS).json()
    return PurePosixPath(urlsplit(venue["photoUrls"][0]).path)


def build_photo_request(client, context, headers):
    return {"url": str(upload_photo(client, create_venue(context)))}


def build_photo_deletion_request(client, context, headers):
    venue_id = create_venue(context)
    photo_id = upload_photo(client, venue_id).stem
    return {"url": f"/venues/{venue_id}/photos/{photo_id}", "headers": OPERATOR_HEADERS}


ROUTES_WITHOUT_INPUT = [
    "GET /health",
    "GET /countries",
    "GET /currencies",
    "GET /airlines",
    "GET /providers/price-accuracy",
    "GET /account",
    "GET /account/export",
    "POST /account/export/link",
    "DELETE /account",
    "DELETE /auth/session",
    "GET /travellers",
    "GET /cards",
    "POST /cards/sessions",
    "GET /bookings/pending",
    "GET /alerts",
    "GET /polls",
    "GET /trips",
    "GET /trip-checks",
    "GET /connections",
    "GET /tracked-flights",
    "GET /notifications",
    "POST /notifications/read",
    "GET /notification-settings",
    "GET /mail-import",
    "GET /inbound-mails",
    "POST /forwarding-address",
    "DELETE /forwarding-address/confirmation",
    "POST /gmail/authorizations",
    "POST /gmail/connection/sync",
    "DELETE /gmail/connection",
]

VALID_REQUESTS = [
    *map(declare_request, ROUTES_WITHOUT_INPUT),
    *collect_dict("OWNER_REQUESTS").items(),
    ("GET /offers", build_offer_page_request),
    ("GET /offers/{offer_id}", build_offer_request),
    ("POST /polls", build_poll_request),
    ("PUT /polls/{token}/vote", build_vote_request),
    ("GET /shared-trips/{token}", build_shared_trip_request),
    ("GET /flight-statuses", build_status_request),
    ("POST /tracked-flights", build_tracking_request),
    ("POST /polls/{token}/options/{optionId}/quote", build_option_quote_request),
    ("POST /auth/apple", build_apple_sign_in_request),
    ("POST /auth/apple/notifications", build_apple_notification_request),
    ("POST /auth/email", build_email_sign_in_request),
    ("POST /sender-addresses", build_sender_verification_request),
    ("PUT /gmail/connection", build_gmail_connection_request),
    ("POST /cards", build_card_request),
    ("POST /providers/{providerCode}/cancellations", build_cancellation_request),
    ("GET /photos/{name}", build_photo_request),
    ("DELETE /venues/{venueId}/photos/{photoId}", build_photo_deletion_request),
    declare_request("POST /sender-addresses/code", json={"email": "desk@example.org"}),
    declare_request(
        "PUT /notification-settings/{category}", url="/notification-settings/polls", json={"isEnabled": False}
    ),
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
