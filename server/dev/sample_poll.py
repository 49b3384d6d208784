"""The sample traveller's open poll, on hotels for the trip to Singapore, with two friends' votes."""

from datetime import date, timedelta

from dev.sample_account import SAMPLE_EMAIL
from dev.sample_trips import SINGAPORE_DAY_OFFSET, SINGAPORE_NIGHT_COUNT
from farewing.auth.models import User
from farewing.auth.users import get_or_create_user
from farewing.context import Context
from farewing.polls.queries import Viewer, get_poll, list_polls
from farewing.polls.schemas import PollRequest
from farewing.polls.service import create_poll
from farewing.polls.voting import cast_vote
from farewing.search.hotels.schemas import HotelSearchRequest
from farewing.search.results import get_offer_rank, run_search

SINGAPORE_CODE = "G1880252"
OPTION_COUNT = 3
VOTER_NAMES = ("Jonah", "Priya")


async def find_hotel_offer_ids(context: Context, today: date) -> list[str]:
    """Return the cheapest public offer of each of the cheapest hotels."""
    departure_date = today + timedelta(days=SINGAPORE_DAY_OFFSET)
    request = HotelSearchRequest(
        kind="hotel",
        destination=SINGAPORE_CODE,
        start_date=departure_date + timedelta(days=2),
        end_date=departure_date + timedelta(days=SINGAPORE_NIGHT_COUNT),
    )
    offer_ids_by_hotel: dict[str, str] = {}
    for offer in sorted((await run_search(context, request)).page.offers, key=get_offer_rank):
        offer_ids_by_hotel.setdefault(offer.item_id, offer.id)
    return list(offer_ids_by_hotel.values())[:OPTION_COUNT]


def create_voter(context: Context, name: str) -> User:
    with context.database.begin() as session:
        voter = get_or_create_user(session, f"{name.lower()}@example.com")
        voter.display_name = name
    return voter


async def seed_sample_poll(context: Context, today: date) -> None:
    with context.database.begin() as session:
        owner = get_or_create_user(session, SAMPLE_EMAIL)
    if any(poll.is_owner for poll in list_polls(context, owner.id)):
        return
    offer_ids = await find_hotel_offer_ids(context, today)
    request = PollRequest(title="Where shall we stay in Singapore?", offer_ids=offer_ids)
    token = await create_poll(context, owner, request)
    poll = get_poll(context, token, Viewer(user_id=owner.id, can_see_deals=True))
    for name, option in zip(VOTER_NAMES, poll.options, strict=False):
        await cast_vote(context, create_voter(context, name), token, option.id)
    # The connections belong to this event loop, which ends with the call.
    await context.async_redis.aclose()
