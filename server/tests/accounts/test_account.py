import pytest

from tests.accounts.factories import post_traveller
from tests.auth.sign_ins import build_headers, post_apple_sign_in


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


def test_export_has_the_decrypted_passport_number(client, headers):
    post_traveller(client, headers, passportNo="A12344417")

    data = client.get("/account/export", headers=headers).json()["data"]

    assert data["travellers"][0]["passportNo"] == "A12344417"


def test_export_omits_credentials(client, adapters):
    headers = build_headers(post_apple_sign_in(client, adapters))

    data = client.get("/account/export", headers=headers).json()["data"]

    assert list(data["appleGrants"][0]) == ["userId", "clientId"]
    assert list(data["userSessions"][0]) == ["userId", "expiresAt"]
