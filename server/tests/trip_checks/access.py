from tests.trips.access import declare_request

OWNER_REQUESTS = {
    "POST /trips/{tripId}/dismissed-checks": declare_request(
        "/trips/{tripId}/dismissed-checks", {"key": "overlap"}
    ),
}
