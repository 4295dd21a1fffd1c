"""The CSV files of an export, derived from the staff schema of each record type.

Those schemas hold what an admin can read through the API, so no hash or token can reach an export.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from types import NoneType, UnionType
from typing import Union, get_args, get_origin

from pydantic import BaseModel
from pydantic.alias_generators import to_snake

from ridgecap.common.record_type import RecordType
from ridgecap.sync.schemas import StaffRecords

# These have no meaning outside the app.
OMITTED_FIELDS = {"auth_uid", "company_id", "is_recipient", "updates_read_at"}
OMITTED_RECORD_TYPES = {RecordType.READ_MARKER}

# Attribute names from a row to one of its values, such as ("snapshot", "tax_rate").
Column = tuple[str, ...]


@dataclass(frozen=True)
class Table:
    record_type: RecordType
    record_schema: type[BaseModel]
    columns: list[Column]
    # If set, the rows are the items of this list field, each preceded by its record's id.
    child_field: str | None = None

    @property
    def filename(self) -> str:
        name = "_".join(filter(None, [to_snake(self.record_type), self.child_field]))
        return f"{name}.csv"

    @property
    def headers(self) -> list[str]:
        parent_columns = [(to_snake(self.record_type), "id")] if self.child_field else []
        return [
            " ".join(column).replace("_", " ").capitalize() for column in [*parent_columns, *self.columns]
        ]


def strip_optional(annotation: object) -> object:
    if get_origin(annotation) not in (Union, UnionType):
        return annotation
    return next(member for member in get_args(annotation) if member is not NoneType)


def get_schema(annotation: object) -> type[BaseModel] | None:
    value_type = strip_optional(annotation)
    return value_type if isinstance(value_type, type) and issubclass(value_type, BaseModel) else None


def get_child_schemas(schema: type[BaseModel]) -> dict[str, type[BaseModel]]:
    """Return the item schema of each field that holds a list of objects."""
    child_schemas = {}
    for name, field in schema.model_fields.items():
        value_type = strip_optional(field.annotation)
        if get_origin(value_type) is list and (item_schema := get_schema(get_args(value_type)[0])):
            child_schemas[name] = item_schema
    return child_schemas


def list_columns(schema: type[BaseModel]) -> list[Column]:
    columns: list[Column] = []
    for name, field in schema.model_fields.items():
        if field.exclude or name in OMITTED_FIELDS:
            continue
        if nested_schema := get_schema(field.annotation):
            columns.extend((name, *column) for column in list_columns(nested_schema))
        else:
            columns.append((name,))
    return columns


def iterate_tables() -> Iterator[Table]:
    record_schemas = get_child_schemas(StaffRecords)
    for record_type in RecordType:
        if record_type in OMITTED_RECORD_TYPES:
            continue
        schema = record_schemas[to_snake(record_type)]
        child_schemas = get_child_schemas(schema)
        columns = [column for column in list_columns(schema) if column[0] not in child_schemas]
        yield Table(record_type, schema, columns)
        for field_name, child_schema in child_schemas.items():
            yield Table(record_type, schema, list_columns(child_schema), field_name)
