import io
import uuid

import pytest
from PIL import ExifTags, Image

from dev.settings import OPERATOR_KEY
from farewing.airports.service import get_guide
from tests.airports.factories import store_terminal_with_cafe

OPERATOR_HEADERS = {"X-Operator-Key": OPERATOR_KEY}


@pytest.fixture
def venue_id(context):
    store_terminal_with_cafe(context)
    return get_guide(context, "OSL").venues[0].id


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, venue_id, content=None, headers=OPERATOR_HEADERS):
    files = {"file": ("photo.jpg", content or encode_image(), "image/jpeg")}
    return client.post(f"/venues/{venue_id}/photos", files=files, headers=headers)


def download_photo(client, upload_response):
    return Image.open(io.BytesIO(client.get(upload_response.json()["photoUrls"][-1]).content))


def test_large_photo_is_served_as_a_smaller_jpeg(client, venue_id):
    photo = download_photo(client, upload_photo(client, venue_id, encode_image((3200, 1600), "PNG")))

    assert (photo.format, photo.size) == ("JPEG", (1600, 800))


def convert_photo_with_tag(client, venue_id, tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return download_photo(client, upload_photo(client, venue_id, encode_image((40, 20), exif=exif)))


def test_photo_is_rotated_by_its_orientation_tag(client, venue_id):
    assert convert_photo_with_tag(client, venue_id, ExifTags.Base.Orientation, 6).size == (20, 40)


@pytest.mark.parametrize(("tag", "value"), [(ExifTags.Base.Orientation, 6), (ExifTags.Base.Artist, "Robin")])
def test_photo_loses_its_metadata(client, venue_id, tag, value):
    assert dict(convert_photo_with_tag(client, venue_id, tag, value).getexif()) == {}


@pytest.mark.parametrize("headers", [{}, {"X-Operator-Key": "wrong"}])
def test_upload_needs_the_operator_key(client, venue_id, headers):
    assert upload_photo(client, venue_id, headers=headers).status_code == 401


def test_uploads_are_off_without_a_configured_key(create_client, venue_id):
    assert upload_photo(create_client({"operator_key": None}), venue_id).json()["code"] == "not_configured"


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image(image_format="GIF"), encode_image((400, 400))[:-900]],
    ids=["svg", "gif", "truncated"],
)
def test_file_that_is_no_accepted_image_is_refused(client, venue_id, content):
    assert (
        upload_photo(client, venue_id, content).json()["message"] == "Use a complete JPEG, PNG or WebP file."
    )


def test_file_over_10_mb_is_refused(client, venue_id):
    assert upload_photo(client, venue_id, bytes(10 * 1024 * 1024 + 1)).json()["code"] == "content_too_large"


def test_upload_can_exceed_the_default_body_limit(client, venue_id):
    assert "file" in upload_photo(client, venue_id, bytes(1024 * 1024)).json()["fieldErrors"]


def test_photo_over_50_megapixels_is_refused(client, venue_id):
    response = upload_photo(client, venue_id, encode_image((8000, 7000), "PNG", mode="1"))

    assert response.json()["message"] == "Use a photo of at most 50 megapixels."


def test_eleventh_photo_is_refused(client, venue_id):
    assert [upload_photo(client, venue_id).status_code for _ in range(11)] == [201] * 10 + [409]


def test_upload_for_an_unknown_venue_is_404(client):
    assert upload_photo(client, uuid.uuid4()).status_code == 404


def test_deleted_photo_is_no_longer_served(client, venue_id):
    [url] = upload_photo(client, venue_id).json()["photoUrls"]
    photo_id = url.removeprefix("/photos/venues/").removesuffix(".jpg")

    client.delete(f"/venues/{venue_id}/photos/{photo_id}", headers=OPERATOR_HEADERS)

    assert client.get(url).status_code == 404


def test_photos_survive_a_new_import(client, context, venue_id):
    expected_urls = upload_photo(client, venue_id).json()["photoUrls"]

    store_terminal_with_cafe(context, y=9)

    assert get_guide(context, "OSL").venues[0].photo_urls == expected_urls
