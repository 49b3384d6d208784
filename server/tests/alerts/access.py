from tests.alerts.factories import build_alert_request, create_alert


def build_request_factory(body=None):
    return lambda client, context, owner_headers: {"url": create_alert(client, owner_headers), "json": body}


OWNER_REQUESTS = {
    "GET /alerts/{alertId}": build_request_factory(),
    "PUT /alerts/{alertId}": build_request_factory(build_alert_request()),
    "PATCH /alerts/{alertId}": build_request_factory({"active": False}),
    "DELETE /alerts/{alertId}": build_request_factory(),
}

UNOWNED_TABLES = ["alert_searches"]
