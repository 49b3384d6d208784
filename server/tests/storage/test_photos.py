import pytest

from farewing.storage.photos import build_photo_url, save_photo


def test_photo_is_public_and_cacheable(client, adapters):
    save_photo(adapters.object_store, "hotels/lobby.jpg", b"jpeg data")

    response = client.get(build_photo_url("hotels/lobby.jpg"))

    assert (response.content, response.headers["Content-Type"]) == (b"jpeg data", "image/jpeg")
    assert response.headers["Cache-Control"] == "public, max-age=2592000"


@pytest.mark.parametrize(("path", "expected_status"), [("mail/scan.jpg", 404), ("%2E%2E/mail/scan.jpg", 422)])
def test_object_outside_the_photo_prefix_is_not_served(client, adapters, path, expected_status):
    adapters.object_store.put_object("mail/scan.jpg", b"private", "image/jpeg")

    assert client.get(f"/photos/{path}").status_code == expected_status


def test_photo_is_not_found_without_an_object_store(create_client):
    assert create_client(object_store=None).get("/photos/hotels/lobby.jpg").status_code == 404
