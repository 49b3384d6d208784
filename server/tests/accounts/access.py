from tests.accounts.factories import build_traveller, post_traveller


def build_traveller_request(client, context, owner_headers):
    traveller_id = post_traveller(client, owner_headers).json()["id"]
    return {"url": f"/travellers/{traveller_id}", "json": build_traveller()}


PUBLIC_ROUTES = ["GET /countries"]

OWNER_REQUESTS = {
    "GET /travellers/{travellerId}": build_traveller_request,
    "PUT /travellers/{travellerId}": build_traveller_request,
    "DELETE /travellers/{travellerId}": build_traveller_request,
}

UNOWNED_TABLES = ["cleanup_jobs"]
