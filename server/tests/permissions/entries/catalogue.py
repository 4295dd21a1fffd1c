from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import READ_CATALOGUE, WRITE_SETTINGS

ENTRIES = [
    Entry("GET /colour-categories", READ_CATALOGUE),
    Entry("GET /colour-categories/{selection.category_id}", READ_CATALOGUE),
    Entry("POST /colour-categories", WRITE_SETTINGS, json={"name": "Bricks"}),
    Entry(
        "PUT /colour-categories/order", WRITE_SETTINGS, json={"ids": ["{category.id}"]}, foreign_status=204
    ),
    Entry("PATCH /colour-categories/{category.id}", WRITE_SETTINGS, json={"name": "Bricks"}),
    Entry("DELETE /colour-categories/{category.id}", WRITE_SETTINGS),
    Entry("GET /colour-options", READ_CATALOGUE, params={"categoryId": "{selection.category_id}"}),
    Entry("GET /colour-options/{selection.option_id}", READ_CATALOGUE),
    Entry(
        "POST /colour-options",
        WRITE_SETTINGS,
        json={"categoryId": "{category.id}", "name": "Red", "imagePath": "{upload.path}"},
    ),
    Entry("PATCH /colour-options/{option.id}", WRITE_SETTINGS, json={"imagePath": "{upload.path}"}),
    Entry("DELETE /colour-options/{option.id}", WRITE_SETTINGS),
]

HIDDEN_FROM_CUSTOMER = ["GET /colour-options/{inactive_option.id}"]


async def create_category(factory, company):
    # Any reordering changes an `order` other than 0.
    return await factory.create_category(company, order=5)


async def create_option(factory, category):
    return await factory.create_option(category)


async def create_inactive_option(factory, category):
    return await factory.create_option(category, name=STAFF_ONLY_TEXT, active=False)
