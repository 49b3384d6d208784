from tests.search.factories import build_search_request


def build_alert_request(**overrides):
    return build_search_request(scope="route") | overrides


def post_alert(client, headers, **overrides):
    return client.post("/alerts", json=build_alert_request(**overrides), headers=headers)


def create_alert(client, headers, **overrides):
    """Return the URL of the new alert."""
    response = post_alert(client, headers, **overrides)
    assert response.status_code == 200, response.text
    return f"/alerts/{response.json()['id']}"
