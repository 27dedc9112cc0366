"""Prints the OpenAPI document: `python -m app.export_openapi`."""

import json

from app.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
