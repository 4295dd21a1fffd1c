from dev.server.seed.photos.canvas import Camera, Canvas
from dev.server.seed.photos.materials import draw_aggregate, draw_boards, draw_bricks, draw_marble
from dev.server.seed.photos.surface import Surface

MATERIALS = {"aggregate": draw_aggregate, "brick": draw_bricks, "marble": draw_marble, "timber": draw_boards}


def render_texture(material_name: str, colour: str) -> bytes:
    canvas = Canvas(Camera(0, 0, -2.2), random_seed=colour)
    MATERIALS[material_name](Surface(canvas, "z", 0), (-1.25, -0.9, 1.25, 0.9), colour)
    return canvas.encode_image()
