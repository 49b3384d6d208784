from datetime import date, timedelta

from farewing.forecast.fare_table import FareDates, build_fare_table

DEPARTURE_DATE = date(2024, 6, 1)


def build_prices(prices, last_lead_days=1, departure_date=DEPARTURE_DATE):
    """One departure's fares on consecutive days, oldest first. None is a day without a fare."""
    first_date = departure_date - timedelta(days=last_lead_days + len(prices) - 1)
    return {
        FareDates(departure_date, first_date + timedelta(days=index)): price
        for index, price in enumerate(prices)
        if price is not None
    }


def build_table(prices, last_lead_days=1):
    return build_fare_table("BOS-ROM", build_prices(prices, last_lead_days))


def get_dipping_price(lead_days):
    """Falls until 30 days before departure, then rises."""
    return 100 + max(2 * (lead_days - 30), 5 * (30 - lead_days))


def build_market_prices(get_price=get_dipping_price, last_departure_date=DEPARTURE_DATE):
    """Twenty departures, each observed on its last 100 days."""
    series = [get_price(lead_days) for lead_days in range(100, 0, -1)]
    prices = {}
    for offset in range(20):
        prices |= build_prices(series, departure_date=last_departure_date - timedelta(days=offset))
    return prices


def build_markets(*price_functions):
    return [
        build_fare_table(f"route-{index}", build_market_prices(get_price))
        for index, get_price in enumerate(price_functions)
    ]
