"""The house from roof to completion."""

from dev.server.seed.photos.canvas import Canvas, Point3, divide_range
from dev.server.seed.photos.landscape import LAWN_COLOUR, draw_landscape, draw_tree
from dev.server.seed.photos.materials import draw_bricks, draw_window
from dev.server.seed.photos.palette import Palette, darken_colour, lighten_colour
from dev.server.seed.photos.structure import (
    FRONT_DOOR,
    FRONT_WINDOWS,
    GARAGE_DOOR,
    HIP_LENGTH,
    HOUSE_DEPTH,
    HOUSE_WIDTH,
    RIDGE_HEIGHT,
    SIDE_WINDOWS,
    SLAB_HEIGHT,
    WALL_HEIGHT,
    draw_slab,
    draw_wall_frames,
    get_visible_side,
)
from dev.server.seed.photos.surface import Surface, draw_box

EAVE_WIDTH = 0.5
PORTICO_Z = -0.9
OPENING_COLOUR = "#565B63"


def draw_roofed_frame(canvas: Canvas, palette: Palette) -> None:
    draw_wall_frames(canvas)
    draw_soffit(canvas, "#8C7658")
    draw_roof(canvas, palette.roof)


def draw_brickwork(canvas: Canvas, palette: Palette) -> None:
    draw_landscape(canvas)
    draw_walls(canvas, palette, brick_height=2.05)
    draw_roof(canvas, palette.roof)
    for left in (4.2, 8.4):
        draw_box(canvas, (left - 0.1, 0, -3.6), (left + 1.6, 0.12, -2.4), "#C8975A")
        draw_box(canvas, (left, 0.12, -3.5), (left + 1.5, 0.84, -2.5), palette.bricks)
        draw_bricks(Surface(canvas, "z", -3.5), (left, 0.12, left + 1.5, 0.84), palette.bricks)


def draw_locked_house(canvas: Canvas, palette: Palette) -> None:
    draw_landscape(canvas)
    draw_house(canvas, palette)


def draw_finished_house(canvas: Canvas, palette: Palette) -> None:
    draw_landscape(canvas, LAWN_COLOUR)
    ground = Surface(canvas, "y", 0)
    for paving in ((9.2, -14, 13.6, 0), (6.2, -14, 7.8, 0)):
        ground.draw_rectangle(paving, palette.driveway)
    draw_house(canvas, palette)
    for index, x in enumerate(divide_range(0.2, 4.4, 0.7)):
        canvas.draw_sphere((x, 0.35, -1.3), 0.5 - index % 2 * 0.08, ("#5E9470", "#7BAE84")[index % 2])
    draw_tree(canvas, -2.5, 1, 3.4)


def draw_house(canvas: Canvas, palette: Palette) -> None:
    draw_walls(canvas, palette, brick_height=WALL_HEIGHT)
    front = Surface(canvas, "z", 0)
    front.draw_rectangle(GARAGE_DOOR, palette.garage_door)
    front.draw_grid(GARAGE_DOOR, (4, 0.5), darken_colour(palette.garage_door, 0.25), 0.03)
    draw_roof(canvas, palette.roof)
    draw_portico(canvas, palette)


def draw_walls(canvas: Canvas, palette: Palette, brick_height: float) -> None:
    draw_slab(canvas)
    draw_soffit(canvas, "#A7A49E")
    front = Surface(canvas, "z", 0)
    for wall, length, windows in (
        (get_visible_side(canvas), HOUSE_DEPTH, SIDE_WINDOWS),
        (front, HOUSE_WIDTH, FRONT_WINDOWS),
    ):
        wall.draw_rectangle((0, SLAB_HEIGHT, length, WALL_HEIGHT), "#7FB0DC")
        draw_bricks(wall, (0, SLAB_HEIGHT, length, brick_height), palette.bricks)
        for window in windows:
            draw_window(wall, window, palette.window_frames)
    for opening in (FRONT_DOOR, GARAGE_DOOR):
        front.draw_rectangle(opening, OPENING_COLOUR)


