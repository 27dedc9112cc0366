"""Serializes the most requested lists without constructing their response models."""

from collections.abc import Sequence
from operator import itemgetter
from typing import Any

import orjson
from fastapi import Request, Response
from isal import igzip
from sqlalchemy import Row

from app.core.schemas import ApiSchema

MEDIA_TYPE = "application/json"
GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}


def build_json_items(schema: type[ApiSchema], rows: Sequence[Row[*tuple[Any, ...]]]) -> list[dict[str, Any]]:
    """Return, for each of rows, the columns that are fields of schema, under their JSON keys."""
    if not rows:
        return []
    fields = schema.model_fields
    keys_by_index = {index: fields[name].alias or name for index, name in enumerate(rows[0]._fields) if name in fields}
    get_values = itemgetter(*keys_by_index)
    return [dict(zip(keys_by_index.values(), get_values(tuple(row)), strict=True)) for row in rows]


def build_json_response(request: Request, content: object) -> Response:
    # orjson passes asyncpg's UUID type to default.
    body = orjson.dumps(content, default=str, option=orjson.OPT_UTC_Z)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        # ISA-L is several times faster than the zlib of GZipMiddleware.
        return Response(igzip.compress(body, compresslevel=1), headers=GZIP_HEADERS, media_type=MEDIA_TYPE)
    return Response(body, media_type=MEDIA_TYPE)
