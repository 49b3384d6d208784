import smtplib

import pytest


@pytest.fixture
def first_connection(smtp_port, monkeypatch):
    monkeypatch.setattr("farewing.mail.smtp.server.MAX_CONNECTION_COUNT", 1)
    with smtplib.SMTP("127.0.0.1", smtp_port, "client.example.com") as connection:
        yield connection


def test_connection_past_the_limit_is_deferred(smtp_port, first_connection):
    with pytest.raises(smtplib.SMTPConnectError, match="421"):
        smtplib.SMTP("127.0.0.1", smtp_port, "client.example.com")


def test_closed_connection_does_not_count_toward_the_limit(smtp_port, first_connection):
    first_connection.docmd("QUIT")
    first_connection.sock.recv(1)  # Returns when the server has closed the connection.

    with smtplib.SMTP("127.0.0.1", smtp_port, "client.example.com") as connection:
        assert connection.noop()[0] == 250
