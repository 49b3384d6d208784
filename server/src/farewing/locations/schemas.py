from typing import Literal

from pydantic import Field

from farewing.schemas import ApiModel


class Location(ApiModel):
    """An airport, a city that stands for all of its airports, or a town, which has no airport codes."""

    code: str
    kind: Literal["airport", "city", "town"]
    name: str
    city: str
    region: str | None = Field(description="State or province, in countries where addresses name one.")
    country: str
    country_code: str
    airport_codes: list[str]
    lat: float
    lon: float
    tz: str


class Airline(ApiModel):
    code: str
    icao_code: str | None
    name: str
    color: str | None = Field(description="Brand colour as #RRGGBB, dark enough for white text.")
