"""Add indexes, and drop a redundant foreign key."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.drop_constraint(op.f("fk_quote_item_company_id"), "quote_item", type_="foreignkey")
    op.create_index(op.f("ix_allowance_cost_company_id"), "allowance_cost", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_claim_schedule_company_id_job_id"), "claim_schedule", ["company_id", "job_id"], unique=False
    )
    op.create_index(
        op.f("ix_comment_company_id_created_at"), "comment", ["company_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_defect_company_id_created_at"), "defect", ["company_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_delay_company_id_occurred_on"), "delay", ["company_id", "occurred_on"], unique=False
    )
    op.create_index(
        op.f("ix_document_company_id_created_at"), "document", ["company_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_document_revision_company_id_document_id"),
        "document_revision",
        ["company_id", "document_id"],
        unique=False,
    )
    op.create_index(op.f("ix_handover_company_id_job_id"), "handover", ["company_id", "job_id"], unique=False)
    op.create_index(
        op.f("ix_job_stage_company_id_job_id"), "job_stage", ["company_id", "job_id"], unique=False
    )
    op.create_index(op.f("ix_lead_email"), "lead", ["email"], unique=False)
    op.create_index(op.f("ix_lead_phone"), "lead", ["phone"], unique=False)
    op.drop_index(op.f("ix_member_company_id"), table_name="member")
    op.create_index(op.f("ix_member_company_id_name"), "member", ["company_id", "name"], unique=False)
    op.create_index(op.f("ix_note_company_id_created_at"), "note", ["company_id", "created_at"], unique=False)
    op.drop_index(op.f("ix_payment_company_id"), table_name="payment")
    op.create_index(op.f("ix_payment_company_id_paid_on"), "payment", ["company_id", "paid_on"], unique=False)
    op.create_index(
        op.f("ix_selection_company_id_job_id"), "selection", ["company_id", "job_id"], unique=False
    )
    op.create_index(
        op.f("ix_variation_company_id_job_id"), "variation", ["company_id", "job_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_variation_company_id_job_id"), table_name="variation")
    op.drop_index(op.f("ix_selection_company_id_job_id"), table_name="selection")
    op.drop_index(op.f("ix_payment_company_id_paid_on"), table_name="payment")
    op.create_index(op.f("ix_payment_company_id"), "payment", ["company_id"], unique=False)
    op.drop_index(op.f("ix_note_company_id_created_at"), table_name="note")
    op.drop_index(op.f("ix_member_company_id_name"), table_name="member")
    op.create_index(op.f("ix_member_company_id"), "member", ["company_id"], unique=False)
    op.drop_index(op.f("ix_lead_phone"), table_name="lead")
    op.drop_index(op.f("ix_lead_email"), table_name="lead")
    op.drop_index(op.f("ix_job_stage_company_id_job_id"), table_name="job_stage")
    op.drop_index(op.f("ix_handover_company_id_job_id"), table_name="handover")
    op.drop_index(op.f("ix_document_revision_company_id_document_id"), table_name="document_revision")
    op.drop_index(op.f("ix_document_company_id_created_at"), table_name="document")
    op.drop_index(op.f("ix_delay_company_id_occurred_on"), table_name="delay")
    op.drop_index(op.f("ix_defect_company_id_created_at"), table_name="defect")
    op.drop_index(op.f("ix_comment_company_id_created_at"), table_name="comment")
    op.drop_index(op.f("ix_claim_schedule_company_id_job_id"), table_name="claim_schedule")
    op.drop_index(op.f("ix_allowance_cost_company_id"), table_name="allowance_cost")
    op.create_foreign_key(
        op.f("fk_quote_item_company_id"),
        "quote_item",
        "company",
        ["company_id"],
        ["id"],
        deferrable=True,
        initially="DEFERRED",
    )
