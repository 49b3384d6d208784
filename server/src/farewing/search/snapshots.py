"""Self-contained copies of offers, which outlive the search that found them."""

import uuid
from typing import Annotated

from pydantic import Field, StringConstraints
from pydantic_core import from_json

from farewing.context import Context
from farewing.errors import NotFoundError
from farewing.schemas import ApiModel
from farewing.search import store
from farewing.search.results import SearchResults, get_offer_rank, serialize_results
from farewing.search.schemas import Offer, OfferCatalog, OfferPage, OfferSnapshot

OfferId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9.-]+$", max_length=100)]


class OfferExpiredError(NotFoundError):
    code = "offer_expired"

    def __init__(self) -> None:
        super().__init__("This offer has expired. Search again for current prices.")


class ReferencedOffer(ApiModel):
    """For storage on the server. Only `snapshot` may be sent to a client."""

    snapshot: OfferSnapshot
    provider_reference: str


class CapturedOffer(ReferencedOffer):
    best_public_offer: ReferencedOffer | None = Field(
        description="The cheapest offer for the same item that is not a deal. It can be this offer itself."
    )


def select_item_records(catalog: OfferCatalog, item_id: str) -> OfferCatalog:
    itineraries = [itinerary for itinerary in catalog.itineraries if itinerary.id == item_id]
    legs_by_id = {leg.id: leg for leg in catalog.legs}
    legs = [legs_by_id[leg_id] for itinerary in itineraries for leg_id in itinerary.leg_ids]
    flights = [flight for leg in legs for flight in leg.flights]
    airport_codes = {code for flight in flights for code in (flight.origin, flight.destination)}
    airline_codes = {code for flight in flights for code in (flight.carrier, flight.operating_carrier)}
    return OfferCatalog(
        itineraries=itineraries,
        legs=legs,
        airports=[airport for airport in catalog.airports if airport.code in airport_codes],
        airlines=[airline for airline in catalog.airlines if airline.code in airline_codes],
        hotels=[hotel for hotel in catalog.hotels if hotel.id == item_id],
        cars=[car for car in catalog.cars if car.id == item_id],
    )


def build_snapshot(results: SearchResults, offer: Offer) -> OfferSnapshot:
    search = results.search
    provider_names = {provider.code: provider.name for provider in search.providers}
    return OfferSnapshot(
        offer=offer,
        query=search.query,
        locations=search.locations,
        provider_name=provider_names[offer.provider_code],
        **dict(select_item_records(results.page, offer.item_id)),
    )


async def capture_offer(context: Context, offer_id: str, *, include_deals: bool) -> CapturedOffer:
    """Raise OfferExpiredError for an unknown or expired `offer_id`, and for a deal unless `include_deals`."""
    [offer] = await capture_offers(context, [offer_id], include_deals=include_deals)
    return offer


async def capture_offers(
    context: Context, offer_ids: list[str], *, include_deals: bool
) -> list[CapturedOffer]:
    """Like `capture_offer` for each of `offer_ids`, but reads each search once."""
    results_by_search_id: dict[str, SearchResults] = {}
    offers = []
    for offer_id in offer_ids:
        search_id = offer_id.partition(".")[0]
        if search_id not in results_by_search_id:
            results_by_search_id[search_id] = await load_results(context, search_id, offer_ids, include_deals)
        offers.append(await capture_listed_offer(context, results_by_search_id[search_id], offer_id))
    return offers


async def load_results(
    context: Context, search_id: str, offer_ids: list[str], include_deals: bool
) -> SearchResults:
    """Return the results of the search, reduced to the items that `offer_ids` sell."""
    try:
        search_uuid = uuid.UUID(search_id)
    except ValueError:
        raise OfferExpiredError from None
    search = await store.find_search(context, search_uuid)
    if search is None:
        raise OfferExpiredError
    batches = await store.read_batches(context, search.id, 0)
    return SearchResults(
        search, parse_items(serialize_results(context, search, batches, include_deals), offer_ids)
    )


def parse_items(page_json: bytes, offer_ids: list[str]) -> OfferPage:
    """Drop the other items before validation, which takes several times as long as parsing."""
    page = from_json(page_json)
    item_ids = {offer["itemId"] for offer in page["offers"] if offer["id"] in offer_ids}
    page["offers"] = [offer for offer in page["offers"] if offer["itemId"] in item_ids]
    for name in ("itineraries", "hotels", "cars"):
        page[name] = [item for item in page[name] if item["id"] in item_ids]
    leg_ids = {leg_id for itinerary in page["itineraries"] for leg_id in itinerary["legIds"]}
    page["legs"] = [leg for leg in page["legs"] if leg["id"] in leg_ids]
    return OfferPage.model_validate(page)


async def capture_listed_offer(context: Context, results: SearchResults, offer_id: str) -> CapturedOffer:
    offer = next((offer for offer in results.page.offers if offer.id == offer_id), None)
    if offer is None:
        raise OfferExpiredError

    public_offers = [
        other for other in results.page.offers if other.item_id == offer.item_id and other.deal_type == "none"
    ]
    best_public_offer = min(public_offers, key=get_offer_rank, default=None)
    return CapturedOffer(
        **dict(await load_referenced_offer(context, results, offer)),
        best_public_offer=(
            await load_referenced_offer(context, results, best_public_offer) if best_public_offer else None
        ),
    )


async def load_referenced_offer(context: Context, results: SearchResults, offer: Offer) -> ReferencedOffer:
    provider_reference = await store.find_provider_reference(context, offer)
    if provider_reference is None:
        raise OfferExpiredError
    return ReferencedOffer(snapshot=build_snapshot(results, offer), provider_reference=provider_reference)
