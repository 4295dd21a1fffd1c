"""Add the schedule."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

SET_TEMPLATE_DURATIONS = """
    UPDATE stage_template SET duration_days = starter.duration_days
    FROM (VALUES ('site works', 5), ('base', 10), ('frame', 13), ('lock-up', 20), ('fixing', 25),
                 ('fit-off', 25), ('completion', 15)) AS starter (name, duration_days)
    WHERE lower(stage_template.name) = starter.name
"""

# A duration is the weekdays between the typed dates, or else the template's. Typed dates already allow for
# the earlier stages and for approved variations, so neither may move them. It is one statement, because
# a second update of a row defers foreign key checks, which blocks ALTER TABLE in later migrations.
SET_STAGE_INPUTS = """
    UPDATE job_stage SET
        duration_days = COALESCE(
            (SELECT LEAST(count(*), 365) FROM generate_series(0, planned_end - planned_start) AS day_offset
             WHERE extract(isodow FROM planned_start + day_offset) < 6 HAVING count(*) > 0),
            (SELECT duration_days FROM stage_template WHERE id = job_stage.template_id),
            duration_days
        ),
        pinned_start = planned_start,
        pinned_end = planned_end,
        pinned_previous_end = (
            SELECT max(COALESCE(earlier.actual_end, earlier.planned_end)) FROM job_stage AS earlier
            WHERE earlier.job_id = job_stage.job_id AND earlier."order" < job_stage."order"
        ),
        pinned_delay_days = (
            SELECT COALESCE(sum(extra_working_days), 0) FROM variation
            WHERE variation.job_id = job_stage.job_id AND variation.status = 'approved'
                AND job_stage."order" = (
                    SELECT max(other."order") FROM job_stage AS other WHERE other.job_id = job_stage.job_id
                )
        )
"""

# A job with a missing date gets no start date, so that the planner does not fill the gap with a guess.
# The first `refresh_holiday_calendars` task sets `original_finish`, which needs the holidays.
SET_START_DATES = """
    UPDATE job SET start_date = (
        SELECT min(planned_start) FROM job_stage WHERE job_stage.job_id = job.id
        HAVING bool_and(planned_start IS NOT NULL AND planned_end IS NOT NULL)
    )
"""


def upgrade() -> None:
    op.create_table(
        "holiday_calendar",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("subdivision", sa.Text(), nullable=True),
        sa.Column("holidays", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_holiday_calendar_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holiday_calendar")),
        sa.UniqueConstraint("company_id", name=op.f("uq_holiday_calendar_company_id")),
    )
    op.create_table(
        "shutdown",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_shutdown_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shutdown")),
    )
    op.create_index(op.f("ix_shutdown_company_id"), "shutdown", ["company_id"], unique=False)
    op.create_table(
        "delay",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "cause",
            sa.Enum(
                "rain",
                "weather",
                "materials",
                "trades",
                "inspection",
                "site",
                "customer",
                "other",
                name="delaycause",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("shared_with_customer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["member.id"],
            name=op.f("fk_delay_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_delay_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_delay_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"],
            ["job_stage.id"],
            name=op.f("fk_delay_stage_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delay")),
    )
    op.create_index(op.f("ix_delay_job_id"), "delay", ["job_id"], unique=False)
    op.create_index(op.f("ix_delay_stage_id"), "delay", ["stage_id"], unique=False)
    op.add_column("job", sa.Column("start_date", sa.Date(), nullable=True))
    op.add_column("job", sa.Column("original_finish", sa.Date(), nullable=True))
    op.add_column("job", sa.Column("due_finish", sa.Date(), nullable=True))
    op.add_column("job_stage", sa.Column("duration_days", sa.Integer(), nullable=False, server_default="10"))
    op.add_column("job_stage", sa.Column("pinned_start", sa.Date(), nullable=True))
    op.add_column("job_stage", sa.Column("pinned_end", sa.Date(), nullable=True))
    op.add_column("job_stage", sa.Column("pinned_previous_end", sa.Date(), nullable=True))
    op.add_column(
        "job_stage", sa.Column("pinned_delay_days", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "stage_template", sa.Column("duration_days", sa.Integer(), nullable=False, server_default="10")
    )
    for statement in (SET_TEMPLATE_DURATIONS, SET_STAGE_INPUTS, SET_START_DATES):
        op.execute(statement)


def downgrade() -> None:
    op.drop_column("stage_template", "duration_days")
    op.drop_column("job_stage", "pinned_delay_days")
    op.drop_column("job_stage", "pinned_previous_end")
    op.drop_column("job_stage", "pinned_end")
    op.drop_column("job_stage", "pinned_start")
    op.drop_column("job_stage", "duration_days")
    op.drop_column("job", "due_finish")
    op.drop_column("job", "original_finish")
    op.drop_column("job", "start_date")
    op.drop_index(op.f("ix_delay_stage_id"), table_name="delay")
    op.drop_index(op.f("ix_delay_job_id"), table_name="delay")
    op.drop_table("delay")
    op.drop_index(op.f("ix_shutdown_company_id"), table_name="shutdown")
    op.drop_table("shutdown")
    op.drop_table("holiday_calendar")
