from math import sin

from dev.server.seed.photos.canvas import HEIGHT, WIDTH, Canvas
from dev.server.seed.photos.palette import darken_colour, lighten_colour, mix_colours
from dev.server.seed.photos.surface import Surface

SOIL_COLOUR = "#DCC9AC"
LAWN_COLOUR = "#B5D3A7"
# The colours at the top of the image and at the horizon.
SKY_GRADIENTS = [("#A9CDF7", "#F1F7FD"), ("#BBD6F8", "#FDF1DF"), ("#C3DAF6", "#F4F8FD")]


def draw_landscape(canvas: Canvas, ground_colour: str = SOIL_COLOUR) -> None:
    horizon_row = canvas.horizon_row
    draw_sky(canvas, horizon_row)
    phase = canvas.random.uniform(0, 6)
    hills = [(x, horizon_row - 70 - 35 * sin(x / 260 + phase)) for x in range(0, WIDTH + 1, 20)]
    canvas.draw.polygon([(0, horizon_row), *hills, (WIDTH, horizon_row)], "#D3E4DB")
    canvas.draw.rectangle((0, horizon_row, WIDTH, HEIGHT), ground_colour)

    ground = Surface(canvas, "y", 0)
    for _ in range(26):
        centre = (canvas.random.uniform(-3, 17), canvas.random.uniform(-6, 12))
        patch_colour = canvas.random.choice(
            [darken_colour(ground_colour, 0.03), lighten_colour(ground_colour, 0.1)]
        )
        ground.draw_circle(centre, canvas.random.uniform(0.3, 1.2), patch_colour, distortion=0.1)
    for x in (-26, -15, -2, 16, 29, 40):
        draw_tree(canvas, x + canvas.random.uniform(-1.5, 1.5), 17, canvas.random.uniform(4.5, 7))
    fence = Surface(canvas, "z", 14)
    fence_bounds = (-28, 0, 42, 1.7)
    fence.draw_rectangle(fence_bounds, "#E6E5DA")
    fence.draw_grid(fence_bounds, (2.4, 1.7), "#CBCABD", 0.05)


def draw_sky(canvas: Canvas, horizon_row: int) -> None:
    top_colour, horizon_colour = canvas.random.choice(SKY_GRADIENTS)
    for row in range(0, horizon_row, 8):
        canvas.draw.rectangle(
            (0, row, WIDTH, row + 8), mix_colours(top_colour, horizon_colour, row / horizon_row)
        )
    for column in range(0, WIDTH, 700):
        x, y = column + canvas.random.randrange(300), canvas.random.uniform(0.15, 0.4) * horizon_row
        canvas.draw.rounded_rectangle((x, y, x + 280, y + 56), 28, "#F8FBFF")
        canvas.draw.rounded_rectangle((x + 65, y - 40, x + 200, y + 40), 40, "#F8FBFF")


def draw_tree(canvas: Canvas, x: float, z: float, height: float) -> None:
    canvas.draw_line([(x, 0, z), (x, height * 0.7, z)], "#8B7560", height * 0.04)
    for direction, colour in ((-1, "#7FA98A"), (1, "#729E7E")):
        centre = (x + direction * height * 0.16, height * (0.66 + direction * 0.03), z)
        canvas.draw_line([(x, height * 0.36, z), centre], "#8B7560", height * 0.025)
        canvas.draw_sphere(centre, height * 0.2, colour)
    canvas.draw_sphere((x, height * 0.86, z), height * 0.21, "#96BD9D")
