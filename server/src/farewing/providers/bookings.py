"""Quotes and reservations of the provider API. A reservation is the provider's side of a booking."""

import hmac
import uuid
from datetime import date
from decimal import Decimal
from typing import Literal, Protocol, Self

from pydantic import Field, model_validator

from farewing.providers.car_offers import CarQuery
from farewing.providers.flight_offers import FlightQuery
from farewing.providers.hotel_offers import HotelQuery
from farewing.providers.http import ProviderClient, ProviderError
from farewing.schemas import Amount, ApiModel
from farewing.settings import OfferProviderEndpoint

TravellerRole = Literal["adult", "child", "infant", "guest", "driver"]
ReservationState = Literal["pending", "confirmed", "declined", "cancelled"]


class ProviderQuoteRequest(ApiModel):
    reference: str = Field(description="That of the offer.")
    query: FlightQuery | HotelQuery | CarQuery = Field(discriminator="kind")


class ProviderQuote(ApiModel):
    price: Amount = Field(gt=0, description="What the provider charges for the whole party.")
    currency: str = Field(description="Must be that of the offer.")
    taxes: Amount | None = Field(default=None, description="Included in `price`. Null: not itemized.")
    bag_fee: Amount | None = Field(
        default=Decimal(0),
        description="For the query's checked bags, included in `price`. Null: unknown and not included.",
    )
    property_fee: Amount = Field(default=Decimal(0), description="Collected by the hotel on top of `price`.")
    hand_off_url: str | None = Field(
        default=None,
        pattern=r"^https://[!-~]+$",
        max_length=4096,
        description="The offer on the provider's site. Required unless the offer is bookable in the app.",
    )

    @model_validator(mode="after")
    def validate_included_amounts(self) -> Self:
        if (self.taxes or 0) + (self.bag_fee or 0) > self.price:
            raise ValueError("taxes and bagFee exceed price")
        return self


class ReservationTraveller(ApiModel):
    role: TravellerRole
    first_name: str
    last_name: str
    birth_date: date
    nationality: str
    passport_no: str | None = Field(description="Sent only for international flights.")
    passport_expiry: date | None


class ReservationRequest(ProviderQuoteRequest):
    price: Amount = Field(description="The quoted price. Decline the reservation if it no longer holds.")
    currency: str
    travellers: list[ReservationTraveller]
    contact_email: str
    contact_phone: str | None


class Reservation(ApiModel):
    state: ReservationState
    confirmation_code: str | None = Field(
        default=None, pattern=r"^[ -~]{1,40}$", description="Required when `state` is confirmed."
    )

    @model_validator(mode="after")
    def require_confirmation_code(self) -> Self:
        if self.state == "confirmed" and not self.confirmation_code:
            raise ValueError("confirmationCode is required when state is confirmed")
        return self


class BookingProvider(Protocol):
    """Every async method raises ProviderError when the outcome is unknown, and can then be repeated."""

    code: str

    def is_valid_key(self, key: str) -> bool:
        """Return whether a notice that carries `key` comes from this provider."""

    async def fetch_quote(self, request: ProviderQuoteRequest) -> ProviderQuote | None:
        """Return None when the offer is no longer sold."""

    async def create_reservation(self, booking_id: uuid.UUID, request: ReservationRequest) -> Reservation: ...

    async def fetch_reservation(self, booking_id: uuid.UUID) -> Reservation: ...

    async def cancel_reservation(self, booking_id: uuid.UUID) -> None:
        """An unknown `booking_id` can no longer be reserved."""


class HttpBookingProvider:
    def __init__(self, endpoint: OfferProviderEndpoint) -> None:
        self.code = endpoint.code
        self._key = endpoint.key
        self._client = ProviderClient(endpoint)

    def is_valid_key(self, key: str) -> bool:
        return hmac.compare_digest(key.encode(), self._key.get_secret_value().encode())

    async def fetch_quote(self, request: ProviderQuoteRequest) -> ProviderQuote | None:
        try:
            return await self._client.request_model(ProviderQuote, "POST", "/quotes", request)
        except ProviderError as error:
            if error.status_code == 410:
                return None
            raise

    async def create_reservation(self, booking_id: uuid.UUID, request: ReservationRequest) -> Reservation:
        headers = {"Idempotency-Key": str(booking_id)}
        return await self._client.request_model(
            Reservation, "PUT", f"/reservations/{booking_id}", request, headers
        )

    async def fetch_reservation(self, booking_id: uuid.UUID) -> Reservation:
        return await self._client.request_model(Reservation, "GET", f"/reservations/{booking_id}")

    async def cancel_reservation(self, booking_id: uuid.UUID) -> None:
        await self._client.request_bytes("DELETE", f"/reservations/{booking_id}")
