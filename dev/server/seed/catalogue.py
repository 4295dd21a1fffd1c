from dev.server.seed.context import SeedContext
from dev.server.seed.photos import render_texture
from dev.server.seed.specs import DEMO_DATA
from dev.server.seed.timeline import Process


async def simulate_catalogue(context: SeedContext) -> Process:
    """Add photos to the starter catalogue, and later discontinue one option."""
    admin = context.staff["admin"]
    for category in await admin.list_records("/colour-categories"):
        for option in await admin.list_records(f"/colour-options?categoryId={category['id']}"):
            context.options[category["name"], option["name"]] = option

    for photo in DEMO_DATA.option_photos:
        option = context.options[photo.category, photo.option]
        image_path = await admin.upload_image(render_texture(photo.texture, option["hex"]))
        await admin.send_request("PATCH", f"/colour-options/{option['id']}", {"imagePath": image_path})

    discontinued = DEMO_DATA.discontinued_option
    yield context.timeline.to_time(discontinued.day, 10)
    option = context.options[discontinued.category, discontinued.option]
    await admin.send_request("PATCH", f"/colour-options/{option['id']}", {"active": False})
