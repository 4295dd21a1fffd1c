from tests.permissions.entry import Entry
from tests.permissions.table import READ_STAGE_TEMPLATES, WRITE_SETTINGS

ENTRIES = [
    Entry("GET /stage-templates", READ_STAGE_TEMPLATES),
    Entry("GET /stage-templates/{stage_template.id}", READ_STAGE_TEMPLATES),
    Entry("POST /stage-templates", WRITE_SETTINGS, json={"name": "Frame"}),
    Entry(
        "PUT /stage-templates/order",
        WRITE_SETTINGS,
        json={"ids": ["{stage_template.id}"]},
        foreign_status=204,
    ),
    Entry("PATCH /stage-templates/{stage_template.id}", WRITE_SETTINGS, json={"name": "Frame"}),
    Entry("DELETE /stage-templates/{stage_template.id}", WRITE_SETTINGS),
]


async def create_stage_template(factory, company):
    # Any reordering changes an `order` other than 0.
    return await factory.create_stage_template(company, order=5)
