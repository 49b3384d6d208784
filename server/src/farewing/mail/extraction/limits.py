"""Bounds on the work that one message can cause."""

MEGABYTE = 1024 * 1024

# A message that exceeds one of these is refused with MailLimitError.
MAX_MESSAGE_BYTES = 40 * MEGABYTE
MAX_MIME_DEPTH = 20
MAX_PART_COUNT = 200

# A part that exceeds one of these is skipped.
MAX_ATTACHMENT_BYTES = 10 * MEGABYTE
MAX_ARCHIVE_MEMBER_BYTES = MEGABYTE
MAX_STRUCTURED_CHARACTERS = 500_000
MAX_HTML_DEPTH = 1000
MAX_HTML_TAG_COUNT = 100_000

# Content past one of these is not read.
MAX_PDF_PAGE_COUNT = 20
MAX_TICKET_COUNT = 20
MAX_FLIGHT_NUMBER_COUNT = 400
MAX_RECORD_COUNT = 200
MAX_TEXT_CHARACTERS = 500_000
MAX_HEADER_CHARACTERS = 500
MAX_NAME_CHARACTERS = 120


class MailLimitError(ValueError):
    """The message exceeds a limit on size, nesting or part count."""
