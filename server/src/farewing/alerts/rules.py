"""Pure rules that decide which price changes a user is told about."""

from decimal import Decimal

MIN_CHANGE_SHARE = Decimal("0.05")
MIN_CHANGE_AMOUNT = Decimal(10)


def is_significant_change(last_price: Decimal, price: Decimal) -> bool:
    """Return whether the prices differ by 5% of `last_price`, or by 10 units of their currency."""
    difference = abs(price - last_price)
    return difference > 0 and difference >= min(last_price * MIN_CHANGE_SHARE, MIN_CHANGE_AMOUNT)


def is_notifiable_change(
    last_price: Decimal, price: Decimal, *, drops_only: bool, target_price: Decimal | None
) -> bool:
    if price > last_price and (drops_only or target_price is not None):
        return False
    if target_price is None:
        return is_significant_change(last_price, price)
    return price <= target_price and (last_price > target_price or is_significant_change(last_price, price))
