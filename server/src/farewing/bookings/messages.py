"""The notifications about in-app bookings."""

from decimal import Decimal

from babel.numbers import format_currency

from farewing.bookings.models import Checkout
from farewing.bookings.schemas import FailureReason
from farewing.notifications.kinds import NotificationKind
from farewing.notifications.schemas import NotificationTarget
from farewing.notifications.service import NotificationDraft
from farewing.search.schemas import OfferSnapshot

FAILURE_MESSAGES: dict[FailureReason, str] = {
    "cardDeclined": "Your card was declined.",
    "providerDeclined": "{provider} couldn't complete the booking.",
    "captureRefused": "Your bank refused the payment.",
    "timedOut": "The booking wasn't confirmed in time.",
}


def describe_item(snapshot: OfferSnapshot) -> str:
    match snapshot.query.kind:
        case "flight":
            cities = {airport.code: airport.city for airport in snapshot.airports}
            return f"flight to {cities[snapshot.legs[0].flights[-1].destination]}"
        case "hotel":
            return f"stay at {snapshot.hotels[0].name}"
        case "car":
            return f"car in {snapshot.query.pickup_location.city}"


def format_charge(checkout: Checkout, amount: Decimal) -> str:
    return format_currency(amount, checkout.read_price().currency, locale="en")


def build_notification(
    checkout: Checkout, kind: NotificationKind, title: str, body: str
) -> NotificationDraft:
    return NotificationDraft(
        user_id=checkout.user_id,
        change_key=f"booking:{checkout.id}:{kind}",
        kind=kind,
        title=title,
        body=body,
        target=NotificationTarget(type="booking", id=str(checkout.id)),
    )


def build_status_notification(checkout: Checkout) -> NotificationDraft:
    snapshot = checkout.read_snapshot()
    item, provider = describe_item(snapshot), snapshot.provider_name
    if checkout.failure_reason:
        cause = FAILURE_MESSAGES[checkout.failure_reason].format(provider=provider)
        body = f"{cause} You haven't been charged."
        return build_notification(checkout, "bookingFailed", f"Your {item} wasn't booked", body)
    if checkout.status == "cancelled":
        body = f"{provider} cancelled booking {checkout.confirmation_code}."
        if checkout.refund_amount:
            body += f" {format_charge(checkout, checkout.refund_amount)} is going back to your card."
        return build_notification(checkout, "bookingCancelled", f"Your {item} is cancelled", body)
    body = f"Your {provider} booking reference is {checkout.confirmation_code}."
    return build_notification(checkout, "bookingConfirmed", f"Your {item} is booked", body)


def build_price_drop_notification(checkout: Checkout, cheaper: OfferSnapshot) -> NotificationDraft:
    body = (
        f"You booked at {format_charge(checkout, checkout.read_price().total)}. "
        f"It's now {format_charge(checkout, cheaper.offer.price)} on {cheaper.provider_name}, "
        "and you can still cancel for free."
    )
    return build_notification(checkout, "bookingPriceDrop", f"Your {describe_item(cheaper)} is cheaper", body)
