"""Close-ups for defects and maintenance requests."""

from dev.server.seed.photos.canvas import Canvas, Point2, divide_range
from dev.server.seed.photos.materials import draw_bricks, draw_window
from dev.server.seed.photos.palette import Palette
from dev.server.seed.photos.rooms import (
    CEILING_HEIGHT,
    TAPWARE_COLOUR,
    TRIM_COLOUR,
    draw_finished_room,
    draw_kitchen,
)
from dev.server.seed.photos.surface import Surface, draw_box


def draw_crack(surface: Surface, start: Point2, end: Point2) -> None:
    points = [
        (
            start[0] + (end[0] - start[0]) * ratio,
            start[1] + (end[1] - start[1]) * ratio + surface.canvas.random.uniform(-0.015, 0.015),
        )
        for ratio in divide_range(0, 1, 0.08)
    ]
    surface.draw_line(points, "#5C5852", 0.004)


def draw_marker_tape(surface: Surface, u: float, v: float) -> None:
    surface.draw_polygon([(u, v), (u + 0.11, v + 0.03), (u + 0.1, v + 0.07), (u - 0.01, v + 0.04)], "#3B82F6")


def draw_paint_run(canvas: Canvas, palette: Palette) -> None:
    draw_finished_room(canvas, palette)
    wall = Surface(canvas, "z", 0)
    for x, y in ((2.95, 0.07), (2.99, 0.04), (3.03, 0.085)):
        wall.draw_line([(x, 0.14), (x, y)], "#D9D3C7", 0.012)
        wall.draw_circle((x, y), 0.01, "#D9D3C7")
    wall.draw_rectangle((3.25, 0.3, 3.41, 0.4), TRIM_COLOUR)
    for x in (3.29, 3.37):
        wall.draw_circle((x, 0.35), 0.014, "#C4C6C9")
    draw_marker_tape(wall, 2.93, 0.18)


def draw_sliding_door(canvas: Canvas, palette: Palette) -> None:
    draw_finished_room(canvas, palette)
    wall = Surface(canvas, "z", 0)
    draw_window(wall, (1.6, 0.08, 4.2, 2.15), palette.window_frames)
    wall.draw_rectangle((2.99, 0.9, 3.03, 1.2), TAPWARE_COLOUR)
    draw_marker_tape(wall, 3.1, 0.12)


def draw_cracked_tile(canvas: Canvas, _palette: Palette) -> None:
    wall = Surface(canvas, "z", 0)
    wall.draw_rectangle((1.8, 0.3, 4.8, 2.4), "#C9D8D2")
    wall.draw_grid((1.8, 0.3, 4.8, 2.4), (0.6, 0.3), TRIM_COLOUR, 0.006)
    wall.draw_circle((3.31, 1.34), 0.085, "#B2C2BC")
    wall.draw_circle((3.3, 1.35), 0.08, TAPWARE_COLOUR)
    wall.draw_line([(3.3, 1.35), (3.34, 1.2)], "#474E59", 0.028)
    draw_crack(wall, (2.58, 1.21), (3, 1.47))


def draw_dripping_tap(canvas: Canvas, palette: Palette) -> None:
    draw_kitchen(canvas, palette)
    water = Surface(canvas, "z", -0.13)
    for y in (1.13, 1.05, 0.96):
        water.draw_circle((3.02, y), 0.012, "#4D9FE8")
        water.draw_polygon([(3.009, y + 0.005), (3.02, y + 0.032), (3.031, y + 0.005)], "#4D9FE8")


def draw_ceiling_stain(canvas: Canvas, palette: Palette) -> None:
    draw_finished_room(canvas, palette)
    draw_window(Surface(canvas, "z", 0), (0.8, 0.9, 2.4, 2.15), palette.window_frames)
    ceiling = Surface(canvas, "y", CEILING_HEIGHT)
    for radius, colour in ((0.4, "#CDB68C"), (0.38, "#EBDFC5"), (0.24, "#D9C6A0"), (0.12, "#C9B085")):
        ceiling.draw_circle((1.25, -0.8), radius, colour, distortion=0.08)
    ceiling.draw_circle((2, -0.9), 0.08, "#D5D7DA")
    ceiling.draw_circle((2, -0.9), 0.06, "#FFFDF2")


def draw_wall_crack(canvas: Canvas, palette: Palette) -> None:
    draw_finished_room(canvas, palette)
    wall = Surface(canvas, "z", 0)
    wall.draw_rectangle((2.05, 0, 3.05, 2.14), TRIM_COLOUR)
    wall.draw_rectangle((2.12, 0, 2.98, 2.07), "#B9B5AD")
    wall.draw_rectangle((2.13, 0, 2.97, 2.06), "#F3F1EB")
    draw_crack(wall, (3.05, 2.14), (3.45, 2.5))


def draw_water_heater(canvas: Canvas, palette: Palette) -> None:
    Surface(canvas, "y", 0).draw_rectangle((0, -2, 7, 0), "#C6CBD2")
    wall = Surface(canvas, "z", 0)
    draw_bricks(wall, (0, 0, 7, 3.2), palette.bricks)
    for y in (0.35, 1.45):
        wall.draw_line([(3, y), (2.25, y), (2.25, y + 0.25)], "#C27C4A", 0.04)
    draw_box(canvas, (2.7, 0, -0.6), (3.4, 1.8, -0.05), "#F3F2EE")
    panel = Surface(canvas, "z", -0.6)
    panel.draw_grid((2.8, 1.42, 3.3, 1.7), (0.5, 0.04), "#8E959F", 0.012)
    panel.draw_rectangle((2.88, 1.05, 3.22, 1.25), TAPWARE_COLOUR)
    panel.draw_circle((3.13, 1.15), 0.035, "#EF4444")
