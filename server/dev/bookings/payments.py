"""A payment processor with test cards. It keeps each card's behaviour, and never its number."""

import secrets
import uuid
from datetime import timedelta
from decimal import Decimal

from pydantic import Field
from redis import Redis

from farewing.providers.payments import (
    AuthorizationRequest,
    CardBrand,
    CardSession,
    Payment,
    RefundRequest,
    TokenizedCard,
)
from farewing.schemas import ApiModel
from farewing.settings import Settings
from farewing.web.pages import build_public_url

# Any other number is approved too.
APPROVED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"
CAPTURE_REFUSED_CARD_NUMBER = "4000000000000341"

BEHAVIOURS_BY_NUMBER = {DECLINED_CARD_NUMBER: "decline", CAPTURE_REFUSED_CARD_NUMBER: "refuseCapture"}
BRANDS_BY_FIRST_DIGIT: dict[str, CardBrand] = {
    "2": "mastercard",
    "3": "amex",
    "4": "visa",
    "5": "mastercard",
    "6": "discover",
}
SESSION_LIFETIME = timedelta(minutes=15)


class CardEntry(ApiModel):
    number: str = Field(pattern=r"^[0-9]{12,19}$")
    exp_month: int = Field(ge=1, le=12)
    exp_year: int = Field(ge=2000, le=2200)
    security_code: str = Field(pattern=r"^[0-9]{3,4}$")
    holder_name: str = Field(min_length=1, max_length=100)


class PaymentRecord(Payment):
    amount: Decimal | None = None
    currency: str | None = None
    refund_amount: Decimal | None = None


class FakePaymentProcessor:
    """A payment is a Redis hash. Its `authorization` and its `settlement` are each written only once."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._redis = Redis.from_url(settings.redis_url, decode_responses=True)

    def _build_key(self, kind: str, name: object) -> str:
        return f"{self._settings.redis_key_prefix}:fake:{kind}:{name}"

    async def create_card_session(self) -> CardSession:
        session_id = secrets.token_urlsafe()
        self._redis.set(self._build_key("open-session", session_id), 1, SESSION_LIFETIME)
        url = build_public_url(self._settings, f"/dev/card-entry/{session_id}")
        return CardSession(id=session_id, url=url)

    def enter_card(self, session_id: str, entry: CardEntry) -> bool:
        """Return False when the session is unknown or already used."""
        if not self._redis.getdel(self._build_key("open-session", session_id)):
            return False
        card_json = self.tokenize_card(entry).model_dump_json()
        self._redis.set(self._build_key("session-card", session_id), card_json, SESSION_LIFETIME)
        return True

    def tokenize_card(self, entry: CardEntry) -> TokenizedCard:
        token = secrets.token_urlsafe()
        self._redis.set(self._build_key("card", token), BEHAVIOURS_BY_NUMBER.get(entry.number, "approve"))
        return TokenizedCard(
            token=token,
            brand=BRANDS_BY_FIRST_DIGIT.get(entry.number[0], "other"),
            last4=entry.number[-4:],
            exp_month=entry.exp_month,
            exp_year=entry.exp_year,
        )

    async def find_card(self, session_id: str) -> TokenizedCard | None:
        card_json = self._redis.get(self._build_key("session-card", session_id))
        return TokenizedCard.model_validate_json(card_json) if card_json else None

    async def delete_card(self, token: str) -> None:
        self._redis.delete(self._build_key("card", token))

    async def authorize_payment(self, payment_id: uuid.UUID, request: AuthorizationRequest) -> Payment:
        key = self._build_key("payment", payment_id)
        behaviour = self._redis.get(self._build_key("card", request.card_token)) or "decline"
        transaction = self._redis.pipeline()
        transaction.hsetnx(key, "authorization", "declined" if behaviour == "decline" else "authorized")
        transaction.hsetnx(key, "behaviour", behaviour)
        transaction.hsetnx(key, "amount", str(request.amount))
        transaction.hsetnx(key, "currency", request.currency)
        transaction.execute()
        return self.get_payment(payment_id)

    async def capture_payment(self, payment_id: uuid.UUID) -> Payment:
        key = self._build_key("payment", payment_id)
        is_approved = self._redis.hget(key, "behaviour") == "approve"
        self._redis.hsetnx(key, "settlement", "captured" if is_approved else "declined")
        return self.get_payment(payment_id)

    async def void_payment(self, payment_id: uuid.UUID) -> Payment:
        self._redis.hsetnx(self._build_key("payment", payment_id), "settlement", "voided")
        return self.get_payment(payment_id)

    async def refund_payment(self, payment_id: uuid.UUID, request: RefundRequest) -> None:
        self._redis.hsetnx(self._build_key("payment", payment_id), "refundAmount", str(request.amount))

    def get_payment(self, payment_id: uuid.UUID) -> PaymentRecord:
        return self._read_payment(self._build_key("payment", payment_id))

    def list_payments(self) -> list[PaymentRecord]:
        return [self._read_payment(key) for key in self._redis.keys(self._build_key("payment", "*"))]

    def count_cards(self) -> int:
        return len(self._redis.keys(self._build_key("card", "*")))

    def _read_payment(self, key: str | bytes) -> PaymentRecord:
        fields = self._redis.hgetall(key)
        state = fields.get("settlement") or fields["authorization"]
        return PaymentRecord.model_validate({**fields, "state": state})
