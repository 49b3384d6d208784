"""The text of a price alert's notification."""

import math
from datetime import date
from decimal import Decimal

from babel.numbers import format_currency

from farewing.alerts.criteria import get_start_location
from farewing.alerts.models import PriceAlert
from farewing.alerts.regions import REGION_NAMES, parse_region
from farewing.alerts.schemas import AlertCriteria, AlertOption
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft


def format_price(amount: Decimal, currency: str) -> str:
    """Rounds up to whole units, as the app's lists do."""
    return format_currency(math.ceil(amount), currency, "¤#,##0", locale="en", currency_digits=False)


def format_dates(option: AlertOption) -> str:
    return " to ".join(f"{day:%b} {day.day}" for day in (option.start_date, option.end_date) if day)


def build_notification(
    alert: PriceAlert, option: AlertOption, last_price: Decimal, local_date: date
) -> NotificationDraft:
    criteria = AlertCriteria.model_validate(alert.criteria)
    region = parse_region(criteria.destination)
    city = option.destination.city
    if criteria.kind == "hotel":
        subject = f"Hotels in {city}"
    else:
        subject = f"{get_start_location(criteria).city} to {REGION_NAMES[region] if region else city}"

    is_drop = option.price < last_price
    difference = abs(option.price - last_price)
    percent = round(difference / last_price * 100)
    change = format_price(difference, criteria.currency) + (f" ({percent}%)" if percent else "")
    trip = f"{city}, {format_dates(option)}" if region else format_dates(option)
    body = f"{'Down' if is_drop else 'Up'} {change} for {trip}."
    if alert.target_price is not None:
        body += f" That meets your target of {format_price(alert.target_price, criteria.currency)}."
    return NotificationDraft(
        user_id=alert.user_id,
        change_key=f"alert:{alert.id}:{local_date}",
        kind="priceDrop" if is_drop else "priceRise",
        title=f"{subject}: now {format_price(option.price, criteria.currency)}",
        body=body,
        target=NotificationTarget(type="alert", id=str(alert.id)),
    )
