from math import cos, sin, tau

from dev.server.seed.photos.canvas import Camera, Canvas, divide_range
from dev.server.seed.photos.surface import Surface

TALL_LETTERS = "bdfhklt"


def render_signature(name: str) -> bytes:
    """Draw one slanted loop per letter, and one stroke per word."""
    canvas = Canvas(Camera(len(name) / 2 + 0.4, 1.2, -len(name) - 4), random_seed=name, height=720)
    paper = Surface(canvas, "z", 0)
    position = 0
    for word in name.split():
        stroke = []
        for letter in word:
            is_tall = letter.isupper() or letter in TALL_LETTERS
            height = canvas.random.uniform(2.4, 3.2) if is_tall else canvas.random.uniform(0.5, 1.2)
            for angle in divide_range(0, tau, 0.15):
                rise = height * (1 - cos(angle)) / 2
                stroke.append((position + angle / tau + sin(angle) * height / 6 + rise * 0.35, rise))
            position += 1
        paper.draw_line(stroke, "#0F172A", 0.08)
        position += 1
    paper.draw_line([(0.5, -0.7), (len(name) / 2, -0.45), (len(name) + 0.8, -0.35)], "#0F172A", 0.07)
    return canvas.encode_image("PNG")
