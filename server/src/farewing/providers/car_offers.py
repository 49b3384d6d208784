"""Request and response of the provider API's `POST /offers/car`."""

import math
from datetime import timedelta
from decimal import Decimal
from typing import Literal

from pydantic import AwareDatetime, Field

from farewing.locations.schemas import Location
from farewing.providers.offers import OfferQuery, ProviderBusiness, ProviderOffer, ShortText
from farewing.schemas import Amount, ApiModel

CarClass = Literal["mini", "compact", "sedan", "estate", "suv", "van", "luxury", "convertible"]
Transmission = Literal["automatic", "manual"]
FuelPolicy = Literal["fullToFull", "sameToSame", "prepaid", "unknown"]
BranchAccess = Literal["inTerminal", "shuttle", "inTown"]


class CarQuery(OfferQuery):
    kind: Literal["car"] = "car"
    pickup_location: Location
    drop_off_location: Location
    pickup_at: AwareDatetime = Field(description="With the UTC offset of `pickupLocation`.")
    drop_off_at: AwareDatetime = Field(description="With the UTC offset of `dropOffLocation`.")
    driver_age: int
    passengers: int = Field(description="The minimum number of seats, including the driver's.")

    @property
    def day_count(self) -> int:
        """Started 24-hour periods by the local clock, so that the end of summer time adds no day."""
        duration = self.drop_off_at.replace(tzinfo=None) - self.pickup_at.replace(tzinfo=None)
        return max(math.ceil(duration / timedelta(days=1)), 1)


class ProviderBranch(ProviderBusiness):
    """A rental desk. `name` is that of the rental company."""

    access: BranchAccess


class ProviderCar(ApiModel):
    id: str = Field(description="Unique within the response.")
    pickup_branch_id: str
    drop_off_branch_id: str
    model: ShortText = Field(description="An example of the class.")
    car_class: CarClass
    transmission: Transmission
    seats: int = Field(ge=1, le=20)
    bags: int = Field(ge=0, le=20)
    is_electric: bool = False


class ProviderCarOffer(ProviderOffer):
    car_id: str
    included_km: int | None = Field(ge=0, le=10**6, description="For the whole rental. Null: unlimited.")
    fuel_policy: FuelPolicy = "unknown"
    deposit: Amount | None = Field(default=None, description="Held at pick-up. Null: unknown.")
    has_damage_waiver: bool = False
    free_cancellation_until: AwareDatetime | None = Field(default=None, description="Null: not refundable.")
    young_driver_fee: Amount = Field(default=Decimal(0), description="Included in `price`.")
    one_way_fee: Amount = Field(default=Decimal(0), description="Included in `price`.")


class CarOfferBatch(ApiModel):
    branches: list[ProviderBranch]
    cars: list[ProviderCar]
    offers: list[ProviderCarOffer]
