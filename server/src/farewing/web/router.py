"""The files with which iOS and Android verify that the app may open this server's links."""

from fastapi import APIRouter

from farewing.context import AppContext

APP_ID = "com.farewing.app"
# Shared trips and polls. AndroidManifest.xml lists the same paths.
APP_LINK_PATHS = ["/t/*", "/p/*"]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(context: AppContext) -> dict[str, object]:
    apple = context.settings.apple_sign_in
    components = [{"/": path} for path in APP_LINK_PATHS]
    details = [{"appIDs": [f"{apple.team_id}.{APP_ID}"], "components": components}] if apple else []
    return {"applinks": {"details": details}}


@router.get("/assetlinks.json")
async def list_android_asset_links(context: AppContext) -> list[dict[str, object]]:
    fingerprints = context.settings.android_certificate_fingerprints
    target = {"namespace": "android_app", "package_name": APP_ID, "sha256_cert_fingerprints": fingerprints}
    return (
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
        if fingerprints
        else []
    )
