import json

import pytest
from click.testing import CliRunner
from pydantic import SecretStr
from sqlalchemy import select

from dev.settings import ENCRYPTION_KEY as OLD_KEY
from farewing import key_rotation
from farewing.accounts.external_cleanup import schedule_cleanup
from farewing.accounts.models import CleanupJob
from farewing.cli import cli
from farewing.encryption import decrypt_text, encrypt_text
from farewing.mail.cleanup import GMAIL_GRANT_CLEANUP
from tests.accounts.factories import build_traveller, post_traveller
from tests.auth.sign_ins import build_headers, post_apple_sign_in
from tests.bookings.factories import Customer
from tests.sign_in import sign_in

NEW_KEY = "the-new-encryption-key"
NEW_KEY_SETTINGS = {"encryption_key": SecretStr(NEW_KEY)}


@pytest.fixture
def headers(client):
    return sign_in(client)


@pytest.fixture
def traveller_url(client, headers):
    return f"/travellers/{post_traveller(client, headers, passportNo='A12344417').json()['id']}"


def run_rotation(settings, fallback_key=OLD_KEY):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": str(settings.public_url),
        "ENCRYPTION_KEY": NEW_KEY,
        "ENCRYPTION_KEY_FALLBACKS": json.dumps([fallback_key]),
    }
    return CliRunner().invoke(cli, ["rotate-encryption-key"], env=environment, catch_exceptions=False)


def test_fallback_key_decrypts_a_value_before_the_rotation(create_client, headers, traveller_url):
    client = create_client(NEW_KEY_SETTINGS | {"encryption_key_fallbacks": [SecretStr(OLD_KEY)]})

    assert client.get(traveller_url, headers=headers).json()["passportNo"] == "A12344417"


def test_passport_number_needs_only_the_new_key(create_client, settings, headers, traveller_url):
    run_rotation(settings)

    response = create_client(NEW_KEY_SETTINGS).get(traveller_url, headers=headers)

    assert response.json()["passportNo"] == "A12344417"


def test_pending_booking_needs_only_the_new_key(client, create_worker, settings, headers):
    customer = Customer(client, headers)
    booking = customer.submit_booking()

    run_rotation(settings)

    create_worker(NEW_KEY_SETTINGS).run_queued_tasks()
    assert customer.reload_booking(booking)["status"] == "confirmed"


def test_pending_apple_revocation_needs_only_the_new_key(client, create_worker, settings, adapters):
    client.delete("/account", headers=build_headers(post_apple_sign_in(client, adapters)))

    run_rotation(settings)

    create_worker(NEW_KEY_SETTINGS).run_queued_tasks()
    assert adapters.apple_id_provider.list_authorized_emails() == []


def test_pending_gmail_revocation_needs_only_the_new_key(context, settings):
    with context.database.begin() as session:
        schedule_cleanup(context, session, GMAIL_GRANT_CLEANUP, encrypt_text(settings, "refresh-token"))

    run_rotation(settings)

    new_settings = settings.model_copy(update=NEW_KEY_SETTINGS)
    with context.database() as session:
        reference = decrypt_text(new_settings, session.scalars(select(CleanupJob.encrypted_reference)).one())
    assert decrypt_text(new_settings, reference) == "refresh-token"


def test_edit_during_the_rotation_is_kept(create_client, settings, headers, traveller_url, monkeypatch):
    new_client = create_client(NEW_KEY_SETTINGS)
    rotate_value = key_rotation.rotate_value

    def edit_and_rotate_value(*arguments):
        new_client.put(traveller_url, json=build_traveller(passportNo="B98765432"), headers=headers)
        return rotate_value(*arguments)

    monkeypatch.setattr(key_rotation, "rotate_value", edit_and_rotate_value)

    run_rotation(settings)

    assert new_client.get(traveller_url, headers=headers).json()["passportNo"] == "B98765432"


@pytest.mark.usefixtures("traveller_url")
def test_value_without_its_key_fails_the_command_and_names_its_column(settings):
    result = run_rotation(settings, fallback_key="an-unrelated-encryption-key")

    assert result.exit_code == 1
    assert "1 in travellers.encrypted_passport_no" in result.output
