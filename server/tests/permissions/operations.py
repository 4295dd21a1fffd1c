"""Reading the OpenAPI document."""

from dataclasses import replace

from ridgecap.app import create_app
from ridgecap.settings import Settings
from tests.permissions.entry import PLACEHOLDER_PATTERN

DOCUMENT = create_app(Settings.model_construct()).openapi()


def normalize_route(route):
    return PLACEHOLDER_PATTERN.sub("{}", route)


PATH_TEMPLATES = {normalize_route(path): path for path in DOCUMENT["paths"]}
OPERATIONS = {
    normalize_route(f"{method.upper()} {path}"): operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def remove_optional_params(entry):
    """Return `entry` without its filters."""
    parameters = OPERATIONS[normalize_route(entry.route)].get("parameters", [])
    required_names = {parameter["name"] for parameter in parameters if parameter["required"]}
    params = {name: value for name, value in (entry.params or {}).items() if name in required_names}
    return replace(entry, params=params or None)


def list_id_fields(entry):
    """Return the location of each UUID or file path in a query or body, such as `("json", "jobId")`."""
    operation = OPERATIONS.get(normalize_route(entry.route), {})
    locations = []
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "query":
            locations += find_id_fields(parameter["schema"], ("params", parameter["name"]))
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        argument_name = "json" if media_type == "application/json" else "data"
        locations += find_id_fields(content["schema"], (argument_name,))
    return locations


def find_id_fields(schema, location):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if schema.get("format") == "uuid" or schema.get("pattern", "").startswith("^/files/"):
        yield location
    for variant in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from find_id_fields(variant, location)
    for name, property_schema in schema.get("properties", {}).items():
        yield from find_id_fields(property_schema, (*location, name))
    if "items" in schema:
        yield from find_id_fields(schema["items"], (*location, 0))
