"""The site from set-out to frame."""

from itertools import pairwise

from dev.server.seed.photos.canvas import Canvas, divide_range
from dev.server.seed.photos.landscape import draw_landscape
from dev.server.seed.photos.surface import Bounds, Surface, draw_box

HOUSE_WIDTH = 14
HOUSE_DEPTH = 9
SLAB_HEIGHT = 0.25
WALL_HEIGHT = 3.3
RIDGE_HEIGHT = 6.4
HIP_LENGTH = 3.2

FRONT_WINDOWS: list[Bounds] = [(0.8, 0.9, 2.3, 2.7), (2.95, 0.9, 4.45, 2.7)]
SIDE_WINDOWS: list[Bounds] = [(1.5, 1.3, 3.5, 2.7), (5.5, 1.3, 7.5, 2.7)]
FRONT_DOOR: Bounds = (6.35, SLAB_HEIGHT, 7.65, 2.8)
GARAGE_DOOR: Bounds = (9.4, SLAB_HEIGHT, 13.4, 2.7)
PIPE_POSITIONS = [(3, 7.5), (10.5, 7), (4, 6.8), (8, 5), (2, 3.5)]

TIMBER_COLOUR = "#C8975A"
DISTANT_TIMBER_COLOUR = "#DDBB8C"
BEAM_COLOUR = "#B07F42"


def get_visible_side(canvas: Canvas) -> Surface:
    return Surface(canvas, "x", 0 if canvas.camera.x < HOUSE_WIDTH / 2 else HOUSE_WIDTH)


def draw_set_out(canvas: Canvas) -> None:
    draw_landscape(canvas)
    Surface(canvas, "y", 0).draw_rectangle((-1, -1, HOUSE_WIDTH + 1, HOUSE_DEPTH + 1), "#C9AF8A")
    for z in (HOUSE_DEPTH, HOUSE_DEPTH / 2, 0):
        for x in (0, HOUSE_WIDTH / 2, HOUSE_WIDTH):
            draw_box(canvas, (x - 0.06, 0, z - 0.06), (x + 0.06, 0.8, z + 0.06), "#F1DDB9")
            Surface(canvas, "z", z).draw_polygon([(x, 0.85), (x + 0.5, 0.7), (x, 0.55)], "#F0568C")
    Surface(canvas, "y", 0.4).draw_grid((0, 0, HOUSE_WIDTH, HOUSE_DEPTH), (7, 4.5), "#FFF7E0", 0.025)


def draw_formwork(canvas: Canvas) -> None:
    draw_landscape(canvas)
    draw_box(canvas, (-0.15, 0, -0.15), (HOUSE_WIDTH + 0.15, SLAB_HEIGHT, HOUSE_DEPTH + 0.15), TIMBER_COLOUR)
    top = Surface(canvas, "y", SLAB_HEIGHT)
    top.draw_rectangle((0, 0, HOUSE_WIDTH, HOUSE_DEPTH), "#3D434C")
    for left, right in pairwise(divide_range(0.2, HOUSE_WIDTH - 0.2, 1.5)):
        for front, back in pairwise(divide_range(0.2, HOUSE_DEPTH - 0.2, 1.5)):
            top.draw_rectangle((left + 0.12, front + 0.12, right - 0.12, back - 0.12), "#F4F4F0")
    top.draw_grid((0.1, 0.1, HOUSE_WIDTH - 0.1, HOUSE_DEPTH - 0.1), (0.5, 0.5), "#94705A", 0.02)
    draw_pipes(canvas)


def draw_slab(canvas: Canvas) -> None:
    draw_box(canvas, (-0.1, 0, -0.1), (HOUSE_WIDTH + 0.1, SLAB_HEIGHT, HOUSE_DEPTH + 0.1), "#A9AFB8")
    Surface(canvas, "y", SLAB_HEIGHT).draw_rectangle((0, 0, HOUSE_WIDTH, HOUSE_DEPTH), "#C6CBD2")


def draw_poured_slab(canvas: Canvas) -> None:
    draw_landscape(canvas)
    draw_slab(canvas)
    Surface(canvas, "y", SLAB_HEIGHT).draw_rectangle((9.2, 0, 13.7, 5.5), "#B8BEC6")
    draw_pipes(canvas)
    draw_timber_pack(canvas)


