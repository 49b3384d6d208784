from datetime import timedelta

from tests.search.factories import DEPARTURE_DATE

CHECK_IN_DATE = DEPARTURE_DATE
ROME_CODE = "G3169070"


def build_hotel(**overrides):
    return {
        "id": "h1",
        "name": "Hotel Belmora",
        "address": "Via Serena 24, Rome",
        "lat": 41.9,
        "lon": 12.5,
    } | overrides


def build_hotel_offer(**overrides):
    return {
        "reference": "provider-reference",
        "price": "500",
        "currency": "USD",
        "hotelId": "h1",
        "roomName": "Standard Double",
        "maxGuests": 2,
    } | overrides


def build_hotel_batch(*offers, hotels=None):
    return {"hotels": hotels or [build_hotel()], "offers": list(offers) or [build_hotel_offer()]}


def build_hotel_request(**overrides):
    return {
        "kind": "hotel",
        "destination": ROME_CODE,
        "startDate": str(CHECK_IN_DATE),
        "endDate": str(CHECK_IN_DATE + timedelta(days=3)),
    } | overrides
