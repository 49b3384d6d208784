import uuid

from farewing.providers.payments import CardBrand, ProcessorId
from farewing.schemas import ApiModel


class CardRequest(ApiModel):
    session_id: ProcessorId


class SavedCard(ApiModel):
    id: uuid.UUID
    brand: CardBrand
    last4: str
    exp_month: int
    exp_year: int
    is_expired: bool
