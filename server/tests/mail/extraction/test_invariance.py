import textwrap
from datetime import UTC, datetime

import pytest

from tests.mail.extraction.messages import (
    SAMPLES,
    build_message,
    build_sample_message,
    extract_message,
    summarize_segment,
)

FORWARDED_AT = datetime(2028, 9, 1, tzinfo=UTC)

for_each_sample = pytest.mark.parametrize("sample", SAMPLES.values(), ids=SAMPLES)


def extract_result(message):
    extraction = extract_message(message)
    segments = [(summarize_segment(segment), segment.confirmation_code) for segment in extraction.segments]
    return segments, extraction.is_cancellation, extraction.traveller_names


@for_each_sample
@pytest.mark.parametrize("convert_case", [str.upper, str.lower, str.title])
def test_letter_case_does_not_change_the_result(sample, convert_case):
    assert extract_result(build_sample_message(sample, convert_case)) == extract_result(
        build_sample_message(sample)
    )


@for_each_sample
@pytest.mark.parametrize("line_end", [b"\r\n", b"\r"])
def test_line_ends_do_not_change_the_result(sample, line_end):
    raw_message = bytes(build_sample_message(sample))

    assert extract_message(raw_message.replace(b"\n", line_end)) == extract_message(raw_message)


@pytest.mark.parametrize("transfer_encoding", ["8bit", "base64", "quoted-printable"])
@pytest.mark.parametrize(
    ("name", "charset"),
    [
        ("german", "windows-1252"),
        ("french", "iso-8859-1"),
        ("russian", "koi8-r"),
        ("russian", "windows-1251"),
        ("swedish", "utf-7"),
    ],
)
def test_charset_does_not_change_the_result(name, charset, transfer_encoding):
    message = build_sample_message(SAMPLES[name], charset=charset, cte=transfer_encoding)

    assert extract_message(message) == extract_message(build_sample_message(SAMPLES[name]))


@pytest.mark.parametrize(
    ("name", "charset", "declared_charset"),
    [
        ("german", "utf-8", "iso-8859-1"),
        ("german", "windows-1252", "iso-8859-1"),
        ("german", "windows-1252", "utf-8"),
        ("russian", "utf-8", "us-ascii"),
        ("russian", "windows-1251", "unknown-8bit"),
    ],
)
def test_wrongly_declared_charset_does_not_change_the_result(name, charset, declared_charset):
    message = build_sample_message(SAMPLES[name], charset=charset)
    message.set_param("charset", declared_charset)

    assert extract_message(message) == extract_message(build_sample_message(SAMPLES[name]))


@for_each_sample
def test_quoting_in_a_later_forward_does_not_change_the_result(sample):
    original = build_sample_message(sample)
    header = (
        "".join(f"{name}: {original[name]}\n" for name in ("From", "Date", "Subject"))
        + "To: robin@example.com\n"
    )
    if "html" in sample:
        body = {"html": f"<blockquote><pre>{header}</pre>{sample['html']}</blockquote>"}
    else:
        body = {"text": textwrap.indent(f"{header}\n{sample['text']}", "> > ")}
    forward = build_message(**body, subject="Fwd: trip", sender="robin@example.com", sent_at=FORWARDED_AT)

    assert extract_result(forward) == extract_result(original)


@for_each_sample
def test_attaching_to_a_later_forward_does_not_change_the_result(sample):
    original = build_sample_message(sample)
    forward = build_message(
        "See below.", subject="Fwd: trip", sender="robin@example.com", sent_at=FORWARDED_AT
    )
    forward.add_attachment(original)

    assert extract_result(forward) == extract_result(original)
