"""The result of one check, and the rule that keeps provider outages from reading as price changes."""

from datetime import datetime, timedelta
from decimal import Decimal

from pydantic import BaseModel

from farewing.alerts.schemas import AlertOption

MAX_OUTAGE_DURATION = timedelta(hours=24)


class Quote(BaseModel):
    """The cheapest offer: `price` in the alert's currency, and the same total as the provider charges it."""

    price: Decimal
    charge_price: Decimal
    charge_currency: str
    provider_name: str


class Observation(BaseModel):
    observed_at: datetime
    # None when nothing is on sale.
    quote: Quote | None
    options: list[AlertOption]
    # Names of the providers that did not answer. Once reconciled: those that the price series lacks.
    missing_providers: set[str]
    # False when the price differs from the previous one because the set of providers does.
    is_comparable: bool = True


def reconcile_observation(previous: Observation | None, current: Observation) -> Observation | None:
    """Return the observation to record, or None if a missing provider may still have a lower price."""
    if current.quote is None:
        known_missing_providers = previous.missing_providers if previous else set()
        return current if current.missing_providers <= known_missing_providers else None
    if previous is None or previous.quote is None:
        return current

    if current.missing_providers - previous.missing_providers and current.quote.price > previous.quote.price:
        if current.observed_at - previous.observed_at < MAX_OUTAGE_DURATION:
            return None
        return current.model_copy(update={"is_comparable": False})
    return current.model_copy(
        update={
            "missing_providers": current.missing_providers & previous.missing_providers,
            "is_comparable": current.quote.provider_name not in previous.missing_providers,
        }
    )
