"""Card tokens and payments of the provider API."""

import uuid
from typing import Annotated, Literal, Protocol

from pydantic import Field, HttpUrl, StringConstraints

from farewing.providers.http import ProviderClient, ProviderError
from farewing.schemas import Amount, ApiModel
from farewing.settings import ProviderEndpoint

CardBrand = Literal["visa", "mastercard", "amex", "discover", "diners", "jcb", "unionpay", "other"]
PaymentState = Literal["authorized", "declined", "captured", "voided"]
ProcessorId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,200}$")]


class CardSession(ApiModel):
    id: ProcessorId
    url: HttpUrl = Field(description="Accepts one card from the app, without a key.")


class TokenizedCard(ApiModel):
    token: ProcessorId = Field(description="Different for each session, even for the same card.")
    brand: CardBrand
    last4: str = Field(pattern=r"^[0-9]{4}$")
    exp_month: int = Field(ge=1, le=12)
    exp_year: int = Field(ge=2000, le=2200)


class AuthorizationRequest(ApiModel):
    card_token: str
    amount: Amount
    currency: str
    provider_code: str = Field(description="The seller.")


class RefundRequest(ApiModel):
    amount: Amount


class Payment(ApiModel):
    state: PaymentState


class PaymentProcessor(Protocol):
    """Every method raises ProviderError when the outcome is unknown, and can then be repeated."""

    async def create_card_session(self) -> CardSession: ...

    async def find_card(self, session_id: str) -> TokenizedCard | None:
        """Return None when the session has received no card."""

    async def delete_card(self, token: str) -> None: ...

    async def authorize_payment(self, payment_id: uuid.UUID, request: AuthorizationRequest) -> Payment: ...

    async def capture_payment(self, payment_id: uuid.UUID) -> Payment: ...

    async def void_payment(self, payment_id: uuid.UUID) -> Payment:
        """A captured payment stays captured. An unknown `payment_id` can no longer be authorized."""

    async def refund_payment(self, payment_id: uuid.UUID, request: RefundRequest) -> None: ...


class HttpPaymentProcessor:
    def __init__(self, endpoint: ProviderEndpoint) -> None:
        self._client = ProviderClient(endpoint)
        self._scheme = endpoint.url.scheme

    async def create_card_session(self) -> CardSession:
        session = await self._client.request_model(CardSession, "POST", "/card-sessions")
        if session.url.scheme not in ("https", self._scheme):
            raise ProviderError("CardSession.url must use HTTPS")
        return session

    async def find_card(self, session_id: str) -> TokenizedCard | None:
        try:
            return await self._client.request_model(TokenizedCard, "GET", f"/card-sessions/{session_id}/card")
        except ProviderError as error:
            if error.status_code == 404:
                return None
            raise

    async def delete_card(self, token: str) -> None:
        await self._client.request_bytes("DELETE", f"/cards/{token}")

    async def authorize_payment(self, payment_id: uuid.UUID, request: AuthorizationRequest) -> Payment:
        return await self._post_action(payment_id, "authorize", request)

    async def capture_payment(self, payment_id: uuid.UUID) -> Payment:
        return await self._post_action(payment_id, "capture")

    async def void_payment(self, payment_id: uuid.UUID) -> Payment:
        return await self._post_action(payment_id, "void")

    async def refund_payment(self, payment_id: uuid.UUID, request: RefundRequest) -> None:
        await self._post_action(payment_id, "refund", request)

    async def _post_action(self, payment_id: uuid.UUID, action: str, body: ApiModel | None = None) -> Payment:
        headers = {"Idempotency-Key": f"{payment_id}:{action}"}
        return await self._client.request_model(
            Payment, "POST", f"/payments/{payment_id}/{action}", body, headers
        )
