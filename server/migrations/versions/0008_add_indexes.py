"""Add indexes."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(op.f("ix_lead_email"), "lead", ["email"], unique=False)
    op.create_index(op.f("ix_lead_phone"), "lead", ["phone"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_lead_phone"), table_name="lead")
    op.drop_index(op.f("ix_lead_email"), table_name="lead")
