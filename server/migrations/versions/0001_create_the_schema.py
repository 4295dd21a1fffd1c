"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_table(
        "attempt_counter",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counter")),
    )
    op.create_table(
        "company",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=True),
        sa.Column("licence_number", sa.Text(), nullable=True),
        sa.Column("logo_path", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("selection_deadline_days", sa.Integer(), nullable=False),
        sa.Column("maintenance_period_days", sa.Integer(), nullable=False),
        sa.Column("handover_checklist", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("quote_inclusions", sa.Text(), nullable=False),
        sa.Column("quote_exclusions", sa.Text(), nullable=False),
        sa.Column("quote_terms", sa.Text(), nullable=False),
        sa.Column("quote_validity_days", sa.Integer(), nullable=True),
        sa.Column("allowance_margin_percent", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "tax_rate >= 0 AND tax_rate <> 'NaN'", name=op.f("ck_company_tax_rate_non_negative")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company")),
    )
    op.create_table(
        "email_code",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("registration", "reset", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_email_code")),
    )
    op.create_table(
        "outbox_email",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("attachment", postgresql.JSONB(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_email")),
    )
    op.create_table(
        "billing_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("deposit_percent", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("stage_shares", postgresql.JSONB(), nullable=False),
        sa.Column("payment_terms_days", sa.Integer(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("bank_code", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_billing_settings_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_settings")),
    )
    op.create_table(
        "colour_category",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "house_part",
            sa.Enum(
                "roof",
                "walls",
                "windows",
                "portico",
                "frontDoor",
                "garageDoor",
                "driveway",
                name="housepart",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_colour_category_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_colour_category")),
    )
    op.create_index(op.f("ix_colour_category_company_id"), "colour_category", ["company_id"], unique=False)
    op.create_table(
        "house_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("inclusions", sa.Text(), nullable=False),
        sa.Column("exclusions", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_house_template_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_house_template")),
    )
    op.create_index(op.f("ix_house_template_company_id"), "house_template", ["company_id"], unique=False)
    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "sales", "supervisor", "customer", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_invite_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite")),
    )
    op.create_index(op.f("ix_invite_company_id"), "invite", ["company_id"], unique=False)
    op.create_index(op.f("ix_invite_email"), "invite", ["email"], unique=False)
    op.create_index(
        "uq_invite_unused",
        "invite",
        ["company_id", "email"],
        unique=True,
        postgresql_where=sa.text("used_at IS NULL"),
    )
    op.create_table(
        "login_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_login_session_account_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_session")),
    )
    op.create_index(op.f("ix_login_session_account_id"), "login_session", ["account_id"], unique=False)
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("admin", "sales", "supervisor", "customer", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("email_notifications", sa.Boolean(), nullable=False),
        sa.Column("updates_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_uid"],
            ["account.id"],
            name=op.f("fk_member_auth_uid"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_member_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
    )
    op.create_index(op.f("ix_member_auth_uid"), "member", ["auth_uid"], unique=False)
    op.create_index(op.f("ix_member_company_id"), "member", ["company_id"], unique=False)
    op.create_index(
        "uq_member_email",
        "member",
        ["company_id", "email"],
        unique=True,
        postgresql_where=sa.text("email <> ''"),
    )
    op.create_table(
        "price_list_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "standard",
                "prime_cost",
                "provisional_sum",
                "credit",
                name="linekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "unit_price >= 0 AND unit_price <> 'NaN'", name=op.f("ck_price_list_item_unit_price_non_negative")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_price_list_item_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_list_item")),
    )
    op.create_index(op.f("ix_price_list_item_company_id"), "price_list_item", ["company_id"], unique=False)
    op.create_table(
        "quote_counter",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_quote_counter_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_quote_counter")),
    )
    op.create_table(
        "record_change",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "company",
                "member",
                "invite",
                "lead",
                "quote",
                "priceListItem",
                "houseTemplate",
                "stageTemplate",
                "job",
                "jobStage",
                "note",
                "colourCategory",
                "colourOption",
                "selection",
                "variation",
                "allowanceCost",
                "billingSettings",
                "claimSchedule",
                "claim",
                "payment",
                "handover",
                "defect",
                "maintenanceRequest",
                "comment",
                "event",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_record_change_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", "record_type", "record_id", name=op.f("pk_record_change")),
    )
    op.create_index(
        op.f("ix_record_change_company_id_sequence"), "record_change", ["company_id", "sequence"], unique=True
    )
    op.create_table(
        "stage_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("checklist", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_stage_template_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_template")),
    )
    op.create_index(op.f("ix_stage_template_company_id"), "stage_template", ["company_id"], unique=False)
    op.create_table(
        "stored_content",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_stored_content_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_content")),
    )
    op.create_table(
        "colour_option",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("hex", sa.Text(), nullable=True),
        sa.Column("image_path", sa.Text(), nullable=True),
        sa.Column("upgrade_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "upgrade_price >= 0 AND upgrade_price <> 'NaN'",
            name=op.f("ck_colour_option_upgrade_price_non_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["colour_category.id"],
            name=op.f("fk_colour_option_category_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_colour_option_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_colour_option")),
    )
    op.create_index(op.f("ix_colour_option_category_id"), "colour_option", ["category_id"], unique=False)
    op.create_index(op.f("ix_colour_option_company_id"), "colour_option", ["company_id"], unique=False)
    op.create_table(
        "export",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="exportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_export_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"],
            ["member.id"],
            name=op.f("fk_export_requested_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export")),
    )
    op.create_index(op.f("ix_export_company_id"), "export", ["company_id"], unique=False)
    op.create_index(
        "uq_export_pending",
        "export",
        ["company_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "idempotent_request",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_idempotent_request_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("member_id", "key", name=op.f("pk_idempotent_request")),
    )
    op.create_table(
        "lead",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("site_address", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "web", "referral", "display_home", "other", name="leadsource", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "new", "contacted", "quoted", "won", "lost", name="leadstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("follow_up_on", sa.Date(), nullable=True),
        sa.Column("lost_reason", sa.Text(), nullable=True),
        sa.Column("history", postgresql.JSONB(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["member.id"],
            name=op.f("fk_lead_assignee_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_lead_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["member.id"],
            name=op.f("fk_lead_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead")),
    )
    op.create_index(
        op.f("ix_lead_company_id_created_at_id"), "lead", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_lead_search_text_trigram",
        "lead",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "push_token",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("login_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_push_token_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_session.id"],
            name=op.f("fk_push_token_login_session_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_push_token_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_token")),
    )
    op.create_index(op.f("ix_push_token_login_session_id"), "push_token", ["login_session_id"], unique=False)
    op.create_index(op.f("ix_push_token_member_id"), "push_token", ["member_id"], unique=False)
    op.create_table(
        "refresh_token",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("login_session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_session.id"],
            name=op.f("fk_refresh_token_login_session_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_refresh_token_member_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_token")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_refresh_token_token_hash")),
    )
    op.create_index(
        op.f("ix_refresh_token_login_session_id"), "refresh_token", ["login_session_id"], unique=False
    )
    op.create_table(
        "stored_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("storage_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("is_blank", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_stored_file_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["member.id"],
            name=op.f("fk_stored_file_uploader_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_file")),
    )
    op.create_index(op.f("ix_stored_file_company_id"), "stored_file", ["company_id"], unique=False)
    op.create_index(op.f("ix_stored_file_storage_id"), "stored_file", ["storage_id"], unique=False)
    op.create_table(
        "quote",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "accepted",
                "declined",
                "superseded",
                name="quotestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("discount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("inclusions", sa.Text(), nullable=False),
        sa.Column("exclusions", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("hide_line_prices", sa.Boolean(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("accepted_by_name", sa.Text(), nullable=True),
        sa.Column("paper_signed_on", sa.Date(), nullable=True),
        sa.Column("paper_photo_path", sa.Text(), nullable=True),
        sa.Column("paper_recorded_by", sa.Uuid(), nullable=True),
        sa.Column("customer_member_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "discount >= 0 AND discount <> 'NaN'", name=op.f("ck_quote_discount_non_negative")
        ),
        sa.CheckConstraint("total >= 0 AND total <> 'NaN'", name=op.f("ck_quote_total_non_negative")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_quote_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["member.id"],
            name=op.f("fk_quote_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["customer_member_id"],
            ["member.id"],
            name=op.f("fk_quote_customer_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["lead.id"], name=op.f("fk_quote_lead_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["paper_recorded_by"],
            ["member.id"],
            name=op.f("fk_quote_paper_recorded_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quote")),
        sa.UniqueConstraint(
            "company_id", "number", "version", name=op.f("uq_quote_company_id_number_version")
        ),
        sa.UniqueConstraint("lead_id", "version", name=op.f("uq_quote_lead_id_version")),
    )
    op.create_index(op.f("ix_quote_customer_member_id"), "quote", ["customer_member_id"], unique=False)
    op.create_index(op.f("ix_quote_paper_photo_path"), "quote", ["paper_photo_path"], unique=False)
    op.create_index(
        "uq_quote_accepted_per_lead",
        "quote",
        ["lead_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(
        "uq_quote_sent_per_lead",
        "quote",
        ["lead_id"],
        unique=True,
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("customer_member_id", sa.Uuid(), nullable=False),
        sa.Column("supervisor_id", sa.Uuid(), nullable=True),
        sa.Column("sold_by", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pre_construction",
                "construction",
                "handover",
                "maintenance",
                "closed",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("contract_date", sa.Date(), nullable=False),
        sa.Column("handover_date", sa.Date(), nullable=True),
        sa.Column("maintenance_ends_on", sa.Date(), nullable=True),
        sa.Column("colours_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_job_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["customer_member_id"],
            ["member.id"],
            name=op.f("fk_job_customer_member_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["lead.id"], name=op.f("fk_job_lead_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"], ["quote.id"], name=op.f("fk_job_quote_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["sold_by"], ["member.id"], name=op.f("fk_job_sold_by"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["supervisor_id"],
            ["member.id"],
            name=op.f("fk_job_supervisor_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_job_company_id_number")),
        sa.UniqueConstraint("lead_id", name=op.f("uq_job_lead_id")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_job_quote_id")),
    )
    op.create_index(op.f("ix_job_customer_member_id"), "job", ["customer_member_id"], unique=False)
    op.create_table(
        "quote_item",
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "standard",
                "prime_cost",
                "provisional_sum",
                "credit",
                name="linekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.CheckConstraint("qty >= 0 AND qty <> 'NaN'", name=op.f("ck_quote_item_qty_non_negative")),
        sa.CheckConstraint(
            "unit_price >= 0 AND unit_price <> 'NaN'", name=op.f("ck_quote_item_unit_price_non_negative")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_quote_item_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["quote_id"],
            ["quote.id"],
            name=op.f("fk_quote_item_quote_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("quote_id", "id", name=op.f("pk_quote_item")),
    )
    op.create_table(
        "allowance_cost",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("actual_cost", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("margin_percent", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("recorded_by", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "actual_cost >= 0 AND actual_cost <> 'NaN'",
            name=op.f("ck_allowance_cost_actual_cost_non_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_allowance_cost_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"],
            ["job.id"],
            name=op.f("fk_allowance_cost_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by"],
            ["member.id"],
            name=op.f("fk_allowance_cost_recorded_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_allowance_cost")),
        sa.UniqueConstraint("job_id", "item_id", name=op.f("uq_allowance_cost_job_id_item_id")),
    )
    op.create_index(op.f("ix_allowance_cost_job_id"), "allowance_cost", ["job_id"], unique=False)
    op.create_table(
        "claim_schedule",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("contract_price", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("instalments", postgresql.JSONB(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_claim_schedule_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"],
            ["job.id"],
            name=op.f("fk_claim_schedule_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim_schedule")),
    )
    op.create_index(op.f("ix_claim_schedule_job_id"), "claim_schedule", ["job_id"], unique=False)
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "quote_sent",
                "quote_accepted",
                "quote_declined",
                "job_created",
                "stage_started",
                "stage_completed",
                "stage_reopened",
                "note_shared",
                "colours_due",
                "colours_overdue",
                "colours_submitted",
                "colours_unlocked",
                "variation_sent",
                "variation_approved",
                "variation_declined",
                "claim_issued",
                "claim_voided",
                "payment_recorded",
                "payment_corrected",
                "payment_deleted",
                "handover_ready",
                "handover_signed",
                "request_raised",
                "request_assigned",
                "request_status_changed",
                "request_commented",
                name="eventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "audience",
            sa.Enum("staff", "everyone", name="eventaudience", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "company",
                "member",
                "invite",
                "lead",
                "quote",
                "priceListItem",
                "houseTemplate",
                "stageTemplate",
                "job",
                "jobStage",
                "note",
                "colourCategory",
                "colourOption",
                "selection",
                "variation",
                "allowanceCost",
                "billingSettings",
                "claimSchedule",
                "claim",
                "payment",
                "handover",
                "defect",
                "maintenanceRequest",
                "comment",
                "event",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["member.id"], name=op.f("fk_event_actor_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_event_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_event_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event")),
    )
    op.create_index(
        op.f("ix_event_company_id_created_at"), "event", ["company_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_event_job_id"), "event", ["job_id"], unique=False)
    op.create_index(op.f("ix_event_subject_id"), "event", ["subject_id"], unique=False)
    op.create_table(
        "handover",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("checklist", postgresql.JSONB(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=True),
        sa.Column("signature_path", sa.Text(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_handover_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_handover_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handover")),
        sa.UniqueConstraint("job_id", name=op.f("uq_handover_job_id")),
    )
    op.create_index(op.f("ix_handover_signature_path"), "handover", ["signature_path"], unique=False)
    op.create_table(
        "job_stage",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "not_started", "in_progress", "complete", name="stagestate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("planned_start", sa.Date(), nullable=True),
        sa.Column("planned_end", sa.Date(), nullable=True),
        sa.Column("actual_start", sa.Date(), nullable=True),
        sa.Column("actual_end", sa.Date(), nullable=True),
        sa.Column("checklist", postgresql.JSONB(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_job_stage_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_job_stage_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_stage")),
    )
    op.create_index(op.f("ix_job_stage_job_id"), "job_stage", ["job_id"], unique=False)
    op.create_index(op.f("ix_job_stage_template_id"), "job_stage", ["template_id"], unique=False)
    op.create_table(
        "maintenance_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("raised_by", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("photo_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("low", "normal", "urgent", name="requestpriority", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "scheduled",
                "in_progress",
                "resolved",
                "rejected",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("scheduled_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("cardinality(photo_paths) <= 6", name=op.f("ck_maintenance_request_photo_count")),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["member.id"],
            name=op.f("fk_maintenance_request_assignee_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_maintenance_request_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"],
            ["job.id"],
            name=op.f("fk_maintenance_request_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["raised_by"],
            ["member.id"],
            name=op.f("fk_maintenance_request_raised_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_request")),
    )
    op.create_index(
        op.f("ix_maintenance_request_company_id_created_at"),
        "maintenance_request",
        ["company_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_maintenance_request_job_id"), "maintenance_request", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_maintenance_request_photo_paths"),
        "maintenance_request",
        ["photo_paths"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "selection",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "submitted", "locked", name="selectionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("locked_option", postgresql.JSONB(), nullable=True),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unlock_reason", sa.Text(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["colour_category.id"],
            name=op.f("fk_selection_category_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_selection_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_selection_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["option_id"],
            ["colour_option.id"],
            name=op.f("fk_selection_option_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_selection")),
        sa.UniqueConstraint("category_id", "job_id", name=op.f("uq_selection_category_id_job_id")),
    )
    op.create_index(op.f("ix_selection_job_id"), "selection", ["job_id"], unique=False)
    op.create_index(op.f("ix_selection_option_id"), "selection", ["option_id"], unique=False)
    op.create_table(
        "variation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "approved",
                "declined",
                "withdrawn",
                name="variationstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("manual", "colours", "allowance", name="variationsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("allowance_item_id", sa.Uuid(), nullable=True),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("extra_working_days", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("signer_name", sa.Text(), nullable=True),
        sa.Column("signature_path", sa.Text(), nullable=True),
        sa.Column("price_after_approval", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_variation_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_variation_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_variation")),
        sa.UniqueConstraint("job_id", "number", name=op.f("uq_variation_job_id_number")),
    )
    op.create_index(op.f("ix_variation_job_id"), "variation", ["job_id"], unique=False)
    op.create_index(op.f("ix_variation_signature_path"), "variation", ["signature_path"], unique=False)
    op.create_table(
        "claim",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("deposit", "stage", "adjustment", name="claimkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "issued", "void", name="claimstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("invoice", postgresql.JSONB(), nullable=True),
        sa.Column("variations", postgresql.JSONB(), nullable=False),
        sa.Column("voided_on", sa.Date(), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("reissue_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("(status = 'draft') = (invoice IS NULL)", name=op.f("ck_claim_invoiced_at_issue")),
        sa.CheckConstraint("(status = 'draft') = (number IS NULL)", name=op.f("ck_claim_numbered_at_issue")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_claim_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_claim_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["reissue_id"],
            ["claim.id"],
            name=op.f("fk_claim_reissue_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"],
            ["job_stage.id"],
            name=op.f("fk_claim_stage_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_claim_company_id_number")),
    )
    op.create_index(op.f("ix_claim_job_id"), "claim", ["job_id"], unique=False)
    op.create_index(
        "uq_claim_deposit",
        "claim",
        ["job_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'deposit' AND status <> 'void'"),
    )
    op.create_index(
        "uq_claim_stage", "claim", ["stage_id"], unique=True, postgresql_where=sa.text("status <> 'void'")
    )
    op.create_table(
        "comment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["member.id"],
            name=op.f("fk_comment_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_comment_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["maintenance_request.id"],
            name=op.f("fk_comment_request_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comment")),
    )
    op.create_index(op.f("ix_comment_request_id"), "comment", ["request_id"], unique=False)
    op.create_table(
        "defect",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("photo_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("fixed", sa.Boolean(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_defect_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["member.id"],
            name=op.f("fk_defect_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_defect_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["maintenance_request.id"],
            name=op.f("fk_defect_request_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect")),
    )
    op.create_index(op.f("ix_defect_job_id"), "defect", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_defect_photo_paths"), "defect", ["photo_paths"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("stage_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_paths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("shared_with_customer", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["member.id"],
            name=op.f("fk_note_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_note_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_note_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["stage_id"],
            ["job_stage.id"],
            name=op.f("fk_note_stage_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_note")),
    )
    op.create_index(op.f("ix_note_job_id"), "note", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_note_photo_paths"), "note", ["photo_paths"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "billed_variation",
        sa.Column("variation_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["claim_id"],
            ["claim.id"],
            name=op.f("fk_billed_variation_claim_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_billed_variation_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["variation_id"],
            ["variation.id"],
            name=op.f("fk_billed_variation_variation_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("variation_id", name=op.f("pk_billed_variation")),
    )
    op.create_index(op.f("ix_billed_variation_claim_id"), "billed_variation", ["claim_id"], unique=False)
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("is_refund", sa.Boolean(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("amount >= 0 AND amount <> 'NaN'", name=op.f("ck_payment_amount_non_negative")),
        sa.ForeignKeyConstraint(
            ["claim_id"],
            ["claim.id"],
            name=op.f("fk_payment_claim_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["company.id"],
            name=op.f("fk_payment_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["member.id"],
            name=op.f("fk_payment_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["job.id"], name=op.f("fk_payment_job_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment")),
    )
    op.create_index(op.f("ix_payment_claim_id"), "payment", ["claim_id"], unique=False)
    op.create_index(op.f("ix_payment_company_id"), "payment", ["company_id"], unique=False)
    op.create_index(op.f("ix_payment_job_id"), "payment", ["job_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_payment_job_id"), table_name="payment")
    op.drop_index(op.f("ix_payment_company_id"), table_name="payment")
    op.drop_index(op.f("ix_payment_claim_id"), table_name="payment")
    op.drop_table("payment")
    op.drop_index(op.f("ix_billed_variation_claim_id"), table_name="billed_variation")
    op.drop_table("billed_variation")
    op.drop_index(op.f("ix_note_photo_paths"), table_name="note", postgresql_using="gin")
    op.drop_index(op.f("ix_note_job_id"), table_name="note")
    op.drop_table("note")
    op.drop_index(op.f("ix_defect_photo_paths"), table_name="defect", postgresql_using="gin")
    op.drop_index(op.f("ix_defect_job_id"), table_name="defect")
    op.drop_table("defect")
    op.drop_index(op.f("ix_comment_request_id"), table_name="comment")
    op.drop_table("comment")
    op.drop_index("uq_claim_stage", table_name="claim", postgresql_where=sa.text("status <> 'void'"))
    op.drop_index(
        "uq_claim_deposit",
        table_name="claim",
        postgresql_where=sa.text("kind = 'deposit' AND status <> 'void'"),
    )
    op.drop_index(op.f("ix_claim_job_id"), table_name="claim")
    op.drop_table("claim")
    op.drop_index(op.f("ix_variation_signature_path"), table_name="variation")
    op.drop_index(op.f("ix_variation_job_id"), table_name="variation")
    op.drop_table("variation")
    op.drop_index(op.f("ix_selection_option_id"), table_name="selection")
    op.drop_index(op.f("ix_selection_job_id"), table_name="selection")
    op.drop_table("selection")
    op.drop_index(
        op.f("ix_maintenance_request_photo_paths"), table_name="maintenance_request", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_maintenance_request_job_id"), table_name="maintenance_request")
    op.drop_index(op.f("ix_maintenance_request_company_id_created_at"), table_name="maintenance_request")
    op.drop_table("maintenance_request")
    op.drop_index(op.f("ix_job_stage_template_id"), table_name="job_stage")
    op.drop_index(op.f("ix_job_stage_job_id"), table_name="job_stage")
    op.drop_table("job_stage")
    op.drop_index(op.f("ix_handover_signature_path"), table_name="handover")
    op.drop_table("handover")
    op.drop_index(op.f("ix_event_subject_id"), table_name="event")
    op.drop_index(op.f("ix_event_job_id"), table_name="event")
    op.drop_index(op.f("ix_event_company_id_created_at"), table_name="event")
    op.drop_table("event")
    op.drop_index(op.f("ix_claim_schedule_job_id"), table_name="claim_schedule")
    op.drop_table("claim_schedule")
    op.drop_index(op.f("ix_allowance_cost_job_id"), table_name="allowance_cost")
    op.drop_table("allowance_cost")
    op.drop_table("quote_item")
    op.drop_index(op.f("ix_job_customer_member_id"), table_name="job")
    op.drop_table("job")
    op.drop_index("uq_quote_sent_per_lead", table_name="quote", postgresql_where=sa.text("status = 'sent'"))
    op.drop_index(
        "uq_quote_accepted_per_lead", table_name="quote", postgresql_where=sa.text("status = 'accepted'")
    )
    op.drop_index(op.f("ix_quote_paper_photo_path"), table_name="quote")
    op.drop_index(op.f("ix_quote_customer_member_id"), table_name="quote")
    op.drop_table("quote")
    op.drop_index(op.f("ix_stored_file_storage_id"), table_name="stored_file")
    op.drop_index(op.f("ix_stored_file_company_id"), table_name="stored_file")
    op.drop_table("stored_file")
    op.drop_index(op.f("ix_refresh_token_login_session_id"), table_name="refresh_token")
    op.drop_table("refresh_token")
    op.drop_index(op.f("ix_push_token_member_id"), table_name="push_token")
    op.drop_index(op.f("ix_push_token_login_session_id"), table_name="push_token")
    op.drop_table("push_token")
    op.drop_index(
        "ix_lead_search_text_trigram",
        table_name="lead",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_lead_company_id_created_at_id"), table_name="lead")
    op.drop_table("lead")
    op.drop_table("idempotent_request")
    op.drop_index("uq_export_pending", table_name="export", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index(op.f("ix_export_company_id"), table_name="export")
    op.drop_table("export")
    op.drop_index(op.f("ix_colour_option_company_id"), table_name="colour_option")
    op.drop_index(op.f("ix_colour_option_category_id"), table_name="colour_option")
    op.drop_table("colour_option")
    op.drop_table("stored_content")
    op.drop_index(op.f("ix_stage_template_company_id"), table_name="stage_template")
    op.drop_table("stage_template")
    op.drop_index(op.f("ix_record_change_company_id_sequence"), table_name="record_change")
    op.drop_table("record_change")
    op.drop_table("quote_counter")
    op.drop_index(op.f("ix_price_list_item_company_id"), table_name="price_list_item")
    op.drop_table("price_list_item")
    op.drop_index("uq_member_email", table_name="member", postgresql_where=sa.text("email <> ''"))
    op.drop_index(op.f("ix_member_company_id"), table_name="member")
    op.drop_index(op.f("ix_member_auth_uid"), table_name="member")
    op.drop_table("member")
    op.drop_index(op.f("ix_login_session_account_id"), table_name="login_session")
    op.drop_table("login_session")
    op.drop_index("uq_invite_unused", table_name="invite", postgresql_where=sa.text("used_at IS NULL"))
    op.drop_index(op.f("ix_invite_email"), table_name="invite")
    op.drop_index(op.f("ix_invite_company_id"), table_name="invite")
    op.drop_table("invite")
    op.drop_index(op.f("ix_house_template_company_id"), table_name="house_template")
    op.drop_table("house_template")
    op.drop_index(op.f("ix_colour_category_company_id"), table_name="colour_category")
    op.drop_table("colour_category")
    op.drop_table("billing_settings")
    op.drop_table("outbox_email")
    op.drop_table("email_code")
    op.drop_table("company")
    op.drop_table("attempt_counter")
    op.drop_table("account")
