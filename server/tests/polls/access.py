from tests.polls.factories import post_poll
from tests.search.factories import run_search


def declare_request(url_template):
    def build_request(client, context, owner_headers):
        offer_ids = [run_search(client)["offers"][0]["id"]]
        poll = post_poll(client, owner_headers, offer_ids).json()
        return {"url": url_template.format(**poll), "json": {"offerIds": offer_ids}}

    return build_request


PUBLIC_ROUTES = ["GET /polls/{token}"]

OWNER_REQUESTS = {
    "DELETE /polls/{token}": declare_request("/polls/{token}"),
    "POST /polls/{token}/close": declare_request("/polls/{token}/close"),
    "POST /polls/{token}/options": declare_request("/polls/{token}/options"),
}

# The token grants these to every signed-in user.
UNOWNED_ID_ROUTES = [
    "PUT /polls/{token}/vote",
    "DELETE /polls/{token}/vote",
    "POST /polls/{token}/options/{optionId}/quote",
]
