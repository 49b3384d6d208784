import gzip
import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from pydantic import BeforeValidator

from farewing.auth.dependencies import OptionalUser
from farewing.context import AppContext
from farewing.search import pages, service
from farewing.search.dependencies import enforce_search_rate_limit
from farewing.search.schemas import OfferPage, OfferSnapshot, Search, SearchRequest
from farewing.search.snapshots import OfferId, capture_offer

router = APIRouter(tags=["search"])

# An empty `cursor=` means the start of the results.
Cursor = Annotated[int, Query(ge=0, le=1000), BeforeValidator(lambda value: value or 0)]


@router.post("/searches", dependencies=[Depends(enforce_search_rate_limit)])
async def create_search(request: SearchRequest, context: AppContext, user: OptionalUser) -> Search:
    """Start a search and return at once. Read its results from `GET /offers`."""
    return await service.start_search(context, request, user)


@router.get("/offers", response_model=OfferPage)
async def list_offers(
    request: Request,
    context: AppContext,
    user: OptionalUser,
    query_id: Annotated[uuid.UUID, Query(alias="queryId")],
    cursor: Cursor = 0,
) -> Response:
    """Offers newer than `cursor`, waiting up to 3 s for some to arrive. Guests receive no deals."""
    body = await pages.get_compressed_page(context, query_id, cursor, include_deals=user is not None)
    headers = {"Cache-Control": "no-store"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return Response(body, headers=headers, media_type="application/json")


@router.get("/offers/{offer_id}", dependencies=[Depends(enforce_search_rate_limit)])
async def get_offer(offer_id: OfferId, context: AppContext, user: OptionalUser) -> OfferSnapshot:
    """One offer with the records of its item. To a guest, a deal is not found."""
    captured_offer = await capture_offer(context, offer_id, include_deals=user is not None)
    return captured_offer.snapshot
