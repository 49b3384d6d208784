import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import Field, TypeAdapter, model_validator

from farewing.fares.schemas import MeetUpFare, MeetUpRequest
from farewing.schemas import ApiModel, Cabin, LocationCode, ProductKind, RequiredUserText
from farewing.search.schemas import OfferSnapshot
from farewing.search.snapshots import OfferId

MAX_OPTION_COUNT = 10
MAX_TITLE_LENGTH = 80


class MeetUpSelection(ApiModel):
    search: MeetUpRequest
    destinations: list[LocationCode] = Field(min_length=1, max_length=MAX_OPTION_COUNT)


class PollSelection(ApiModel):
    offer_ids: list[OfferId] = Field(
        default=[], max_length=MAX_OPTION_COUNT, description="Of any kinds, and from any searches."
    )
    meet_up: MeetUpSelection | None = None

    @model_validator(mode="after")
    def require_one_option(self) -> Self:
        if not self.offer_ids and self.meet_up is None:
            raise ValueError("Choose at least one option.")
        return self


class PollRequest(PollSelection):
    title: Annotated[RequiredUserText, Field(max_length=MAX_TITLE_LENGTH)]


class VoteRequest(ApiModel):
    option_id: uuid.UUID


class OfferItem(ApiModel):
    kind: ProductKind
    snapshot: OfferSnapshot


class MeetUpItem(ApiModel):
    """A destination with one public fare per traveller."""

    kind: Literal["meetUp"] = "meetUp"
    fare: MeetUpFare
    currency: str
    cabin: Cabin
    checked_at: datetime


PollItem = Annotated[OfferItem | MeetUpItem, Field(discriminator="kind")]
poll_item_adapter: TypeAdapter[PollItem] = TypeAdapter(PollItem)


class PollOption(ApiModel):
    id: uuid.UUID
    item: PollItem = Field(description="For a guest, a deal is replaced by the best public offer.")
    price: Decimal = Field(description="The price of `item`, in `currency`.")
    currency: str = Field(description="The viewer's currency, or the item's if no exchange rate exists.")
    priced_at: datetime
    vote_count: int
    voter_names: list[str] = Field(description="Earliest voter first. Empty for a voter without a name.")
    is_winner: bool = Field(description="The poll is closed, and no option has more votes.")


class Poll(ApiModel):
    token: str
    url: str
    title: str
    owner_name: str
    is_owner: bool
    is_closed: bool
    options: list[PollOption]
    hidden_option_count: int = Field(description="Deals without a public offer, which a guest cannot see.")
    vote_count: int = Field(description="Includes the votes for hidden options.")
    winner_count: int = Field(description="0 while open or without votes, more than 1 for a tie.")
    voted_option_id: uuid.UUID | None = Field(description="The viewer's vote.")


class PollSummary(ApiModel):
    token: str
    title: str
    kind: ProductKind | Literal["meetUp"] = Field(description="That of the first option.")
    owner_name: str
    is_owner: bool
    is_closed: bool
    option_count: int
    vote_count: int
    created_at: datetime
