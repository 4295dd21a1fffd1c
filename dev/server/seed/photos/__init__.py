"""Draws the demo company's photos."""

from io import BytesIO
from math import cos, sin
from typing import NamedTuple

from PIL import Image, ImageDraw


class Palette(NamedTuple):
    roof: str
    bricks: str
    front_door: str
    garage_door: str
    window_frames: str
    portico: str
    driveway: str
    benchtop: str
    flooring: str


def encode_image(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.reduce(2).save(buffer, "JPEG", quality=90)
    return buffer.getvalue()


def render_photo(name: str, palette: Palette) -> bytes:
    image = Image.new("RGB", (1440, 1080), "#D9E9FB")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 770, 1440, 1080), "#DCC9AC")
    draw.rectangle((208, 756, 1232, 780), "#A9AFB8")
    roof = [(176, 536), (416, 368), (1024, 368), (1264, 536)]
    if "frame" in name:
        draw.polygon(roof, outline="#B07F42", width=10)
        for x in range(232, 1220, 49):
            draw.line((x, 536, x, 756), "#C8975A", 8)
    elif name not in ("site", "slab", "formwork"):
        draw.rectangle((224, 536, 1216, 756), palette.bricks)
        draw.polygon(roof, palette.roof)
        draw.polygon([(592, 756), (592, 504), (720, 416), (848, 504), (848, 756)], palette.portico)
        draw.rectangle((672, 572, 768, 756), palette.front_door)
        draw.rectangle((888, 584, 1176, 756), palette.garage_door)
        for x in (272, 424):
            draw.rectangle((x, 572, x + 120, 716), "#BFDDF3", palette.window_frames, 8)
    return encode_image(image)


def render_texture(_name: str, colour: str) -> bytes:
    return encode_image(Image.new("RGB", (800, 600), colour))


def render_signature(name: str) -> bytes:
    image = Image.new("RGB", (1200, 480), "white")
    points = [(200 + i * 2 + 40 * cos(i / 6), 240 + 90 * sin(i / 6) * cos(i / len(name))) for i in range(400)]
    ImageDraw.Draw(image).line(points, "#0F172A", 7, "curve")
    return encode_image(image)
