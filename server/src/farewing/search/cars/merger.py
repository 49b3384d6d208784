from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from farewing.currency.money import Rates, convert_amount
from farewing.locations.distance import compute_distance_km
from farewing.locations.schemas import Location
from farewing.providers.car_offers import (
    CarOfferBatch,
    CarQuery,
    ProviderBranch,
    ProviderCar,
    ProviderCarOffer,
)
from farewing.search.businesses import (
    MAX_SEARCH_RADIUS_KM,
    BusinessMatcher,
    compute_stable_id,
    normalize_name,
)
from farewing.search.cars.schemas import Car, CarHandover, CarRate
from farewing.search.dates import localize_deadline
from farewing.search.merging import MergedBatch, MergedOffer, parse_batch
from farewing.search.schemas import OfferCatalog


@dataclass(frozen=True)
class MatchedBranch:
    id: str
    source: ProviderBranch
    handover: CarHandover


def build_handover(branch: ProviderBranch, location: Location, handover_at: datetime) -> CarHandover:
    zone = branch.tz or ZoneInfo(location.tz)
    return CarHandover(
        address=branch.address,
        lat=branch.lat,
        lon=branch.lon,
        tz=zone.key,
        access=branch.access,
        at=handover_at.astimezone(zone),
    )


def build_car(source: ProviderCar, pickup: MatchedBranch, drop_off: MatchedBranch) -> Car:
    vehicle_key = (normalize_name(source.model), source.car_class, source.transmission, source.seats)
    return Car(
        id=compute_stable_id(pickup.id, drop_off.id, vehicle_key, source.is_electric),
        model=source.model,
        car_class=source.car_class,
        transmission=source.transmission,
        seats=source.seats,
        bags=source.bags,
        is_electric=source.is_electric,
        supplier_id=compute_stable_id(normalize_name(pickup.source.name)),
        supplier_name=pickup.source.name,
        rating=pickup.source.rating,
        pickup=pickup.handover,
        drop_off=drop_off.handover,
    )


class CarMerger:
    def __init__(self, query: CarQuery, rates: Rates, now: datetime) -> None:
        self._query = query
        self._rates = rates
        self._now = now
        self._matcher = BusinessMatcher()
        self._sent_car_ids: set[str] = set()

    def merge_batch(self, response_body: bytes) -> MergedBatch:
        batch = parse_batch(CarOfferBatch, response_body)
        query = self._query
        pickups = self._match_branches(batch.branches, query.pickup_location, query.pickup_at)
        drop_offs = self._match_branches(batch.branches, query.drop_off_location, query.drop_off_at)
        cars = {
            source.id: build_car(
                source, pickups[source.pickup_branch_id], drop_offs[source.drop_off_branch_id]
            )
            for source in batch.cars
            if source.pickup_branch_id in pickups
            and source.drop_off_branch_id in drop_offs
            and source.seats >= query.passengers
        }
        new_records = OfferCatalog()
        offers = []
        for offer in batch.offers:
            if car := cars.get(offer.car_id):
                if car.id not in self._sent_car_ids:
                    self._sent_car_ids.add(car.id)
                    new_records.cars.append(car)
                offers.append(MergedOffer(offer, car.id, offer.price, self._build_rate(offer, car)))
        return MergedBatch(offers, new_records, received_offer_count=len(batch.offers))

    def _match_branches(
        self, branches: list[ProviderBranch], location: Location, handover_at: datetime
    ) -> dict[str, MatchedBranch]:
        """Return the branches near `location`, by the provider's id."""
        return {
            branch.id: MatchedBranch(
                self._matcher.assign_id(branch), branch, build_handover(branch, location, handover_at)
            )
            for branch in branches
            if compute_distance_km(branch, location) <= MAX_SEARCH_RADIUS_KM
        }

    def _build_rate(self, offer: ProviderCarOffer, car: Car) -> CarRate:
        def convert_to_query_currency(amount: Decimal) -> Decimal:
            # Without an exchange rate, the whole offer is withheld later.
            return convert_amount(amount, offer.currency, self._query.currency, self._rates) or Decimal(0)

        return CarRate(
            included_km=offer.included_km,
            fuel_policy=offer.fuel_policy,
            deposit=None if offer.deposit is None else convert_to_query_currency(offer.deposit),
            has_damage_waiver=offer.has_damage_waiver,
            free_cancellation_until=localize_deadline(
                offer.free_cancellation_until, car.pickup.tz, self._now
            ),
            young_driver_fee=convert_to_query_currency(offer.young_driver_fee),
            one_way_fee=convert_to_query_currency(offer.one_way_fee),
        )
