"""Derives mutations from a valid request. A mutation is (location, value), such as (("body", "rules", 0), None)."""

from tests.bad_input.values import CURSORS, MALFORMED_BODIES, TEXTS, UNTYPED_VALUES, VALUES_BY_HEADER, list_bad_values
from tests.support.request_templates import OPENAPI_DOCUMENT


def iterate_schema_mutations(location, schema):
    """Yield the mutations of the value at location and of all values inside it, optional ones included."""
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    if "anyOf" in schema:
        yield from iterate_schema_mutations(location, schema["anyOf"][0])
        return
    yield from ((location, value) for value in list_bad_values(schema))
    for name, property_schema in schema.get("properties", {}).items():
        yield from iterate_schema_mutations((*location, name), property_schema)
    if "items" in schema:
        yield location, []
        yield from iterate_schema_mutations((*location, 0), schema["items"])


def iterate_http_mutations(parts):
    yield from ((("header", name), value) for name, values in VALUES_BY_HEADER.items() for value in values)
    yield from ((("path", name), value) for name in parts["path"] for value in TEXTS)
    if "body" in parts:
        yield from ((("body",), body) for body in MALFORMED_BODIES)


def iterate_operation_mutations(operation, parts):
    yield from iterate_http_mutations(parts)
    for parameter in operation.get("parameters", []):
        location = (parameter["in"], parameter["name"])
        if parameter["in"] != "path":
            yield from iterate_schema_mutations(location, parameter["schema"])
        if parameter["name"] == "cursor":
            yield from ((location, cursor) for cursor in CURSORS)
    if request_body := operation.get("requestBody"):
        yield from iterate_schema_mutations(("body",), request_body["content"]["application/json"]["schema"])


def iterate_page_mutations(parts):
    """Pages have no schema, so each of their fields gets the values for every type."""
    yield from iterate_http_mutations(parts)
    part_name = "body" if "body" in parts else "query"
    yield from (((part_name, name), value) for name in parts[part_name] for value in UNTYPED_VALUES)


def replace_value(container, location, value):
    """Return a copy of container with value at location. Missing objects and arrays on the way are created."""
    if not location:
        return value
    key, *inner_location = location
    if key == 0:
        return [replace_value(container[0] if container else None, inner_location, value)]
    container = container or {}
    return container | {key: replace_value(container.get(key), inner_location, value)}