def draw_soffit(canvas: Canvas, colour: str) -> None:
    bounds = (-EAVE_WIDTH, -EAVE_WIDTH, HOUSE_WIDTH + EAVE_WIDTH, HOUSE_DEPTH + EAVE_WIDTH)
    Surface(canvas, "y", WALL_HEIGHT).draw_rectangle(bounds, colour)


def draw_roof(canvas: Canvas, colour: str) -> None:
    left, right = -EAVE_WIDTH, HOUSE_WIDTH + EAVE_WIDTH
    front, back = -EAVE_WIDTH, HOUSE_DEPTH + EAVE_WIDTH

    def get_upper_edge(x: float) -> Point3:
        ratio = min(1, min(x - left, right - x) / (HIP_LENGTH + EAVE_WIDTH))
        return (
            x,
            WALL_HEIGHT + (RIDGE_HEIGHT - WALL_HEIGHT) * ratio,
            front + (HOUSE_DEPTH / 2 - front) * ratio,
        )

    outline = [get_upper_edge(x) for x in (left, HIP_LENGTH, HOUSE_WIDTH - HIP_LENGTH, right)]
    gutter_colour = darken_colour(colour, 0.2)
    if not left <= canvas.camera.x <= right:
        corner, apex = (outline[0], outline[1]) if canvas.camera.x < left else (outline[3], outline[2])
        canvas.draw_polygon([corner, apex, (corner[0], WALL_HEIGHT, back)], darken_colour(colour, 0.25))
        Surface(canvas, "x", corner[0]).draw_rectangle(
            (front, WALL_HEIGHT - 0.1, back, WALL_HEIGHT + 0.1), gutter_colour
        )
    canvas.draw_polygon(outline, colour)
    for x in divide_range(left, right, 0.33):
        canvas.draw_line([(x, WALL_HEIGHT, front), get_upper_edge(x)], lighten_colour(colour, 0.12), 0.03)
    Surface(canvas, "z", front).draw_rectangle(
        (left, WALL_HEIGHT - 0.1, right, WALL_HEIGHT + 0.1), gutter_colour
    )


def draw_portico(canvas: Canvas, palette: Palette) -> None:
    left, centre, right, eave_height, apex_height = 5.2, 7, 8.8, 3.6, 4.85
    side_x = left if canvas.camera.x < centre else right
    Surface(canvas, "x", side_x).draw_rectangle((PORTICO_Z, 0, 0, eave_height), palette.portico)
    slope = [
        (side_x, eave_height, PORTICO_Z),
        (centre, apex_height, PORTICO_Z),
        (centre, apex_height, 2),
        (side_x, eave_height, 0),
    ]
    canvas.draw_polygon(slope, darken_colour(palette.roof, 0.25))

    face = Surface(canvas, "z", PORTICO_Z)
    face.draw_polygon(
        [(left, 0), (left, eave_height), (centre, apex_height), (right, eave_height), (right, 0)],
        palette.portico,
    )
    barge = [(left - 0.25, eave_height - 0.17), (centre, apex_height), (right + 0.25, eave_height - 0.17)]
    face.draw_line(barge, darken_colour(palette.roof, 0.1), 0.22)
    face.draw_rectangle((5.9, 0, 8.1, 3.05), darken_colour(palette.portico, 0.18))
    face.draw_rectangle(FRONT_DOOR, palette.front_door)
    face.draw_rectangle((6.58, 0.55, 6.8, 2.55), "#D8EAF7")
    face.draw_rectangle((7.42, 1.1, 7.48, 1.85), "#1F2937")
    draw_box(canvas, (5.8, 0, PORTICO_Z - 0.5), (8.2, SLAB_HEIGHT, PORTICO_Z), "#C6CBD2")
