import json

from click.testing import CliRunner

from farewing.cli import cli
from tests.mail.extraction.messages import FLIGHT_TEXT, build_message


def run_parse_mail(directory, *raw_messages):
    paths = [directory / f"{index}.eml" for index in range(len(raw_messages))]
    for path, raw_message in zip(paths, raw_messages, strict=True):
        path.write_bytes(raw_message)
    result = CliRunner().invoke(cli, ["parse-mail", *map(str, paths)])
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_flight_is_printed_with_local_times(tmp_path):
    [report] = run_parse_mail(tmp_path, bytes(build_message(FLIGHT_TEXT)))

    assert report["segments"] == [
        {
            "kind": "flight",
            "confirmation_code": "K7PQ2M",
            "carrier": "BA",
            "flight_number": "283",
            "origin": "LHR",
            "destination": "LAX",
            "departure_local": "2026-05-14T09:45",
            "arrival_local": "2026-05-14T13:00",
        }
    ]


def test_refused_message_does_not_stop_the_later_files(tmp_path):
    refused_report, empty_report = run_parse_mail(tmp_path, b"Content-Type: message/rfc822\n\n" * 30, b"")

    assert refused_report == {"segments": [], "error": "MIME nesting exceeds 20 levels"}
    assert empty_report["segments"] == []
