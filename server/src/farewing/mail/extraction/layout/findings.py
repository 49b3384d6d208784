"""Values for manual entry, from a document without a valid segment."""

from farewing.mail.extraction.layout import names
from farewing.mail.extraction.layout.periods import get_travel_dates, get_travel_times
from farewing.mail.extraction.layout.stays import KINDS_BY_PRODUCT
from farewing.mail.extraction.results import Findings, LocalTime
from farewing.mail.extraction.tokens.document import Document
from farewing.mail.extraction.tokens.types import AirlineToken, FlightToken, LocationToken
from farewing.mail.extraction.validation import select_location_code


def collect_flight_findings(document: Document, start: LocalTime | None) -> Findings:
    flight = next((token for token in document.get_tokens(FlightToken) if token.penalty <= 1), None)
    airline = flight or next(iter(document.get_tokens(AirlineToken)), None)
    locations = document.get_tokens(LocationToken)
    coded_locations = [token for token in locations if token.is_code]
    locations = coded_locations if len(coded_locations) > 1 else locations
    origin = next(iter(locations), None)
    destination = next((token for token in locations if not token.overlaps(locations[0])), None)
    if origin and any(keyword.end + 1 == origin.start for keyword in document.get_keywords("end")):
        origin, destination = destination, origin
    return Findings(
        kind="flight",
        carrier=airline.carrier if airline else None,
        flight_number=flight.number if flight else None,
        origin=select_location_code(origin.airport_codes) if origin else None,
        destination=select_location_code(destination.airport_codes) if destination else None,
        start=start,
    )


def collect_findings(document: Document) -> Findings:
    dates = [token.date for token in get_travel_dates(document)]
    start_time = next((token.time for token in get_travel_times(document) if not token.penalty), None)
    start = LocalTime(dates[0], start_time) if dates else None
    end = next((LocalTime(value) for value in dates if value > dates[0]), None)

    flights = [token for token in document.get_tokens(FlightToken) if token.penalty < 1]
    flight_count = len(document.get_keywords("flight", "aviation")) + 2 * len(flights)
    hotel_keywords = document.get_keywords(*KINDS_BY_PRODUCT["hotel"])
    car_keywords = document.get_keywords(*KINDS_BY_PRODUCT["car"])
    if flight_count >= max(len(hotel_keywords), len(car_keywords), 1):
        return collect_flight_findings(document, start)
    if len(hotel_keywords) >= max(len(car_keywords), 1):
        return Findings(
            kind="hotel", name=names.find_hotel_name(document, hotel_keywords[0]), start=start, end=end
        )
    if car_keywords:
        return Findings(
            kind="car", name=names.find_rental_company(document, car_keywords[0]), start=start, end=end
        )
    return Findings(start=start, end=end)
