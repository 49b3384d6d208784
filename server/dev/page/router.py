"""The page at `/dev`. Each file in sections/ is one card; page.js connects its forms and tables to routes."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

PAGE_DIRECTORY = Path(__file__).parent

router = APIRouter()


@router.get("")
def get_dev_page() -> HTMLResponse:
    sections = "".join(path.read_text("utf-8") for path in sorted(PAGE_DIRECTORY.glob("sections/*.html")))
    return HTMLResponse(
        (PAGE_DIRECTORY / "page.html").read_text("utf-8").replace("<!-- sections -->", sections)
    )


@router.get("/page.js")
def get_dev_script() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "page.js")
