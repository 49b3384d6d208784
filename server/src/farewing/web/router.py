"""What iOS, Android and their stores require of the server: link verification and a privacy policy."""

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from farewing.context import AppContext
from farewing.web.pages import render_message_page

APP_ID = "com.farewing.app"
# Shared trips and polls. AndroidManifest.xml lists the same paths.
APP_LINK_PATHS = ["/t/*", "/p/*"]

router = APIRouter(include_in_schema=False)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(context: AppContext) -> dict[str, object]:
    apple = context.settings.apple_sign_in
    components = [{"/": path} for path in APP_LINK_PATHS]
    details = [{"appIDs": [f"{apple.team_id}.{APP_ID}"], "components": components}] if apple else []
    return {"applinks": {"details": details}}


@router.get("/.well-known/assetlinks.json")
async def list_android_asset_links(context: AppContext) -> list[dict[str, object]]:
    fingerprints = context.settings.android_certificate_fingerprints
    target = {"namespace": "android_app", "package_name": APP_ID, "sha256_cert_fingerprints": fingerprints}
    return (
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
        if fingerprints
        else []
    )


@router.get("/privacy")
async def open_privacy_policy(context: AppContext) -> Response:
    if url := context.settings.privacy_policy_url:
        return RedirectResponse(str(url))
    return render_message_page(
        "No privacy policy yet", "This Farewing server hasn't published one.", status_code=404
    )
