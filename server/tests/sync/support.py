async def pull_page(client, previous_page=None, limit=1000):
    params = {"snapshot": "start", "includeClosedJobs": True, "limit": limit}
    if previous_page:
        params |= {"cursor": previous_page["cursor"], "snapshot": previous_page["snapshot"]["position"]}
    return (await client.get("/sync", params=params)).json()


async def pull_remaining_pages(client, first_page, limit):
    pages = [first_page]
    while pages[-1]["snapshot"]:
        pages.append(await pull_page(client, pages[-1], limit))
    return pages


async def pull_all_pages(client, limit):
    return await pull_remaining_pages(client, await pull_page(client, limit=limit), limit)


def collect_ids(pages, record_type):
    return [record["id"] for page in pages for record in page["records"][record_type]]
