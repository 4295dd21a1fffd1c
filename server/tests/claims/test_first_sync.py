from tests.sync.support import collect_ids, pull_all_pages


async def test_schedule_arrives_after_its_claims_and_payments(job, deposit, admin_client):
    payment = await job.record_payment(deposit, "100.00")

    pages = await pull_all_pages(admin_client, limit=1)

    schedule_index = next(index for index, page in enumerate(pages) if page["records"]["claimSchedule"])
    assert collect_ids(pages[:schedule_index], "claim") == [deposit["id"]]
    assert collect_ids(pages[:schedule_index], "payment") == [payment["id"]]
