"""Decides whether a current offer is worth rebooking for."""

from collections.abc import Iterable
from decimal import Decimal

from farewing.alerts.rules import is_significant_change
from farewing.search.cars.schemas import CarRate
from farewing.search.flights.schemas import FlightFare
from farewing.search.hotels.schemas import HotelRate
from farewing.search.schemas import Offer


def find_price_drop(booked_offer: Offer, paid_total: Decimal, offers: Iterable[Offer]) -> Offer | None:
    """`offers` are priced in the currency of `paid_total`. Both include every mandatory fee."""
    equivalent_offers = [offer for offer in offers if is_equivalent_offer(booked_offer, offer)]
    cheapest = min(equivalent_offers, key=lambda offer: offer.price, default=None)
    if cheapest is None or cheapest.price >= paid_total:
        return None
    # The threshold counts units of the user's currency. Both totals are converted at the booking's rate.
    rate = booked_offer.price / booked_offer.charge_price
    return cheapest if is_significant_change(paid_total * rate, cheapest.price * rate) else None


def is_equivalent_offer(booked_offer: Offer, offer: Offer) -> bool:
    """Return whether `offer` sells the same item, is refundable too, and includes at least as much."""
    if offer.item_id != booked_offer.item_id:
        return False
    match booked_offer.payload, offer.payload:
        case FlightFare() as booked_fare, FlightFare() as fare:
            return is_equivalent_fare(booked_fare, fare)
        case HotelRate() as booked_room, HotelRate() as room:
            return is_equivalent_room(booked_room, room)
        case CarRate() as booked_rental, CarRate() as rental:
            return is_equivalent_rental(booked_rental, rental)
    return False


def is_equivalent_fare(booked: FlightFare, current: FlightFare) -> bool:
    return (
        current.refund_rule == "free"
        and (current.change_rule == "free" or booked.change_rule != "free")
        and current.bag_fee is not None
        and current.included_checked_bags >= booked.included_checked_bags
        and (current.has_cabin_bag or not booked.has_cabin_bag)
    )


def is_equivalent_room(booked: HotelRate, current: HotelRate) -> bool:
    return (
        current.free_cancellation_until is not None
        and current.room_id == booked.room_id
        and (current.has_breakfast or not booked.has_breakfast)
    )


def is_equivalent_rental(booked: CarRate, current: CarRate) -> bool:
    has_enough_distance = current.included_km is None or (
        booked.included_km is not None and current.included_km >= booked.included_km
    )
    return (
        current.free_cancellation_until is not None
        and has_enough_distance
        and current.fuel_policy == booked.fuel_policy
        and (current.has_damage_waiver or not booked.has_damage_waiver)
    )