def draw_pipes(canvas: Canvas) -> None:
    for x, z in PIPE_POSITIONS:
        canvas.draw_line([(x, SLAB_HEIGHT, z), (x, 0.95, z)], "#FFFFFF", 0.14)
        canvas.draw_line([(x, 0.85, z), (x, 1, z)], "#E2603F", 0.17)


def draw_timber_pack(canvas: Canvas) -> None:
    draw_box(canvas, (8, 0, -3.4), (12, 0.5, -2.4), DISTANT_TIMBER_COLOUR)
    Surface(canvas, "z", -3.4).draw_grid((8, 0, 12, 0.5), (4, 0.1), BEAM_COLOUR, 0.015)


def draw_stud_wall(wall: Surface, length: float, openings: list[Bounds], colour: str) -> None:
    for u in divide_range(0, length, 0.6):
        spans = [(SLAB_HEIGHT, WALL_HEIGHT)]
        for left, bottom, right, top in openings:
            if left < u < right:
                spans = [(SLAB_HEIGHT, bottom), (top, WALL_HEIGHT)]
        for start, end in spans:
            wall.draw_line([(u, start), (u, end)], colour, 0.08)
    edges = [0, *(u for left, _, right, _ in openings for u in (left, right)), length]
    for start, end in zip(edges[::2], edges[1::2], strict=True):
        wall.draw_rectangle((start, 1.7, end, 1.77), colour)
    for left, bottom, right, top in openings:
        wall.draw_line([(left, top), (left, bottom), (right, bottom), (right, top)], colour, 0.09)
        wall.draw_rectangle((left - 0.1, top, right + 0.1, top + 0.22), BEAM_COLOUR)
    for v in (SLAB_HEIGHT, WALL_HEIGHT - 0.1):
        wall.draw_rectangle((0, v, length, v + 0.1), colour)


def draw_wall_frames(canvas: Canvas) -> None:
    draw_landscape(canvas)
    draw_slab(canvas)
    side = get_visible_side(canvas)
    draw_stud_wall(Surface(canvas, "z", HOUSE_DEPTH), HOUSE_WIDTH, FRONT_WINDOWS, DISTANT_TIMBER_COLOUR)
    draw_stud_wall(
        Surface(canvas, "x", HOUSE_WIDTH - side.offset), HOUSE_DEPTH, SIDE_WINDOWS, DISTANT_TIMBER_COLOUR
    )
    draw_stud_wall(side, HOUSE_DEPTH, SIDE_WINDOWS, TIMBER_COLOUR)
    draw_stud_wall(
        Surface(canvas, "z", 0), HOUSE_WIDTH, [*FRONT_WINDOWS, FRONT_DOOR, GARAGE_DOOR], TIMBER_COLOUR
    )
    draw_timber_pack(canvas)


def draw_frame(canvas: Canvas) -> None:
    draw_wall_frames(canvas)
    ridge_z = HOUSE_DEPTH / 2
    for x in divide_range(1.1, HOUSE_WIDTH - 1.1, 1.07):
        # Trusses under a hip are truncated.
        ratio = min(1, min(x, HOUSE_WIDTH - x) / HIP_LENGTH)
        top, run = WALL_HEIGHT + (RIDGE_HEIGHT - WALL_HEIGHT) * ratio, ridge_z * ratio
        truss = Surface(canvas, "x", x)
        chords = [(0, WALL_HEIGHT), (run, top), (HOUSE_DEPTH - run, top), (HOUSE_DEPTH, WALL_HEIGHT)]
        truss.draw_line([*chords, chords[0]], DISTANT_TIMBER_COLOUR, 0.06)
        truss.draw_line(
            [(run, top), (ridge_z, WALL_HEIGHT), (HOUSE_DEPTH - run, top)], DISTANT_TIMBER_COLOUR, 0.05
        )
        canvas.draw_line([(x, WALL_HEIGHT, 0), (x, top, run)], TIMBER_COLOUR, 0.09)
    for z in (HOUSE_DEPTH, 0):
        ridge = [(HIP_LENGTH, RIDGE_HEIGHT, ridge_z), (HOUSE_WIDTH - HIP_LENGTH, RIDGE_HEIGHT, ridge_z)]
        canvas.draw_line([(0, WALL_HEIGHT, z), *ridge, (HOUSE_WIDTH, WALL_HEIGHT, z)], BEAM_COLOUR, 0.09)
