import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from farewing.database import Base
from farewing.trips.models import Segment


class DismissedCheck(Base):
    """It references a segment, so that it follows a booking that is moved or merged into another trip."""

    __tablename__ = "dismissed_checks"

    segment_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Segment.id, ondelete="CASCADE"), primary_key=True
    )
    check_key: Mapped[str] = mapped_column(primary_key=True)
