from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from tests.accounts.factories import build_traveller, post_traveller
from tests.sign_in import sign_in


def test_list_shows_only_the_end_of_the_passport_number(client, headers):
    post_traveller(client, headers, passportNo="A12344417")

    response = client.get("/travellers", headers=headers)

    assert response.json()[0]["passportLast4"] == "4417"
    assert "A1234" not in response.text


def test_passport_number_is_encrypted_at_rest(client, context, headers):
    post_traveller(client, headers, passportNo="A12344417")

    with context.database() as session:
        assert "A12344417" not in session.scalars(text("SELECT travellers::text FROM travellers")).one()


@pytest.mark.parametrize("passport_no", ["A12344417", " a12 344-417 ", "Ａ１２３４４４１７"])
def test_detail_has_the_normalized_passport_number(client, headers, passport_no):
    traveller_id = post_traveller(client, headers, passportNo=passport_no).json()["id"]

    assert client.get(f"/travellers/{traveller_id}", headers=headers).json()["passportNo"] == "A12344417"


def test_detail_is_not_cacheable(client, headers):
    traveller_id = post_traveller(client, headers).json()["id"]

    assert client.get(f"/travellers/{traveller_id}", headers=headers).headers["Cache-Control"] == "no-store"


def test_update_can_remove_the_passport(client, headers):
    traveller_id = post_traveller(client, headers).json()["id"]
    details = build_traveller(passportNo="", passportExpiry=None)

    client.put(f"/travellers/{traveller_id}", json=details, headers=headers)

    assert client.get(f"/travellers/{traveller_id}", headers=headers).json()["passportNo"] is None


def test_deleted_traveller_is_not_listed(client, headers):
    traveller_id = post_traveller(client, headers).json()["id"]

    client.delete(f"/travellers/{traveller_id}", headers=headers)

    assert client.get("/travellers", headers=headers).json() == []


def test_list_omits_the_travellers_of_other_users(client, headers):
    post_traveller(client, sign_in(client, "other@example.com"))

    assert client.get("/travellers", headers=headers).json() == []


@pytest.mark.parametrize("name", ["O’Brien-Díaz", "van der Berg", "李", "Nguyễn"])
def test_name_is_stored_as_typed(client, headers, name):
    assert post_traveller(client, headers, lastName=name).json()["lastName"] == name


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("firstName", "  "),
        ("firstName", "Ma\x00ya"),
        ("lastName", "x" * 61),
        ("lastName", "0kafor"),
        ("birthDate", "9999-01-01"),
        ("birthDate", "0191-04-18"),
        ("nationality", "EU"),
        ("passportNo", "123"),
        ("passportNo", None),
        ("passportExpiry", None),
        ("passportExpiry", "9999-12-31"),
        ("passportExpiry", "1931-05-20"),
    ],
)
def test_invalid_value_is_reported_on_its_field(client, headers, field, value):
    response = post_traveller(client, headers, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_concurrent_identical_requests_save_one_traveller(client, headers):
    with ThreadPoolExecutor(3) as executor:
        responses = executor.map(lambda _: post_traveller(client, headers), range(3))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_21st_traveller_is_refused(client, headers):
    for day in range(1, 21):
        post_traveller(client, headers, birthDate=f"1990-01-{day:02}").raise_for_status()

    assert post_traveller(client, headers).json()["code"] == "traveller_limit"


def test_countries_are_those_of_iso_3166_and_kosovo(client):
    assert len(client.get("/countries").json()) == 250
