import pytest


def test_update_changes_only_the_given_fields(client, headers):
    client.patch("/account", json={"displayName": "  Maya   Okafor ", "currency": "eur"}, headers=headers)
    client.patch("/account", json={"timeZone": "Asia/Calcutta"}, headers=headers)

    account = client.get("/account", headers=headers).json()

    assert (account["displayName"], account["currency"]) == ("Maya Okafor", "EUR")
    assert account["timeZone"] == "Asia/Calcutta"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("displayName", "Ma\x00ya"),
        ("displayName", "x" * 81),
        ("currency", "ABC"),
        ("timeZone", "Europe/Atlantis"),
    ],
)
def test_invalid_value_is_reported_on_its_field(client, headers, field, value):
    response = client.patch("/account", json={field: value}, headers=headers)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])
