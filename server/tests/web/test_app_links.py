from farewing.settings import AppleCredentials


def test_android_asset_links_name_the_configured_certificate(create_client):
    client = create_client({"android_certificate_fingerprints": ["AB:CD"]})

    (statement,) = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


def test_apple_association_names_the_configured_team(create_client):
    apple = AppleCredentials(team_id="TEAM123456", key_id="key", private_key="", client_ids=["app"])
    client = create_client({"apple_sign_in": apple})

    (details,) = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details["appIDs"] == ["TEAM123456.com.farewing.app"]
