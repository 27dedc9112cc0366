"""Serializes a large JSON body. ISA-L compresses it several times faster than the zlib of GZipMiddleware."""

import orjson
from fastapi import Request, Response
from isal import igzip

MEDIA_TYPE = "application/json"
GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}


def build_json_response(request: Request, content: object) -> Response:
    body = orjson.dumps(content, option=orjson.OPT_UTC_Z)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        return Response(igzip.compress(body, compresslevel=1), headers=GZIP_HEADERS, media_type=MEDIA_TYPE)
    return Response(body, media_type=MEDIA_TYPE)
