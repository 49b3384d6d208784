from datetime import timedelta

import numpy as np
import pytest

from farewing.forecast.fare_table import build_fare_table
from farewing.forecast.policy import compute_recommendations
from farewing.forecast.samples import build_samples, measure_track_record
from farewing.forecast.training import fit_policy
from tests.forecast.factories import (
    DEPARTURE_DATE,
    build_market_prices,
    build_markets,
    build_table,
    get_dipping_price,
)


@pytest.fixture(scope="module")
def policy():
    return fit_policy(build_markets(get_dipping_price, get_dipping_price))


def list_recommendations(policy, table):
    return compute_recommendations(policy, table, np.arange(len(table.keys)))


def collect_advice(policy, table, lead_days):
    rows = np.flatnonzero(table.lead_days == lead_days)
    return {recommendation.advice for recommendation in compute_recommendations(policy, table, rows)}


def test_advice_starts_on_the_thirtieth_day_of_history():
    assert len(list_recommendations(None, build_table([100] * 30))) == 1


def test_fares_older_than_90_days_do_not_count_as_history():
    table = build_table([100] * 29 + [None] * 61 + [100])

    assert list_recommendations(None, table) == []


@pytest.mark.parametrize(
    ("price", "lead_days", "expected_advice"), [(110, 31, "wait"), (110, 30, "buy"), (104, 60, "buy")]
)
def test_default_rule_waits_only_for_an_expensive_fare_long_before_departure(
    price, lead_days, expected_advice
):
    [recommendation] = list_recommendations(None, build_table([100] * 29 + [price], lead_days))

    assert recommendation.advice == expected_advice


@pytest.mark.parametrize(("lead_days", "expected_advice"), [(60, "wait"), (20, "buy"), (1, "buy")])
def test_fitted_policy_waits_only_while_fares_still_fall(policy, lead_days, expected_advice):
    [table] = build_markets(get_dipping_price)

    assert collect_advice(policy, table, lead_days) == {expected_advice}


def test_policy_fitted_to_rising_fares_never_waits():
    tables = build_markets(lambda lead_days: 300 - lead_days, lambda lead_days: 500 - lead_days)

    assert fit_policy(tables).track_record.wait_count == 0


def test_policy_also_waits_where_fares_move_in_small_steps():
    def get_price(lead_days):
        return 1000 + get_dipping_price(lead_days)

    tables = build_markets(get_price, get_price)

    assert collect_advice(fit_policy(tables), tables[0], 45) == {"wait"}


def test_advice_does_not_depend_on_the_currency(policy):
    table, scaled_table = build_markets(
        get_dipping_price, lambda lead_days: 150 * get_dipping_price(lead_days)
    )

    assert list_recommendations(policy, scaled_table) == list_recommendations(policy, table)


def test_advice_does_not_depend_on_later_observations(policy):
    cutoff_date = DEPARTURE_DATE - timedelta(days=50)
    prices = build_market_prices()
    known_prices = {dates: price for dates, price in prices.items() if dates.observed_date <= cutoff_date}

    known_recommendations = list_recommendations(policy, build_fare_table("BOS-ROM", known_prices))

    assert len(known_recommendations) == 630
    assert set(known_recommendations) < set(list_recommendations(policy, build_fare_table("BOS-ROM", prices)))


def test_one_route_is_not_enough_to_fit():
    assert fit_policy(build_markets(get_dipping_price) * 2) is None


def test_policy_that_loses_money_on_other_routes_is_discarded():
    tables = build_markets(lambda lead_days: 300 + lead_days, lambda lead_days: 300 - lead_days)

    assert fit_policy(tables) is None


def test_departure_that_was_not_observed_to_its_end_gives_no_samples():
    assert len(build_samples([build_table([100] * 60, last_lead_days=4)]).prices) == 0


def test_track_record_follows_each_wait_to_the_next_buy():
    samples = build_samples([build_table([100] * 29 + [200, 80, 100, 150])])
    is_wait = np.array([False] * 29 + [True, True, False, False])

    assert measure_track_record(samples, is_wait).model_dump() == {
        "forecastCount": 3,
        "waitCount": 2,
        "waitLossCount": 1,
        "averageWaitSaving": 0.125,
    }
