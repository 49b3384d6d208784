from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from farewing.airports.schemas import VenueType
from farewing.database import Base


class ImportedAirport(Base):
    __tablename__ = "imported_airports"

    iata: Mapped[str] = mapped_column(primary_key=True)
    is_sample: Mapped[bool]
    imported_at: Mapped[datetime]
    map_version: Mapped[str | None]
    # A serialized TerminalMap, which the API sends without parsing it.
    map_json: Mapped[str | None] = mapped_column(deferred=True)
    # Serialized GateWalk records by start gate name, then by end gate name.
    gate_walks: Mapped[dict[str, Any]] = mapped_column(deferred=True)


class Venue(Base):
    __tablename__ = "venues"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    iata: Mapped[str] = mapped_column(ForeignKey("imported_airports.iata", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    type: Mapped[VenueType] = mapped_column(Text)
    category: Mapped[str | None]
    terminal: Mapped[str | None]
    airside: Mapped[bool | None]
    # In OpenStreetMap's opening_hours syntax.
    opening_hours: Mapped[str | None]
    # A serialized MapPoint.
    point: Mapped[dict[str, Any]]
    node_index: Mapped[int | None]
    photo_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
