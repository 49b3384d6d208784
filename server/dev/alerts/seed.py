"""The sample traveller's alerts, with a history up to yesterday. The worker's first check adds today."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from dev.exchange_rates import USD_VALUES
from dev.fare_history import compute_lowest_prices_usd
from dev.flights.calendars import list_cheapest_trips
from dev.flights.fares import compute_market_fare_usd
from dev.hotels.offers import generate_hotel_offers
from dev.provider_profiles import PROVIDER_PROFILES
from dev.sample_account import SAMPLE_EMAIL
from farewing.alerts.criteria import build_hotel_request, get_end_date, list_start_dates
from farewing.alerts.models import PriceAlert, StoredPricePoint
from farewing.alerts.observations import Quote
from farewing.alerts.queries import list_alerts
from farewing.alerts.regions import is_in_region
from farewing.alerts.schemas import Alert, AlertRequest
from farewing.alerts.service import create_alert
from farewing.auth.users import get_or_create_user
from farewing.context import Context
from farewing.fares.history import FareKey
from farewing.locations.service import get_location
from farewing.search.hotels.query import build_hotel_query

ORIGIN = "BOS"
BERLIN_CODE = "G2950159"
TYPICAL_DEAL_FACTOR = Decimal("0.92")


def list_samples(today: date) -> list[tuple[AlertRequest, list[int]]]:
    """Return each request with its past daily prices, in percent of today's."""
    month = f"{today + timedelta(days=75):%Y-%m}"
    stay_date, flight_date = today + timedelta(days=53), today + timedelta(days=120)
    return [
        (
            AlertRequest(
                kind="flight", origin=ORIGIN, destination="TOP_CITIES", flexible_month=month, nights=3
            ),
            [112, 118, 113, 117, 111, 114, 109, 110],
        ),
        (
            AlertRequest(
                kind="hotel",
                destination=BERLIN_CODE,
                start_date=stay_date,
                end_date=stay_date + timedelta(days=3),
            ),
            [88, 90, 89, 87, 93, 91, 95, 94],
        ),
        (
            AlertRequest(kind="flight", origin=ORIGIN, destination="EUROPE", flexible_month=month, nights=7),
            [117, 112, 116, 109, 111, 112, 106, 107],
        ),
        (
            AlertRequest(
                kind="flight",
                origin=ORIGIN,
                destination="TYO",
                start_date=flight_date,
                end_date=flight_date + timedelta(days=14),
                passengers=2,
            ),
            [106, 108, 107, 111, 109, 111, 109, 109],
        ),
    ]


def find_cheapest_trip(alert: Alert, now: datetime) -> tuple[str, date]:
    start_dates = list_start_dates(alert, now)
    if not alert.region:
        return alert.destination, start_dates[0]
    trips = list_cheapest_trips(ORIGIN, tuple(start_dates), alert.nights, now.date())
    first_leg, *_ = min(
        (legs for legs in trips if is_in_region(get_location(legs[0].destination), alert.region)),
        key=lambda legs: compute_market_fare_usd(legs, "economy", now.date()),
    )
    return first_leg.destination, first_leg.date


def estimate_price_usd(alert: Alert, now: datetime) -> Decimal:
    """A flight's estimate comes from the fare formula, because generating its offers takes seconds."""
    destination, start_date = find_cheapest_trip(alert, now)
    if alert.kind == "flight":
        key = FareKey(ORIGIN, destination, start_date, get_end_date(alert, start_date), "economy")
        return compute_lowest_prices_usd(key, [now.date()])[0] * alert.passengers * TYPICAL_DEAL_FACTOR
    query = build_hotel_query(build_hotel_request(alert, start_date), "USD", now)
    return min(
        (offer.price + offer.property_fee) * USD_VALUES[offer.currency]
        for profile in PROVIDER_PROFILES
        if profile.kind == "hotel"
        for offer in generate_hotel_offers(profile, query, now.date()).offers
    )


def seed_sample_alerts(context: Context) -> None:
    now = datetime.now(UTC)
    with context.database.begin() as session:
        user = get_or_create_user(session, SAMPLE_EMAIL)
    if list_alerts(context, user.id):
        return
    for request, percentages in list_samples(now.date()):
        alert = create_alert(context, user, request.model_copy(update={"currency": "USD"}))
        current_price = estimate_price_usd(alert, now)
        prices = [round(current_price * percentage / 100, 0) for percentage in percentages]
        quote = Quote(
            price=prices[-1], charge_price=prices[-1], charge_currency="USD", provider_name="Sample"
        )
        with context.database.begin() as session:
            session.get_one(PriceAlert, alert.id).latest_quote = quote.model_dump(mode="json")
            session.add_all(
                StoredPricePoint(alert_id=alert.id, observed_at=now - timedelta(days=age_days), price=price)
                for age_days, price in enumerate(reversed(prices), start=1)
            )
