import uuid
from typing import Annotated

from fastapi import APIRouter, Path, Response

from farewing.auth.dependencies import CurrentUser
from farewing.context import AppContext
from farewing.mail import attachments, forwarding, sender_verification, service
from farewing.mail.schemas import (
    Attachment,
    MailDetail,
    MailImport,
    MailResolution,
    MailSummary,
    TemporaryLink,
)
from farewing.mail.sender_verification import SenderCodeRequest, SenderVerification
from farewing.rate_limit import ClientAddress

MailId = Annotated[uuid.UUID, Path(alias="mailId")]

router = APIRouter(tags=["mail"])


@router.get("/mail-import")
def get_mail_import(context: AppContext, user: CurrentUser) -> MailImport:
    """The first request assigns the user's forwarding address."""
    return service.get_mail_import(context, user)


@router.post("/forwarding-address", status_code=204)
def replace_forwarding_address(context: AppContext, user: CurrentUser) -> None:
    """Mail to the previous address is refused from now on."""
    forwarding.replace_address(context, user.id)


@router.delete("/forwarding-address/confirmation", status_code=204)
def dismiss_forwarding_confirmation(context: AppContext, user: CurrentUser) -> None:
    forwarding.dismiss_confirmation(context, user.id)


@router.post("/sender-addresses/code", status_code=204)
async def send_sender_code(
    context: AppContext, user: CurrentUser, client_address: ClientAddress, body: SenderCodeRequest
) -> None:
    await sender_verification.send_sender_code(context, user, body.email, client_address)


@router.post("/sender-addresses", status_code=204)
async def verify_sender(context: AppContext, user: CurrentUser, body: SenderVerification) -> None:
    await sender_verification.verify_sender(context, user, body)


@router.delete("/sender-addresses/{senderId}", status_code=204)
def remove_sender(
    context: AppContext, user: CurrentUser, sender_id: Annotated[uuid.UUID, Path(alias="senderId")]
) -> None:
    forwarding.remove_sender(context, user.id, sender_id)


@router.get("/inbound-mails")
def list_mails(context: AppContext, user: CurrentUser) -> list[MailSummary]:
    """Up to 100 messages: the unrecognized ones, then the others, each newest first."""
    return service.list_mails(context, user.id)


@router.get("/inbound-mails/{mailId}")
def get_mail(context: AppContext, user: CurrentUser, mail_id: MailId) -> MailDetail:
    return service.get_mail(context, user.id, mail_id)


@router.put("/inbound-mails/{mailId}/booking", status_code=204)
def resolve_mail(context: AppContext, user: CurrentUser, mail_id: MailId, body: MailResolution) -> None:
    """Links a message to the booking that the user typed for it. Its tickets then open from that booking."""
    service.resolve_mail(context, user.id, mail_id, body.booking_id)


@router.delete("/inbound-mails/{mailId}", status_code=204)
def dismiss_mail(context: AppContext, user: CurrentUser, mail_id: MailId) -> None:
    """Deletes a message. One that belongs to a booking is kept for its tickets, and marked as parsed."""
    service.dismiss_mail(context, user.id, mail_id)


@router.get("/bookings/{bookingId}/attachments")
def list_booking_attachments(
    context: AppContext, user: CurrentUser, booking_id: Annotated[uuid.UUID, Path(alias="bookingId")]
) -> list[Attachment]:
    return attachments.list_booking_attachments(context, user.id, booking_id)


@router.post("/attachments/{attachmentId}/link")
def create_attachment_link(
    context: AppContext, user: CurrentUser, attachment_id: Annotated[uuid.UUID, Path(alias="attachmentId")]
) -> TemporaryLink:
    """The link needs no session and works for two minutes."""
    return attachments.create_attachment_link(context, user.id, attachment_id)


@router.get("/attachment-files/{token}", include_in_schema=False)
def get_attachment_file(context: AppContext, token: Annotated[str, Path(max_length=64)]) -> Response:
    return attachments.build_file_response(context, token)
