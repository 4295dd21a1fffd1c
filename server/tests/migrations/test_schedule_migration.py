"""One released job: hand-typed dates that overlap, a stage that finished late, and an approved variation."""

from datetime import date

import psycopg
import pytest
from alembic import command
from psycopg.rows import dict_row

from dev.server.databases import create_alembic_config, open_temporary_database
from ridgecap.schedule.planner import JobInput, StageInput, plan_job
from ridgecap.schedule.working_days import WorkingDays

# `session_replication_role` disables foreign keys, so the rows need no company, lead or quote.
INSERT_RELEASED_ROWS = """
    SET session_replication_role = replica;
    INSERT INTO stage_template (id, company_id, name, "order", checklist, archived)
    SELECT md5(name)::uuid, md5('company')::uuid, name, 0, '{}', false
    FROM unnest(ARRAY['Lock-up', 'Landscaping']) AS name;
    INSERT INTO job (id, company_id, number, lead_id, quote_id, customer_member_id, sold_by, address, status,
                     contract_date, created_at)
    SELECT md5(number::text)::uuid, md5('company')::uuid, number, gen_random_uuid(), gen_random_uuid(),
           gen_random_uuid(), gen_random_uuid(), '1 Test Street', 'construction', '2027-01-04', now()
    FROM generate_series(1, 2) AS number;
    INSERT INTO job_stage (id, company_id, job_id, template_id, name, "order", state, planned_start,
                           planned_end, actual_end, checklist)
    SELECT gen_random_uuid(), md5('company')::uuid, md5(job_number)::uuid, md5('Lock-up')::uuid, 'Lock-up',
           stage_order, state, planned_start::date, planned_end::date, actual_end::date, '[]'
    FROM (VALUES ('1', 0, 'complete', '2027-03-01', '2027-03-05', '2027-03-10'),
                 ('1', 1, 'in_progress', '2027-03-08', '2027-03-20', NULL),
                 ('1', 2, 'not_started', '2027-03-15', '2027-03-31', NULL),
                 ('2', 0, 'not_started', '2027-03-01', NULL, NULL))
        AS stage (job_number, stage_order, state, planned_start, planned_end, actual_end);
    INSERT INTO variation (id, company_id, job_id, number, reason, status, source, items, total,
                           extra_working_days, created_at)
    VALUES (gen_random_uuid(), md5('company')::uuid, md5('1')::uuid, 1, 'Skylight', 'approved', 'manual',
            '[]', 0, 2, now());
"""


@pytest.fixture(scope="module")
def connection():
    with open_temporary_database() as url:
        command.upgrade(create_alembic_config(url), "0001")
        with psycopg.connect(url, autocommit=True, row_factory=dict_row) as connection:
            connection.execute(INSERT_RELEASED_ROWS)
            command.upgrade(create_alembic_config(url), "0002")
            yield connection


def query_column(connection, statement):
    return [value for row in connection.execute(statement) for value in row.values()]


def test_replanning_keeps_typed_dates(connection):
    rows = connection.execute("""
        SELECT duration_days, state = 'complete' AS is_complete, actual_end, pinned_start, pinned_end,
               pinned_previous_end, pinned_delay_days
        FROM job_stage WHERE job_id = md5('1')::uuid ORDER BY "order"
    """)
    job = JobInput(date(2027, 3, 1), [StageInput(**row) for row in rows], variation_days=2)

    plan = plan_job(job, WorkingDays(frozenset([date(2027, 3, 8)])))

    assert [(stage.start.day, stage.end.day) for stage in plan.stages] == [(1, 5), (8, 20), (15, 31)]


def test_only_fully_planned_job_gets_start_date(connection):
    assert query_column(connection, "SELECT start_date FROM job ORDER BY number") == [date(2027, 3, 1), None]


def test_stage_duration_comes_from_typed_dates_or_template(connection):
    statement = "SELECT duration_days FROM job_stage ORDER BY planned_end"

    assert query_column(connection, statement) == [5, 10, 13, 20]


def test_template_gets_starter_or_default_duration(connection):
    assert query_column(connection, "SELECT duration_days FROM stage_template ORDER BY name") == [10, 20]
