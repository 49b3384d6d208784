"""Builders of structured data and attachments."""

import io
import json
import zipfile

BARCODE = "M1SAMPLE/ROBIN        EK7PQ2M LHRLAXBA 0283 134Y014E0063 100"


def build_flight_reservation(
    departure="2026-05-14T09:45:00+01:00", arrival="2026-05-14T13:00:00-07:00", **fields
):
    return {
        "@type": "FlightReservation",
        "reservationNumber": "K7PQ2M",
        "reservationFor": {
            "flightNumber": "283",
            "airline": {"iataCode": "BA"},
            "departureAirport": {"iataCode": "LHR"},
            "arrivalAirport": {"iataCode": "LAX"},
            "departureTime": departure,
            "arrivalTime": arrival,
        },
        **fields,
    }


def build_json_ld(*reservations):
    return f'<script type="application/ld+json">{json.dumps(reservations)}</script>'


def build_calendar(*events):
    lines = [line for event in events for line in ("BEGIN:VEVENT", *event, "END:VEVENT")]
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *lines, "END:VCALENDAR"]).encode()


def build_pass(description="Boarding pass", **values_by_key):
    fields = [{"key": key, "value": value} for key, value in values_by_key.items()]
    content = {
        "description": description,
        "barcode": {"message": BARCODE},
        "boardingPass": {"backFields": fields},
    }
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr(zipfile.ZipInfo("pass.json"), json.dumps(content), zipfile.ZIP_DEFLATED)
    return buffer.getvalue()


def build_pdf_page(text):
    return [(50, 800 - 20 * index, line) for index, line in enumerate(text.splitlines())]


def build_pdf(*pages):
    """Each page is a list of (x, y, text) in drawing order."""
    page_references = " ".join(f"{3 + 2 * index} 0 R" for index in range(len(pages)))
    objects = ["<</Type/Catalog/Pages 2 0 R>>", f"<</Type/Pages/Kids[{page_references}]/Count {len(pages)}>>"]
    for page in pages:
        stream = "\n".join(f"BT /F1 10 Tf {x} {y} Td ({text}) Tj ET" for x, y, text in page)
        objects += [
            f"<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents {len(objects) + 2} 0 R"
            "/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>",
            f"<</Length {len(stream)}>>\nstream\n{stream}\nendstream",
        ]
    body = "".join(f"{number} 0 obj\n{source}\nendobj\n" for number, source in enumerate(objects, start=1))
    return f"%PDF-1.4\n{body}trailer<</Root 1 0 R>>\n%%EOF".encode()
