from io import BytesIO

import pytest
from PIL import ExifTags, Image

from kinspoon import limits
from kinspoon.adapters.media_store import DirectoryMediaStore
from kinspoon.services import uploads
from tests.server.support import MP4_BYTES, encode_image, encode_wav, get_error, move_recipe


@pytest.fixture
def media_store(tmp_path):
    return DirectoryMediaStore(tmp_path)


def download_file(user, key):
    return user.send_request("GET", f"/media/{key}")


def get_original_status(user, recipe):
    return download_file(user, recipe["original_media"][0]["key"]).status_code


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    ("file", "expected_type", "expected_extension"),
    [
        pytest.param(encode_image("JPEG"), "image/jpeg", ".jpg", id="jpeg"),
        pytest.param(encode_image("PNG", mode="P"), "image/png", ".png", id="png"),
        pytest.param(encode_image("WEBP", mode="RGBA"), "image/webp", ".webp", id="webp"),
        pytest.param(encode_wav(), "audio/x-wav", ".wav", id="wav"),
        pytest.param(MP4_BYTES, "video/mp4", ".mp4", id="mp4"),
    ],
)
def test_type_is_detected_from_the_bytes(owner, file, expected_type, expected_extension):
    key = owner.upload_file(file)

    assert key.endswith(expected_extension)
    assert download_file(owner, key).headers["Content-Type"] == expected_type


@pytest.mark.parametrize(
    "file",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<html><script></script></html>", id="html"),
        pytest.param(encode_image("JPEG", size=(400, 300))[:700], id="truncated jpeg"),
        pytest.param(encode_image("PNG")[:20], id="truncated png"),
    ],
)
def test_unreadable_file_is_refused(owner, file):
    assert get_error(owner.send_upload(file)) == (415, "unsupported_media")


@pytest.mark.parametrize("size", [(9_000, 8_000), (20_000, 10_000)], ids=["72 megapixels", "200 megapixels"])
def test_image_with_too_many_pixels_is_refused(owner, size):
    assert get_error(owner.send_upload(encode_image("PNG", size, mode="1"))) == (413, "payload_too_large")


def test_large_image_is_scaled_down(owner, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_STORED_IMAGE_PIXELS", 300)

    key = owner.upload_file(encode_image(size=(40, 30)))

    assert Image.open(BytesIO(download_file(owner, key).content)).size == (20, 15)


@pytest.mark.parametrize("excess_bytes", [1, 2 * limits.MEGABYTE])
def test_oversized_video_is_refused(owner, monkeypatch, excess_bytes):
    monkeypatch.setattr(limits, "MAX_VIDEO_BYTES", len(MP4_BYTES))

    assert get_error(owner.send_upload(MP4_BYTES + bytes(excess_bytes))) == (413, "payload_too_large")


def test_storage_per_user_is_limited(owner, monkeypatch):
    monkeypatch.setattr(limits, "MAX_STORED_BYTES_PER_USER", len(MP4_BYTES))
    owner.upload_file(MP4_BYTES)

    assert get_error(owner.send_upload(MP4_BYTES)) == (422, "limit_reached")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_exif_is_stripped(owner, image_format):
    file = encode_image(image_format, exif=build_exif(ExifTags.Base.Artist, "Anna Moretti"))

    stored_file = download_file(owner, owner.upload_file(file)).content

    assert b"Anna Moretti" in file
    assert b"Anna Moretti" not in stored_file


def test_exif_orientation_is_applied(owner):
    key = owner.upload_file(encode_image(size=(40, 30), exif=build_exif(ExifTags.Base.Orientation, 6)))

    assert Image.open(BytesIO(download_file(owner, key).content)).size == (30, 40)


def test_recording_is_served_in_ranges(http_client, owner):
    key = owner.upload_file(encode_wav())

    response = http_client.get(f"/media/{key}", headers=owner.headers | {"Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"RIFF")


def test_unattached_upload_is_readable_only_by_its_uploader(owner, member):
    key = owner.upload_file(encode_image())

    assert get_error(download_file(member, key)) == (404, "not_found")


def test_another_users_upload_cannot_become_a_cover(member, stranger, recipe):
    body = {"media_key": stranger.upload_file(encode_image())}

    assert get_error(member.send_request("PUT", f"/recipes/{recipe['id']}/cover/photo", body)) == (404, "not_found")


def test_another_users_upload_cannot_be_captured(member, stranger):
    job = member.create_capture_job("photo")
    body = {"media_keys": [stranger.upload_file(encode_image())]}

    assert get_error(member.send_request("POST", f"/capture-jobs/{job['id']}/submit", body)) == (404, "not_found")


def test_original_of_a_deleted_recipe_is_readable_only_by_those_who_can_undelete_it(
    owner, create_member, photographed_recipe
):
    other_member = create_member("Theo")

    owner.request_json("DELETE", f"/recipes/{photographed_recipe['id']}")

    assert [get_original_status(user, photographed_recipe) for user in (owner, other_member)] == [200, 404]


def test_original_is_not_readable_after_a_move_to_a_private_cookbook(owner, member, photographed_recipe):
    move_recipe(member, photographed_recipe, member.get_default_cookbook_id())

    assert get_original_status(owner, photographed_recipe) == 404


def test_original_is_not_readable_after_its_cookbook_is_deleted(owner, photographed_recipe, cookbook_id):
    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert get_original_status(owner, photographed_recipe) == 404
