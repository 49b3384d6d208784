import io
import json
import zipfile
from pathlib import PurePosixPath

from tests.accounts.factories import post_traveller
from tests.auth.sign_ins import build_headers, post_apple_sign_in
from tests.mail.deliveries import TICKET_PDF, build_mail, store_message
from tests.sign_in import sign_in


def create_archive_link(client, headers):
    return client.post("/account/export/link", headers=headers).json()["url"]


def download_archive(client, headers):
    """Return the content of each file by its path."""
    with zipfile.ZipFile(io.BytesIO(client.get(create_archive_link(client, headers)).content)) as archive:
        return {PurePosixPath(path): archive.read(path) for path in archive.namelist()}


def import_tickets(worker, headers, *filenames):
    message = build_mail()
    for index, filename in enumerate(filenames):
        message.add_attachment(TICKET_PDF + b"\n" * index, "application", "pdf", filename=filename)
    store_message(worker.context, headers, message)
    worker.run_queued_tasks()
    return bytes(message)


def test_export_has_the_decrypted_passport_number(client, headers):
    post_traveller(client, headers, passportNo="A12344417")

    data = client.get("/account/export", headers=headers).json()["data"]

    assert data["travellers"][0]["passportNo"] == "A12344417"


def test_export_omits_credentials(client, adapters):
    headers = build_headers(post_apple_sign_in(client, adapters))

    data = client.get("/account/export", headers=headers).json()["data"]

    assert list(data["appleGrants"][0]) == ["userId", "clientId"]
    assert list(data["userSessions"][0]) == ["userId", "expiresAt"]


def test_archive_has_the_rows_of_the_export(client, headers):
    post_traveller(client, headers)

    (content,) = download_archive(client, headers).values()

    assert json.loads(content)["data"] == client.get("/account/export", headers=headers).json()["data"]


def test_archive_has_the_stored_message_and_its_ticket(client, worker, headers):
    message = import_tickets(worker, headers, "Ticket.pdf")

    files = {path.name: content for path, content in download_archive(client, headers).items()}

    assert (files["message.eml"], files["1-Ticket.pdf"]) == (message, TICKET_PDF)


def test_archive_has_no_file_of_another_user(client, worker, headers):
    import_tickets(worker, sign_in(client, "other@example.com"), "Ticket.pdf")

    assert list(map(str, download_archive(client, headers))) == ["farewing-data.json"]


def test_archive_keeps_tickets_with_the_same_name(client, worker, headers):
    import_tickets(worker, headers, "Ticket.pdf", "Ticket.pdf")

    paths = download_archive(client, headers)

    assert [path.name for path in paths if path.suffix == ".pdf"] == ["1-Ticket.pdf", "2-Ticket.pdf"]


def test_ticket_whose_name_has_a_path_stays_beside_its_message(client, worker, headers):
    import_tickets(worker, headers, "../BOS/FCO ticket.pdf")

    _, message_path, ticket_path = download_archive(client, headers)

    assert ticket_path.parent == message_path.parent


def test_archive_link_works_once(client, headers):
    url = create_archive_link(client, headers)

    assert [client.get(url).status_code for _ in range(2)] == [200, 404]


def test_archive_link_expires_within_two_minutes(client, context, headers):
    token = create_archive_link(client, headers).rpartition("/")[2]

    assert 0 < context.redis.ttl(context.build_redis_key("export-link", token)) <= 120
