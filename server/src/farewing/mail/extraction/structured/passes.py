"""Wallet passes (pkpass). The flight comes from the IATA boarding pass barcode, its times from the fields."""

import io
import re
import zipfile
import zlib
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from farewing.locations.catalog import get_catalog
from farewing.mail.extraction.documents.mime import decode_text
from farewing.mail.extraction.layout.periods import get_travel_dates
from farewing.mail.extraction.limits import MAX_ARCHIVE_MEMBER_BYTES
from farewing.mail.extraction.results import FlightSegment, LocalTime
from farewing.mail.extraction.structured.markup import Item, get_item, get_items, get_text, parse_json
from farewing.mail.extraction.structured.records import Records, get_wall_time, parse_timestamp
from farewing.mail.extraction.tokens.tokenizer import tokenize_text
from farewing.mail.extraction.tokens.types import TimeToken
from farewing.mail.extraction.validation import compute_arrival

FIELD_GROUPS = ("headerfields", "primaryfields", "secondaryfields", "auxiliaryfields", "backfields")
# The mandatory items of the first leg, as in IATA Resolution 792.
BARCODE_PATTERN = re.compile(
    r"M[1-4](?P<name>.{20}).(?P<code>.{7})(?P<origin>[A-Z]{3})(?P<destination>[A-Z]{3})"
    r"(?P<carrier>[A-Z0-9]{2}).(?P<number>[ \d]{4}).(?P<day>[0-3]\d\d)",
    re.ASCII,
)
# Labels are often localization keys, so a field's key also says what it holds. The first match applies.
LABELS_BY_KEY_PART = {"board": "Boarding", "clos": "Gate closes", "dep": "Departure", "arr": "Arrival"}


@dataclass(frozen=True)
class WalletPass:
    text: str
    barcode: str
    relevant_date: str


def render_field(field: Item) -> str:
    key = get_text(field, "key").lower()
    label = next(
        (label for part, label in LABELS_BY_KEY_PART.items() if part in key.replace("carrier", "")), ""
    )
    return f"{get_text(field, 'label')} {label}: {get_text(field, 'value')}".strip()


def parse_pass(content: bytes) -> WalletPass | None:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            # Only these methods bound the memory of a partial read.
            if archive.getinfo("pass.json").compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
                return None
            with archive.open("pass.json") as member:
                source = member.read(MAX_ARCHIVE_MEMBER_BYTES + 1)
    except (zipfile.BadZipFile, zlib.error, KeyError, EOFError, RuntimeError, ValueError):
        return None
    item = parse_json(decode_text(source, "utf-8")) if len(source) <= MAX_ARCHIVE_MEMBER_BYTES else None
    if not isinstance(item, dict):
        return None
    style = get_item(item, "boardingpass", "generic", "eventticket")
    lines = [get_text(item, "organizationname"), get_text(item, "description")]
    lines += [render_field(field) for group in FIELD_GROUPS for field in get_items(style, group)]
    barcode = str(get_item(item, "barcodes", "barcode").get("message", ""))
    return WalletPass("\n".join(lines), barcode.upper(), get_text(item, "relevantdate"))


def resolve_day_of_year(day_of_year: int, approximate_date: date) -> date:
    years = range(approximate_date.year - 1, approximate_date.year + 2)
    candidates = (date(year, 1, 1) + timedelta(days=day_of_year - 1) for year in years)
    return min(candidates, key=lambda candidate: abs(candidate - approximate_date))


def read_boarding_pass(wallet_pass: WalletPass, sent_date: date, records: Records) -> None:
    match = BARCODE_PATTERN.match(wallet_pass.barcode)
    if not (match and match["origin"] in get_catalog() and match["destination"] in get_catalog()):
        return
    document = tokenize_text(wallet_pass.text, sent_date)
    relevant_date = parse_timestamp(wallet_pass.relevant_date, sent_date)
    printed_dates = [token.date for token in get_travel_dates(document)]
    approximate_date = get_wall_time(relevant_date or next(iter(printed_dates), sent_date)).date
    departure_date = resolve_day_of_year(int(match["day"]), approximate_date)
    if departure_date not in printed_dates and relevant_date and approximate_date in printed_dates:
        departure_date = approximate_date

    def find_time(label: str) -> time | None:
        return next((token.time for token in document.get_tokens(TimeToken) if label in token.labels), None)

    departure_time, arrival_time = find_time("departure"), find_time("arrival")
    end = None
    if departure_time and arrival_time:
        departure = datetime.combine(departure_date, departure_time)
        end, _ = compute_arrival(match["origin"], match["destination"], departure, arrival_time)
    records.traveller_names.append(match["name"])
    records.add_segment(
        FlightSegment(
            confirmation_code=re.sub(r"[^A-Z0-9]", "", match["code"]) or None,
            carrier=match["carrier"],
            flight_number=match["number"].strip().lstrip("0"),
            origin=match["origin"],
            destination=match["destination"],
            start=LocalTime(departure_date, departure_time),
            end=end,
        )
    )
