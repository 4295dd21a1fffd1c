"""Field-level conflict detection for PATCH routes."""

from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from ridgecap.common.errors import ConflictError


def get_sent_fields(body: BaseModel | None) -> dict[str, Any]:
    """Return the fields present in a PATCH body, or in its `expected_values`."""
    return body.model_dump(exclude_unset=True, exclude={"expected_values"}) if body else {}


def check_conflicts(*, current: dict[str, Any], changes: dict[str, Any], expected: dict[str, Any]) -> None:
    """Raise ConflictError if a changed field holds neither its expected nor its new value."""
    conflicting_names = [
        to_camel(name)
        for name, new_value in changes.items()
        if name in expected and current[name] not in (expected[name], new_value)
    ]
    if conflicting_names:
        raise ConflictError(conflicting_names)


def apply_patch(record: object, *, changes: dict[str, Any], expected: dict[str, Any]) -> None:
    current = {name: getattr(record, name) for name in changes}
    check_conflicts(current=current, changes=changes, expected=expected)
    for name, new_value in changes.items():
        setattr(record, name, new_value)
