def test_privacy_link_redirects_to_the_configured_policy(create_client):
    client = create_client({"privacy_policy_url": "https://example.com/privacy"})

    assert client.get("/privacy", follow_redirects=False).headers["Location"] == "https://example.com/privacy"


def test_privacy_link_says_when_no_policy_is_configured(client):
    response = client.get("/privacy")

    assert (response.status_code, "No privacy policy yet" in response.text) == (404, True)
