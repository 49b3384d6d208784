"""Buy-or-wait advice from a fitted policy, or from the default rule. Needs NumPy only."""

from dataclasses import dataclass

import numpy as np
from pydantic import BaseModel

from farewing.forecast.fare_table import Booleans, FareDates, FareTable, Floats, Integers
from farewing.forecast.features import average_rows, compute_features, count_history_days, look_up_history
from farewing.forecast.schemas import Advice, TrackRecord

MIN_HISTORY_DAY_COUNT = 30
# The expected gain, in units of the loss penalty, above which waiting is advised.
MIN_WAIT_GAIN = 0.05
MAX_CONFIDENCE = 0.99

RULE_MIN_LEAD_DAYS = 30
RULE_MIN_PRICE_RATIO = 1.05
RULE_WAIT_CONFIDENCE = 0.5
RULE_BUY_CONFIDENCE = 0.75


class FittedPolicy(BaseModel):
    """The weights of three linear models of `compute_features`, and their out-of-sample results."""

    gain_weights: list[float]
    wait_confidence_weights: list[float]
    buy_confidence_weights: list[float]
    track_record: TrackRecord


@dataclass(frozen=True)
class Recommendation:
    dates: FareDates
    advice: Advice
    confidence: float


def predict_wait(features: Floats, lead_days: Integers, gain_weights: list[float]) -> Booleans:
    expected_gains: Floats = features @ np.array(gain_weights)
    return (expected_gains > MIN_WAIT_GAIN) & (lead_days > 1)


def apply_policy(policy: FittedPolicy, table: FareTable, rows: Integers) -> tuple[Booleans, Floats]:
    features = compute_features(table, rows)
    is_wait = predict_wait(features, table.lead_days[rows], policy.gain_weights)
    log_odds = np.where(
        is_wait,
        features @ np.array(policy.wait_confidence_weights),
        features @ np.array(policy.buy_confidence_weights),
    )
    return is_wait, np.clip(1 / (1 + np.exp(-log_odds)), 1 - MAX_CONFIDENCE, MAX_CONFIDENCE)


def apply_default_rule(table: FareTable, rows: Integers) -> tuple[Booleans, Floats]:
    is_expensive = table.prices[rows] > RULE_MIN_PRICE_RATIO * average_rows(look_up_history(table, rows))
    is_wait = is_expensive & (table.lead_days[rows] > RULE_MIN_LEAD_DAYS)
    return is_wait, np.where(is_wait, RULE_WAIT_CONFIDENCE, RULE_BUY_CONFIDENCE)


def compute_recommendations(
    policy: FittedPolicy | None, table: FareTable, rows: Integers
) -> list[Recommendation]:
    """Return a recommendation for each of `rows` that has MIN_HISTORY_DAY_COUNT days of history."""
    rows = rows[count_history_days(table, rows) >= MIN_HISTORY_DAY_COUNT]
    wait_flags, confidences = apply_policy(policy, table, rows) if policy else apply_default_rule(table, rows)
    return [
        Recommendation(table.get_dates(row), "wait" if is_wait else "buy", round(float(confidence), 3))
        for row, is_wait, confidence in zip(rows, wait_flags, confidences, strict=True)
    ]
