"""Copies what the owner chose out of the search results, which expire."""

from dataclasses import dataclass

from farewing.auth.models import User
from farewing.context import Context
from farewing.fares.meet_up import search_meet_up
from farewing.polls.schemas import MeetUpItem, MeetUpSelection, OfferItem, PollItem, PollSelection
from farewing.search.schemas import OfferSnapshot
from farewing.search.snapshots import CapturedOffer, OfferExpiredError, capture_offers


@dataclass(frozen=True)
class CapturedItem:
    item: PollItem
    public_item: PollItem | None
    provider_reference: str | None


async def capture_items(context: Context, owner: User, selection: PollSelection) -> list[CapturedItem]:
    offers = await capture_offers(context, selection.offer_ids, include_deals=True)
    items = [convert_offer(offer) for offer in offers]
    if selection.meet_up:
        items += await capture_destinations(context, owner, selection.meet_up)
    return items


def build_offer_item(snapshot: OfferSnapshot) -> OfferItem:
    return OfferItem(kind=snapshot.offer.kind, snapshot=snapshot)


def convert_offer(offer: CapturedOffer) -> CapturedItem:
    public_offer = offer if offer.snapshot.offer.deal_type == "none" else offer.best_public_offer
    public_item = build_offer_item(public_offer.snapshot) if public_offer else None
    return CapturedItem(build_offer_item(offer.snapshot), public_item, offer.provider_reference)


async def capture_destinations(
    context: Context, owner: User, selection: MeetUpSelection
) -> list[CapturedItem]:
    result = await search_meet_up(context, selection.search, owner)
    items = [
        MeetUpItem(
            fare=fare, currency=result.currency, cabin=selection.search.cabin, checked_at=result.checked_at
        )
        for fare in result.fares
        if fare.destination.code in selection.destinations
    ]
    if len(items) < len(set(selection.destinations)):
        raise OfferExpiredError
    return [CapturedItem(item, public_item=item, provider_reference=None) for item in items]


def build_item_key(item: PollItem) -> object:
    """Equal for one item in a search and in its repetition, although the offer's id differs."""
    if item.kind == "meetUp":
        origins = [origin_fare.origin.code for origin_fare in item.fare.origin_fares]
        return (
            origins,
            item.fare.destination.code,
            item.fare.departure_date,
            item.fare.return_date,
            item.cabin,
        )
    offer = item.snapshot.offer
    return item.snapshot.query, offer.item_id, offer.provider_code, offer.deal_type, offer.payload
