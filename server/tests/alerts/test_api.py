from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from farewing.alerts.models import AlertSearch
from tests.alerts.factories import build_alert_request, check_all_alerts, create_alert, post_alert
from tests.fares.factories import MONTH
from tests.search.factories import DEPARTURE_DATE
from tests.search.hotel_factories import ROME_CODE
from tests.sign_in import sign_in

LIMIT_MESSAGE = "You've reached the limit of 20 active alerts. Pause or delete one first."
END_TIME = datetime.combine(DEPARTURE_DATE + timedelta(days=1), time.min, ZoneInfo("America/New_York"))
LATER_DATE = str(DEPARTURE_DATE + timedelta(days=40))


def create_alerts(client, headers, count, **overrides):
    return [create_alert(client, headers, **overrides) for _ in range(count)]


def set_active(client, headers, url, is_active):
    return client.patch(url, json={"active": is_active}, headers=headers)


def list_statuses(client, headers):
    return [alert["status"] for alert in client.get("/alerts", headers=headers).json()]


def test_omitted_fields_have_defaults(client, headers):
    alert = post_alert(client, headers, scope="route", origin=" bos ").json()

    expected = {"origin": "BOS", "passengers": 1, "cabin": "economy", "currency": "USD", "active": True}
    assert {field: alert[field] for field in expected} == expected


@pytest.mark.parametrize(
    ("overrides", "scope", "destination"),
    [
        ({"scope": "region", "destination": "North America"}, "region", "NORTH_AMERICA"),
        ({"destination": "top-cities"}, "city", "TOP_CITIES"),
        ({"kind": "hotel", "destination": ROME_CODE}, "city", ROME_CODE),
    ],
)
def test_scope_follows_from_kind_and_destination(client, headers, overrides, scope, destination):
    alert = post_alert(client, headers, **overrides).json()

    assert (alert["scope"], alert["destination"]) == (scope, destination)


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"origin": None}, "origin"),
        ({"destination": "BOS"}, "destination"),
        ({"destination": "R\x00M"}, "destination"),
        ({"scope": "region", "destination": "Atlantis"}, "destination"),
        ({"startDate": None}, "startDate"),
        ({"startDate": "2020-01-01"}, "startDate"),
        ({"startDate": "9999-12-31"}, "startDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"flexibleMonth": MONTH}, "flexibleMonth"),
        ({"startDate": None, "flexibleMonth": "2020-01"}, "flexibleMonth"),
        ({"destination": "EUROPE", "endDate": "2020-01-01"}, "endDate"),
        ({"destination": "EUROPE", "children": 1}, "passengers"),
        ({"kind": "hotel", "destination": "EUROPE"}, "destination"),
        ({"kind": "hotel", "endDate": LATER_DATE}, "endDate"),
        ({"targetPrice": 0}, "targetPrice"),
    ],
)
def test_invalid_request_names_its_field(client, headers, overrides, field):
    response = post_alert(client, headers, **overrides)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_alert_is_refused_without_a_provider(create_client):
    client = create_client(offer_providers=[])

    assert post_alert(client, sign_in(client)).json()["code"] == "not_configured"


def test_21st_active_alert_is_refused(client, headers):
    create_alerts(client, headers, 20)

    response = post_alert(client, headers)

    assert (response.status_code, response.json()["message"]) == (409, LIMIT_MESSAGE)


def test_paused_alert_can_be_created_at_the_limit(client, headers):
    create_alerts(client, headers, 20)

    assert post_alert(client, headers, active=False).json()["status"] == "paused"


def test_resuming_past_the_limit_is_refused(client, headers):
    paused_url = create_alert(client, headers)
    set_active(client, headers, paused_url, False)
    create_alerts(client, headers, 20)

    response = set_active(client, headers, paused_url, True)

    assert (response.status_code, response.json()["message"]) == (409, LIMIT_MESSAGE)
    assert Counter(list_statuses(client, headers)) == {"active": 20, "paused": 1}


def test_40_concurrent_creations_leave_exactly_20_alerts(client, headers):
    with ThreadPoolExecutor(40) as executor:
        responses = list(executor.map(lambda _: post_alert(client, headers), range(40)))

    assert Counter(response.status_code for response in responses) == {200: 20, 409: 20}
    assert list_statuses(client, headers) == ["active"] * 20


@pytest.mark.parametrize(("offset_minutes", "status"), [(-5, "active"), (0, "ended")])
def test_alert_ends_at_midnight_at_its_origin(client, headers, clock, offset_minutes, status):
    create_alert(client, headers)
    clock.move_to((END_TIME + timedelta(minutes=offset_minutes)).timestamp())

    assert list_statuses(client, sign_in(client)) == [status]


def test_ended_alert_cannot_be_resumed(client, headers, clock):
    url = create_alert(client, headers)
    clock.move_to(END_TIME.timestamp())

    assert set_active(client, sign_in(client), url, True).json()["code"] == "alert_ended"


@pytest.mark.parametrize(("active_count", "status_code"), [(19, 200), (20, 409)])
def test_new_dates_reactivate_an_ended_alert_within_the_limit(client, clock, active_count, status_code):
    url = create_alert(client, sign_in(client))
    clock.move_to(END_TIME.timestamp())
    headers = sign_in(client)
    create_alerts(client, headers, active_count, startDate=LATER_DATE)

    response = client.put(url, json=build_alert_request(startDate=LATER_DATE), headers=headers)

    assert (response.status_code, list_statuses(client, headers).count("active")) == (status_code, 20)


def test_deleted_alert_leaves_the_list(client, headers):
    client.delete(create_alert(client, headers), headers=headers)

    assert list_statuses(client, headers) == []


def test_alert_and_its_search_are_deleted_30_days_after_it_ends(client, headers, clock, worker):
    create_alert(client, headers)
    clock.move_to((END_TIME + timedelta(days=31)).timestamp())
    check_all_alerts(worker)
    worker.run_task("alerts.delete_expired")

    assert list_statuses(client, sign_in(client)) == []
    with worker.context.database() as session:
        assert session.scalars(select(AlertSearch)).all() == []
