from decimal import Decimal

import pytest

from farewing.alerts.rules import is_notifiable_change, is_significant_change


@pytest.mark.parametrize(("last_price", "price"), [(400, 390), (400, 410), (100, 95), (100, 105)])
def test_change_of_5_percent_or_10_units_is_significant(last_price, price):
    assert is_significant_change(Decimal(last_price), Decimal(price))


@pytest.mark.parametrize(("last_price", "price"), [(100, 96), (100, "104.99"), (400, "390.01"), (100, 100)])
def test_change_below_both_thresholds_is_not_significant(last_price, price):
    assert not is_significant_change(Decimal(last_price), Decimal(price))


@pytest.mark.parametrize(("price", "expected"), [(90, True), (110, False)])
def test_drops_only_ignores_rises(price, expected):
    assert is_notifiable_change(Decimal(100), Decimal(price), drops_only=True, target_price=None) is expected


@pytest.mark.parametrize(
    ("last_price", "price", "expected"),
    [
        pytest.param(500, 450, False, id="drop that stays above"),
        pytest.param(401, 400, True, id="small drop that reaches it"),
        pytest.param(400, 398, False, id="small further drop"),
        pytest.param(400, 380, True, id="large further drop"),
        pytest.param(300, 350, False, id="rise that stays below"),
    ],
)
def test_target_price_notifies_only_of_drops_that_meet_it(last_price, price, expected):
    is_notifiable = is_notifiable_change(
        Decimal(last_price), Decimal(price), drops_only=False, target_price=Decimal(400)
    )

    assert is_notifiable is expected
