"""One released job: hand-typed dates that overlap, a stage that finished late, and an approved variation."""

from datetime import date

import pytest
from psycopg.rows import dict_row

from ridgecap.schedule.planner import JobInput, StageInput, plan_job
from ridgecap.schedule.working_days import WorkingDays
from tests.migrations.first_release import open_upgraded_database

INSERT_RELEASED_ROWS = """
    INSERT INTO stage_template (id, company_id, name, "order", checklist, archived)
    SELECT pg_temp.to_id(name), pg_temp.to_id('company'), name, 0, '{}', false
    FROM unnest(ARRAY['Lock-up', 'Landscaping']) AS name;
    INSERT INTO job_stage (id, company_id, job_id, template_id, name, "order", state, planned_start,
                           planned_end, actual_end, checklist)
    SELECT gen_random_uuid(), pg_temp.to_id('company'), pg_temp.to_id(job_name), pg_temp.to_id('Lock-up'),
           'Lock-up', stage_order, state, planned_start::date, planned_end::date, actual_end::date, '[]'
    FROM (VALUES ('job 1', 0, 'complete', '2027-03-01', '2027-03-05', '2027-03-10'),
                 ('job 1', 1, 'in_progress', '2027-03-08', '2027-03-20', NULL),
                 ('job 1', 2, 'not_started', '2027-03-15', '2027-03-31', NULL),
                 ('job 2', 0, 'not_started', '2027-03-01', NULL, NULL))
        AS stage (job_name, stage_order, state, planned_start, planned_end, actual_end);
    INSERT INTO variation (id, company_id, job_id, number, reason, status, source, items, total,
                           extra_working_days, created_at)
    VALUES (gen_random_uuid(), pg_temp.to_id('company'), pg_temp.to_id('job 1'), 1, 'Skylight', 'approved',
            'manual', '[]', 0, 2, now());
"""


@pytest.fixture(scope="module")
def connection():
    with open_upgraded_database(INSERT_RELEASED_ROWS, revision="0002") as connection:
        connection.row_factory = dict_row
        yield connection


def query_column(connection, statement):
    return [value for row in connection.execute(statement) for value in row.values()]


def test_replanning_keeps_typed_dates(connection):
    rows = connection.execute("""
        SELECT duration_days, state = 'complete' AS is_complete, actual_end, pinned_start, pinned_end,
               pinned_previous_end, pinned_delay_days
        FROM job_stage WHERE job_id = pg_temp.to_id('job 1') ORDER BY "order"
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
