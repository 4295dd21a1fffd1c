from tests.exports.support import export_company, read_rows


async def test_opening_balance_is_exported_without_a_pdf(resources, admin_client, create_job):
    await create_job(paidAmount="250.00")

    archive = await export_company(resources, admin_client)

    [claim] = read_rows(archive, "claim")
    assert (claim["Invoice amount"], claim["Opening paid amount"]) == ("300.00", "250.00")
    assert not [name for name in archive.namelist() if name.startswith("invoices/")]
