from farewing.mail.extraction.results import TicketAttachment
from tests.mail.extraction.attachments import build_calendar, build_pass, build_pdf, build_pdf_page
from tests.mail.extraction.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    build_message_with_attachment,
    extract_message,
    extract_summaries,
)

FLIGHT_EVENT = ["SUMMARY:Flight BA 283 from LHR to LAX", "DTSTART:20260514T084500Z", "DTEND:20260514T200000Z"]


def build_calendar_message(*events):
    return build_message_with_attachment(build_calendar(*events), "trip.ics")


def test_pdf_gives_its_flight():
    message = build_message_with_attachment(build_pdf(build_pdf_page(FLIGHT_TEXT)), "ticket.pdf")

    assert extract_summaries(message) == [FLIGHT_SUMMARY]


def test_pdf_table_drawn_by_column_is_read_by_row():
    columns = [
        ("BA 283", "BA 268"),
        ("14 May", "28 May"),
        ("LHR", "LAX"),
        ("09:45", "21:35"),
        ("LAX", "LHR"),
        ("13:00", "16:05"),
    ]
    page = [
        (50 + 80 * column_index, 800 - 20 * row_index, text)
        for column_index, column in enumerate(columns)
        for row_index, text in enumerate(column)
    ]

    assert extract_summaries(build_message_with_attachment(build_pdf(page), "ticket.pdf")) == [
        FLIGHT_SUMMARY,
        "BA268 LAX LHR 2026-05-28T21:35 2026-05-29T16:05",
    ]


def test_flight_in_body_and_pdf_is_one_segment():
    message = build_message_with_attachment(build_pdf(build_pdf_page(FLIGHT_TEXT)), "ticket.pdf", FLIGHT_TEXT)

    assert extract_summaries(message) == [FLIGHT_SUMMARY]


def test_damaged_pdf_does_not_hide_the_body():
    assert extract_summaries(build_message_with_attachment(b"%PDF-1.4 cut", "ticket.pdf", FLIGHT_TEXT)) == [
        FLIGHT_SUMMARY
    ]


def test_ticket_gets_a_safe_filename_and_its_detected_type():
    extraction = extract_message(build_message_with_attachment(b"%PDF-1.4", '../../my"ticket.html'))

    assert extraction.attachments == (TicketAttachment("my_ticket.pdf", "application/pdf", b"%PDF-1.4"),)


def test_other_content_with_a_pdf_filename_is_no_ticket():
    assert (
        extract_message(build_message_with_attachment(b"<script></script>", "ticket.pdf")).attachments == ()
    )


def test_pass_gives_its_flight_with_the_times_of_its_fields():
    content = build_pass(boardingTime="9:05 AM", departTime="9:45 AM", arriveTime="1:00 PM")

    assert extract_summaries(build_message_with_attachment(content, "pass.pkpass")) == [FLIGHT_SUMMARY]


def test_boarding_time_of_a_pass_is_not_its_departure_time():
    message = build_message_with_attachment(build_pass(boardingTime="09:05"), "pass.pkpass")

    assert extract_summaries(message) == ["BA283 LHR LAX 2026-05-14"]


def test_calendar_flight_gets_local_times():
    assert extract_summaries(build_calendar_message(FLIGHT_EVENT)) == [FLIGHT_SUMMARY]


def test_cancelled_calendar_flight_is_a_cancellation():
    assert extract_message(build_calendar_message([*FLIGHT_EVENT, "STATUS:CANCELLED"])).is_cancellation


def test_check_in_and_check_out_events_are_one_stay():
    message = build_calendar_message(
        ["SUMMARY:Check-in: Hotel Ribeira", "DTSTART:20260514T150000"],
        ["SUMMARY:Check-out: Hotel Ribeira", "DTSTART:20260517T110000"],
    )

    assert extract_summaries(message) == ["hotel 2026-05-14 2026-05-17"]


def test_conference_at_a_hotel_is_no_stay():
    event = [
        "SUMMARY:Sales conference",
        "LOCATION:Hotel Ribeira",
        "DTSTART:20260514T090000",
        "DTEND:20260516T170000",
    ]

    assert extract_summaries(build_calendar_message(event)) == []
