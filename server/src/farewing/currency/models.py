from datetime import date
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from farewing.database import Base


class ExchangeRate(Base):
    """The latest daily rate of a currency."""

    __tablename__ = "exchange_rates"

    currency: Mapped[str] = mapped_column(primary_key=True)
    usd_value: Mapped[Decimal]
    rate_date: Mapped[date]
