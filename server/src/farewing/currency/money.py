"""Rounding and conversion of decimal amounts."""

from collections.abc import Mapping
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated

from babel.numbers import get_currency_precision, list_currencies
from pydantic import AfterValidator, StringConstraints

DEFAULT_CURRENCY = "USD"
KNOWN_CURRENCIES = frozenset(list_currencies())

# The value in USD of one unit of each currency.
Rates = Mapping[str, Decimal]


def validate_currency(code: str) -> str:
    if code not in KNOWN_CURRENCIES:
        raise ValueError("We don't know that currency.")
    return code


CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True), AfterValidator(validate_currency)
]


@cache
def get_minor_unit(currency: str) -> Decimal:
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_amount(amount: Decimal, currency: str) -> Decimal:
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP)


def convert_amount(
    amount: Decimal, source_currency: str, target_currency: str, rates: Rates
) -> Decimal | None:
    """Return `amount` rounded in `target_currency`, or None when `rates` lacks either currency."""
    if source_currency == target_currency:
        return round_amount(amount, target_currency)
    if source_currency not in rates or target_currency not in rates:
        return None
    return round_amount(amount * rates[source_currency] / rates[target_currency], target_currency)
