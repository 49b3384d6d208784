import asyncio
import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from farewing.auth.dependencies import CurrentUser, OptionalUser
from farewing.bookings.quotes import create_quote
from farewing.bookings.schemas import Quote
from farewing.context import AppContext
from farewing.currency.money import CurrencyCode
from farewing.currency.service import get_rates
from farewing.polls import queries, service, voting
from farewing.polls.queries import Viewer
from farewing.polls.schemas import Poll, PollRequest, PollSelection, PollSummary, VoteRequest
from farewing.web.pages import PRIVATE_LINK_HEADERS

router = APIRouter(prefix="/polls", tags=["polls"])


async def get_viewer(context: AppContext, user: OptionalUser, currency: CurrencyCode | None = None) -> Viewer:
    return Viewer(
        user_id=user.id if user else None,
        can_see_deals=user is not None,
        currency=currency or (user.currency if user else None),
        rates=await get_rates(context),
    )


AppViewer = Annotated[Viewer, Depends(get_viewer)]


@router.post("")
async def create_poll(
    request: PollRequest, context: AppContext, user: CurrentUser, viewer: AppViewer
) -> Poll:
    """Answers 404 `offer_expired` when the search of an offer is no longer stored."""
    token = await service.create_poll(context, user, request)
    return await asyncio.to_thread(queries.get_poll, context, token, viewer)


@router.get("")
def list_polls(context: AppContext, user: CurrentUser) -> list[PollSummary]:
    """The polls that the user owns or has voted in, newest first."""
    return queries.list_polls(context, user.id)


@router.get("/{token}")
def get_poll(token: str, context: AppContext, viewer: AppViewer, response: Response) -> Poll:
    response.headers.update(PRIVATE_LINK_HEADERS)
    return queries.get_poll(context, token, viewer)


@router.delete("/{token}", status_code=204)
def delete_poll(token: str, context: AppContext, user: CurrentUser) -> None:
    service.delete_poll(context, user.id, token)


@router.post("/{token}/options")
async def add_poll_options(
    token: str, request: PollSelection, context: AppContext, user: CurrentUser, viewer: AppViewer
) -> Poll:
    await service.add_options(context, user, token, request)
    return await asyncio.to_thread(queries.get_poll, context, token, viewer)


@router.put("/{token}/vote")
async def cast_vote(
    token: str, request: VoteRequest, context: AppContext, user: CurrentUser, viewer: AppViewer
) -> Poll:
    """Moves the user's vote if they already have one."""
    await voting.cast_vote(context, user, token, request.option_id)
    return await asyncio.to_thread(queries.get_poll, context, token, viewer)


@router.delete("/{token}/vote")
async def withdraw_vote(token: str, context: AppContext, user: CurrentUser, viewer: AppViewer) -> Poll:
    await voting.withdraw_vote(context, user.id, token)
    return await asyncio.to_thread(queries.get_poll, context, token, viewer)


@router.post("/{token}/close")
def close_poll(token: str, context: AppContext, user: CurrentUser, viewer: AppViewer) -> Poll:
    service.close_poll(context, user.id, token)
    return queries.get_poll(context, token, viewer)


@router.post("/{token}/options/{optionId}/quote")
async def quote_poll_option(
    token: str,
    option_id: Annotated[uuid.UUID, Path(alias="optionId")],
    context: AppContext,
    user: CurrentUser,
) -> Quote:
    """Answers 404 `offer_expired` or 409 `offer_sold_out` when the offer can no longer be booked."""
    offer = await asyncio.to_thread(queries.load_option_offer, context, token, option_id)
    return await create_quote(context, user, offer)
