"""Helpers for the tests of a job and of the records that belong to it."""

from datetime import date

from ridgecap.jobs.models import JobStatus


async def get_job_status(client, job):
    return (await client.get(f"/jobs/{job.id}")).json()["status"]


async def list_events(staff_client, kind):
    events = (await staff_client.get("/sync")).json()["records"]["event"]
    return [event for event in events if event["kind"] == kind]


async def start_maintenance(factory, job):
    """Set the fields that signing sets on `job`. The last day of maintenance is 2028-02-20."""
    return await factory.update_row(
        job,
        status=JobStatus.MAINTENANCE,
        handover_date=date(2027, 2, 20),
        maintenance_ends_on=date(2028, 2, 20),
    )
