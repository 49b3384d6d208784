from datetime import UTC, datetime, timedelta
from decimal import Decimal

from farewing.currency.service import load_rates, save_rates
from farewing.providers.exchange_rates import DailyRates
from farewing.providers.http import ProviderError


class FailingExchangeRateProvider:
    async def fetch_rates(self):
        raise ProviderError("status 500")


def save_euro_rate(context, usd_value, age_days):
    rate_date = datetime.now(UTC).date() - timedelta(days=age_days)
    save_rates(context, DailyRates(date=rate_date, usd_values={"EUR": usd_value}))


def test_refresh_task_stores_the_rates_of_the_provider(worker, context):
    worker.run_task("currency.refresh_rates")

    assert load_rates(context)["CAD"] == Decimal("0.73")


def test_rate_stays_valid_over_a_long_weekend(context):
    save_euro_rate(context, "1.1", age_days=4)

    assert load_rates(context)["EUR"] == Decimal("1.1")


def test_rate_older_than_a_week_is_not_used(context):
    save_euro_rate(context, "1.1", age_days=8)

    assert "EUR" not in load_rates(context)


def test_older_rate_does_not_replace_a_newer_one(context):
    save_euro_rate(context, "1.2", age_days=0)
    save_euro_rate(context, "1.1", age_days=1)

    assert load_rates(context)["EUR"] == Decimal("1.2")


def test_only_currencies_with_a_rate_are_listed(client, context):
    save_euro_rate(context, "1.1", age_days=0)

    assert client.get("/currencies").json() == [
        {"code": "EUR", "name": "Euro"},
        {"code": "USD", "name": "US Dollar"},
    ]


def test_provider_outage_on_a_new_installation_leaves_only_usd(create_client):
    client = create_client(exchange_rate_provider=FailingExchangeRateProvider())

    assert [currency["code"] for currency in client.get("/currencies").json()] == ["USD"]
