import pytest
from click.testing import CliRunner

from farewing.cli import cli
from farewing.forecast.fare_csv import FareFileError, parse_price, read_fare_tables
from tests.forecast.factories import build_market_prices

HEADER = "route,departure_date,observed_date,min_price,currency"
VALID_LINE = "BOS-ROM,2024-06-01,2024-05-02,99.5,EUR"


@pytest.fixture
def fares_path(tmp_path):
    return tmp_path / "fares.csv"


def invoke_backtest(fares_path, advice_path):
    arguments = [
        "backtest-forecast",
        "--train",
        fares_path,
        "--test",
        fares_path,
        "--advice-output",
        advice_path,
    ]
    return CliRunner().invoke(cli, list(map(str, arguments)))


def test_command_writes_the_fitted_policys_advice(fares_path, tmp_path):
    lines = [
        f"{route},{dates.departure_date},{dates.observed_date},{price},EUR"
        for route in ("BOS-ROM", "NYC-LON")
        for dates, price in build_market_prices().items()
    ]
    fares_path.write_text("\n".join([HEADER, *lines]))

    invoke_backtest(fares_path, tmp_path / "advice.csv")

    header, first_line, *_ = (tmp_path / "advice.csv").read_text().splitlines()
    assert header == "route,departure_date,observed_date,advice,confidence"
    assert first_line.startswith("BOS-ROM,2024-05-13,2024-03-03,wait,0.9")


def test_command_reports_a_malformed_file_and_keeps_the_previous_output(fares_path, tmp_path):
    fares_path.write_text(f"{HEADER}\nBOS-ROM,2024-06-01\n")
    advice_path = tmp_path / "advice.csv"
    advice_path.write_text("previous")

    result = invoke_backtest(fares_path, advice_path)

    assert (result.exit_code, result.stderr) == (
        1,
        f"Error: {fares_path}, line 2: expected 5 fields, found 2\n",
    )
    assert advice_path.read_text() == "previous"


def test_command_refuses_to_overwrite_an_input(fares_path):
    fares_path.write_text(f"{HEADER}\n{VALID_LINE}\n")

    assert "is an input file" in invoke_backtest(fares_path, fares_path).stderr


@pytest.mark.parametrize(
    "content",
    [
        f"\ufeff{HEADER}\r\n{VALID_LINE}\r\n,,,,\r\n",
        f"Fares in May\n\n{HEADER}\n{VALID_LINE}",
        "Min Price;Route;Departure Date;Observed Date\n99,5; BOS-ROM ;2024/06/01;2024-05-02 00:00:00",
        f"{HEADER}\n{VALID_LINE}\nbos-rom,2024-06-01,2024-05-02,120,eur",
    ],
    ids=["windows", "title", "spreadsheet", "duplicate"],
)
def test_saved_forms_of_a_file_give_the_same_fare(fares_path, content):
    fares_path.write_bytes(content.encode())

    [table] = read_fare_tables(fares_path)

    assert (table.route, table.prices.tolist(), table.lead_days.tolist()) == ("BOS-ROM", [99.5], [30])


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (b"BOS-ROM,01/06/2024,2024-05-03,99,EUR", "departure_date '01/06/2024' is not a date"),
        (b"BOS-ROM,2024-06-01,2024-06-02,99,EUR", "observed_date 2024-06-02 is after"),
        (b"BOS-ROM,2024-06-01,2024-05-03,nan,EUR", "min_price 'nan'"),
        (b"BOS-ROM,2024-06-01,2024-05-03,0,EUR", "min_price '0'"),
        (b'BOS-ROM,2024-06-01,2024-05-03,"1,234",EUR', "min_price '1,234'"),
        (b"BOS-ROM,2024-06-01,2024-05-03,99,50,EUR", "expected 5 fields, found 6"),
        (b"BOS-ROM,2024-06-01,2024-05-03,99,USD", "currency 'USD' differs from 'EUR'"),
        (b",2024-06-01,2024-05-03,99,EUR", "route '' is empty"),
        (b"Z\xfcrich,2024-06-01,2024-05-03,99,EUR", "invalid UTF-8"),
    ],
)
def test_malformed_line_is_named(fares_path, line, expected_reason):
    fares_path.write_bytes(f"{HEADER}\n{VALID_LINE}\n".encode() + line)

    with pytest.raises(FareFileError, match=f"line 3: {expected_reason}"):
        read_fare_tables(fares_path)


@pytest.mark.parametrize("text", ["1,299.50", "1.299,50", "1 299,5"])
def test_grouped_price_with_decimals_is_read(text):
    assert parse_price(text, ";") == 1299.5


def test_ambiguous_price_in_a_semicolon_file_is_refused():
    with pytest.raises(ValueError, match="is not a positive number"):
        parse_price("1.299", ";")


def test_file_without_a_header_is_refused(fares_path):
    fares_path.write_text(VALID_LINE)

    with pytest.raises(FareFileError, match="line 1: expected a header"):
        read_fare_tables(fares_path)
