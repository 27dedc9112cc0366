"""Requests whose `{placeholders}` name the values of tests.support.sample_records."""

import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from app.settings import BACKEND_DIRECTORY

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
QUERY_METHODS = ("GET", "HEAD", "DELETE")


def format_route_key(method, path):
    return f"{method.upper()} {PLACEHOLDER_PATTERN.sub('{}', path)}"


OPENAPI_DOCUMENT = json.loads((BACKEND_DIRECTORY / "openapi.json").read_text())
OPERATIONS_BY_ROUTE_KEY = {
    format_route_key(method, path): operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def fill_placeholders(value, placeholder_values):
    if isinstance(value, dict):
        return {key: fill_placeholders(item, placeholder_values) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, placeholder_values) for item in value]
    return value.format_map(placeholder_values) if isinstance(value, str) else value


def encode_values(values):
    """Encode each value as text in UTF-8. A lone surrogate becomes an invalid byte sequence."""
    return {name: str(value).encode(errors="surrogatepass") for name, value in values.items()}


@dataclass(frozen=True)
class RequestTemplate:
    """fields is the query of a request with one of QUERY_METHODS, and otherwise its JSON body or form."""

    request_line: str
    fields: dict = field(default_factory=dict)
    is_form: bool = False

    def __str__(self):
        return self.request_line

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def path(self):
        return self.request_line.split()[1]

    @property
    def route_key(self):
        return format_route_key(self.method, self.path)

    def list_record_id_names(self):
        names = PLACEHOLDER_PATTERN.findall(f"{self.path} {self.fields}")
        return sorted({name for name in names if name.endswith("_id")} - {"new_id"})

    def build_parts(self, placeholder_values, headers):
        """Return the request's values by their OpenAPI location."""
        fields = fill_placeholders(self.fields, placeholder_values)
        content_type = "application/x-www-form-urlencoded" if self.is_form else "application/json"
        return {
            "path": {name: placeholder_values[name] for name in PLACEHOLDER_PATTERN.findall(self.path)},
            "header": {"Content-Type": content_type} | headers,
            "query" if self.method in QUERY_METHODS else "body": fields,
        }

    def encode_body(self, body):
        if isinstance(body, bytes):
            return body
        return urlencode(encode_values(body)) if self.is_form else json.dumps(body)

    async def send_parts(self, http_client, parts):
        path_values = {name: quote(value, safe="") for name, value in encode_values(parts["path"]).items()}
        url = f"{self.path.format_map(path_values)}?{urlencode(encode_values(parts.get('query', {})))}"
        content = self.encode_body(parts.get("body", b""))
        return await http_client.request(self.method, url, content=content, headers=encode_values(parts["header"]))
