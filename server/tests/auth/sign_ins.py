from tests.mailbox import read_latest_code

EMAIL = "maya@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/email/code", json={"email": email})


def receive_code(client, email=EMAIL):
    request_code(client, email).raise_for_status()
    return read_latest_code(client, email)


def submit_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/email", json={"email": email, "code": code, **fields})


def post_email_sign_in(client, email=EMAIL, **fields):
    return submit_code(client, receive_code(client, email), email, **fields)


def issue_apple_credential(adapters, email=EMAIL, **claims):
    return adapters.apple_id_provider.issue_credential(email, **claims).model_dump()


def post_apple_sign_in(client, adapters, email=EMAIL, **claims):
    return client.post("/auth/apple", json=issue_apple_credential(adapters, email, **claims))


def get_account_id(sign_in_response):
    return sign_in_response.json()["account"]["id"]


def build_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['token']}"}
