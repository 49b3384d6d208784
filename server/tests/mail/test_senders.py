from tests.auth.sign_ins import get_account_id, post_email_sign_in
from tests.mail.deliveries import EMAIL, build_mail, get_mail_import, verify_sender
from tests.mailbox import read_latest_code
from tests.sign_in import sign_in

WORK_EMAIL = "maya@work.example.org"


def request_sender_code(client):
    client.post("/sender-addresses/code", json={"email": WORK_EMAIL})
    return {"email": WORK_EMAIL, "code": read_latest_code(client, WORK_EMAIL)}


def test_address_is_refused_until_its_code_is_entered(owner, send_mail):
    verification = request_sender_code(owner)
    assert send_mail(build_mail(sender=WORK_EMAIL), WORK_EMAIL) == 550

    owner.post("/sender-addresses", json=verification)

    assert send_mail(build_mail(sender=WORK_EMAIL), WORK_EMAIL) == 250


def test_removed_address_is_refused(owner, send_mail):
    verify_sender(owner, WORK_EMAIL)

    owner.delete(f"/sender-addresses/{get_mail_import(owner)['forwarding']['senders'][1]['id']}")

    assert send_mail(build_mail(sender=WORK_EMAIL), WORK_EMAIL) == 550


def test_code_does_not_verify_the_address_for_another_account(owner, client):
    other_headers = sign_in(client, "other@example.com")

    assert (
        client.post("/sender-addresses", json=request_sender_code(owner), headers=other_headers).status_code
        == 422
    )


def test_address_that_is_already_verified_gets_a_field_error(owner):
    response = owner.post("/sender-addresses/code", json={"email": f" {EMAIL.upper()} "})

    assert response.json()["fieldErrors"] == {"email": "You can already forward from this address."}


def test_verified_sender_address_does_not_open_the_account_at_sign_in(owner, client):
    verify_sender(owner, WORK_EMAIL)

    assert get_account_id(post_email_sign_in(client, WORK_EMAIL)) != owner.get("/account").json()["id"]


def test_sender_code_is_not_a_sign_in_code(owner, client):
    assert client.post("/auth/email", json=request_sender_code(owner)).status_code == 422
