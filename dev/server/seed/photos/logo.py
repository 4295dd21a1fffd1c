from PIL import Image, ImageDraw

from ridgecap.files.images import encode_image

# Pillow does not anti-alias shapes, so the logo is drawn at this size and then reduced.
CANVAS_SIZE = 1000
GREEN = "#1F4D3A"
GOLD = "#F0B23E"


def render_logo() -> bytes:
    """Draw a banksia flower under a roof."""
    image = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), "white")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((0, 0, CANVAS_SIZE - 1, CANVAS_SIZE - 1), radius=220, fill=GREEN)
    draw.polygon([(500, 130), (870, 420), (870, 520), (500, 230), (130, 520), (130, 420)], fill="white")
    for side in (-1, 1):
        leaf = [(0, 860), (130, 720), (300, 670), (200, 820)]
        draw.polygon([(500 + side * offset, y) for offset, y in leaf], fill="#9CC5A1")
    draw.rounded_rectangle((390, 390, 610, 770), radius=110, fill=GOLD)
    for row, y in enumerate(range(460, 720, 48)):
        for x in (440, 500, 560) if row % 2 else (470, 530):
            draw.circle((x, y), radius=13, fill=GREEN)
    return encode_image(image.reduce(3), "PNG")
