import json
from collections.abc import Mapping
from functools import cache
from pathlib import Path
from typing import Any

import typst
from anyio import CapacityLimiter, to_thread
from fastapi import Response

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
FONT_DIRECTORY = Path(__file__).parent / "fonts"

# Bounds the memory that concurrent renders use, and leaves the default thread pool to other requests.
RENDER_LIMITER = CapacityLimiter(2)

PDF_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"application/pdf": {}}}}


@cache
def load_fonts() -> typst.Fonts:
    return typst.Fonts(include_system_fonts=False, font_paths=[FONT_DIRECTORY])


def compile_template(template_name: str, data: Mapping[str, object]) -> bytes:
    # `data` travels as JSON, so Typst never evaluates users' text as markup. Bytes become arrays.
    return typst.compile(
        TEMPLATE_DIRECTORY / template_name,
        font_paths=load_fonts(),
        sys_inputs={"data": json.dumps(data, default=list)},
    )


async def render_pdf(template_name: str, data: Mapping[str, object]) -> bytes:
    return await to_thread.run_sync(compile_template, template_name, data, limiter=RENDER_LIMITER)


def create_pdf_response(content: bytes, *, filename: str) -> Response:
    """`filename` is written to a header unescaped, so it must not contain users' text."""
    headers = {"Content-Disposition": f'inline; filename="{filename}"', "Cache-Control": "no-store"}
    return Response(content, media_type="application/pdf", headers=headers)
