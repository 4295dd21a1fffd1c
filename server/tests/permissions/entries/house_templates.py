from ridgecap.house_templates.models import HouseTemplate
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_PRICING, WRITE_PRICING

ENTRIES = [
    Entry("GET /house-templates", READ_PRICING),
    Entry("GET /house-templates/{house_template.id}", READ_PRICING),
    Entry("POST /house-templates", WRITE_PRICING, json={"name": "Acacia 24"}),
    Entry("PATCH /house-templates/{house_template.id}", WRITE_PRICING, json={"name": "Acacia 25"}),
    Entry("DELETE /house-templates/{house_template.id}", WRITE_PRICING),
]


async def create_house_template(factory, company):
    return await factory.insert_row(
        HouseTemplate, {}, company_id=company.id, name=STAFF_ONLY_TEXT, items=[], inclusions="", exclusions=""
    )
