"""Sample messages about one trip to Copenhagen, with dates relative to `now`."""

import io
from datetime import datetime, timedelta
from email import policy
from email.message import EmailMessage
from email.utils import make_msgid
from typing import Literal

from PIL import Image, ImageDraw

SampleName = Literal["flight", "flightChange", "flightCancellation", "hotel", "car", "unreadable", "personal"]

DAYS_UNTIL_TRIP = 70
AIRLINE = "SAS <no-reply@airline.example.com>"
FLIGHT_TEXT = """Booking reference: R4TK9D
Passenger: Maya Okafor

Flight SK 928, {start:%a %d %b %Y}
Boston (BOS) 17:35
Copenhagen (CPH) 07:00 +1

Flight SK 927, {end:%a %d %b %Y}
Copenhagen (CPH) 12:50
Boston (BOS) 15:15
"""

# Sender, subject and text.
SAMPLES: dict[SampleName, tuple[str, str, str]] = {
    "flight": (
        AIRLINE,
        "Your flight to Copenhagen is confirmed",
        FLIGHT_TEXT,
    ),
    "flightChange": (
        AIRLINE,
        "Your flight to Copenhagen has new times",
        FLIGHT_TEXT.replace("17:35", "19:05").replace("07:00", "08:30"),
    ),
    "flightCancellation": (
        AIRLINE,
        "Your booking has been cancelled",
        "Your booking has been cancelled.\nBooking reference: R4TK9D\n",
    ),
    "hotel": (
        "Hotel Nyhavn Pier <stay@hotel.example.com>",
        "Your reservation at Hotel Nyhavn Pier",
        "Confirmation number: 48213377\nHotel: Hotel Nyhavn Pier\nAddress: Nyhavn 12, Copenhagen, Denmark\n"
        "Check-in: {arrival:%a %d %b %Y} 15:00\nCheck-out: {end:%a %d %b %Y} 10:00\n",
    ),
    "car": (
        "Europcar <rentals@cars.example.com>",
        "Your Europcar car rental is confirmed",
        "Reservation number: 1190457723\nPick-up: {arrival:%a %d %b %Y} 09:00\nCopenhagen Airport (CPH)\n"
        "Drop-off: {end:%a %d %b %Y} 10:30\nCopenhagen Airport (CPH)\n",
    ),
    "unreadable": (
        "Harbor Travel <desk@agency.example.com>",
        "Your flight to Reykjavik",
        "Hi Maya,\n\nGood news: we have you on flight FI 632 from Boston (BOS) on {later:%d %B %Y}.\n"
        "Booking reference: HT72KQ\n\nThe times will follow once the airline has issued the ticket.\n\n"
        "Harbor Travel\n",
    ),
    "personal": ("Jonah <jonah@example.com>", "Dinner on Friday?", "Shall we try the new place at seven?\n"),
}


def draw_ticket_pdf(text: str) -> bytes:
    page = Image.new("L", (1240, 700), "white")
    ImageDraw.Draw(page).multiline_text((80, 80), f"Sample e-ticket\n\n{text}", font_size=34, spacing=10)
    output = io.BytesIO()
    page.save(output, "PDF", resolution=150, creationDate=None, modDate=None)
    return output.getvalue()


def build_sample_message(name: SampleName, now: datetime) -> EmailMessage:
    sender, subject, template = SAMPLES[name]
    start = now.date() + timedelta(days=DAYS_UNTIL_TRIP)
    text = template.format(
        start=start,
        arrival=start + timedelta(days=1),
        end=start + timedelta(days=6),
        later=start + timedelta(days=60),
    )
    message = EmailMessage(policy.SMTP)
    message["From"], message["Subject"], message["Date"] = sender, subject, now
    message.set_content(text)
    if name == "flight":
        message.add_attachment(draw_ticket_pdf(text), "application", "pdf", filename="E-ticket R4TK9D.pdf")
    return message


def build_forward(original: EmailMessage, sender: str, recipient: str) -> EmailMessage:
    message = EmailMessage(policy.SMTP)
    message["From"], message["To"], message["Date"] = sender, recipient, original["Date"]
    message["Subject"] = f"Fwd: {original['Subject']}"
    message["Message-ID"] = make_msgid(domain="example.com")
    message.set_content("See the attached message.")
    message.add_attachment(original)
    return message
