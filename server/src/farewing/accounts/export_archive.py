"""The data export as a ZIP archive, with the user's stored messages and tickets.

The phone's browser downloads it, and has no session, so the owner asks for a temporary link.
"""

import io
import re
import secrets
import uuid
import zipfile
from collections.abc import Iterable, Iterator
from datetime import timedelta

from fastapi import Response
from fastapi.responses import StreamingResponse
from sqlalchemy import select

from farewing.accounts.export import export_account
from farewing.context import Context
from farewing.mail.models import InboundMail, StoredAttachment
from farewing.mail.schemas import TemporaryLink
from farewing.mail.storage import build_message_key, require_object_store
from farewing.web.pages import PRIVATE_LINK_HEADERS, build_public_url, render_message_page

LINK_LIFETIME = timedelta(minutes=2)
# The end of a file name is kept, because it has the extension.
MAX_FILENAME_LENGTH = 60


def create_archive_link(context: Context, user_id: uuid.UUID) -> TemporaryLink:
    token = secrets.token_urlsafe(32)
    context.redis.set(context.build_redis_key("export-link", token), user_id.bytes, ex=LINK_LIFETIME)
    return TemporaryLink(url=build_public_url(context.settings, f"/account-archives/{token}"))


def build_archive_response(context: Context, token: str) -> Response:
    user_id = context.redis.getdel(context.build_redis_key("export-link", token))
    if not isinstance(user_id, bytes):
        return render_message_page(
            "This link has expired", "Choose Download my data in Farewing again.", status_code=404
        )
    return StreamingResponse(
        stream_zip(read_account_files(context, uuid.UUID(bytes=user_id))),
        media_type="application/zip",
        headers={**PRIVATE_LINK_HEADERS, "Content-Disposition": 'attachment; filename="farewing-data.zip"'},
    )


def read_account_files(context: Context, user_id: uuid.UUID) -> Iterator[tuple[str, bytes]]:
    """Yield the path and content of each file. A message that is deleted in the meantime is left out."""
    yield "farewing-data.json", export_account(context, user_id).model_dump_json(indent=2).encode()
    for path, object_key in load_object_keys_by_path(context, user_id).items():
        if stored_object := require_object_store(context).get_object(object_key):
            yield path, stored_object.body


def load_object_keys_by_path(context: Context, user_id: uuid.UUID) -> dict[str, str]:
    statement = (
        select(InboundMail, StoredAttachment)
        .outerjoin(StoredAttachment)
        .where(InboundMail.user_id == user_id, ~InboundMail.is_discarded)
        .order_by(InboundMail.received_at, StoredAttachment.object_key)
    )
    object_keys = {}
    with context.database() as session:
        for number, (mail, attachment) in enumerate(session.execute(statement), start=1):
            directory = f"mail/{mail.received_at:%Y-%m-%d}-{mail.id}"
            object_keys[f"{directory}/message.eml"] = build_message_key(mail)
            if attachment:
                # The sender chose the name, so it can repeat or contain a path.
                filename = re.sub(r"[^\w.-]", "_", attachment.filename)[-MAX_FILENAME_LENGTH:]
                object_keys[f"{directory}/{number}-{filename}"] = attachment.object_key
    return object_keys


class UnseekableBuffer(io.BytesIO):
    """ZipFile writes each entry in a single pass to a file that cannot seek."""

    def tell(self) -> int:
        raise io.UnsupportedOperation

    def drain(self) -> bytes:
        chunk = self.getvalue()
        self.seek(0)
        self.truncate()
        return chunk


def stream_zip(files: Iterable[tuple[str, bytes]]) -> Iterator[bytes]:
    """Holds one of `files` in memory at a time."""
    buffer = UnseekableBuffer()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for path, content in files:
            archive.writestr(path, content)
            yield buffer.drain()
    yield buffer.drain()
