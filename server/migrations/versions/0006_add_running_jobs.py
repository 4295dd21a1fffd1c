"""Add running jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def replace_number_check(condition: str) -> None:
    name = op.f("ck_claim_numbered_at_issue")
    op.drop_constraint(name, "claim", type_="check")
    op.create_check_constraint(name, "claim", condition)


def upgrade() -> None:
    replace_number_check("(status = 'draft' OR kind = 'opening') = (number IS NULL)")
    op.create_table(
        "reversed_payment",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("reversed_on", sa.Date(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("is_refund", sa.Boolean(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("corrected_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["claim_id"],
            ["claim.id"],
            name=op.f("fk_reversed_payment_claim_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_reversed_payment_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reversed_payment")),
    )
    op.create_index(op.f("ix_reversed_payment_claim_id"), "reversed_payment", ["claim_id"], unique=False)
    op.create_index(op.f("ix_reversed_payment_company_id"), "reversed_payment", ["company_id"], unique=False)
    op.add_column("claim", sa.Column("opening", postgresql.JSONB(), nullable=True))
    op.create_index(
        "uq_claim_opening", "claim", ["job_id"], unique=True, postgresql_where=sa.text("kind = 'opening'")
    )
    op.add_column(
        "job", sa.Column("is_backfilled", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
    op.add_column(
        "job", sa.Column("is_email_held", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
    op.add_column(
        "lead", sa.Column("is_backfilled", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
    op.add_column("payment", sa.Column("corrected_on", sa.Date(), nullable=True))
    op.add_column(
        "quote", sa.Column("is_backfilled", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )


def downgrade() -> None:
    replace_number_check("(status = 'draft') = (number IS NULL)")
    op.drop_column("quote", "is_backfilled")
    op.drop_column("payment", "corrected_on")
    op.drop_column("lead", "is_backfilled")
    op.drop_column("job", "is_email_held")
    op.drop_column("job", "is_backfilled")
    op.drop_index("uq_claim_opening", table_name="claim", postgresql_where=sa.text("kind = 'opening'"))
    op.drop_column("claim", "opening")
    op.drop_index(op.f("ix_reversed_payment_company_id"), table_name="reversed_payment")
    op.drop_index(op.f("ix_reversed_payment_claim_id"), table_name="reversed_payment")
    op.drop_table("reversed_payment")
