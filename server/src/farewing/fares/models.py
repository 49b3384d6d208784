from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Index, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from farewing.database import Base
from farewing.schemas import Cabin

# The `trip_days` of a one-way fare, because a primary key column cannot be null.
ONE_WAY_TRIP_DAYS = -1


class DailyFare(Base):
    """The public one-adult fare of a route, travel dates and cabin, as observed on one UTC date."""

    __tablename__ = "daily_fares"
    __table_args__ = (Index(None, "observed_date", "origin", "departure_date"),)

    origin: Mapped[str] = mapped_column(primary_key=True)
    destination: Mapped[str] = mapped_column(primary_key=True)
    cabin: Mapped[Cabin] = mapped_column(Text, primary_key=True)
    trip_days: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    departure_date: Mapped[date] = mapped_column(primary_key=True)
    observed_date: Mapped[date] = mapped_column(primary_key=True)

    # The minimum of the day, at that day's exchange rate.
    lowest_price_usd: Mapped[Decimal]
    # The last quote of the day, in the provider's currency, so that it converts exactly like an offer.
    latest_price: Mapped[Decimal]
    latest_currency: Mapped[str]
    latest_observed_at: Mapped[datetime]
    # Of that quote's outbound leg. Both are null when the provider did not describe it.
    latest_stop_count: Mapped[int | None] = mapped_column(SmallInteger)
    latest_duration_minutes: Mapped[int | None]


class SearchedFare(Base):
    """A fare that a user has searched for, which is observed daily from then on."""

    __tablename__ = "searched_fares"

    origin: Mapped[str] = mapped_column(primary_key=True)
    destination: Mapped[str] = mapped_column(primary_key=True)
    cabin: Mapped[Cabin] = mapped_column(Text, primary_key=True)
    trip_days: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    departure_date: Mapped[date] = mapped_column(primary_key=True)

    searched_at: Mapped[datetime]
    refresh_due_at: Mapped[datetime] = mapped_column(index=True)
