"""Reads the fare files of `farewing backtest-forecast`."""

import csv
import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime
from pathlib import Path

from farewing.forecast.fare_table import FareDates, FareTable, build_fare_table

REQUIRED_COLUMNS = ("route", "departure_date", "observed_date", "min_price")
DELIMITERS = ",;\t|"
PLAIN_PRICE_PATTERN = re.compile(r"\d{1,12}(\.\d+|,\d{1,2})?")
# One or two decimal digits identify the other separator as grouping: 1,299.99 or 1.299,99.
GROUPED_PRICE_PATTERN = re.compile(
    r"\d{1,3}(?P<separator>[.,\s])\d{3}((?P=separator)\d{3})*(?!(?P=separator))[.,]\d{1,2}"
)
# In a semicolon file, which usually has decimal commas, 1.299 has two readings.
AMBIGUOUS_PRICE_PATTERN = re.compile(r"\d{1,3}\.\d{3}")


class FareFileError(Exception):
    def __init__(self, path: Path, line_number: int, reason: str) -> None:
        super().__init__(f"{path}, line {line_number}: {reason}")


def read_lines(path: Path) -> list[str]:
    try:
        return path.read_text(encoding="utf-8-sig").split("\n")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise FareFileError(path, line_number, "invalid UTF-8; save the file as CSV UTF-8") from error


def find_header(path: Path, lines: list[str]) -> tuple[int, str, list[str]]:
    """Return the header's line number, delimiter and column names. Title lines may precede it."""
    for line_number, line in enumerate(lines, start=1):
        for delimiter in DELIMITERS:
            columns = ["_".join(re.findall(r"[^\W_]+", name.lower())) for name in line.split(delimiter)]
            if all(columns.count(name) == 1 for name in REQUIRED_COLUMNS):
                return line_number, delimiter, columns
    raise FareFileError(path, 1, f"expected a header with one each of {', '.join(REQUIRED_COLUMNS)}")


def parse_date(record: dict[str, str], column: str) -> date:
    try:
        return datetime.fromisoformat(record[column].replace("/", "-")).date()
    except ValueError:
        raise ValueError(f"{column} {record[column]!r} is not a date in the form YYYY-MM-DD") from None


def parse_price(text: str, delimiter: str) -> float:
    if grouped_match := GROUPED_PRICE_PATTERN.fullmatch(text):
        text = text.replace(grouped_match["separator"], "")
    is_ambiguous = delimiter == ";" and AMBIGUOUS_PRICE_PATTERN.fullmatch(text)
    if (
        PLAIN_PRICE_PATTERN.fullmatch(text)
        and not is_ambiguous
        and (price := float(text.replace(",", "."))) > 0
    ):
        return price
    raise ValueError(f"min_price {text!r} is not a positive number in the form 1234.50")


def iterate_fares(path: Path) -> Iterator[tuple[str, FareDates, float]]:
    """Yield each line's route, dates and price. A route keeps its first spelling, whatever its case later."""
    lines = read_lines(path)
    header_line_number, delimiter, columns = find_header(path, lines)
    first_records: dict[str, dict[str, str]] = {}
    for line_number, line in enumerate(lines[header_line_number:], start=header_line_number + 1):
        try:
            fields = [
                field.strip()
                for field in next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            ]
            if not any(fields) or line == lines[header_line_number - 1]:
                continue
            if len(fields) < len(columns) or any(fields[len(columns) :]):
                raise ValueError(f"expected {len(columns)} fields, found {len(fields)}")
            record = dict(zip(columns, fields, strict=False))
            first_record = first_records.setdefault(record["route"].casefold(), record)
            validate_route(record, first_record)
            yield first_record["route"], parse_fare_dates(record), parse_price(record["min_price"], delimiter)
        except (ValueError, csv.Error) as error:
            raise FareFileError(path, line_number, str(error)) from error
    if not first_records:
        raise FareFileError(path, header_line_number, "no fares follow the header")


def validate_route(record: dict[str, str], first_record: dict[str, str]) -> None:
    if not record["route"] or not record["route"].isprintable():
        raise ValueError(f"route {record['route']!r} is empty or has a control character")
    currency, first_currency = record.get("currency", ""), first_record.get("currency", "")
    if currency.upper() != first_currency.upper():
        raise ValueError(f"currency {currency!r} differs from {first_currency!r} earlier on the same route")


def parse_fare_dates(record: dict[str, str]) -> FareDates:
    dates = FareDates(parse_date(record, "departure_date"), parse_date(record, "observed_date"))
    if dates.observed_date > dates.departure_date:
        raise ValueError(
            f"observed_date {dates.observed_date} is after departure_date {dates.departure_date}"
        )
    return dates


def read_fare_tables(path: Path) -> list[FareTable]:
    """Return a table per route. Of several fares for the same dates, the lowest counts."""
    prices_by_route: dict[str, dict[FareDates, float]] = defaultdict(dict)
    for route, dates, price in iterate_fares(path):
        prices_by_route[route][dates] = min(price, prices_by_route[route].get(dates, price))
    return [build_fare_table(route, prices) for route, prices in sorted(prices_by_route.items())]
