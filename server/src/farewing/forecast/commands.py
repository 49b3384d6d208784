from pathlib import Path

import click

INPUT_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)
OUTPUT_FILE = click.Path(dir_okay=False, writable=True, path_type=Path)


@click.command("backtest-forecast")
@click.option("--train", "train_path", type=INPUT_FILE, required=True, help="CSV of the fares to fit to.")
@click.option("--test", "test_path", type=INPUT_FILE, required=True, help="CSV of the fares to advise on.")
@click.option("--advice-output", "advice_path", type=OUTPUT_FILE, required=True, help="CSV to write.")
def backtest_forecast(train_path: Path, test_path: Path, advice_path: Path) -> None:
    """Write the buy-or-wait advice that each day of the test fares would have received.

    Both inputs have the columns route, departure_date, observed_date, min_price and, optionally, currency.
    """
    from farewing.forecast.backtest import run_backtest
    from farewing.forecast.fare_csv import FareFileError

    if advice_path.exists() and any(map(advice_path.samefile, (train_path, test_path))):
        raise click.BadParameter(f"{advice_path} is an input file", param_hint="--advice-output")
    try:
        click.echo(run_backtest(train_path, test_path, advice_path))
    except (FareFileError, OSError) as error:
        raise click.ClickException(str(error)) from error
