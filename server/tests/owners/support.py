async def add_owner(client, lead_id, email, name="Sam Lee"):
    return await client.post(f"/leads/{lead_id}/owners", json={"name": name, "email": email})


async def remove_owner(client, lead_id, member_id):
    return await client.delete(f"/leads/{lead_id}/owners/{member_id}")


async def pull_portal(client, record_type):
    return (await client.get("/portal")).raise_for_status().json()[record_type]


async def list_update_kinds(client):
    return sorted(event["kind"] for event in await pull_portal(client, "event") if event["isRecipient"])
