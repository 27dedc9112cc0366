"""Serves the pages' stylesheets and scripts. Each URL has a content hash, so browsers cache it indefinitely."""

import hashlib
from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

from app.core.default_headers import IMMUTABLE_HEADERS
from app.core.errors import NotFoundError

STATIC_DIRECTORY = Path(__file__).parent / "static"
HASH_BY_FILE_NAME = {
    path.name: hashlib.sha256(path.read_bytes()).hexdigest()[:10] for path in STATIC_DIRECTORY.glob("*.*")
}

router = APIRouter(include_in_schema=False)


def build_static_path(file_name: str) -> str:
    return f"/static/{file_name}?v={HASH_BY_FILE_NAME[file_name]}"


@router.get("/static/{file_name}")
async def get_static_file(file_name: str) -> FileResponse:
    if file_name not in HASH_BY_FILE_NAME:
        raise NotFoundError(f"no static file has file_name={file_name!r}")
    return FileResponse(STATIC_DIRECTORY / file_name, headers=IMMUTABLE_HEADERS)
