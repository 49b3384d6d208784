"""Fits the stopping policy. The only module that imports scikit-learn, which the API never loads."""

from collections.abc import Sequence

import numpy as np
from sklearn.linear_model import LogisticRegression, Ridge
from sklearn.model_selection import GroupKFold

from farewing.forecast.fare_table import Booleans, FareTable, Floats
from farewing.forecast.policy import FittedPolicy, predict_wait
from farewing.forecast.samples import Samples, build_samples, compute_wait_gains, measure_track_record

MIN_ROUTE_COUNT = 2
MIN_SAMPLE_COUNT = 2000
MAX_FOLD_COUNT = 5

INITIAL_WAIT_LEAD_DAYS = 21
ITERATION_COUNT = 5
# Multiplied by the squared loss penalty, because the features are smaller where fares move less.
RELATIVE_RIDGE_ALPHA = 75
LOSS_PENALTY_FACTOR = 2
MAX_LOSS_PENALTY = 0.2
MAX_LOSS = 1.0


def compute_loss_penalty(samples: Samples, is_selected: Booleans) -> float:
    """Return the extra cost of a wait that ends in a higher fare, which trades savings for fewer losses.

    It follows the average daily fall: a constant would rule out waiting wherever fares move in small steps.
    """
    daily_gains = compute_wait_gains(samples, np.zeros_like(is_selected))[is_selected]
    falls = daily_gains[daily_gains > 0]
    return (
        min(LOSS_PENALTY_FACTOR * float(falls.mean()), MAX_LOSS_PENALTY) if len(falls) else MAX_LOSS_PENALTY
    )


def fit_gain_weights(samples: Samples, is_selected: Booleans) -> list[float]:
    """Policy iteration: regress the gain of waiting under the current policy, then follow the result."""
    features = samples.features[is_selected]
    loss_penalty = compute_loss_penalty(samples, is_selected)
    model = Ridge(RELATIVE_RIDGE_ALPHA * loss_penalty**2, fit_intercept=False)
    is_wait = samples.lead_days > INITIAL_WAIT_LEAD_DAYS
    for _ in range(ITERATION_COUNT):
        gains = compute_wait_gains(samples, is_wait)[is_selected]
        targets = np.maximum(gains, -MAX_LOSS) / loss_penalty - (gains < 0)
        weights: list[float] = model.fit(features, targets).coef_.tolist()
        is_wait = predict_wait(samples.features, samples.lead_days, weights)
    return weights


def fit_confidence_weights(features: Floats, is_correct: Booleans) -> list[float]:
    # Two all-zero rows have no effect on the weights, and supply both classes when `is_correct` lacks one.
    model = LogisticRegression(fit_intercept=False, solver="newton-cholesky").fit(
        np.vstack([features, np.zeros((2, features.shape[1]))]), np.append(is_correct, [False, True])
    )
    return list(model.coef_[0].tolist())


def cross_validate_advice(samples: Samples, fold_count: int) -> Booleans:
    """Return where waiting is advised by a policy that was fitted without the sample's route."""
    advised_routes = samples.routes[samples.is_advised]
    is_wait = np.zeros(len(samples.prices), dtype=bool)
    for _, test_indexes in GroupKFold(fold_count).split(advised_routes, groups=advised_routes):
        is_held_out = np.isin(samples.routes, np.unique(advised_routes[test_indexes]))
        weights = fit_gain_weights(samples, samples.is_trainable & ~is_held_out)
        is_wait |= is_held_out & predict_wait(samples.features, samples.lead_days, weights)
    return is_wait & samples.is_advised


def fit_policy(tables: Sequence[FareTable]) -> FittedPolicy | None:
    """Return None when `tables` hold too few outcomes, or when the policy loses money out of sample."""
    if not tables:
        return None
    samples = build_samples(tables)
    route_count = len(np.unique(samples.routes[samples.is_advised]))
    if route_count < MIN_ROUTE_COUNT or samples.is_advised.sum() < MIN_SAMPLE_COUNT:
        return None

    is_wait = cross_validate_advice(samples, min(route_count, MAX_FOLD_COUNT))
    track_record = measure_track_record(samples, is_wait)
    if track_record.average_wait_saving < 0:
        return None

    is_buy = samples.is_advised & ~is_wait
    is_wait_correct = compute_wait_gains(samples, is_wait) > 0
    is_buy_correct = samples.next_week_prices >= samples.prices
    return FittedPolicy(
        gain_weights=fit_gain_weights(samples, samples.is_trainable),
        wait_confidence_weights=fit_confidence_weights(samples.features[is_wait], is_wait_correct[is_wait]),
        buy_confidence_weights=fit_confidence_weights(samples.features[is_buy], is_buy_correct[is_buy]),
        track_record=track_record,
    )
