from tests.trips.requests import build_flight_input

FLIGHT_BOOKING = {"kind": "flight", "segments": [build_flight_input()]}
LATER_BOOKING = {
    "kind": "flight",
    "segments": [build_flight_input(start="2027-06-09T18:05", end="2027-06-10T05:35")],
}


def declare_request(url_template, body=None):
    """`url_template` can name the fields of a new booking."""

    def build_request(client, context, owner_headers):
        booking = client.post("/bookings/manual", json=FLIGHT_BOOKING, headers=owner_headers).json()
        return {"url": url_template.format(**booking), "json": body}

    return build_request


def build_merge_request(client, context, owner_headers):
    later_booking = client.post("/bookings/manual", json=LATER_BOOKING, headers=owner_headers).json()
    build_request = declare_request("/trips/{tripId}/merge", {"otherTripId": later_booking["tripId"]})
    return build_request(client, context, owner_headers)


PUBLIC_ROUTES = ["GET /shared-trips/{token}"]

OWNER_REQUESTS = {
    "GET /trips/{tripId}": declare_request("/trips/{tripId}"),
    "PATCH /trips/{tripId}": declare_request("/trips/{tripId}", {"title": "Spring break"}),
    "DELETE /trips/{tripId}": declare_request("/trips/{tripId}"),
    "POST /trips/{tripId}/merge": build_merge_request,
    "POST /trips/{tripId}/share": declare_request("/trips/{tripId}/share"),
    "DELETE /trips/{tripId}/share": declare_request("/trips/{tripId}/share"),
    "PUT /bookings/{bookingId}": declare_request("/bookings/{id}", FLIGHT_BOOKING),
    "POST /bookings/{bookingId}/move": declare_request("/bookings/{id}/move", {"tripId": None}),
    "DELETE /bookings/{bookingId}": declare_request("/bookings/{id}"),
}

# Only an edit reads the segment ids of a request.
UNOWNED_ID_ROUTES = ["POST /bookings/manual"]
