import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field, StringConstraints

from farewing.currency.money import CurrencyCode
from farewing.locations.schemas import Location
from farewing.providers.fares import LegSummary
from farewing.schemas import Amount, ApiModel, Cabin, LocationCode

Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]
Nights = Annotated[int, Field(ge=0, le=365)]
Budget = Annotated[Amount, Field(decimal_places=4)]


MAX_ORIGIN_COUNT = 4


class MonthRequest(ApiModel):
    month: Month = Field(description="Of departure, as YYYY-MM.")
    nights: Nights | None = Field(default=None, description="Length of a round trip. Omit for one way.")
    cabin: Cabin = "economy"
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the user's, or USD.")


class FareRequest(MonthRequest):
    origin: LocationCode


class FareCalendarRequest(FareRequest):
    destination: LocationCode


class BudgetSearchRequest(FareRequest):
    max_budget: Budget | None = Field(default=None, description="Highest one-adult fare, in `currency`.")


class MeetUpRequest(MonthRequest):
    origins: list[LocationCode] = Field(
        min_length=2, max_length=MAX_ORIGIN_COUNT, description="One per traveller; a code can repeat."
    )
    max_budget: Budget | None = Field(default=None, description="Highest fare per traveller, in `currency`.")


class DatedFare(ApiModel):
    departure_date: datetime.date
    return_date: datetime.date | None
    price: Decimal = Field(description="Lowest public fare for one adult, without checked bags.")


class DestinationFare(DatedFare):
    destination: Location
    outbound: LegSummary | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="The outbound flights that `price` is for, if the provider described them.",
    )


class OriginFare(ApiModel):
    origin: Location
    price: Decimal = Field(description="Lowest public fare for one adult, rounded up to a whole unit.")


class MeetUpFare(DestinationFare):
    price: Decimal = Field(description="The group's total: the sum of `originFares`.")
    origin_fares: list[OriginFare] = Field(description="In the order of the request's `origins`.")


class FareResponse(ApiModel):
    currency: str
    checked_at: datetime.datetime = Field(description="No fare is older than this.")
    unanswered_providers: list[str] = Field(description="Names of the sites whose fares are missing.")


class FareCalendar(FareResponse):
    fares: list[DatedFare] = Field(description="By departure date. A date without flights is absent.")


class BudgetSearchResult(FareResponse):
    fares: list[DestinationFare] = Field(description="One per city, cheapest first.")


class MeetUpResult(FareResponse):
    fares: list[MeetUpFare] = Field(description="Up to ten cities, lowest total first.")
