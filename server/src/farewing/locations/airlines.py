import csv
from functools import cache
from importlib.resources import files

from farewing.locations.schemas import Airline


@cache
def get_airlines() -> dict[str, Airline]:
    """Return the known airlines by IATA code."""
    with files("farewing.locations").joinpath("airlines.csv").open(encoding="utf-8") as file:
        return {row["code"]: Airline.model_validate(row) for row in csv.DictReader(file)}


def get_airline(code: str) -> Airline:
    """Return the airline for an IATA `code`. An airline that is not in the table is named by its code."""
    return get_airlines().get(code) or Airline(code=code, icao_code=None, name=code, color=None)
