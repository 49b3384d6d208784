import csv
from pathlib import Path

import numpy as np

from farewing.forecast.fare_csv import read_fare_tables
from farewing.forecast.policy import compute_recommendations
from farewing.forecast.training import fit_policy

ADVICE_COLUMNS = ("route", "departure_date", "observed_date", "advice", "confidence")


def run_backtest(train_path: Path, test_path: Path, advice_path: Path) -> str:
    """Fit to `train_path`, write the advice for `test_path` to `advice_path`, and return a summary."""
    train_tables, test_tables = read_fare_tables(train_path), read_fare_tables(test_path)
    policy = fit_policy(train_tables)
    advice_rows = [
        (table.route, *recommendation.dates, recommendation.advice, recommendation.confidence)
        for table in test_tables
        for recommendation in compute_recommendations(policy, table, np.arange(len(table.keys)))
    ]
    with advice_path.open("w", encoding="utf-8", newline="") as advice_file:
        csv.writer(advice_file).writerows([ADVICE_COLUMNS, *advice_rows])
    source = (
        "the fitted policy"
        if policy
        else "the default rule (no policy could be fitted to the training fares)"
    )
    return f"Wrote {len(advice_rows)} rows of advice from {source}"
