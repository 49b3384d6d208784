from farewing.mail.extraction.layout.legs import Leg
from farewing.mail.extraction.tokens.types import Token

# The flights of one message share a layout.
SAME_ORDER_BONUS = 0.8


def select_legs(candidates: list[Leg]) -> list[Leg]:
    """Return the non-overlapping legs with the highest total score, by weighted interval scheduling."""
    orders = {leg: tuple(map(type, leg.tokens)) for leg in candidates}
    totals: dict[Leg, float] = {}
    predecessors: dict[Leg, Leg | None] = {}
    best_by_order: dict[tuple[type[Token], ...], Leg] = {}
    open_legs = sorted(candidates, key=lambda leg: -leg.end_position)
    for leg in sorted(candidates, key=lambda leg: leg.start_position):
        while open_legs[-1].end_position < leg.start_position:
            closed_leg = open_legs.pop()
            best_leg = best_by_order.get(orders[closed_leg], closed_leg)
            best_by_order[orders[closed_leg]] = max(best_leg, closed_leg, key=totals.__getitem__)
        options = {
            other: totals[other] + SAME_ORDER_BONUS * (order == orders[leg])
            for order, other in best_by_order.items()
        }
        predecessors[leg] = max(options, key=options.__getitem__, default=None)
        totals[leg] = leg.score + max(options.values(), default=0)

    selected_legs = []
    last_leg = max(totals, key=totals.__getitem__, default=None)
    while last_leg:
        selected_legs.append(last_leg)
        last_leg = predecessors[last_leg]
    return selected_legs[::-1]
