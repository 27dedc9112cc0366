"""Serves the booking page's photo and QR code."""

import asyncio
from io import BytesIO
from typing import Literal
from uuid import UUID

import segno
from fastapi import APIRouter, Response
from sqlalchemy import select

from app.businesses.models import BusinessPhoto
from app.businesses.schemas import Slug
from app.core.default_headers import IMMUTABLE_HEADERS
from app.core.dependencies import Context, DbSession
from app.core.errors import NotFoundError

QR_MODULE_PIXELS = 24

router = APIRouter(include_in_schema=False)


def encode_qr_code(url: str) -> bytes:
    output = BytesIO()
    segno.make_qr(url, error="M").save(output, kind="png", scale=QR_MODULE_PIXELS)
    return output.getvalue()


@router.get("/photos/{photo_id}.jpg")
async def get_photo(photo_id: UUID, db_session: DbSession, size: Literal["full", "thumbnail"] = "full") -> Response:
    column = BusinessPhoto.jpeg_bytes if size == "full" else BusinessPhoto.thumbnail_bytes
    jpeg_bytes = await db_session.scalar(select(column).where(BusinessPhoto.id == photo_id))
    if jpeg_bytes is None:
        raise NotFoundError(f"no photo has id={photo_id}")
    return Response(jpeg_bytes, headers=IMMUTABLE_HEADERS, media_type="image/jpeg")


@router.get("/book/{slug}/qr-code.png")
async def get_qr_code(slug: Slug, context: Context) -> Response:
    png_bytes = await asyncio.to_thread(encode_qr_code, f"{context.settings.public_url}/book/{slug}")
    return Response(png_bytes, media_type="image/png")
