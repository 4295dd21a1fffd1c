from dataclasses import dataclass
from math import cos, sin, tau
from typing import Literal

from dev.server.seed.photos.canvas import Canvas, Point2, Point3, divide_range
from dev.server.seed.photos.palette import darken_colour

# Minimum u, minimum v, maximum u, maximum v.
Bounds = tuple[float, float, float, float]

SIDE_SHADE_RATIO = 0.14


@dataclass(frozen=True)
class Surface:
    """The plane `axis` = `offset`. Its (u, v) is (z, y) on "x", (x, z) on "y" and (x, y) on "z"."""

    canvas: Canvas
    axis: Literal["x", "y", "z"]
    offset: float

    def to_world(self, u: float, v: float) -> Point3:
        if self.axis == "x":
            return self.offset, v, u
        return (u, self.offset, v) if self.axis == "y" else (u, v, self.offset)

    def shade_colour(self, colour: str) -> str:
        return darken_colour(colour, SIDE_SHADE_RATIO) if self.axis == "x" else colour

    def draw_polygon(self, points: list[Point2], colour: str) -> None:
        self.canvas.draw_polygon([self.to_world(*point) for point in points], self.shade_colour(colour))

    def draw_line(self, points: list[Point2], colour: str, width: float) -> None:
        self.canvas.draw_line([self.to_world(*point) for point in points], self.shade_colour(colour), width)

    def draw_rectangle(self, bounds: Bounds, colour: str) -> None:
        left, bottom, right, top = bounds
        self.draw_polygon([(left, bottom), (right, bottom), (right, top), (left, top)], colour)

    def draw_circle(self, centre: Point2, radius: float, colour: str, distortion: float = 0) -> None:
        points = []
        for angle in divide_range(0, tau, 0.1):
            distance = radius * (1 + distortion * (sin(3 * angle) + cos(5 * angle + 1) / 2))
            points.append((centre[0] + distance * cos(angle), centre[1] + distance * sin(angle)))
        self.draw_polygon(points, colour)

    def draw_grid(self, bounds: Bounds, spacing: Point2, colour: str, width: float) -> None:
        left, bottom, right, top = bounds
        for u in divide_range(left, right, spacing[0]):
            self.draw_line([(u, bottom), (u, top)], colour, width)
        for v in divide_range(bottom, top, spacing[1]):
            self.draw_line([(left, v), (right, v)], colour, width)


def draw_box(canvas: Canvas, minimum: Point3, maximum: Point3, colour: str) -> None:
    (left, bottom, front), (right, top, back) = minimum, maximum
    if not left <= canvas.camera.x <= right:
        side = Surface(canvas, "x", left if canvas.camera.x < left else right)
        side.draw_rectangle((front, bottom, back, top), colour)
    if canvas.camera.y > top:
        Surface(canvas, "y", top).draw_rectangle((left, front, right, back), colour)
    Surface(canvas, "z", front).draw_rectangle((left, bottom, right, top), darken_colour(colour, 0.06))
