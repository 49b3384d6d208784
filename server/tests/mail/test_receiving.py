import smtplib
from unittest.mock import patch

import pytest

from farewing.storage.object_store import ObjectStoreError
from tests.mail.deliveries import (
    EMAIL,
    build_mail,
    get_mail_import,
    list_parse_states,
    list_segments,
    serialize_message,
)


def test_mail_from_the_account_address_becomes_a_booking(owner, worker, send_mail):
    assert send_mail(build_mail()) == 250
    worker.run_queued_tasks()

    assert [segment["confirmationCode"] for segment in list_segments(owner)] == ["K7PQ2M"]


def test_raw_message_is_stored_before_the_reply(adapters, send_mail):
    send_mail(build_mail())

    [key] = adapters.object_store.list_keys()
    assert adapters.object_store.get_object(key).body == serialize_message(build_mail())


def test_repeated_delivery_is_stored_once(owner, send_mail):
    assert [send_mail(build_mail()), send_mail(build_mail())] == [250, 250]

    assert list_parse_states(owner) == ["received"]


def test_object_store_outage_gives_451_and_stores_nothing(owner, adapters, send_mail):
    with patch.object(adapters.object_store, "put_object", side_effect=ObjectStoreError):
        assert send_mail(build_mail()) == 451

    assert list_parse_states(owner) == []


def test_oversize_message_gives_552(send_mail):
    with patch("farewing.mail.smtp.server.MAX_MESSAGE_BYTES", 1000):
        assert send_mail(build_mail("x\n" * 1000)) == 552


def test_message_past_the_daily_limit_is_deferred(send_mail):
    with patch("farewing.mail.smtp.receiving.MAX_MAILS_PER_DAY", 1):
        assert [send_mail(build_mail("First")), send_mail(build_mail("Second"))] == [250, 451]


def test_line_of_50000_characters_is_accepted(send_mail):
    assert send_mail(bytes(build_mail()) + b"x" * 50_000) == 250


@pytest.mark.parametrize(
    ("header", "expected_subject"),
    [
        (b"=?iso-8859-1?q?R=E9servation?=", "Réservation"),
        ("Réservation".encode(), "Réservation"),
        (b"=?utf-8?q?Tr=00ip?=", "Trip"),
        (b"=?unknown?q?Trip?=", "=?unknown?q?Trip?="),
    ],
)
def test_subject_is_listed_before_parsing(owner, send_mail, header, expected_subject):
    send_mail(bytes(build_mail()).replace(b"Your trip", header))

    assert owner.get("/inbound-mails").json()[0]["subject"] == expected_subject


@pytest.mark.parametrize("recipient", ["unknown@in.farewing.test", "someone@example.org"])
def test_other_recipient_is_refused(send_mail, recipient):
    assert send_mail(build_mail(), recipient=recipient) == 550


def test_recipient_is_not_case_sensitive(owner, send_mail):
    assert send_mail(build_mail(), recipient=get_mail_import(owner)["forwarding"]["address"].upper()) == 250


def test_only_the_new_address_works_after_replacement(owner, send_mail):
    owner.post("/forwarding-address")
    new_address = get_mail_import(owner)["forwarding"]["address"]

    assert [send_mail(build_mail()), send_mail(build_mail(), recipient=new_address)] == [550, 250]


def test_second_recipient_is_deferred_to_another_transaction(owner, smtp_port):
    address = get_mail_import(owner)["forwarding"]["address"]
    with smtplib.SMTP("127.0.0.1", smtp_port, "client.example.com") as smtp:
        smtp.ehlo()
        smtp.mail(EMAIL)

        assert [smtp.rcpt(address)[0], smtp.rcpt(address)[0]] == [250, 452]


def test_forwarding_is_absent_without_an_inbound_domain(owner, create_client):
    client = create_client({"inbound_mail_domain": None})

    assert get_mail_import(client, owner.headers)["forwarding"] is None


@pytest.mark.parametrize(
    ("samples", "expected_outcome"),
    [
        (["hotel"], "created"),
        (["car"], "created"),
        (["flight", "flightChange"], "updated"),
        (["flight", "flightCancellation"], "cancelled"),
        (["unreadable"], None),
    ],
)
def test_dev_page_forwards_its_samples(owner, worker, smtp_port, monkeypatch, samples, expected_outcome):
    monkeypatch.setenv("SMTP_PORT", str(smtp_port))

    for sample in samples:
        owner.post("/dev/forwarded-mails", json={"email": EMAIL, "sample": sample}).raise_for_status()
        worker.run_queued_tasks()

    assert owner.get("/inbound-mails").json()[0]["outcome"] == expected_outcome
