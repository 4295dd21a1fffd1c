"""Released records, whose events say who acted. Every id is the MD5 of its name."""

import psycopg
import pytest
from alembic import command

from dev.server.databases import create_alembic_config, migrate_database, open_temporary_database

# `session_replication_role` disables foreign keys, so the rows need no company, lead or job.
INSERT_RELEASED_ROWS = """
    SET session_replication_role = replica;
    CREATE FUNCTION pg_temp.to_id(name text) RETURNS uuid RETURN md5(name)::uuid;
    INSERT INTO member (id, company_id, role, name, email, active, email_notifications, created_at)
    SELECT pg_temp.to_id(role), gen_random_uuid(), role, role, role, true, true, now()
    FROM unnest(ARRAY['customer', 'sales']) AS role;
    INSERT INTO quote (id, company_id, lead_id, number, version, status, discount, subtotal, total,
                       inclusions, exclusions, terms, hide_line_prices, created_by, created_at)
    SELECT pg_temp.to_id(name), gen_random_uuid(), gen_random_uuid(), 1, 1, 'accepted', 0, 0, 0, '', '', '',
           false, gen_random_uuid(), now()
    FROM unnest(ARRAY['app quote', 'paper quote']) AS name;
    INSERT INTO variation (id, company_id, job_id, number, reason, status, source, items, total,
                           extra_working_days, created_at)
    VALUES (pg_temp.to_id('variation'), gen_random_uuid(), pg_temp.to_id('job'), 1, 'Skylight', 'declined',
            'manual', '[]', 0, 0, now());
    INSERT INTO selection (id, company_id, job_id, category_id, status, locked_at)
    VALUES (pg_temp.to_id('locked'), gen_random_uuid(), pg_temp.to_id('job'), gen_random_uuid(), 'locked',
            now()),
           (pg_temp.to_id('open'), gen_random_uuid(), pg_temp.to_id('job'), gen_random_uuid(), 'open', NULL);
    INSERT INTO handover (id, company_id, job_id, checklist)
    VALUES (pg_temp.to_id('handover'), gen_random_uuid(), pg_temp.to_id('job'), '[]');
    INSERT INTO event (id, company_id, kind, audience, actor_id, job_id, recipient_ids, subject_type,
                       subject_id, subject_name, details, occurred_at, created_at)
    SELECT gen_random_uuid(), gen_random_uuid(), kind, 'everyone', pg_temp.to_id(actor), pg_temp.to_id('job'),
           '{}', 'job', pg_temp.to_id(subject), '', '{}', now(), now()
    FROM (VALUES ('quote_accepted', 'customer', 'app quote'), ('quote_accepted', 'sales', 'paper quote'),
                 ('variation_declined', 'customer', 'variation'), ('colours_submitted', 'customer', 'job'),
                 ('handover_signed', 'customer', 'job')) AS action (kind, actor, subject);
"""
SELECT_ACTOR_NAME = """
    SELECT member.name FROM (
        SELECT id, responded_by FROM quote UNION SELECT id, responded_by FROM variation
        UNION SELECT id, submitted_by FROM selection UNION SELECT id, signed_by FROM handover
    ) AS record (id, actor_id) LEFT JOIN member ON member.id = actor_id WHERE record.id = md5(%s)::uuid
"""


@pytest.fixture(scope="module")
def connection():
    with open_temporary_database() as url:
        command.upgrade(create_alembic_config(url), "0001")
        with psycopg.connect(url, autocommit=True) as connection:
            connection.execute(INSERT_RELEASED_ROWS)
            migrate_database(url)
            yield connection


@pytest.mark.parametrize("record_name", ["app quote", "variation", "locked", "handover"])
def test_record_names_the_customer_of_its_event(connection, record_name):
    assert connection.execute(SELECT_ACTOR_NAME, [record_name]).fetchall() == [("customer",)]


@pytest.mark.parametrize("record_name", ["paper quote", "open"])
def test_record_on_which_no_customer_acted_names_nobody(connection, record_name):
    assert connection.execute(SELECT_ACTOR_NAME, [record_name]).fetchall() == [(None,)]
