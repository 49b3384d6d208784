"""A straight terminal along the x axis: check-in at 0, security from 100 to 120, gates at 200 and 260."""

import networkx as nx
from shapely import Point, box

from dev.airports.drawing import Drawing
from farewing.airports.importing.builder import build_airport_data
from farewing.airports.importing.routes import build_index_graph
from farewing.airports.importing.store import save_airport
from farewing.locations.service import get_location


def draw_terminal(*, has_checkpoint=True, has_check_in=True, has_security_lane=True):
    drawing = Drawing(get_location("OSL"))
    drawing.add_walkway((0, 0), (60, 0), (100, 0))
    drawing.add_walkway((120, 0), (160, 0), (200, 0), (260, 0))
    drawing.add_feature(Point(200, 0), aeroway="gate", ref="A1")
    drawing.add_feature(Point(260, 0), aeroway="gate", ref="A2")
    if has_security_lane:
        drawing.add_walkway((100, 0), (120, 0))
    if has_checkpoint:
        drawing.add_feature(box(102, -8, 118, 8), amenity="security_control", name="North")
    if has_check_in:
        drawing.add_feature(Point(0, 3), aeroway="check-in")
        drawing.add_feature(Point(0, -3), aeroway="check-in")
    return drawing


def draw_cafe(drawing, x, y=5, name="Café Nord", **tags):
    drawing.add_feature(Point(x, y), amenity="cafe", name=name, **tags)


def build_data(drawing):
    return build_airport_data(drawing.airport, drawing.build_document())


def store_drawing(context, drawing):
    save_airport(context, drawing.airport.code, build_data(drawing))


def store_terminal_with_cafe(context, **tags):
    drawing = draw_terminal()
    draw_cafe(drawing, 160, **tags)
    store_drawing(context, drawing)


def find_route_edges(data, start_node, end_node):
    """Return the edges of the quickest route between two (x, y, level) nodes of the map, or None."""
    graph = data.terminal_map.graph
    edges = {edge[:2]: edge for edge in graph.edges}
    paths = nx.single_source_dijkstra_path(build_index_graph(graph), graph.nodes.index(start_node))
    path = paths.get(graph.nodes.index(end_node))
    return path and [edges[pair] for pair in nx.utils.pairwise(path)]


def list_crossed_checkpoints(data, start_node=(0, 0, 1), end_node=(200, 0, 1)):
    edges = find_route_edges(data, start_node, end_node)
    return [data.terminal_map.checkpoints[index].name for *_, index in edges if index is not None]
