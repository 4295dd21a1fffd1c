"""A database of the first release: a company with two members and two jobs. An id is the MD5 of a name."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command

from dev.server.databases import create_alembic_config, open_temporary_database

INSERT_COMPANY_ROWS = """
    CREATE FUNCTION pg_temp.to_id(name text) RETURNS uuid RETURN md5(name)::uuid;
    INSERT INTO company (id, name, currency, tax_rate, country, timezone, selection_deadline_days,
                         maintenance_period_days, handover_checklist, quote_inclusions, quote_exclusions,
                         quote_terms, allowance_margin_percent, created_at, last_sequence, sync_epoch)
    VALUES (pg_temp.to_id('company'), 'Test Homes', 'AUD', 10, 'AU', 'Australia/Melbourne', 14, 90, '{}', '',
            '', '', 0, now(), 0, gen_random_uuid());
    INSERT INTO member (id, company_id, role, name, email, active, email_notifications, created_at)
    SELECT pg_temp.to_id(role), pg_temp.to_id('company'), role, role, role, true, true, now()
    FROM unnest(ARRAY['customer', 'sales']) AS role;
    INSERT INTO lead (id, company_id, name, source, status, notes, assignee_id, history, search_text,
                      created_by, created_at, updated_at)
    SELECT pg_temp.to_id('lead ' || number), pg_temp.to_id('company'), 'Test Buyer', 'other', 'won', '',
           pg_temp.to_id('sales'), '[]', '', pg_temp.to_id('sales'), now(), now()
    FROM generate_series(1, 2) AS number;
    INSERT INTO quote (id, company_id, lead_id, number, version, status, discount, subtotal, total,
                       inclusions, exclusions, terms, hide_line_prices, created_by, created_at)
    SELECT pg_temp.to_id('quote ' || number), pg_temp.to_id('company'), pg_temp.to_id('lead ' || number),
           number, 1, 'accepted', 0, 0, 0, '', '', '', false, pg_temp.to_id('sales'), now()
    FROM generate_series(1, 2) AS number;
    INSERT INTO job (id, company_id, number, lead_id, quote_id, customer_member_id, sold_by, address, status,
                     contract_date, created_at)
    SELECT pg_temp.to_id('job ' || number), pg_temp.to_id('company'), number,
           pg_temp.to_id('lead ' || number), pg_temp.to_id('quote ' || number), pg_temp.to_id('customer'),
           pg_temp.to_id('sales'), '1 Test Street', 'construction', '2027-01-04', now()
    FROM generate_series(1, 2) AS number;
"""


@contextmanager
def open_upgraded_database(insert_statement: str, *, revision: str) -> Iterator[psycopg.Connection]:
    """Run `insert_statement` on the first release's schema, then upgrade to `revision`."""
    with open_temporary_database() as url:
        command.upgrade(create_alembic_config(url), "0001")
        with psycopg.connect(url, autocommit=True) as connection:
            connection.execute(INSERT_COMPANY_ROWS + insert_statement)
            command.upgrade(create_alembic_config(url), revision)
            yield connection
