from uuid import uuid4


def build_item(**overrides):
    defaults = {
        "id": str(uuid4()),
        "description": "Base house",
        "qty": "1",
        "unit": "each",
        "unitPrice": "1000",
    }
    return defaults | overrides


async def post_quote(client, lead, **overrides):
    return await client.post("/quotes", json={"leadId": str(lead.id), "items": [build_item()]} | overrides)


async def create_draft(client, lead, **overrides):
    return (await post_quote(client, lead, **overrides)).raise_for_status().json()


async def send_new_version(client, lead, **overrides):
    draft = await create_draft(client, lead, **overrides)
    return (await client.post(f"/quotes/{draft['id']}/send")).raise_for_status().json()


async def list_statuses(client):
    """Return (version, status) for each quote visible to `client`, newest first."""
    quotes = (await client.get("/quotes")).json()["items"]
    return [(quote["version"], quote["status"]) for quote in quotes]


async def pull_records(client, record_type):
    return (await client.get("/sync")).json()["records"][record_type]
