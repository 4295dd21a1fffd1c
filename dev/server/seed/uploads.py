from dev.server.seed.context import ApiClient, SeedContext, SeededJob
from dev.server.seed.photos import Palette, render_photo
from dev.server.seed.specs import DEMO_DATA


async def upload_photos(
    context: SeedContext, job: SeededJob, uploader: ApiClient, photo_names: list[str]
) -> list[str]:
    palette = build_palette(context, job)
    return [await uploader.upload_image(render_photo(name, palette)) for name in photo_names]


def build_palette(context: SeedContext, job: SeededJob) -> Palette:
    """Photos show the customer's colours, and the classic scheme in a category that has no choice."""
    schemes = DEMO_DATA.colour_schemes
    scheme = schemes["classic"] | (schemes[job.spec.colours.scheme] if job.spec.colours else {})
    colours = {category: context.options[category, name]["hex"] for category, name in scheme.items()}
    return Palette(
        roof=colours["Roof"],
        bricks=colours["Bricks"],
        front_door=colours["Front door"],
        garage_door=colours["Garage door"],
        window_frames=colours["Window frames"],
        portico=colours["Portico render"],
        driveway=colours["Driveway"],
        benchtop=colours["Benchtop"],
        flooring=colours["Flooring"],
    )
