from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from farewing.database import Base


class ForecastPolicy(Base):
    """The latest fit. Each release reads and writes only the row of its own format version."""

    __tablename__ = "forecast_policies"

    format_version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # A FittedPolicy, or null when the recorded fares gave none.
    parameters: Mapped[dict[str, Any] | None]
    fitted_at: Mapped[datetime]
