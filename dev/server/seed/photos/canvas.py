"""Flat-shaded drawing in two-point perspective. There is no depth buffer: draw from back to front.

World coordinates are metres: x points right, y up, and z away from the street.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from io import BytesIO
from math import cos, radians, sin
from random import Random

from PIL import Image, ImageDraw

SUPERSAMPLING_FACTOR = 2
WIDTH = 960 * SUPERSAMPLING_FACTOR
HEIGHT = 720 * SUPERSAMPLING_FACTOR
# Shapes are not clipped, so a scene must keep them in front of the camera.
MIN_DEPTH = 0.1

Point2 = tuple[float, float]
Point3 = tuple[float, float, float]


@dataclass(frozen=True)
class Camera:
    x: float
    y: float
    z: float
    # Degrees to the right of the z axis.
    yaw: float = 0
    # In image widths.
    focal_length: float = 1
    # In image heights from the top.
    horizon: float = 0.5


class Canvas:
    def __init__(self, camera: Camera, random_seed: str, height: int = HEIGHT) -> None:
        self.camera = camera
        self.random = Random(random_seed)
        self.image = Image.new("RGB", (WIDTH, height), "white")
        self.draw = ImageDraw.Draw(self.image)
        self.horizon_row = round(height * camera.horizon)
        self.yaw_sine, self.yaw_cosine = sin(radians(camera.yaw)), cos(radians(camera.yaw))

    def get_pixels_per_metre(self, point: Point3) -> float:
        depth = (point[0] - self.camera.x) * self.yaw_sine + (point[2] - self.camera.z) * self.yaw_cosine
        return self.camera.focal_length * WIDTH / max(depth, MIN_DEPTH)

    def project_point(self, point: Point3) -> Point2:
        scale = self.get_pixels_per_metre(point)
        offset = (point[0] - self.camera.x) * self.yaw_cosine - (point[2] - self.camera.z) * self.yaw_sine
        return WIDTH / 2 + offset * scale, self.horizon_row - (point[1] - self.camera.y) * scale

    def draw_polygon(self, points: Iterable[Point3], colour: str) -> None:
        self.draw.polygon([self.project_point(point) for point in points], colour)

    def draw_line(self, points: list[Point3], colour: str, width: float) -> None:
        scale = min(self.get_pixels_per_metre(points[0]), self.get_pixels_per_metre(points[-1]))
        pixel_width = max(1, round(width * scale))
        self.draw.line([self.project_point(point) for point in points], colour, pixel_width, "curve")

    def draw_sphere(self, centre: Point3, radius: float, colour: str) -> None:
        self.draw.circle(self.project_point(centre), radius * self.get_pixels_per_metre(centre), colour)

    def encode_image(self, image_format: str = "JPEG") -> bytes:
        buffer = BytesIO()
        self.image.reduce(SUPERSAMPLING_FACTOR).save(buffer, image_format, quality=95)
        return buffer.getvalue()


def divide_range(start: float, end: float, spacing: float) -> list[float]:
    """Return evenly spaced values from `start` to `end` inclusive, about `spacing` apart."""
    interval_count = max(1, round(abs(end - start) / spacing))
    return [start + (end - start) * index / interval_count for index in range(interval_count + 1)]
