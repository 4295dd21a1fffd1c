"""Released records whose events say who acted. Quote 1 was accepted in the app, and quote 2 on paper."""

import pytest

from tests.migrations.first_release import open_upgraded_database

INSERT_RELEASED_ROWS = """
    INSERT INTO variation (id, company_id, job_id, number, reason, status, source, items, total,
                           extra_working_days, created_at)
    VALUES (pg_temp.to_id('variation'), pg_temp.to_id('company'), pg_temp.to_id('job 1'), 1, 'Skylight',
            'declined', 'manual', '[]', 0, 0, now());
    INSERT INTO colour_category (id, company_id, name, "order")
    SELECT pg_temp.to_id(name), pg_temp.to_id('company'), name, 0
    FROM unnest(ARRAY['Roof', 'Bricks']) AS name;
    INSERT INTO selection (id, company_id, job_id, category_id, status, locked_at)
    SELECT pg_temp.to_id(status), pg_temp.to_id('company'), pg_temp.to_id('job 1'), pg_temp.to_id(category),
           status, locked_at
    FROM (VALUES ('Roof', 'locked', now()), ('Bricks', 'open', NULL)) AS choice (category, status, locked_at);
    INSERT INTO handover (id, company_id, job_id, checklist)
    VALUES (pg_temp.to_id('handover'), pg_temp.to_id('company'), pg_temp.to_id('job 1'), '[]');
    INSERT INTO event (id, company_id, kind, audience, actor_id, job_id, recipient_ids, subject_type,
                       subject_id, subject_name, details, occurred_at, created_at)
    SELECT gen_random_uuid(), pg_temp.to_id('company'), kind, 'everyone', pg_temp.to_id(actor),
           pg_temp.to_id('job 1'), '{}', 'job', pg_temp.to_id(subject), '', '{}', now(), now()
    FROM (VALUES ('quote_accepted', 'customer', 'quote 1'), ('quote_accepted', 'sales', 'quote 2'),
                 ('variation_declined', 'customer', 'variation'), ('colours_submitted', 'customer', 'job 1'),
                 ('handover_signed', 'customer', 'job 1')) AS action (kind, actor, subject);
"""
SELECT_ACTOR_NAME = """
    SELECT member.name FROM (
        SELECT id, responded_by FROM quote UNION SELECT id, responded_by FROM variation
        UNION SELECT id, submitted_by FROM selection UNION SELECT id, signed_by FROM handover
    ) AS record (id, actor_id) LEFT JOIN member ON member.id = actor_id WHERE record.id = md5(%s)::uuid
"""


@pytest.fixture(scope="module")
def connection():
    with open_upgraded_database(INSERT_RELEASED_ROWS, revision="head") as connection:
        yield connection


@pytest.mark.parametrize("record_name", ["quote 1", "variation", "locked", "handover"])
def test_record_names_the_customer_of_its_event(connection, record_name):
    assert connection.execute(SELECT_ACTOR_NAME, [record_name]).fetchall() == [("customer",)]


@pytest.mark.parametrize("record_name", ["quote 2", "open"])
def test_record_on_which_no_customer_acted_names_nobody(connection, record_name):
    assert connection.execute(SELECT_ACTOR_NAME, [record_name]).fetchall() == [(None,)]
