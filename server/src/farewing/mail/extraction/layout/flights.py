"""Flights from a tokenized document."""

from datetime import date

from farewing.mail.extraction.layout.leg_dates import assign_dates, get_arrival
from farewing.mail.extraction.layout.leg_selection import select_legs
from farewing.mail.extraction.layout.legs import Leg, find_candidate_legs
from farewing.mail.extraction.layout.references import (
    find_references,
    get_trailing_distance,
    select_flight_reference,
)
from farewing.mail.extraction.results import FlightSegment, LocalTime
from farewing.mail.extraction.tokens.document import Document, select_between
from farewing.mail.extraction.tokens.types import AirlineToken, FlightToken, LocationToken
from farewing.mail.extraction.validation import select_location_code

CONTEXT_DISTANCE = 60
# Between the numbers of "LH 5, LH 470".
LIST_DISTANCE = 12


def lacks_flight_evidence(document: Document, leg: Leg) -> bool:
    """Return whether `leg` can be a train, bus or ferry, whose numbers resemble flight numbers."""
    tokens = select_between(
        document.tokens, leg.start_position - CONTEXT_DISTANCE, leg.end_position + CONTEXT_DISTANCE
    )
    kinds = {kind for token in tokens for kind in getattr(token, "kinds", ())}
    has_codes = leg.origin.is_code and leg.destination.is_code and (leg.is_verified or leg.flight.penalty < 1)
    has_airline = any(isinstance(token, AirlineToken) for token in tokens)
    if has_codes or has_airline or kinds & {"flight", "aviation"}:
        return False
    return "surface" in kinds or leg.flight.penalty >= 2 or not leg.is_verified


def remove_summaries(document: Document, legs: list[Leg]) -> list[Leg]:
    """Remove the legs that repeat a verified flight or stand for a journey of several flights."""
    verified_designators = {leg.flight.designator for leg in legs if leg.is_verified}
    used_designators = {leg.flight.designator for leg in legs}
    unused_flights = [
        token
        for token in document.get_tokens(FlightToken)
        if token.designator not in used_designators
        and token.penalty < 1
        and "operated_by" not in token.labels
    ]

    def is_summary(leg: Leg) -> bool:
        if leg.is_verified:
            position = leg.flight.position
            listed_flights = select_between(
                unused_flights, position - LIST_DISTANCE, position + LIST_DISTANCE
            )
            return any(
                token.carrier == leg.flight.carrier and token.penalty < 0.5 for token in listed_flights
            )
        start, end = leg.start_position - CONTEXT_DISTANCE, leg.end_position + CONTEXT_DISTANCE
        return leg.flight.designator in verified_designators or bool(
            select_between(unused_flights, start, end)
        )

    return [leg for leg in legs if not is_summary(leg)]


def find_replaced_legs(document: Document, legs: list[Leg]) -> set[Leg]:
    """Return the legs of a change notice that stand under a heading such as "Previous itinerary"."""
    headings = [
        token
        for token in document.get_keywords("previous", "current")
        if len(document.get_cell_prefix(token.start)) <= 8
        and document.count_other_letters(token.start, token.end) <= 20
    ]
    replaced_legs = {
        leg
        for leg in legs
        if (
            earlier_headings := select_between(
                headings, 0, (leg.times[0] if leg.times else leg.flight).position
            )
        )
        and "previous" in earlier_headings[-1].kinds
    }
    return replaced_legs if len(replaced_legs) < len(legs) or document.get_keywords("current") else set()


def get_location_code(token: LocationToken, airport_code: str) -> str:
    return (
        select_location_code(token.airport_codes) if airport_code == token.airport_codes[0] else airport_code
    )


def read_flights(document: Document, sent_date: date) -> list[FlightSegment]:
    """Return the flights, most certain first. A flight that the document repeats is returned repeatedly."""
    legs = select_legs(find_candidate_legs(document, sent_date))
    if not legs:
        return []
    accepted_legs = set(remove_summaries(document, legs)) - find_replaced_legs(document, legs)
    # Only a boarding pass states a flight without its departure time.
    is_boarding_pass = bool(document.get_keywords("boarding_pass"))
    references = find_references(document)
    trailing_distance = get_trailing_distance(references, legs[-1].end_position)
    flights = []
    for leg, departure_date in sorted(assign_dates(document, legs), key=lambda item: -item[0].score):
        if (
            leg not in accepted_legs
            or lacks_flight_evidence(document, leg)
            or not (leg.times or is_boarding_pass)
        ):
            continue
        code = select_flight_reference(references, leg.start_position, leg.end_position + trailing_distance)
        flights.append(
            FlightSegment(
                confirmation_code=code,
                carrier=leg.flight.carrier,
                flight_number=leg.flight.number,
                origin=get_location_code(leg.origin, leg.route[0]),
                destination=get_location_code(leg.destination, leg.route[1]),
                start=LocalTime(departure_date, leg.times[0].time if leg.times else None),
                end=get_arrival(leg, departure_date),
            )
        )
    return flights
