"""The values with which manual entry starts for an unrecognized message."""

from collections.abc import Sequence

from farewing.locations.service import find_location
from farewing.mail.extraction.results import Findings, MailExtraction, Segment
from farewing.mail.schemas import MailPrefill, PrefillLocation, PrefillSegment


def convert_to_findings(segment: Segment) -> Findings:
    if segment.kind == "flight":
        return Findings(
            kind="flight",
            carrier=segment.carrier,
            flight_number=segment.flight_number,
            origin=segment.origin,
            destination=segment.destination,
            start=segment.start,
            end=segment.end,
        )
    name = segment.name if segment.kind == "hotel" else segment.company
    return Findings(
        kind=segment.kind, name=name, origin=segment.location_code, start=segment.start, end=segment.end
    )


def build_prefill_location(code: str | None) -> PrefillLocation | None:
    location = find_location(code or "")
    return PrefillLocation(code=location.code, city=location.city) if location else None


def build_prefill_segment(findings: Findings) -> PrefillSegment:
    has_flight_number = findings.carrier and findings.flight_number
    return PrefillSegment(
        flight_number=f"{findings.carrier} {findings.flight_number}" if has_flight_number else None,
        name=findings.name,
        start_location=build_prefill_location(findings.origin),
        end_location=build_prefill_location(findings.destination),
        start_date=findings.start.date if findings.start else None,
        start_time=findings.start.time if findings.start else None,
        end_date=findings.end.date if findings.end else None,
        end_time=findings.end.time if findings.end else None,
    )


def build_prefill(extraction: MailExtraction, incomplete_segments: Sequence[Segment]) -> MailPrefill:
    candidates = [convert_to_findings(segment) for segment in incomplete_segments]
    candidates = candidates or [extraction.findings or Findings()]
    kind = candidates[0].kind
    return MailPrefill(
        kind=kind,
        confirmation_code=extraction.confirmation_code,
        segments=[build_prefill_segment(findings) for findings in candidates if findings.kind == kind],
    )
