"""Server-rendered pages for people who open a link without the app."""

from pathlib import Path

from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined

from farewing.settings import Settings

# For every response whose URL contains a secret token.
PRIVATE_LINK_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' https:; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

static_files = StaticFiles(directory=Path(__file__).with_name("static"))
templates = Environment(
    loader=PackageLoader("farewing.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_public_url(settings: Settings, path: str) -> str:
    return f"{str(settings.public_url).rstrip('/')}{path}"


def render_page(template_name: str, *, status_code: int = 200, **values: object) -> HTMLResponse:
    headers = {**PRIVATE_LINK_HEADERS, "Content-Security-Policy": CONTENT_SECURITY_POLICY}
    return HTMLResponse(templates.get_template(template_name).render(values), status_code, headers)


def render_message_page(
    title: str, message: str, *, status_code: int = 200, app_path: str | None = None
) -> HTMLResponse:
    return render_page(
        "message.html", status_code=status_code, title=title, message=message, app_path=app_path
    )
