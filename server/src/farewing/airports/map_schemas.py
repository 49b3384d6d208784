"""The terminal map that the app downloads or bundles. Coordinates are metres east (x) and south (y)."""

from typing import Literal

from pydantic import Field

from farewing.schemas import ApiModel

EdgeKind = Literal["walk", "stairs", "escalator", "elevator"]
LandmarkKind = Literal["checkIn", "entrance", "station", "baggageClaim", "toilets"]
LayerKind = Literal["floor", "checkIn", "room", "food", "shop", "lounge", "security", "wall"]


class MapProjection(ApiModel):
    origin_lat: float
    origin_lon: float
    meters_per_degree_lat: float
    meters_per_degree_lon: float


class MapPoint(ApiModel):
    x: float
    y: float
    level: float


class MapBounds(ApiModel):
    min_x: float
    min_y: float
    max_x: float
    max_y: float


class FloorLayer(ApiModel):
    kind: LayerKind
    path: str = Field(description="SVG path data. Walls are stroked; other layers are filled even-odd.")


class Floor(ApiModel):
    level: float
    name: str
    layers: list[FloorLayer] = Field(description="The floor's vector image, bottom layer first.")


class Gate(MapPoint):
    name: str
    terminal: str | None
    node_index: int | None


class Checkpoint(MapPoint):
    name: str
    terminal: str | None


class Landmark(MapPoint):
    kind: LandmarkKind
    name: str | None
    terminal: str | None
    node_index: int


class WalkwayGraph(ApiModel):
    nodes: list[tuple[float, float, float]] = Field(description="x, y and level.")
    edges: list[tuple[int, int, float, EdgeKind, int | None]] = Field(
        description="Directed: start node index, end node index, seconds, kind, and the index of the "
        "checkpoint that the edge clears. No other edge leads into the area after security."
    )
    assumed_wait_minutes: int = Field(description="The routing cost of a checkpoint whose wait is unknown.")


class TerminalMap(ApiModel):
    version: str
    projection: MapProjection
    bounds: MapBounds
    outline_path: str = Field(description="SVG path data of all floors together.")
    floors: list[Floor]
    gates: list[Gate]
    checkpoints: list[Checkpoint]
    landmarks: list[Landmark]
    graph: WalkwayGraph
