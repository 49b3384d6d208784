from datetime import UTC, datetime

import pytest

from tests.mail.extraction.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    SENT_AT,
    build_message,
    extract_message,
    extract_summaries,
)


def build_forward(quoted_header):
    return build_message(
        f"{quoted_header}\n\n{FLIGHT_TEXT}", subject="Fwd: Tickets", sent_at=datetime(2029, 1, 5, tzinfo=UTC)
    )


@pytest.mark.parametrize(
    "quoted_header",
    [
        "From: Air <air@example.com>\nDate: Mon, Mar 2, 2026 at 9:00 AM\nSubject: Tickets\nTo: Robin",
        "*From:* Air\n*Sent:* Monday, March 2, 2026 9:00 AM\n*To:* Robin\n*Subject:* Tickets",
        "Von: air@example.com\nBetreff: Tickets\nDatum: 2. März 2026 um 09:00:00 MEZ",
        "De : air@example.com\nEnvoyé : lundi 2 mars 2026 09:00\nObjet : Tickets",
        "От: air@example.com\nДата: пн, 2 мар. 2026 г. в 09:00\nТема: Tickets",
        "On 2 Mar 2026, at 09:00, Air <air@example.com> wrote:",
    ],
)
def test_quoted_header_gives_the_original_subject_and_date(quoted_header):
    extraction = extract_message(build_forward(quoted_header))

    assert (extraction.subject, extraction.sent_at) == ("Tickets", datetime(2026, 3, 2, 9, 0, tzinfo=UTC))


def test_innermost_quoted_header_gives_the_date():
    forward = build_forward(
        "From: kim@example.com\nDate: 4 Jan 2029\n\nFYI\n-----\nFrom: air@example.com\nDate: 2 Mar 2026"
    )

    assert extract_message(forward).sent_at == datetime(2026, 3, 2, tzinfo=UTC)


def test_itinerary_fields_are_not_read_as_a_quoted_header():
    message = build_message(
        "From: London (LHR)\nTo: Los Angeles (LAX)\nDate: 14 May 2026\nFlight: BA283\nTime: 09:45 - 13:00"
    )

    assert extract_summaries(message) == [FLIGHT_SUMMARY]


def test_message_without_date_header_is_dated_on_receipt():
    message = build_message(FLIGHT_TEXT)
    del message["Date"]

    assert extract_message(message).sent_at == SENT_AT
