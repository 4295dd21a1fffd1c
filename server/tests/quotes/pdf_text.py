from pypdfium2 import PdfDocument


async def download_pdf(client, quote):
    return PdfDocument((await client.get(f"/quotes/{quote['id']}/pdf")).raise_for_status().content)


def extract_pages(pdf, **bounds):
    """Return each page's text within `bounds`, with runs of whitespace collapsed."""
    return [" ".join(page.get_textpage().get_text_bounded(**bounds).split()) for page in pdf]


async def download_text(client, quote):
    return " ".join(extract_pages(await download_pdf(client, quote)))
