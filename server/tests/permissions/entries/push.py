from uuid import uuid4

from tests.permissions.entry import Entry
from tests.permissions.table import MEMBERS

ENTRIES = [
    Entry("PUT /push-tokens", MEMBERS, json={"token": "{push_token}", "platform": "ios"}),
    Entry("DELETE /push-tokens/{push_token}", MEMBERS),
]


async def create_push_token():
    return uuid4().hex
