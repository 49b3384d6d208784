"""Seeded mutations of valid messages. MUTATION_SEED_COUNT extends the search."""

import json
import os
from random import Random

import pytest

from farewing.mail.extraction.report import serialize_segment
from farewing.mail.extraction.validation import is_valid_segment
from tests.mail.extraction.attachments import (
    build_calendar,
    build_flight_reservation,
    build_json_ld,
    build_pass,
    build_pdf,
    build_pdf_page,
)
from tests.mail.extraction.messages import (
    FLIGHT_TEXT,
    SAMPLES,
    build_message,
    build_message_with_attachment,
    build_sample_message,
    extract_message,
)

SEEDS = range(int(os.environ.get("MUTATION_SEED_COUNT", "10")))
FRAGMENTS = [
    *(
        b"\x00",
        b"\xff\xfe",
        b"\r",
        b"\n\n",
        b"\t",
        b'"',
        b"[",
        b"{",
        b"null",
        b"<td>",
        b"&#xD800;",
        b"\\ud800",
    ),
    *(b"9999", b"0000", b"31/02/", b"24:00", b"9" * 5000, "²٣İß".encode(), b"=?utf-8?b?!?=", b"=?x?q?=FF?="),
    *(
        b"; charset=idna",
        b"; charset*=x''%00",
        b"; filename*=\xff''%ff",
        b";TZID=../x",
        b"\nFrom: a@b\nDate: 1/13/99\n",
    ),
]
ATTACHMENTS = {
    "ticket.pdf": build_pdf(build_pdf_page(FLIGHT_TEXT)),
    "pass.pkpass": build_pass(departTime="09:45", arriveTime="13:00"),
    "trip.ics": build_calendar(
        ["SUMMARY:Flight BA 283 LHR - LAX", "DTSTART;TZID=Europe/London:20260514T094500", "DURATION:PT11H"]
    ),
    "markup.html": build_json_ld(build_flight_reservation(underName={"name": "Robin Sample"})).encode(),
    "forward.eml": bytes(build_message(FLIGHT_TEXT, subject="Réservation")),
}


def mutate_bytes(content, random):
    for _ in range(random.randint(1, 6)):
        start = random.randrange(len(content) + 1)
        source = random.randrange(len(content) + 1)
        replacement = random.choice(
            [b"", random.randbytes(2), random.choice(FRAGMENTS), content[source : source + 40]]
        )
        content = content[:start] + replacement + content[start + random.choice([0, 1, 2, 4, 30]) :]
    return content


def assert_storable_result(message):
    extraction = extract_message(message)
    values = [
        extraction.subject,
        extraction.text,
        extraction.provider_name,
        extraction.confirmation_code,
        extraction.traveller_names,
        [attachment.filename for attachment in extraction.attachments],
        [serialize_segment(segment) for segment in extraction.segments],
    ]
    # PostgreSQL stores neither NUL nor a lone surrogate, on which `encode` raises.
    assert b"\\u0000" not in json.dumps(values, ensure_ascii=False).encode()
    assert all(is_valid_segment(segment, extraction.sent_at.date()) for segment in extraction.segments)


@pytest.mark.parametrize("seed", SEEDS)
def test_mutated_message_gives_a_storable_result(seed):
    random = Random(seed)
    for sample in SAMPLES.values():
        assert_storable_result(mutate_bytes(bytes(build_sample_message(sample, cte="8bit")), random))


@pytest.mark.parametrize("seed", SEEDS)
def test_mutated_attachment_gives_a_storable_result(seed):
    random = Random(seed)
    for filename, content in list(ATTACHMENTS.items()) * 6:
        assert_storable_result(build_message_with_attachment(mutate_bytes(content, random), filename))


@pytest.mark.parametrize("parameter", [b"name*0*=a; name*=b", b"name*=idna''%ff", b"name*=a\x00''x"])
def test_malformed_mime_parameter_does_not_hide_the_body(parameter):
    assert extract_message(b"Content-Type: text/plain; " + parameter + b"\n\nHello").text == "Hello"
