"""Interiors. A room's back wall is z = 0, its left wall is x = 0 and its floor is y = 0."""

from dev.server.seed.photos.canvas import Canvas, divide_range
from dev.server.seed.photos.materials import draw_boards, draw_window
from dev.server.seed.photos.palette import Palette, darken_colour, lighten_colour
from dev.server.seed.photos.surface import Bounds, Surface, draw_box

ROOM_WIDTH = 6
ROOM_DEPTH = 3
CEILING_HEIGHT = 2.7
PAINT_COLOUR = "#EBE7DF"
TRIM_COLOUR = "#FCFBF8"
TAPWARE_COLOUR = "#2B3038"


def draw_room(canvas: Canvas, wall_colour: str, floor_colour: str) -> None:
    width, height = canvas.image.size
    canvas.draw.rectangle((0, 0, width, height), "#F7F6F2")
    canvas.draw.rectangle((0, min(height, canvas.horizon_row), width, height), floor_colour)
    sides = [(Surface(canvas, "x", x), -ROOM_DEPTH, 0) for x in (0, ROOM_WIDTH)]
    for wall, start, end in [*sides, (Surface(canvas, "z", 0), 0, ROOM_WIDTH)]:
        colour = lighten_colour(wall_colour, 0.6) if wall.axis == "x" else wall_colour
        wall.draw_rectangle((start, 0, end, CEILING_HEIGHT), TRIM_COLOUR)
        wall.draw_rectangle((start, 0.14, end, CEILING_HEIGHT - 0.09), colour)


def draw_finished_room(canvas: Canvas, palette: Palette) -> None:
    draw_room(canvas, PAINT_COLOUR, palette.flooring)
    # Boards end in front of the camera, because a point behind it has no projection.
    draw_boards(Surface(canvas, "y", 0), (0, canvas.camera.z * 0.65, ROOM_WIDTH, 0), palette.flooring)


def draw_plaster(canvas: Canvas, palette: Palette) -> None:
    draw_room(canvas, "#D5D6D2", "#BFC3C9")
    wall = Surface(canvas, "z", 0)
    wall.draw_grid((0.08, 0.15, ROOM_WIDTH - 0.08, 2.6), (2, 1.2), "#F6F5F0", 0.17)
    for x in divide_range(0.5, 5.5, 0.5):
        for y in (0.55, 0.95, 1.8, 2.2):
            wall.draw_circle((x, y), 0.04, "#F6F5F0")
    draw_window(wall, (2.6, 0.8, 5, 2.15), palette.window_frames)
    draw_window(Surface(canvas, "x", 0), (-2, 0.8, -0.7, 2.15), palette.window_frames)
    ladder = Surface(canvas, "z", -0.7)
    ladder.draw_line([(1, 0), (1.15, 1.7), (1.5, 1.7), (1.65, 0)], "#E5A93C", 0.05)
    for y in divide_range(0.3, 1.4, 0.3):
        ladder.draw_line([(1 + y * 0.09, y), (1.65 - y * 0.09, y)], "#8E959F", 0.04)
    draw_box(canvas, (2.8, 0, -1.4), (5, 0.14, -0.5), "#ECEBE5")


def draw_kitchen(canvas: Canvas, palette: Palette) -> None:
    draw_finished_room(canvas, palette)
    wall = Surface(canvas, "z", 0)
    wall.draw_rectangle((0.9, 0.9, 5.4, 1.6), "#C9D8D2")
    wall.draw_grid((0.9, 0.9, 5.4, 1.6), (0.25, 0.1), TRIM_COLOUR, 0.008)
    draw_window(wall, (2.5, 1.2, 3.7, 2.2), palette.window_frames)
    for left, right in ((0.9, 2.2), (4, 5.4)):
        draw_cabinets(canvas, (left, 1.6, right, 2.4), 0.35, TRIM_COLOUR)
    draw_cabinets(canvas, (0.1, 0, 0.9, 2.4), 0.6, TRIM_COLOUR)
    draw_cabinets(canvas, (0.9, 0, 5.4, 0.86), 0.6, "#55697A")
    draw_box(canvas, (0.9, 0.86, -0.63), (5.43, 0.91, 0), palette.benchtop)
    oven = Surface(canvas, "z", -0.61)
    oven.draw_rectangle((4.28, 0.1, 5.1, 0.82), "#B9BDC1")
    oven.draw_rectangle((4.35, 0.18, 5.03, 0.66), TAPWARE_COLOUR)

    benchtop = Surface(canvas, "y", 0.91)
    benchtop.draw_rectangle((4.28, -0.55, 5.1, -0.1), TAPWARE_COLOUR)
    benchtop.draw_rectangle((2.7, -0.55, 3.5, -0.15), "#B9BDC1")
    benchtop.draw_rectangle((2.73, -0.52, 3.47, -0.18), "#8E959F")
    spout = [
        (3.2, 0.91),
        (3.2, 1.24),
        (3.18, 1.29),
        (3.14, 1.32),
        (3.08, 1.32),
        (3.04, 1.29),
        (3.02, 1.24),
        (3.02, 1.19),
    ]
    tap = Surface(canvas, "z", -0.13)
    tap.draw_line(spout, TAPWARE_COLOUR, 0.03)
    tap.draw_line([(3.2, 0.98), (3.27, 0.98), (3.29, 1.07)], TAPWARE_COLOUR, 0.018)


def draw_cabinets(canvas: Canvas, bounds: Bounds, depth: float, colour: str) -> None:
    left, bottom, right, top = bounds
    draw_box(canvas, (left, bottom, -depth), (right, top, 0), colour)
    Surface(canvas, "z", -depth).draw_grid(bounds, (0.55, top - bottom), darken_colour(colour, 0.22), 0.008)
