from tests.permissions.operations import DOCUMENT

# Only a request schema refuses unknown fields.
REQUEST_FIELDS = {
    (schema_name, field_name)
    for schema_name, schema in DOCUMENT["components"]["schemas"].items()
    if schema.get("additionalProperties") is False
    for field_name in schema["properties"]
}


def test_totals_and_authors_are_not_writable():
    names = {"subtotal", "total", "upgradeTotal", "authorId", "createdBy", "raisedBy", "soldBy", "doneBy"}

    assert {(schema, field) for schema, field in REQUEST_FIELDS if field in names} == set()


def test_only_the_company_picker_takes_a_company_id():
    assert {schema for schema, field in REQUEST_FIELDS if field == "companyId"} == {"CompanySelect"}


def test_workflow_statuses_are_not_writable():
    schemas = {schema for schema, field in REQUEST_FIELDS if field in ("status", "state")}

    assert {
        schema for schema in schemas if schema.startswith(("Quote", "Job", "Stage", "Selection"))
    } == set()
