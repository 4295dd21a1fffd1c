from typing import NamedTuple

from PIL import ImageColor


class Palette(NamedTuple):
    """The hex colours of one house."""

    roof: str
    bricks: str
    front_door: str
    garage_door: str
    window_frames: str
    portico: str
    driveway: str
    benchtop: str
    flooring: str


def mix_colours(start_colour: str, end_colour: str, ratio: float) -> str:
    channels = zip(ImageColor.getrgb(start_colour), ImageColor.getrgb(end_colour), strict=True)
    return "#" + bytes(round(start + (end - start) * ratio) for start, end in channels).hex()


def darken_colour(colour: str, ratio: float) -> str:
    return mix_colours(colour, "#141B2B", ratio)


def lighten_colour(colour: str, ratio: float) -> str:
    return mix_colours(colour, "#FFFFFF", ratio)
