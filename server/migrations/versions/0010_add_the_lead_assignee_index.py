"""Add an index on the assignee of a lead."""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(op.f("ix_lead_assignee_id"), "lead", ["assignee_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_lead_assignee_id"), table_name="lead")
