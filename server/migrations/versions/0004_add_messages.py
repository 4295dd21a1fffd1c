"""Add messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["member.id"],
            name=op.f("fk_message_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_message_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_message_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message")),
        sa.UniqueConstraint("job_id", "number", name=op.f("uq_message_job_id_number")),
    )
    op.create_index(
        "ix_message_email_pending",
        "message",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("is_email_pending"),
    )
    op.create_index(op.f("ix_message_job_id"), "message", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_message_photo_paths"), "message", ["photo_paths"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "read_marker",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("message_number", sa.Integer(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_read_marker_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_read_marker_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_read_marker_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_read_marker")),
        sa.UniqueConstraint("member_id", "job_id", name=op.f("uq_read_marker_member_id_job_id")),
    )
    op.create_index(op.f("ix_read_marker_job_id"), "read_marker", ["job_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_read_marker_job_id"), table_name="read_marker")
    op.drop_table("read_marker")
    op.drop_index(op.f("ix_message_photo_paths"), table_name="message", postgresql_using="gin")
    op.drop_index(op.f("ix_message_job_id"), table_name="message")
    op.drop_index(
        "ix_message_email_pending", table_name="message", postgresql_where=sa.text("is_email_pending")
    )
    op.drop_table("message")
