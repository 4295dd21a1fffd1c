"""The number of SQL statements of a request does not grow with the rows that it reads or writes."""

import pytest
from sqlalchemy import event

from tests.permissions.discovery import ENTRIES
from tests.permissions.operations import remove_optional_params
from tests.permissions.scenario import Scenario
from tests.permissions.table import PUBLIC, Caller
from tests.support.factory import Factory

# Every member's read without an id in its path: the lists, the pulls and the accountant's CSV.
COLLECTION_READS = [
    pytest.param(remove_optional_params(entry), caller, id=f"{entry.route} {caller}")
    for entry in ENTRIES
    for caller in (Caller.ADMIN, Caller.CUSTOMER)
    if entry.method == "GET" and "{" not in entry.path and entry.allowed_callers != PUBLIC
    if caller in entry.allowed_callers
]
ITEM = {"description": "Concrete", "qty": "2", "unitPrice": "10.50"}


@pytest.fixture
def count_statements(resources):
    async def count(request):
        statements = []

        def record_statement(_connection, _cursor, statement, parameters, _context, is_many):
            statements.extend(
                [statement] * (len(parameters) if is_many and isinstance(parameters, list) else 1)
            )

        event.listen(resources.engine.sync_engine, "before_cursor_execute", record_statement)
        try:
            (await request).raise_for_status()
        finally:
            event.remove(resources.engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count


@pytest.fixture(scope="module")
async def scenarios(app):
    """Return a company with one set of records, and a company whose one customer has two sets."""
    app.state.resources.clock.reset()
    factory = Factory(app.state.resources)
    small = await Scenario(factory).create_all_records()
    large = await Scenario(factory).create_all_records()
    members = {name: await large.get_record(name) for name in ("company", "admin", "customer")}
    await Scenario(factory, fixed_records=members).create_all_records()
    return small, large


@pytest.mark.parametrize(("entry", "caller"), COLLECTION_READS)
async def test_read_of_more_records(count_statements, anonymous_client, scenarios, entry, caller):
    requests = [await scenario.build_request(entry, caller) for scenario in scenarios]

    small_count, large_count = [await count_statements(anonymous_client.request(**item)) for item in requests]

    assert 0 < small_count == large_count


async def test_create_lead_takes_five_statements(count_statements, sales_client):
    """The lock, the replay check, the lead, the stored response and the change log."""
    lead = {"name": "Amara Okafor", "phone": "0412 345 678"}

    assert (
        await count_statements(sales_client.post("/leads", json=lead, headers={"Idempotency-Key": "1"})) == 5
    )


async def test_create_quote_with_more_lines(count_statements, factory, sales, sales_client):
    bodies = [{"leadId": str((await factory.create_lead(sales)).id), "items": [ITEM] * n} for n in (1, 200)]

    small_count, large_count = [
        await count_statements(sales_client.post("/quotes", json=body)) for body in bodies
    ]

    assert small_count == large_count


async def test_update_quote_with_more_lines(count_statements, factory, lead, sales_client):
    path = f"/quotes/{(await factory.create_quote(lead)).id}"

    small_count, large_count = [
        await count_statements(sales_client.patch(path, json={"items": [ITEM] * n})) for n in (2, 200)
    ]

    assert small_count == large_count


@pytest.mark.parametrize("kind", ["leads", "priceList", "colourOptions"])
async def test_import_of_more_rows(count_statements, admin_client, kind):
    def send_import(row_count):
        rows = [f"Name {row_count}-{n},{n}@example.com,Group {row_count},90" for n in range(row_count)]
        content = "\n".join(["Name,Email,Category,Price", *rows]).encode()
        return admin_client.post(
            "/imports", data={"options": f'{{"kind": "{kind}"}}'}, files={"file": content}
        )

    small_count, large_count = [await count_statements(send_import(row_count)) for row_count in (2, 200)]

    assert small_count == large_count
