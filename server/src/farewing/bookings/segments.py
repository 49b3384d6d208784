"""Converts an offer to the segments of a trip."""

from datetime import datetime

from farewing.locations.schemas import Location
from farewing.providers.car_offers import CarQuery
from farewing.providers.flight_offers import FlightQuery
from farewing.providers.hotel_offers import HotelQuery
from farewing.search.cars.schemas import CarHandover, CarRate
from farewing.search.hotels.schemas import Hotel, HotelRate
from farewing.search.schemas import OfferSnapshot
from farewing.trips.drafts import (
    CarDraft,
    FlightDraft,
    HotelDraft,
    SegmentDraft,
    SegmentLocation,
    build_segment_location,
)


def build_segments(snapshot: OfferSnapshot) -> list[SegmentDraft]:
    """Return the segments in travel order."""
    match snapshot.query, snapshot.offer.payload:
        case FlightQuery() as flight_query, _:
            return build_flight_segments(snapshot, flight_query)
        case HotelQuery() as hotel_query, HotelRate() as rate:
            return [build_hotel_segment(snapshot, hotel_query, rate)]
        case CarQuery() as car_query, CarRate():
            return [build_car_segment(snapshot, car_query)]
    raise ValueError(f"Offer kind {snapshot.offer.kind} does not match query kind {snapshot.query.kind}")


def build_item_key(snapshot: OfferSnapshot) -> str:
    """The id of a hotel or a car does not depend on the dates, so they are added."""
    segments = build_segments(snapshot)
    return f"{snapshot.offer.item_id}:{segments[0].start_at.date()}:{segments[-1].end_at.date()}"


def get_cancellation_deadline(snapshot: OfferSnapshot) -> datetime | None:
    """Return the end of free cancellation, or None if cancelling is never free."""
    terms = snapshot.offer.payload
    if terms.kind != "flight":
        return terms.free_cancellation_until
    return snapshot.legs[0].flights[0].departure_at if terms.refund_rule == "free" else None


def build_flight_segments(snapshot: OfferSnapshot, query: FlightQuery) -> list[SegmentDraft]:
    airports = {airport.code: build_segment_location(airport) for airport in snapshot.airports}
    return [
        FlightDraft(
            carrier=flight.carrier,
            number=flight.number,
            operating_carrier=flight.operating_carrier,
            aircraft=flight.aircraft,
            cabin=query.cabin,
            is_self_transfer=flight.is_self_transfer,
            start_at=flight.departure_at,
            end_at=flight.arrival_at,
            start_location=airports[flight.origin],
            end_location=airports[flight.destination],
        )
        for leg in snapshot.legs
        for flight in leg.flights
    ]


def build_hotel_segment(snapshot: OfferSnapshot, query: HotelQuery, rate: HotelRate) -> HotelDraft:
    hotel = snapshot.hotels[0]
    location = build_business_location(query.destination, hotel)
    return HotelDraft(
        name=hotel.name,
        photo_url=next(iter(hotel.photo_urls), None),
        room=rate.room_name if query.rooms == 1 else f"{query.rooms} × {rate.room_name}",
        free_cancellation_until=rate.free_cancellation_until,
        start_at=hotel.check_in_at,
        end_at=hotel.check_out_at,
        start_location=location,
        end_location=location,
    )


def build_car_segment(snapshot: OfferSnapshot, query: CarQuery) -> CarDraft:
    car = snapshot.cars[0]
    return CarDraft(
        name=car.supplier_name,
        vehicle=car.model,
        free_cancellation_until=get_cancellation_deadline(snapshot),
        start_at=car.pickup.at,
        end_at=car.drop_off.at,
        start_location=build_business_location(query.pickup_location, car.pickup),
        end_location=build_business_location(query.drop_off_location, car.drop_off),
    )


def build_business_location(searched_location: Location, business: Hotel | CarHandover) -> SegmentLocation:
    return build_segment_location(searched_location, address=business.address).model_copy(
        update={"lat": business.lat, "lon": business.lon, "tz": business.tz}
    )
