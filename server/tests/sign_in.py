def sign_in(client, email="traveller@example.com"):
    """Return the request headers of a new session for `email`."""
    token = client.post("/dev/sessions", json={"email": email}).json()["token"]
    return {"Authorization": f"Bearer {token}"}
