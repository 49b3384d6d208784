"""PDF to text. PDFium is not thread-safe, so calls are serialized."""

import threading
from dataclasses import dataclass

import pypdfium2

from farewing.mail.extraction.limits import MAX_PDF_PAGE_COUNT

# Reading one text run scans the whole page, so the cost is quadratic in their number.
MAX_RUNS_PER_PAGE = 1500
# Horizontal gaps, as a share of the text height, that separate words and cells.
WORD_GAP = 0.25
CELL_GAP = 1.0

pdfium_lock = threading.Lock()


@dataclass(frozen=True)
class TextRun:
    text: str
    left: float
    bottom: float
    right: float
    top: float


def join_row(row: list[TextRun]) -> str:
    height = max(run.top - run.bottom for run in row)
    pieces = []
    previous_right = 0.0
    for run in sorted(row, key=lambda run: run.left):
        gap = run.left - previous_right
        pieces += ["\t" if gap > CELL_GAP * height else " " if gap > WORD_GAP * height else "", run.text]
        previous_right = run.right
    return "".join(pieces)


def render_rows(page: pypdfium2.PdfTextPage) -> str:
    boxes = [page.get_rect(index) for index in range(min(page.count_rects(), MAX_RUNS_PER_PAGE))]
    runs = [TextRun(page.get_text_bounded(*box).strip(), *box) for box in boxes]
    rows: list[list[TextRun]] = []
    for run in sorted(runs, key=lambda run: -(run.top + run.bottom)):
        if rows and (run.top + run.bottom) / 2 >= rows[-1][0].bottom:
            rows[-1].append(run)
        else:
            rows.append([run])
    return "\n".join(map(join_row, rows))


def render_pdf(content: bytes) -> list[str]:
    """Return the text by visual row and in drawing order, or nothing for a damaged or encrypted file.

    Rows suit tables and filled-in forms; drawing order suits blocks that stand side by side.
    """
    try:
        with pdfium_lock, pypdfium2.PdfDocument(content) as document:
            page_count = min(len(document), MAX_PDF_PAGE_COUNT)
            pages = [document[index].get_textpage() for index in range(page_count)]
            return ["\n".join(map(render_rows, pages)), "\n".join(page.get_text_range() for page in pages)]
    except pypdfium2.PdfiumError:
        return []
