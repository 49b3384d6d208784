"""Reservations in schema.org markup."""

import html
import re
from datetime import date

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.layout.names import find_location_code
from farewing.mail.extraction.limits import MAX_RECORD_COUNT
from farewing.mail.extraction.results import CarSegment, FlightSegment, HotelSegment, LocalTime
from farewing.mail.extraction.structured.markup import Item, get_item, get_items, get_text
from farewing.mail.extraction.structured.records import (
    MessageContext,
    Records,
    convert_timestamp,
    get_wall_time,
    parse_timestamp,
    resolve_flight_times,
)
from farewing.mail.extraction.tokens.dates import find_dates
from farewing.mail.extraction.tokens.tokenizer import tokenize_names
from farewing.mail.extraction.tokens.types import AirlineToken, LocationToken
from farewing.mail.extraction.tokens.vocabulary import get_airline_index
from farewing.mail.extraction.validation import select_location_code

FLIGHT_NUMBER_PATTERN = re.compile(
    r"(?P<code>[A-Z]{2,3}|[A-Z]\d|\d[A-Z])?[ -]*0*(?P<number>[1-9]\d{0,3})[A-Z]?"
)
NUMERIC_DATE_PATTERN = re.compile(r"\d\d?[-/]\d\d?[-/]\d{4}")
ADDRESS_KEYS = ("streetaddress", "postalcode", "addresslocality", "addresscountry")


def get_name(item: Item, *keys: str) -> str | None:
    return html.unescape(get_text(item, *keys)) or None


def get_confirmation_code(reservation: Item) -> str | None:
    # A suffix such as "/1A" names the reservation system.
    return (
        re.sub(r"/1[A-Z]$", "", get_text(reservation, "reservationnumber", "reservationid").upper())[:40]
        or None
    )


def get_airport_code(airport: Item) -> str | None:
    if (code := get_text(airport, "iatacode").upper()) in get_catalog():
        return code
    tokens = tokenize_names(get_text(airport, "name")).get_tokens(LocationToken)
    return select_location_code(tokens[0].airport_codes) if tokens else None


def get_carrier(flight: Item, number_prefix: str | None) -> str | None:
    airline = get_item(flight, "airline", "provider", "carrier")
    code = number_prefix or get_text(airline, "iatacode").upper()
    if len(carrier := get_airline_index().carriers_by_icao_code.get(code, code)) == 2:
        return carrier
    tokens = tokenize_names(get_text(airline, "name")).get_tokens(AirlineToken)
    return tokens[0].carrier if tokens else None


def get_address(location: Item) -> str | None:
    address = get_item(location, "address")
    return ", ".join(filter(None, (get_name(address, key) for key in ADDRESS_KEYS)))[:200] or get_name(
        address, "name"
    )


def get_local_time(text: str, location_code: str | None, context: MessageContext) -> LocalTime | None:
    """Return the time as written, unless the message shows only its conversion to the location's zone."""
    timestamp = parse_timestamp(text, context.sent_date)
    if timestamp is None:
        return None
    wall_time, converted_time = get_wall_time(timestamp), convert_timestamp(timestamp, location_code)
    is_converted = (
        converted_time.time in context.visible_times and wall_time.time not in context.visible_times
    )
    return converted_time if is_converted else wall_time


def build_flight(reservation: Item, flight: Item, context: MessageContext) -> FlightSegment | None:
    match = FLIGHT_NUMBER_PATTERN.fullmatch(get_text(flight, "flightnumber").upper())
    carrier = get_carrier(flight, match["code"]) or context.sender_carrier if match else None
    origin = get_airport_code(get_item(flight, "departureairport"))
    destination = get_airport_code(get_item(flight, "arrivalairport"))
    departure = parse_timestamp(get_text(flight, "departuretime"), context.sent_date)
    if not (match and carrier and origin and destination and departure):
        return None
    arrival = parse_timestamp(get_text(flight, "arrivaltime"), context.sent_date)
    start, end = resolve_flight_times(
        (origin, destination), departure, arrival, context, is_offset_reliable=False
    )
    return FlightSegment(
        confirmation_code=get_confirmation_code(reservation),
        carrier=carrier,
        flight_number=match["number"],
        origin=origin,
        destination=destination,
        start=start,
        end=end,
    )


def build_hotel(reservation: Item, hotel: Item, context: MessageContext) -> HotelSegment | None:
    # Conversion could move a placeholder such as midnight UTC to another date.
    start = get_local_time(get_text(reservation, "checkindate", "checkintime"), None, context)
    end = get_local_time(get_text(reservation, "checkoutdate", "checkouttime"), None, context)
    if not (start and end):
        return None
    name, address = get_name(hotel, "name"), get_address(hotel)
    return HotelSegment(
        confirmation_code=get_confirmation_code(reservation),
        name=name,
        address=address,
        location_code=find_location_code(address, name),
        start=start,
        end=end,
    )


def build_car(reservation: Item, car: Item, context: MessageContext) -> CarSegment | None:
    pickup, dropoff = get_item(reservation, "pickuplocation"), get_item(reservation, "dropofflocation")
    location_code = find_location_code(get_name(pickup, "name"), get_address(pickup))
    start = get_local_time(get_text(reservation, "pickuptime"), location_code, context)
    end = get_local_time(get_text(reservation, "dropofftime"), location_code, context)
    if not (start and end):
        return None
    return CarSegment(
        confirmation_code=get_confirmation_code(reservation),
        company=get_name(car, "rentalcompany") or get_name(reservation, "provider"),
        pickup_location=get_name(pickup, "name") or get_address(pickup),
        dropoff_location=get_name(dropoff, "name") or get_address(dropoff),
        location_code=location_code,
        start=start,
        end=end,
    )


def normalize_dates(items: list[Item], sent_date: date) -> None:
    """Rewrite dates such as "02-04-2026" as ISO dates. Read together, they show which number is the month."""
    fields = [
        (item, key, match)
        for item in items
        for key in item
        if key.endswith(("time", "date")) and (match := NUMERIC_DATE_PATTERN.match(get_text(item, key)))
    ]
    tokens = find_dates("\n".join(match[0] for _, _, match in fields), sent_date)
    if len(tokens) == len(fields):
        for (item, key, match), token in zip(fields, tokens, strict=True):
            item[key] = token.date.isoformat() + match.string[match.end() :]


def read_reservations(items: list[Item], context: MessageContext, records: Records) -> None:
    normalize_dates(items, context.sent_date)
    builders = {
        "flightreservation": build_flight,
        "lodgingreservation": build_hotel,
        "rentalcarreservation": build_car,
    }
    typed_items = ((get_text(item, "@type").lower().rpartition("/")[2], item) for item in items)
    reservations = [(builders[item_type], item) for item_type, item in typed_items if item_type in builders]
    for build_segment, reservation in reservations[:MAX_RECORD_COUNT]:
        is_cancelled = "cancel" in get_text(reservation, "reservationstatus").lower()
        for subject in get_items(reservation, "reservationfor")[:MAX_RECORD_COUNT] or [{}]:
            records.add_segment(build_segment(reservation, subject, context), is_cancelled=is_cancelled)
        if code := get_confirmation_code(reservation):
            records.confirmation_codes.append(code)
        for person in get_items(reservation, "undername"):
            full_name = f"{get_text(person, 'givenname')} {get_text(person, 'familyname')}"
            records.traveller_names.append(get_name(person, "name") or full_name)
