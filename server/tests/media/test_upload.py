from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.media import create_image, upload_file
from tests.support.rides import save_ride


def download_upload(client, data):
    with client.get(f"/media/{upload_file(client, data).json['id']}") as response:
        return response.data


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_stripped(client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    data = create_image(image_format, exif=exif, xmp=b"private", comment=b"private")

    assert b"private" not in download_upload(client, data)


def test_exif_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    data = download_upload(client, create_image(size=(40, 20), exif=exif))

    assert Image.open(BytesIO(data)).size == (20, 40)


def test_type_comes_from_the_content(client):
    assert upload_file(client, create_image("PNG")).json["contentType"] == "image/png"


@pytest.mark.parametrize("data", [b"", b"<svg/>", create_image("GIF"), create_image()[:-20]])
def test_other_or_damaged_content_is_refused(client, data):
    assert upload_file(client, data).json["code"] == "invalid_image"


def test_image_over_the_pixel_limit_is_refused(client):
    response = upload_file(client, create_image("PNG", size=(8000, 7000), mode="1"))

    assert response.json["fields"] == {"file": ["must have at most 52000000 pixels"]}


@pytest.mark.parametrize(("size_mib", "expected_status"), [(3, 201), (21, 413)])
def test_body_limit_is_20_mib(client, size_mib, expected_status):
    data = create_image() + bytes(size_mib * 1024 * 1024)

    assert upload_file(client, data).status_code == expected_status


def test_text_part_is_not_a_file(client):
    assert client.post("/media", data={"file": "text"}).status_code == 422


def test_another_users_media_is_not_found(client, other_client):
    media_id = upload_file(client).json["id"]

    responses = [
        other_client.get(f"/media/{media_id}"),
        other_client.delete(f"/media/{media_id}"),
        upload_file(other_client, id=media_id),
    ]

    assert {response.status_code for response in responses} == {404}


def test_media_cannot_join_another_users_ride(client, other_client):
    assert upload_file(other_client, rideId=save_ride(client)).status_code == 404


def test_media_cannot_join_a_deleted_ride(client):
    ride_id = uuid4()
    client.delete(f"/rides/{ride_id}")

    assert upload_file(client, rideId=str(ride_id)).status_code == 410
