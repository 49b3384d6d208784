import subprocess
import sys
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.fare_history import insert_past_fares, seed_training_fares
from farewing.app import create_app
from farewing.currency.models import ExchangeRate
from farewing.fares.history import FareKey, FareQuote, load_neighbor_observations, record_fares
from farewing.forecast.fare_table import FareDates, build_fare_table
from farewing.forecast.models import ForecastPolicy
from farewing.forecast.policy import compute_recommendations
from farewing.forecast.service import load_policy

NOW = datetime(2027, 3, 1, 12, tzinfo=UTC)
TODAY = NOW.date()
KEY = FareKey("MAD", "BER", date(2027, 5, 10), date(2027, 5, 17), "economy")
PARAMETERS = {"origin": "MAD", "destination": "BER", "startDate": "2027-05-10", "endDate": "2027-05-17"}


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
def request_forecast(settings, adapters):
    """Calls the production app, because the development app would backfill the history."""
    with TestClient(create_app(settings, adapters)) as client:
        yield lambda **overrides: client.get("/forecast", params=PARAMETERS | overrides)


def record_history(context, prices, last_date=TODAY):
    quotes = [
        FareQuote(
            KEY, Decimal(price), "USD", datetime.combine(last_date - timedelta(days=age_days), time(), UTC)
        )
        for age_days, price in enumerate(reversed(prices))
    ]
    with context.database.begin() as session:
        record_fares(session, quotes, {})


def load_fit_time(context):
    with context.database() as session:
        return session.scalars(select(ForecastPolicy.fitted_at)).one()


def test_29_days_of_history_give_no_advice(context, request_forecast):
    record_history(context, [100] * 29)

    forecast = request_forecast().json()

    assert (forecast["advice"], forecast["confidence"], len(forecast["history"])) == (None, None, 29)


def test_default_rule_advises_without_a_track_record_until_a_policy_is_fitted(worker, request_forecast):
    record_history(worker.context, [100] * 29 + [120])
    worker.run_task("forecast.refit_policy")

    forecast = request_forecast().json()

    assert (forecast["advice"], forecast["confidence"], forecast["trackRecord"]) == ("wait", 0.5, None)


@pytest.mark.parametrize(("age_days", "expected_advice"), [(3, "buy"), (4, None)])
def test_advice_needs_a_recent_fare(context, request_forecast, age_days, expected_advice):
    record_history(context, [100] * 40, last_date=TODAY - timedelta(days=age_days))

    assert request_forecast().json()["advice"] == expected_advice


def test_history_is_the_last_90_days(context, request_forecast):
    record_history(context, [100] * 120)

    history = request_forecast().json()["history"]

    assert (len(history), history[0]["date"], history[-1]["date"]) == (90, "2026-12-02", "2027-03-01")


def test_history_excludes_other_cabins(context, request_forecast):
    record_history(context, [100])

    assert request_forecast(cabin="business").json()["history"] == []


def test_history_is_converted_to_the_requested_currency(context, request_forecast):
    record_history(context, [100])
    with context.database.begin() as session:
        session.add(ExchangeRate(currency="JPY", usd_value=Decimal("0.007"), rate_date=TODAY))

    assert request_forecast(currency="jpy").json()["history"] == [{"date": "2027-03-01", "minPrice": "14286"}]


def test_currency_without_a_rate_is_an_error(request_forecast):
    assert request_forecast(currency="DEM").status_code == 503


@pytest.mark.parametrize(
    ("field", "value"),
    [("origin", "M\0D"), ("startDate", "0001-01-01"), ("endDate", "9999-12-31"), ("cabin", "deck")],
)
def test_invalid_parameter_is_named(request_forecast, field, value):
    response = request_forecast(**{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


def test_fit_publishes_the_track_record_of_the_recorded_fares(worker, request_forecast):
    seed_training_fares(worker.context)

    worker.run_queued_tasks()

    # 3 routes, 28 departures, and 90 advised days of each.
    assert request_forecast().json()["trackRecord"]["forecastCount"] == 7560


def test_served_advice_equals_the_backtests_on_the_whole_market(worker, request_forecast):
    seed_training_fares(worker.context)
    worker.run_queued_tasks()
    with worker.context.database.begin() as session:
        for offset in range(-30, 31):
            insert_past_fares(
                session, KEY.move_departure(KEY.departure_date + timedelta(days=offset)), 40, TODAY
            )
        fares = load_neighbor_observations(session, KEY, 30, date.min, TODAY)
        policy = load_policy(session)
    table = build_fare_table(
        "MAD-BER",
        {FareDates(fare.key.departure_date, fare.observed_date): float(fare.price_usd) for fare in fares},
    )
    [expected] = compute_recommendations(
        policy, table, table.find_rows(FareDates(KEY.departure_date, date(2027, 2, 28)))
    )

    forecast = request_forecast().json()

    assert (forecast["advice"], forecast["confidence"]) == (expected.advice, expected.confidence)


def test_policy_of_another_format_version_is_ignored(context, request_forecast):
    record_history(context, [100] * 30)
    with context.database.begin() as session:
        session.add(ForecastPolicy(format_version=0, parameters={"weights": [1]}, fitted_at=NOW))

    assert request_forecast().json()["confidence"] == 0.75


def test_stored_policy_of_format_version_1_is_read(context, request_forecast):
    record_history(context, [100] * 29 + [120])
    parameters = {
        "gain_weights": [0.1] * 55,
        "wait_confidence_weights": [index / 100 for index in range(55)],
        "buy_confidence_weights": [0] * 55,
        "track_record": {"forecastCount": 9, "waitCount": 4, "waitLossCount": 1, "averageWaitSaving": 0.1},
    }
    with context.database.begin() as session:
        session.add(ForecastPolicy(format_version=1, parameters=parameters, fitted_at=NOW))

    assert request_forecast().json()["confidence"] == 0.649


@pytest.mark.parametrize(("elapsed_hours", "is_refitted"), [(23, False), (25, True)])
def test_policy_is_refitted_once_a_day(worker, clock, elapsed_hours, is_refitted):
    worker.run_task("forecast.refit_policy")
    first_fit_time = load_fit_time(worker.context)
    clock.shift(timedelta(hours=elapsed_hours))

    worker.run_task("forecast.refit_policy")

    assert (load_fit_time(worker.context) > first_fit_time) == is_refitted


def test_development_app_backfills_any_requested_trip(client):
    forecast = client.get("/forecast", params=PARAMETERS).json()

    assert len(forecast["history"]) == 89
    assert forecast["advice"] is not None


def test_backfilled_fare_equals_that_days_search_result(client, clock):
    search = client.post("/searches", json={"kind": "flight", **PARAMETERS}).json()
    page, prices = {"cursor": 0, "isComplete": False}, []
    while not page["isComplete"]:
        page = client.get("/offers", params={"queryId": search["id"], "cursor": page["cursor"]}).json()
        prices += [float(offer["price"]) for offer in page["offers"]]
    clock.shift(timedelta(days=1))

    latest_price = client.get("/forecast", params=PARAMETERS).json()["history"][-1]["minPrice"]

    assert float(latest_price) == pytest.approx(min(prices), abs=0.02)


def test_api_does_not_import_scikit_learn():
    code = "import sys, farewing.app; sys.exit('sklearn' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", code]).returncode == 0
