"""Deciding from its bytes what an uploaded document is. Every function here blocks."""

import hashlib
import os
from dataclasses import dataclass
from io import BytesIO
from math import sqrt
from typing import IO

from PIL import Image

from ridgecap.files.images import choose_output_format, decode_image, open_image

PDF_HEADER = b"%PDF-"
PDF_END_MARKER = b"%%EOF"
# Some scanners pad a file after its end marker.
PDF_TAIL_BYTES = 64 * 1024

# An A1 sheet at 175 pixels per inch. Android refuses to draw a bitmap of over 100 MB.
MAX_STORED_PIXEL_COUNT = 24_000_000
JPEG_QUALITY = 92
HASH_CHUNK_BYTES = 1024 * 1024


@dataclass(frozen=True)
class DocumentContent:
    stream: IO[bytes]
    content_type: str
    size_bytes: int
    sha256: str


def prepare_content(upload: IO[bytes]) -> DocumentContent:
    """A PDF is kept byte for byte. An image is re-encoded, which drops its metadata."""
    stream, content_type = (upload, "application/pdf") if is_complete_pdf(upload) else reencode_image(upload)
    stream.seek(0)
    digest = hashlib.sha256()
    while chunk := stream.read(HASH_CHUNK_BYTES):
        digest.update(chunk)
    size_bytes = stream.tell()
    stream.seek(0)
    return DocumentContent(stream, content_type, size_bytes, digest.hexdigest())


def is_complete_pdf(upload: IO[bytes]) -> bool:
    upload.seek(0)
    if not upload.read(1024).lstrip(b"\xef\xbb\xbf\r\n\t ").startswith(PDF_HEADER):
        return False
    upload.seek(max(0, upload.seek(0, os.SEEK_END) - PDF_TAIL_BYTES))
    return PDF_END_MARKER in upload.read()


def reencode_image(upload: IO[bytes]) -> tuple[IO[bytes], str]:
    upload.seek(0)
    with open_image(upload, invalid_code="unsupported_document") as source:
        output_format = choose_output_format(source)
        scale = min(1, sqrt(MAX_STORED_PIXEL_COUNT / (source.width * source.height)))
        image = decode_image(source, max_long_side=int(max(source.size) * scale))
    output = BytesIO()
    # Chroma subsampling would blur thin coloured lines.
    image.save(output, output_format, quality=JPEG_QUALITY, subsampling=0)
    return output, Image.MIME[output_format]
