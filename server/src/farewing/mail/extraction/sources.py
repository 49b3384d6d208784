"""Sorts the parts of a message into texts, structured data and tickets."""

import html
import re
from dataclasses import dataclass, field, replace
from pathlib import PureWindowsPath

from selectolax.lexbor import LexborHTMLParser

from farewing.mail.extraction import limits
from farewing.mail.extraction.documents.forwards import strip_forward_prefixes, unwrap_forwards
from farewing.mail.extraction.documents.html import is_nested_too_deeply, render_html
from farewing.mail.extraction.documents.mime import Headers, MailContent, Part, decode_text
from farewing.mail.extraction.documents.pdf import render_pdf
from farewing.mail.extraction.documents.text import normalize_text
from farewing.mail.extraction.results import TicketAttachment
from farewing.mail.extraction.structured.markup import Item, read_markup
from farewing.mail.extraction.structured.passes import WalletPass, parse_pass

HTML_START_PATTERN = re.compile(r"\s*<(?:!doctype html|html|body|table|div)\b", re.IGNORECASE)


@dataclass
class Sources:
    headers: Headers
    # For the body and for each attachment, the alternative renderings of its text, best first.
    renderings: list[list[str]] = field(default_factory=list)
    markup_items: list[Item] = field(default_factory=list)
    calendars: list[str] = field(default_factory=list)
    passes: list[WalletPass] = field(default_factory=list)
    attachments: list[TicketAttachment] = field(default_factory=list)

    def add_renderings(self, texts: list[str]) -> None:
        used_length = sum(max(map(len, renderings)) for renderings in self.renderings)
        texts = [text[: limits.MAX_TEXT_CHARACTERS - used_length] for text in texts]
        if any(texts):
            self.renderings.append(list(dict.fromkeys(filter(None, texts))))


def build_filename(part: Part) -> str:
    stem = re.sub(r"[^\w .()-]", "_", PureWindowsPath(part.filename).stem).strip(" .")
    return f"{stem[: limits.MAX_NAME_CHARACTERS] or 'ticket'}.{part.format}"


def add_body(sources: Sources, parts: list[Part]) -> None:
    html_texts, plain_texts = [], []
    tag_count = 0
    for part in parts:
        text = decode_text(part.content, part.charset)
        if part.format == "text" and not HTML_START_PATTERN.match(text):
            plain_texts.append(html.unescape(text[: limits.MAX_TEXT_CHARACTERS]))
            continue
        tag_count += text.count("<")
        if tag_count <= limits.MAX_HTML_TAG_COUNT and not is_nested_too_deeply(text):
            tree = LexborHTMLParser(text)
            sources.markup_items += read_markup(tree)
            html_texts.append(render_html(tree))

    bodies = [
        unwrap_forwards(normalize_text("\n".join(texts)), sources.headers)
        for texts in (html_texts, plain_texts)
    ]
    # Plain text keeps each quoted header on one line, so it is read first.
    headers = next(
        (headers for _, headers in reversed(bodies) if headers != sources.headers), sources.headers
    )
    sources.headers = replace(headers, subject=strip_forward_prefixes(headers.subject))
    sources.add_renderings([text for text, _ in bodies])


def add_ticket(sources: Sources, part: Part) -> None:
    if part.format == "pdf":
        sources.add_renderings([normalize_text(text) for text in render_pdf(part.content)])
        sources.attachments.append(TicketAttachment(build_filename(part), "application/pdf", part.content))
    elif wallet_pass := parse_pass(part.content):
        sources.passes.append(wallet_pass)
        sources.add_renderings([normalize_text(wallet_pass.text)])
        sources.attachments.append(
            TicketAttachment(build_filename(part), "application/vnd.apple.pkpass", part.content)
        )


def collect_sources(mail: MailContent) -> Sources:
    sources = Sources(mail.headers)
    add_body(sources, [part for part in mail.parts if part.format in ("html", "text")])
    tickets = {part.content: part for part in mail.parts if part.format in ("pdf", "pkpass")}
    for part in list(tickets.values())[: limits.MAX_TICKET_COUNT]:
        add_ticket(sources, part)
    calendars = [part for part in mail.parts if part.format == "calendar"][: limits.MAX_TICKET_COUNT]
    sources.calendars = [decode_text(part.content, part.charset) for part in calendars]
    return sources
