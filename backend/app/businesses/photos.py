"""Checks, resizes and stores the booking page's photo."""

import asyncio
from base64 import b64decode
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageOps
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business, BusinessPhoto
from app.core.errors import PayloadTooLargeError, ValidationFailedError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_BASE64_LENGTH = 8_000_000
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (240, 240)
JPEG_QUALITY = 82


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return output.getvalue()


def build_photo(base64_text: str) -> BusinessPhoto:
    with Image.open(BytesIO(b64decode(base64_text)), formats=ACCEPTED_FORMATS) as image:
        # Image.open reads only the header, so a decompression bomb is refused before it is decoded.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size={image.size} exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}")
        image.thumbnail(MAX_STORED_SIZE)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # A new canvas has none of the upload's metadata, such as its GPS position.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    thumbnail = ImageOps.fit(canvas, THUMBNAIL_SIZE)
    return BusinessPhoto(id=uuid4(), jpeg_bytes=encode_jpeg(canvas), thumbnail_bytes=encode_jpeg(thumbnail))


async def convert_photo(base64_text: str) -> BusinessPhoto:
    """Return the uploaded image as an upright JPEG within MAX_STORED_SIZE, without metadata."""
    if len(base64_text) > MAX_BASE64_LENGTH:
        raise PayloadTooLargeError(f"base64 has length={len(base64_text)}, above {MAX_BASE64_LENGTH}")
    try:
        return await asyncio.to_thread(build_photo, base64_text)
    except Image.DecompressionBombError as error:
        raise ValidationFailedError({"base64": "Choose a photo of at most 25 megapixels."}) from error
    # Pillow's decoders raise SyntaxError for some malformed files.
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationFailedError({"base64": "Choose a JPEG, PNG or WebP photo."}) from error


async def remove_photo(db_session: AsyncSession, business: Business) -> None:
    await db_session.execute(delete(BusinessPhoto).where(BusinessPhoto.business_id == business.id))
    business.photo_url = None


async def replace_photo(db_session: AsyncSession, business: Business, photo: BusinessPhoto) -> None:
    """Store photo, and set photo_url to its path on this server. The caller holds the business lock."""
    await remove_photo(db_session, business)
    photo.business_id = business.id
    db_session.add(photo)
    business.photo_url = f"/photos/{photo.id}.jpg"
