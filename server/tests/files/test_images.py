from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from ridgecap.files.images import process_image
from tests.files.builders import build_photo, encode_image

BLACK = (0, 0, 0)
WHITE = (255, 255, 255)


def decode_processed_image(upload):
    image = Image.open(BytesIO(process_image(upload).content))
    image.load()
    return image


def build_signature(stroke_colour):
    """Return a transparent PNG with one stroke through pixel (50, 20)."""
    image = Image.new("RGBA", (100, 40))
    image.paste(stroke_colour, (10, 19, 90, 22))
    return encode_image(image, "PNG")


def test_small_image_is_not_enlarged():
    assert decode_processed_image(build_photo((40, 30))).size == (40, 30)


def test_narrow_image_keeps_one_pixel_of_height():
    assert decode_processed_image(build_photo((6000, 1))).size == (2000, 1)


def test_photo_with_malformed_exif_tag_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # Relabel the text of Make (0x010F) as XResolution (0x011A), which must be a rational.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    image = decode_processed_image(build_photo((40, 30), exif=malformed_exif, dpi=(72, 72)))

    assert image.size == (30, 40)


def test_orientation_6_rotates_clockwise():
    source = Image.new("RGB", (40, 30), WHITE)
    source.putpixel((0, 0), BLACK)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_processed_image(encode_image(source, "PNG", exif=exif))

    assert image.getpixel((29, 0)) == BLACK


def test_jpeg_comment_and_xmp_are_removed():
    upload = build_photo(comment="private comment", xmp=b"<x>private location</x>")

    assert b"private" not in process_image(upload).content


def test_png_text_and_colour_profile_are_removed():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Location", "1 Test Street")
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = decode_processed_image(
        build_photo(image_format="PNG", pnginfo=text_chunks, icc_profile=icc_profile)
    )

    assert image.info == {}


def test_malformed_colour_profile_is_ignored():
    image = decode_processed_image(build_photo(image_format="PNG", icc_profile=b"malformed"))

    assert image.getpixel((0, 0)) == (0, 128, 128)


def test_16_bit_greyscale_keeps_its_brightness():
    image = decode_processed_image(encode_image(Image.new("I;16", (4, 4), 32768), "PNG"))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(("stroke_colour", "expected_background"), [(BLACK, WHITE), (WHITE, BLACK)])
def test_transparent_signature_gets_contrasting_background(stroke_colour, expected_background):
    image = decode_processed_image(build_signature(stroke_colour))

    assert (image.getpixel((50, 20)), image.getpixel((0, 0))) == (stroke_colour, expected_background)


def test_signature_is_not_blank():
    assert not process_image(build_signature(BLACK)).is_blank


def test_fully_transparent_image_is_blank():
    assert process_image(build_signature((255, 0, 0, 0))).is_blank
