from io import BytesIO

import pytest
from PIL import ExifTags, Image

from plait.services.salons.photo_encoding import MAX_UPLOAD_BYTES
from tests.support.salons import encode_image, upload_photo


def download_uploaded_photo(api, salon, content=None):
    return api.get(None, upload_photo(api, salon, content).json()["photos"][-1]["url"])


def decode_image(response):
    return Image.open(BytesIO(response.content))


def test_photo_is_public_and_cacheable(api, salon):
    response = download_uploaded_photo(api, salon)

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB")],
)
def test_large_photo_becomes_a_jpeg_of_1600_pixels(api, salon, image_format, mode):
    content = encode_image((3200, 800), image_format, mode)

    image = decode_image(download_uploaded_photo(api, salon, content))

    assert (image.format, image.size) == ("JPEG", (1600, 400))


def test_transparency_becomes_white(api, salon):
    content = encode_image(image_format="PNG", mode="RGBA")

    image = decode_image(download_uploaded_photo(api, salon, content))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_exif_orientation_is_applied(api, salon):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = download_uploaded_photo(api, salon, encode_image((40, 30), exif=exif))

    assert decode_image(response).size == (30, 40)


def test_metadata_is_stripped(api, salon):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")
    assert content.count(b"private") == 4

    assert b"private" not in download_uploaded_photo(api, salon, content).content


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="GIF"), encode_image((800, 600))[:2000]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_type_is_checked_from_the_bytes(api, salon, content):
    assert upload_photo(api, salon, content).json()["code"] == "unsupported_photo"


def test_corrupt_exif_is_refused_with_unsupported_photo(api, salon):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Camille"
    # Relabels the text value as a numeric tag.
    corrupt_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    response = upload_photo(api, salon, encode_image(exif=corrupt_exif))

    assert response.json()["code"] == "unsupported_photo"


def test_file_above_the_byte_limit_is_refused_with_photo_too_large(api, salon):
    content = encode_image().ljust(MAX_UPLOAD_BYTES + 1, b"\0")

    assert upload_photo(api, salon, content).json()["code"] == "photo_too_large"


def test_small_file_above_the_pixel_limit_is_refused_with_photo_too_large(api, salon):
    content = encode_image((5001, 5000), "PNG", mode="1")

    assert upload_photo(api, salon, content).json()["code"] == "photo_too_large"


def test_seventh_photo_is_refused_and_leaves_no_file(api, salon, tmp_path):
    responses = [upload_photo(api, salon) for _ in range(7)]

    assert responses[-1].json()["code"] == "photo_limit_reached"
    assert len(list(tmp_path.rglob("*.jpg"))) == 6


def test_photo_count_is_checked_before_the_file_is_decoded(api, salon):
    for _ in range(6):
        upload_photo(api, salon)

    assert upload_photo(api, salon, b"<svg/>").json()["code"] == "photo_limit_reached"


def test_webp_at_the_pixel_limit_is_decoded_within_the_memory_limit(api, salon):
    content = encode_image((5000, 5000), "WEBP", lossless=True, method=0)

    assert decode_image(download_uploaded_photo(api, salon, content)).size == (1600, 1600)


def test_new_cover_moves_to_the_front(api, salon):
    upload_photo(api, salon)
    first, second = upload_photo(api, salon).json()["photos"]

    response = api.post(salon.owner, f"/branches/{salon.branch.id}/photos/{second['key']}/cover")

    assert response.json()["photos"] == [second, first]


@pytest.mark.parametrize("path", ["/branches/{branch_id}/photos/{key}", "/branches/{branch_id}"])
def test_file_is_deleted_with_its_photo_or_branch(api, salon, path):
    [photo] = upload_photo(api, salon).json()["photos"]

    api.delete(salon.owner, path.format(branch_id=salon.branch.id, key=photo["key"]))

    assert api.get(None, photo["url"]).status_code == 404


def test_owner_cannot_delete_a_photo_of_another_salon(api, factory, salon):
    [photo] = upload_photo(api, factory.create_salon()).json()["photos"]

    response = api.delete(salon.owner, f"/branches/{salon.branch.id}/photos/{photo['key']}")

    assert response.status_code == 404
    assert api.get(None, photo["url"]).is_success


def test_voice_clip_is_not_served_as_a_photo(api, context):
    key = context.file_store.save_file(b"audio", "m4a")

    assert api.get(None, f"/photos/{key}").status_code == 404
