"""These tests fail until a new route, or a new id field, is covered in `entries/`. See `discovery.py`."""

from functools import reduce
from operator import getitem

from ridgecap.routers import ROUTERS
from tests.permissions.discovery import ENTRIES
from tests.permissions.entry import list_references
from tests.permissions.operations import OPERATIONS, list_id_fields, normalize_route

# Their ids are only compared with stored values, and never looked up.
COMPARED_FIELDS = {"expectedValues", "expectedOptionIds"}


def has_reference(entry, location):
    try:
        return bool(list_references(reduce(getitem, location, entry.templates)))
    except (LookupError, TypeError):
        return False


def test_every_operation_has_an_entry():
    missing_routes = set(OPERATIONS) - {normalize_route(entry.route) for entry in ENTRIES}

    assert not missing_routes, "\n".join(sorted(missing_routes))


def test_every_id_field_has_a_placeholder():
    missing_fields = [
        f"{entry}: {location}"
        for entry in ENTRIES
        for location in list_id_fields(entry)
        # `id` names a new record.
        if location[-1] != "id"
        and COMPARED_FIELDS.isdisjoint(location)
        and not has_reference(entry, location)
    ]

    assert not missing_fields, "\n".join(missing_fields)


def test_only_the_socket_and_public_pages_are_outside_the_openapi_document():
    routes = [route for router in ROUTERS for route in router.routes]

    paths = {route.path for route in routes if not getattr(route, "include_in_schema", False)}

    assert paths == {"/live", "/privacy", "/invite", "/account-deletion"}
