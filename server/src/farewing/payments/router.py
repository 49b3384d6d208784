import uuid
from typing import Annotated

from fastapi import APIRouter, Path

from farewing.auth.dependencies import CurrentUser
from farewing.context import AppContext
from farewing.payments import cards
from farewing.payments.schemas import CardRequest, SavedCard
from farewing.providers.payments import CardSession

CardId = Annotated[uuid.UUID, Path(alias="cardId")]

router = APIRouter(tags=["cards"])


@router.get("/cards")
def list_cards(context: AppContext, user: CurrentUser) -> list[SavedCard]:
    """The most recently saved or charged card is first."""
    return cards.list_cards(context, user)


@router.post("/cards/sessions")
async def create_card_session(context: AppContext, user: CurrentUser) -> CardSession:
    """Post `{number, expMonth, expYear, securityCode, holderName}` to `url`, then call `POST /cards`."""
    return await cards.start_card_session(context, user)


@router.post("/cards")
async def create_card(request: CardRequest, context: AppContext, user: CurrentUser) -> SavedCard:
    return await cards.complete_card_session(context, user, request.session_id)


@router.delete("/cards/{cardId}", status_code=204)
def delete_card(card_id: CardId, context: AppContext, user: CurrentUser) -> None:
    cards.delete_card(context, user.id, card_id)
