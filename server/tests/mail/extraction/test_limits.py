import pytest

from farewing.mail.extraction.limits import MEGABYTE, MailLimitError
from tests.mail.extraction.attachments import build_pass, build_pdf, build_pdf_page
from tests.mail.extraction.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    build_message,
    build_message_with_attachment,
    extract_message,
    extract_summaries,
)


def test_message_over_40_megabytes_is_refused():
    with pytest.raises(MailLimitError, match="exceeds 41943040 bytes"):
        extract_message(bytes(40 * MEGABYTE + 1))


@pytest.mark.parametrize("depth", [21, 5000])
def test_nesting_over_20_levels_is_refused(depth):
    with pytest.raises(MailLimitError):
        extract_message(b"Content-Type: message/rfc822\n\n" * depth + b"\ntext")


def test_message_with_over_200_parts_is_refused():
    with pytest.raises(MailLimitError, match="more than 200 MIME parts"):
        extract_message(b"Content-Type: multipart/mixed; boundary=b\n\n" + b"--b\n\ntext\n" * 201)


def test_attachment_over_10_megabytes_is_skipped():
    message = build_message_with_attachment(b"%PDF-" + bytes(10 * MEGABYTE), "ticket.pdf", FLIGHT_TEXT)

    extraction = extract_message(message)

    assert (len(extraction.segments), extraction.attachments) == (1, ())


def test_pass_that_expands_past_1_megabyte_is_skipped():
    message = build_message_with_attachment(build_pass(description=" " * MEGABYTE), "pass.pkpass")

    assert extract_summaries(message) == []


@pytest.mark.parametrize(("page_number", "expected"), [(20, [FLIGHT_SUMMARY]), (21, [])])
def test_only_20_pdf_pages_are_read(page_number, expected):
    pages = [build_pdf_page("Terms")] * (page_number - 1) + [build_pdf_page(FLIGHT_TEXT)]

    assert extract_summaries(build_message_with_attachment(build_pdf(*pages), "ticket.pdf")) == expected


def test_text_is_cut_at_500000_characters():
    assert len(extract_message(build_message("lorem " * 100_000)).text) == 500_000


@pytest.mark.parametrize(("depth", "expected_text"), [(1000, "text"), (1001, "")])
def test_html_nested_over_1000_levels_is_skipped(depth, expected_text):
    assert extract_message(build_message(html="<div>" * depth + "text")).text == expected_text
