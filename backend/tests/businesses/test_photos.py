from base64 import b64encode
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.actors import read_error, read_json
from tests.support.pages import get_page

ROTATE_CLOCKWISE = 6


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return b64encode(output.getvalue()).decode()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


async def send_photo(actor, base64_text):
    return await actor.put("/booking-page/photo", {"base64": base64_text})


async def upload_photo(actor, base64_text):
    """Return the path of the stored photo."""
    return read_json(await send_photo(actor, base64_text))["photoUrl"]


async def download_image(http_client, path):
    return Image.open(BytesIO((await http_client.get(path)).content))


async def test_photo_appears_on_the_booking_page(owner):
    photo_path = await upload_photo(owner, encode_image())

    assert f'src="{photo_path}"' in (await get_page(owner)).text


@pytest.mark.parametrize(("query", "expected_size"), [("", (1600, 400)), ("?size=thumbnail", (240, 240))])
async def test_large_photo_is_resized(http_client, owner, query, expected_size):
    photo_path = await upload_photo(owner, encode_image((3200, 800)))

    assert (await download_image(http_client, photo_path + query)).size == expected_size


async def test_photo_is_rotated_by_its_orientation_tag(http_client, owner):
    photo_path = await upload_photo(owner, encode_image(exif=build_exif(ExifTags.Base.Orientation, ROTATE_CLOCKWISE)))

    assert (await download_image(http_client, photo_path)).size == (20, 40)


async def test_metadata_is_removed(http_client, owner):
    photo_path = await upload_photo(
        owner, encode_image(exif=build_exif(ExifTags.Base.Artist, "secret"), comment="secret")
    )

    assert b"secret" not in (await http_client.get(photo_path)).content


async def test_transparent_pixels_become_white(http_client, owner):
    photo_path = await upload_photo(owner, encode_image(image_format="PNG", mode="RGBA"))

    assert (await download_image(http_client, photo_path)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "base64_text",
    ["", "é", b64encode(b"<svg/>").decode(), encode_image(image_format="TIFF"), encode_image((400, 400))[:1000]],
    ids=["empty", "not_base64", "svg", "tiff", "truncated"],
)
async def test_file_that_is_not_a_photo_is_refused(owner, base64_text):
    assert read_error(await send_photo(owner, base64_text)) == (422, "validation_failed")


async def test_decompression_bomb_is_refused(owner):
    response = await send_photo(owner, encode_image((6000, 6000), "PNG", "1"))

    assert response.json()["fieldErrors"] == {"base64": "Choose a photo of at most 25 megapixels."}


async def test_oversized_file_is_refused(owner):
    assert read_error(await send_photo(owner, "A" * 8_000_004)) == (413, "payload_too_large")


async def test_replaced_photo_is_no_longer_served(http_client, owner):
    first_path = await upload_photo(owner, encode_image())

    await upload_photo(owner, encode_image())

    assert (await http_client.get(first_path)).status_code == 404


async def test_removed_photo_is_no_longer_served(http_client, owner):
    photo_path = await upload_photo(owner, encode_image())

    await owner.delete("/booking-page/photo")

    assert (await http_client.get(photo_path)).status_code == 404


async def test_partial_member_cannot_change_the_photo(partial_member):
    assert read_error(await send_photo(partial_member, encode_image())) == (403, "access_denied")
