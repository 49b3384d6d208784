from tests.flight_status.factories import add_flight, track_flight


def build_untrack_request(client, context, owner_headers):
    tracked = track_flight(client, owner_headers, add_flight(client)["flightKey"]).json()
    return {"url": f"/tracked-flights/{tracked['id']}"}


PUBLIC_ROUTES = ["GET /airlines", "GET /flight-statuses", "GET /flight-statuses/search"]

OWNER_REQUESTS = {"DELETE /tracked-flights/{trackedFlightId}": build_untrack_request}

UNOWNED_TABLES = ["flights"]
