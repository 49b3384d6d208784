from datetime import timedelta

from tests.search.factories import DEPARTURE_DATE

PICKUP_DATE = DEPARTURE_DATE


def build_branch(**overrides):
    return {
        "id": "b1",
        "name": "Roadwise",
        "address": "Terminal 3, Fiumicino",
        "lat": 41.8,
        "lon": 12.25,
        "access": "inTerminal",
    } | overrides


def build_car(**overrides):
    return {
        "id": "c1",
        "pickupBranchId": "b1",
        "dropOffBranchId": "b1",
        "model": "Fiat 500",
        "carClass": "mini",
        "transmission": "manual",
        "seats": 4,
        "bags": 1,
    } | overrides


def build_car_offer(**overrides):
    return {
        "reference": "provider-reference",
        "price": "200",
        "currency": "USD",
        "carId": "c1",
        "includedKm": None,
    } | overrides


def build_car_batch(*offers, cars=None, branches=None):
    return {
        "branches": branches or [build_branch()],
        "cars": cars or [build_car()],
        "offers": list(offers) or [build_car_offer()],
    }


def build_car_request(**overrides):
    return {
        "kind": "car",
        "origin": "FCO",
        "startDate": str(PICKUP_DATE),
        "endDate": str(PICKUP_DATE + timedelta(days=3)),
    } | overrides
