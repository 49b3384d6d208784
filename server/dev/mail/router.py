"""Forwards sample messages over SMTP, and serves the consent page of the fake Google."""

import smtplib
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Cookie, Form, Header, Request
from fastapi.responses import FileResponse, RedirectResponse

from dev.mail.google import FakeGoogle
from dev.mail.samples import SampleName, build_forward, build_sample_message
from dev.settings import get_smtp_port, list_preview_origins
from farewing.auth.users import get_or_create_user
from farewing.context import AppContext
from farewing.errors import ConflictError
from farewing.mail.forwarding import load_forwarding
from farewing.mail.gmail.authorization import CALLBACK_PATH
from farewing.mail.gmail.router import build_app_url
from farewing.schemas import ApiModel, EmailAddress

NEW_MAILBOX_SAMPLES: list[SampleName] = ["flight", "hotel", "car", "personal"]

router = APIRouter()


class SampleMailRequest(ApiModel):
    email: EmailAddress
    sample: SampleName
    sender: EmailAddress | None = None


@router.post("/forwarded-mails", status_code=204)
def forward_sample_mail(context: AppContext, body: SampleMailRequest) -> None:
    """Send a sample from `sender` (default: `email`) to the forwarding address of the account `email`."""
    with context.database.begin() as session:
        forwarding = load_forwarding(context, session, get_or_create_user(session, body.email))
    assert forwarding, "the development settings have an inbound mail domain"
    original = build_sample_message(body.sample, datetime.now(UTC))
    try:
        with smtplib.SMTP("127.0.0.1", get_smtp_port(), "localhost", timeout=60) as smtp:
            smtp.send_message(build_forward(original, body.sender or body.email, forwarding.address))
    except OSError as error:
        raise ConflictError(f"The SMTP listener did not accept the message: {error}") from error


@router.post("/google/messages", status_code=204)
def add_gmail_sample(context: AppContext, body: SampleMailRequest) -> None:
    now = datetime.now(UTC)
    FakeGoogle(context.settings).add_message(body.email, build_sample_message(body.sample, now), now)


@router.delete("/google/grants/{email}", status_code=204)
def revoke_gmail_grant(context: AppContext, email: str) -> None:
    FakeGoogle(context.settings).revoke_grant(email)


@router.get("/google/consent")
def get_consent_page(referer: Annotated[str, Header()] = "") -> FileResponse:
    response = FileResponse(Path(__file__).with_name("consent.html"))
    response.set_cookie("client_origin", referer.rstrip("/"))
    return response


@router.post("/google/consent")
def submit_consent(
    context: AppContext,
    request: Request,
    email: Annotated[EmailAddress, Form()],
    decision: Annotated[str, Form()],
) -> RedirectResponse:
    google = FakeGoogle(context.settings)
    result = {"error": "access_denied"}
    if decision == "allow":
        result = {"code": google.issue_code(email, dict(request.query_params))}
    if not google.list_messages(email):
        now = datetime.now(UTC)
        for index, name in enumerate(NEW_MAILBOX_SAMPLES):
            google.add_message(email, build_sample_message(name, now), now - timedelta(days=7 - index))
    return RedirectResponse(
        f"{CALLBACK_PATH}?{urlencode(result | {'state': request.query_params['state']})}", 303
    )


def build_preview_or_app_url(
    code: str = "", state: str = "", client_origin: Annotated[str, Cookie()] = ""
) -> str:
    """A browser cannot open the app's URL scheme, so a consent that the preview started returns there."""
    app_url = build_app_url(code, state)
    return (
        f"{client_origin}/?{urlencode({'link': app_url})}"
        if client_origin in list_preview_origins()
        else app_url
    )
