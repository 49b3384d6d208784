"""Who may travel on an offer, and with which documents."""

import calendar
from collections.abc import Sequence
from datetime import date, timedelta

from farewing.accounts.schemas import TravellerSummary
from farewing.bookings.schemas import TravellerRequirements, TravellerSlot
from farewing.bookings.segments import build_segments
from farewing.providers.bookings import TravellerRole
from farewing.providers.flight_offers import FlightQuery
from farewing.search.schemas import OfferSnapshot
from farewing.trips.drafts import SegmentDraft

MIN_CHILD_FARE_AGE = 2
MIN_ADULT_FARE_AGE = 12
MIN_LEAD_GUEST_AGE = 18
# A younger driver pays a fee that depends on the age.
MIN_STANDARD_DRIVER_AGE = 25

AGE_MESSAGES: dict[TravellerRole, str] = {
    "adult": "{name} is too young for an adult fare. Search again with a child.",
    "child": "{name} is too old for a child fare. Search again with another adult.",
    "infant": "{name} must be under 2 on every flight to travel on a lap.",
    "guest": "{name} must be 18 or older to check in.",
    "driver": "{name} is younger than the driver you searched for. Search again with their age.",
}


def compute_latest_birth_date(age: int, on_date: date) -> date:
    """Return the birth date of the youngest person who is `age` years old on `on_date`."""
    year = on_date.year - age
    return date(year, on_date.month, min(on_date.day, calendar.monthrange(year, on_date.month)[1]))


def build_min_age_slot(role: TravellerRole, age: int, on_date: date) -> TravellerSlot:
    return TravellerSlot(role=role, latest_birth_date=compute_latest_birth_date(age, on_date))


def build_under_age_slot(role: TravellerRole, age: int, on_date: date) -> TravellerSlot:
    earliest_birth_date = compute_latest_birth_date(age, on_date) + timedelta(days=1)
    return TravellerSlot(role=role, earliest_birth_date=earliest_birth_date)


def build_requirements(snapshot: OfferSnapshot) -> TravellerRequirements:
    query = snapshot.query
    match query.kind:
        case "flight":
            return build_flight_requirements(query, build_segments(snapshot))
        case "hotel":
            slot = build_min_age_slot("guest", MIN_LEAD_GUEST_AGE, query.check_in_date)
        case "car":
            min_age = min(query.driver_age, MIN_STANDARD_DRIVER_AGE)
            slot = build_min_age_slot("driver", min_age, query.pickup_at.date())
    return TravellerRequirements(slots=[slot])


def build_flight_requirements(query: FlightQuery, flights: list[SegmentDraft]) -> TravellerRequirements:
    first_date, last_date = flights[0].start_at.date(), flights[-1].start_at.date()
    country_codes = {
        location.country_code
        for flight in flights
        for location in (flight.start_location, flight.end_location)
    }
    return TravellerRequirements(
        slots=[build_min_age_slot("adult", MIN_ADULT_FARE_AGE, last_date)] * query.adults
        + [build_under_age_slot("child", MIN_ADULT_FARE_AGE, first_date)] * query.children
        + [build_under_age_slot("infant", MIN_CHILD_FARE_AGE, last_date)] * query.infants,
        # An eastbound flight across the date line lands on an earlier date than it leaves.
        passport_valid_through=max(last_date, flights[-1].end_at.date()) if len(country_codes) > 1 else None,
    )


def find_traveller_errors(
    requirements: TravellerRequirements, travellers: Sequence[TravellerSummary]
) -> dict[str, str]:
    """Return the user's messages by field of the booking request."""
    slot_count = len(requirements.slots)
    if len(travellers) != slot_count or len({traveller.id for traveller in travellers}) != slot_count:
        message = "Choose one traveller." if slot_count == 1 else f"Choose {slot_count} different travellers."
        return {"travellerIds": message}
    return {
        f"travellerIds.{index}": error
        for index, (slot, traveller) in enumerate(zip(requirements.slots, travellers, strict=True))
        if (error := find_traveller_error(slot, requirements.passport_valid_through, traveller))
    }


def find_traveller_error(
    slot: TravellerSlot, passport_valid_through: date | None, traveller: TravellerSummary
) -> str | None:
    name = traveller.first_name
    if (
        not (slot.earliest_birth_date or date.min)
        <= traveller.birth_date
        <= (slot.latest_birth_date or date.max)
    ):
        return AGE_MESSAGES[slot.role].format(name=name)
    if passport_valid_through is None:
        return None
    if traveller.passport_expiry is None:
        return f"Add a passport for {name}. International flights need one."
    if traveller.passport_expiry < passport_valid_through:
        return f"{name}'s passport expires before the last flight lands."
    return None
