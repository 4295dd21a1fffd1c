from decimal import Decimal
from uuid import uuid4

from PIL import Image, ImageDraw

from ridgecap.quotes.models import LineKind, QuoteItem
from tests.files.builders import encode_image, upload_file

POWER_POINTS = {"description": "Double power point", "qty": "8", "unit": "each", "unitPrice": "80.00"}


async def create_draft(client, job, **overrides):
    body = {"jobId": str(job.id), "reason": "Extra power points", "items": [POWER_POINTS], **overrides}
    return (await client.post("/variations", json=body)).raise_for_status().json()


async def patch_variation(client, variation, **body):
    return await client.patch(f"/variations/{variation['id']}", json=body)


async def post_action(client, variation, action, **body):
    return await client.post(f"/variations/{variation['id']}/{action}", json=body)


async def approve_variation(customer_client, variation):
    signature = Image.new("RGB", (600, 240), "white")
    ImageDraw.Draw(signature).line([(60, 180), (160, 50), (240, 180), (520, 110)], fill="black", width=5)
    path = await upload_file(customer_client, encode_image(signature, "PNG"))
    return await post_action(customer_client, variation, "approve", signerName="Amara", signaturePath=path)


async def list_variations(client):
    return (await client.get("/variations")).raise_for_status().json()["items"]


async def list_outcomes(client):
    return [(variation["status"], variation["total"]) for variation in await list_variations(client)]


async def insert_allowance(factory, job, **overrides):
    """Add an allowance of 3,000.00 to the job's accepted quote."""
    return await factory.insert_row(
        QuoteItem,
        overrides,
        id=uuid4(),
        quote_id=job.quote_id,
        company_id=job.company_id,
        description="Floor tiles",
        kind=LineKind.PRIME_COST,
        qty=Decimal("60.000"),
        unit="m²",
        unit_price=Decimal("50.00"),
        sort=1,
    )
