"""Fills a rectangle of a surface with a building material."""

from itertools import pairwise

from dev.server.seed.photos.canvas import divide_range
from dev.server.seed.photos.palette import darken_colour, lighten_colour, mix_colours
from dev.server.seed.photos.surface import Bounds, Surface


def vary_colour(surface: Surface, colour: str, max_ratio: float) -> str:
    ratio = surface.canvas.random.uniform(-max_ratio, max_ratio)
    return lighten_colour(colour, ratio) if ratio > 0 else darken_colour(colour, -ratio)


def draw_bricks(surface: Surface, bounds: Bounds, colour: str) -> None:
    left, bottom, right, top = bounds
    length, joint = 0.5, 0.02
    surface.draw_rectangle(bounds, mix_colours(colour, "#E4E0D8", 0.7))
    for row_index, (row_bottom, row_top) in enumerate(pairwise(divide_range(bottom, top, 0.18))):
        stagger = length / 2 * (row_index % 2)
        for start, end in pairwise(divide_range(left - stagger, right + stagger, length)):
            brick = (max(start + joint, left), row_bottom + joint, min(end, right), row_top)
            surface.draw_rectangle(brick, vary_colour(surface, colour, 0.08))


def draw_boards(surface: Surface, bounds: Bounds, colour: str) -> None:
    left, bottom, right, top = bounds
    surface.draw_rectangle(bounds, darken_colour(colour, 0.25))
    for start, end in pairwise(divide_range(left, right, 0.2)):
        joints = sorted(surface.canvas.random.uniform(bottom, top) for _ in range(2))
        for near, far in pairwise([bottom, *joints, top]):
            board_colour = vary_colour(surface, colour, 0.1)
            surface.draw_rectangle((start + 0.005, near + 0.005, end, far), board_colour)
            for _ in range(4):
                grain_u = surface.canvas.random.uniform(start + 0.02, end - 0.02)
                surface.draw_line(
                    [(grain_u, far), (grain_u + 0.01, near)], darken_colour(board_colour, 0.06), 0.003
                )


def draw_aggregate(surface: Surface, bounds: Bounds, colour: str) -> None:
    left, bottom, right, top = bounds
    random = surface.canvas.random
    surface.draw_rectangle(bounds, colour)
    for _ in range(2500):
        centre = surface.to_world(random.uniform(left, right), random.uniform(bottom, top))
        surface.canvas.draw_sphere(centre, random.uniform(0.008, 0.026), vary_colour(surface, colour, 0.55))


def draw_marble(surface: Surface, bounds: Bounds, colour: str) -> None:
    left, bottom, right, top = bounds
    random = surface.canvas.random
    surface.draw_rectangle(bounds, colour)
    for v in divide_range(2 * bottom - top, top, 0.3):
        vein = []
        for u in divide_range(left, right, 0.06):
            v += random.uniform(-0.03, 0.09)
            vein.append((u, v))
        surface.draw_line(vein, darken_colour(colour, 0.03), random.uniform(0.02, 0.09))
        surface.draw_line(vein, darken_colour(colour, random.uniform(0.1, 0.3)), random.uniform(0.003, 0.01))


def draw_window(surface: Surface, bounds: Bounds, frame_colour: str) -> None:
    left, bottom, right, top = bounds
    width = right - left
    surface.draw_rectangle((left - 0.08, bottom - 0.08, right + 0.08, top + 0.08), frame_colour)
    surface.draw_rectangle(bounds, "#BFDDF3")
    reflection = [(0, bottom), (0.55, top), (0.85, top), (0.3, bottom)]
    surface.draw_polygon([(left + width * ratio, v) for ratio, v in reflection], "#D5E9F8")
    surface.draw_rectangle((left + width / 2 - 0.035, bottom, left + width / 2 + 0.035, top), frame_colour)
