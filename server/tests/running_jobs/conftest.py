from types import SimpleNamespace

import pytest

from tests.claims.support import BilledJob
from tests.support.factory import generate_email


@pytest.fixture
async def templates(factory, company, admin_client):
    """Of a price of 1,000.00, the deposit is 100.00, Base 200.00, Frame 300.00 and Fixing 400.00."""
    percents = {"Base": "20", "Frame": "30", "Fixing": "40"}
    templates = [
        await factory.create_stage_template(company, name=name, order=order, checklist=["Inspected"])
        for order, name in enumerate(percents)
    ]
    shares = [{"stageId": str(template.id), "percent": percents[template.name]} for template in templates]
    body = {"depositPercent": "10", "stageShares": shares}
    (await admin_client.put("/billing-settings/schedule", json=body)).raise_for_status()
    return templates


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def post_job(admin_client, templates, email):
    """By default Base is complete, and the 300.00 that it and the deposit come to is billed and paid."""

    async def post(completed_count=1, **overrides):
        body = {
            "name": "Ruth Okafor",
            "email": email,
            "address": "3 Grevillea Way",
            "contractPrice": "1000.00",
            "contractDate": "2026-09-14",
            "completedTemplateIds": [str(template.id) for template in templates[:completed_count]],
            "areColoursChosen": True,
            "billedAmount": "300.00",
            "paidAmount": "300.00",
        }
        return await admin_client.post("/running-jobs", json=body | overrides)

    return post


class RunningJob(BilledJob):
    def __init__(self, factory, client, record, stages):
        super().__init__(factory, client, SimpleNamespace(id=record["id"]), stages)
        self.record = record

    async def get_opening_claim(self):
        [claim] = [claim for claim in await self.list_claims() if claim["kind"] == "opening"]
        return claim

    async def complete_stage(self, index):
        stage = self.stages[index]
        for item in stage.checklist:
            path = f"/stages/{stage.id}/checklist/{item['id']}"
            (await self.client.put(path, json={"done": True})).raise_for_status()
        await super().complete_stage(index)

    async def patch_opening(self, **fields):
        return await self.client.patch(f"/jobs/{self.id}/opening-balance", json=fields)

    async def invite_to_portal(self):
        return (await self.client.post(f"/jobs/{self.id}/portal-invite")).raise_for_status().json()


@pytest.fixture
def create_job(factory, admin_client, post_job):
    async def create(**overrides):
        record = (await post_job(**overrides)).raise_for_status().json()
        stages = (await admin_client.get("/stages", params={"jobId": record["id"]})).json()["items"]
        return RunningJob(factory, admin_client, record, [SimpleNamespace(**stage) for stage in stages])

    return create
