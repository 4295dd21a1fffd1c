from uuid import uuid4

import pytest

from ridgecap.accounts.login_sessions import REFRESH_TOKEN_LIFETIME
from ridgecap.transactions.tasks import IDEMPOTENCY_RETENTION, delete_old_idempotency_records
from tests.support.responses import get_error


@pytest.mark.parametrize(("elapsed_days", "expected"), [(89, (201, None)), (90, (422, "already_exists"))])
async def test_retried_create_is_replayed_for_90_days(resources, clock, sales_client, elapsed_days, expected):
    lead = {"id": str(uuid4()), "name": "Amara Okafor", "phone": "0412 345 678"}
    headers = {"Idempotency-Key": "key-1"}
    await sales_client.post("/leads", json=lead, headers=headers)
    clock.advance_time(days=elapsed_days)

    await delete_old_idempotency_records(resources)

    assert get_error(await sales_client.post("/leads", json=lead, headers=headers)) == expected


def test_retention_covers_a_login_session():
    assert IDEMPOTENCY_RETENTION >= REFRESH_TOKEN_LIFETIME
