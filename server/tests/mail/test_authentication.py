import base64

import dkim
import pytest
from nacl.signing import SigningKey

from tests.mail.deliveries import EMAIL, build_mail, get_mail_import, serialize_message, verify_sender

# The SPF record of example.net does not allow loopback.
REMOTE_EMAIL = "maya@example.net"
AIRLINE_EMAIL = "tickets@airline.example.org"
GOOGLE_EMAIL = "forwarding-noreply@google.com"
CONFIRMATION_URL = "https://mail-settings.google.com/mail/vf-%5BANGjdJ_8%5D-x1Yz"
SIGNING_KEY = SigningKey(bytes(32))


@pytest.fixture
def sign_mail(owner, adapters):
    verify_sender(owner, REMOTE_EMAIL)

    def sign_message(message, domain="example.net", **options):
        public_key = base64.b64encode(bytes(SIGNING_KEY.verify_key)).decode()
        adapters.dns_resolver.records[f"mail._domainkey.{domain}", "TXT"] = [
            f"v=DKIM1; k=ed25519; p={public_key}"
        ]
        raw_message = serialize_message(message)
        private_key = base64.b64encode(bytes(SIGNING_KEY))
        signature = dkim.sign(
            raw_message,
            b"mail",
            domain.encode(),
            private_key,
            signature_algorithm=b"ed25519-sha256",
            **options,
        )
        return signature + raw_message

    return sign_message


def build_confirmation(
    subject="(#482913377) Gmail Forwarding Confirmation - Receive Mail from maya@gmail.com",
):
    return build_mail(
        f"Click the link below to confirm:\n\n{CONFIRMATION_URL}\n", GOOGLE_EMAIL, subject=subject
    )


def test_unverified_sender_is_refused_and_nothing_is_stored(adapters, send_mail):
    assert send_mail(build_mail(sender="stranger@example.com"), "stranger@example.com") == 550
    assert adapters.object_store.list_keys() == []


def test_verified_address_from_a_host_outside_its_spf_record_is_refused(owner, send_mail):
    verify_sender(owner, REMOTE_EMAIL)

    assert send_mail(build_mail(sender=REMOTE_EMAIL), REMOTE_EMAIL) == 550


@pytest.mark.parametrize(
    "envelope_sender", ["stranger@example.org", "", "stranger+caf_=a=b.test@example.com"]
)
def test_spf_of_an_unrelated_envelope_sender_does_not_authenticate_the_author(send_mail, envelope_sender):
    assert send_mail(build_mail(), envelope_sender) == 550


def test_spf_of_a_subdomain_is_aligned(send_mail):
    assert send_mail(build_mail(sender=f"Maya <{EMAIL.upper()}>"), "bounces@mail.example.com") == 250


def test_domains_that_share_only_a_public_suffix_are_not_aligned(owner, send_mail):
    verify_sender(owner, "maya@first.co.uk")

    assert send_mail(build_mail(sender="maya@first.co.uk"), "stranger@second.co.uk") == 550


@pytest.mark.parametrize(
    ("records", "expected_code"),
    [
        (["v=spf1 include:example.org -all"], 250),
        (["v=spf1 mx -all"], 250),
        (["v=spf1 ~all"], 550),
        ([], 550),
    ],
)
def test_only_an_spf_pass_authenticates(adapters, send_mail, records, expected_code):
    adapters.dns_resolver.records |= {
        ("example.com", "TXT"): records,
        ("example.com", "MX"): ["10 mx.example.com."],
        ("mx.example.com", "A"): ["127.0.0.1"],
    }

    assert send_mail(build_mail()) == expected_code


def test_second_from_header_is_refused(send_mail):
    assert send_mail(f"From: {EMAIL}\n".encode() + bytes(build_mail(sender="stranger@example.com"))) == 550


def test_verified_address_as_a_display_name_is_refused(send_mail):
    assert send_mail(build_mail(sender=f'"{EMAIL}" <stranger@example.com>'), "stranger@example.com") == 550


def test_dns_failure_gives_451(adapters, send_mail):
    adapters.dns_resolver.failing_names.add("example.com")

    assert send_mail(build_mail()) == 451


def test_aligned_dkim_signature_authenticates_without_spf(send_mail, sign_mail):
    assert send_mail(sign_mail(build_mail(sender=REMOTE_EMAIL)), REMOTE_EMAIL) == 250


def test_aligned_dkim_signature_authenticates_when_the_spf_lookup_fails(adapters, send_mail, sign_mail):
    adapters.dns_resolver.failing_names.add("example.net")

    assert send_mail(sign_mail(build_mail(sender=REMOTE_EMAIL)), REMOTE_EMAIL) == 250


def test_aligned_signature_after_an_unaligned_one_authenticates(send_mail, sign_mail):
    assert (
        send_mail(sign_mail(sign_mail(build_mail(sender=REMOTE_EMAIL)), "example.org"), REMOTE_EMAIL) == 250
    )


def test_signature_of_another_domain_is_refused(send_mail, sign_mail):
    assert send_mail(sign_mail(build_mail(sender=REMOTE_EMAIL), "example.org"), REMOTE_EMAIL) == 550


def test_modified_body_is_refused(send_mail, sign_mail):
    raw_message = sign_mail(build_mail(sender=REMOTE_EMAIL)).replace(b"09:45", b"10:45")

    assert send_mail(raw_message, REMOTE_EMAIL) == 550


def test_signature_over_part_of_the_body_is_refused(send_mail, sign_mail):
    raw_message = sign_mail(build_mail(sender=REMOTE_EMAIL), length=True) + b"Appended\r\n"

    assert send_mail(raw_message, REMOTE_EMAIL) == 550


def test_automatic_gmail_forward_of_a_verified_mailbox_is_accepted(owner, send_mail):
    verify_sender(owner, "maya.okafor@gmail.com")

    assert send_mail(build_mail(sender=AIRLINE_EMAIL), "mayaokafor+caf_=x=in.farewing.test@gmail.com") == 250


def test_automatic_gmail_forward_of_another_mailbox_is_refused(send_mail):
    assert send_mail(build_mail(sender=AIRLINE_EMAIL), "stranger+caf_=x=in.farewing.test@gmail.com") == 550


def test_automatic_forward_that_fails_spf_is_refused(owner, send_mail):
    verify_sender(owner, REMOTE_EMAIL)

    assert send_mail(build_mail(sender=AIRLINE_EMAIL), "maya+caf_=x=in.farewing.test@example.net") == 550


def test_gmail_confirmation_shows_its_code_and_mailbox(owner, send_mail):
    send_mail(build_confirmation(), GOOGLE_EMAIL)

    confirmation = get_mail_import(owner)["forwarding"]["confirmation"]
    assert (confirmation["code"], confirmation["senderEmail"]) == ("482913377", "maya@gmail.com")


def test_gmail_confirmation_without_a_code_shows_its_link(owner, send_mail):
    send_mail(build_confirmation("Gmail Forwarding Confirmation"), GOOGLE_EMAIL)

    confirmation = get_mail_import(owner)["forwarding"]["confirmation"]
    assert (confirmation["code"], confirmation["url"]) == (None, CONFIRMATION_URL)


def test_forged_gmail_confirmation_is_refused(send_mail):
    assert send_mail(build_confirmation(), "stranger@example.org") == 550


def test_dismissed_gmail_confirmation_is_not_shown(owner, send_mail):
    send_mail(build_confirmation(), GOOGLE_EMAIL)

    owner.delete("/forwarding-address/confirmation")

    assert get_mail_import(owner)["forwarding"]["confirmation"] is None
