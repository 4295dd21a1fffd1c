"""Decoding an upload and re-encoding its pixels, so that no other part of it is stored."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps, ImageStat

from ridgecap.common.errors import RuleError

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 64_000_000
MAX_LONG_SIDE = 2000
THUMBNAIL_LONG_SIDE = 720
JPEG_QUALITY = 85

# Pillow has no common exception type for malformed input.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, TypeError, LookupError, struct.error)

# On the 0-255 scale of one channel.
MAX_BLANK_RANGE = 8
MIN_LIGHT_LUMINANCE = 200


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    content_type: str
    is_blank: bool


@contextmanager
def open_image(upload: IO[bytes], *, invalid_code: str = "unsupported_file") -> Iterator[Image.Image]:
    """Raise RuleError for any decoding failure inside the block."""
    try:
        with Image.open(upload, formats=SUPPORTED_FORMATS) as source:
            yield source
    except Image.DecompressionBombError as error:
        message = f"file has more than {MAX_PIXEL_COUNT} pixels"
        raise RuleError("image_too_large", message, field="file") from error
    except DECODING_ERRORS as error:
        message = f"file does not decode as one of {', '.join(SUPPORTED_FORMATS)}"
        raise RuleError(invalid_code, message, field="file") from error


def choose_output_format(source: Image.Image) -> str:
    # Signatures and screenshots arrive as PNG, and JPEG would blur their lines.
    return "PNG" if source.format == "PNG" else "JPEG"


def process_image(upload: bytes) -> ProcessedImage:
    """CPU-bound: call it in a worker thread."""
    with open_image(BytesIO(upload)) as source:
        output_format = choose_output_format(source)
        image = decode_image(source, max_long_side=MAX_LONG_SIDE)
        # Frees the decoded pixels, which leaving the block does not.
        source.close()

    thumbnail = downscale_image(image, THUMBNAIL_LONG_SIDE)
    return ProcessedImage(
        content=encode_image(image, output_format),
        thumbnail=encode_image(thumbnail, output_format),
        content_type=Image.MIME[output_format],
        is_blank=all(high - low <= MAX_BLANK_RANGE for low, high in ImageStat.Stat(image).extrema),
    )


def decode_image(source: Image.Image, *, max_long_side: int) -> Image.Image:
    """Return upright, opaque sRGB pixels that fit `max_long_side`, with no metadata."""
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    source.draft(None, (max_long_side, max_long_side))
    source.load()
    # A malformed EXIF tag does not make the pixels unusable.
    with suppress(*DECODING_ERRORS):
        ImageOps.exif_transpose(source, in_place=True)
    icc_profile = source.info.get("icc_profile")
    image = downscale_image(convert_to_rgb(source), max_long_side)
    if icc_profile:
        apply_colour_profile(image, icc_profile)
    # Encoders copy some entries of `info`, such as a JPEG comment, into their output.
    image.info.clear()
    return image


def downscale_image(image: Image.Image, max_long_side: int) -> Image.Image:
    # Image.thumbnail() rounds the short side of a very narrow image to 0, which no encoder accepts.
    scale = max_long_side / max(image.size)
    if scale >= 1:
        return image
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))))


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values to 255 instead of scaling them.
        return image.point(lambda value: value / 256).convert("RGB")
    if image.has_transparency_data:
        return flatten_transparency(image.convert("RGBA"))
    return image.convert("RGB")


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Add a background that contrasts with the visible pixels, so a signature is legible in any theme."""
    alpha = image.getchannel("A")
    [luminance] = ImageStat.Stat(image.convert("L"), alpha).mean
    background = Image.new("RGB", image.size, "black" if luminance >= MIN_LIGHT_LUMINANCE else "white")
    background.paste(image, mask=alpha)
    return background


def apply_colour_profile(image: Image.Image, icc_profile: bytes) -> None:
    """Convert `image` to sRGB in place. Dropping a wide-gamut profile would shift a swatch's colour."""
    # A malformed or non-RGB profile does not make the pixels unusable.
    with suppress(ImageCms.PyCMSError):
        ImageCms.profileToProfile(image, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True)


def encode_image(image: Image.Image, output_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, output_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
