"""Add joint owners, and the customer who acted on each record."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

JOINT_OWNER_TABLES = ("lead", "quote", "job")
MEMBER_COLUMNS = (
    *((table, "joint_owner_id") for table in JOINT_OWNER_TABLES),
    ("quote", "responded_by"),
    ("variation", "responded_by"),
    ("selection", "chosen_by"),
    ("selection", "submitted_by"),
    ("handover", "signed_by"),
)

# Events name the actor even if the recipient has changed since. No event records a single choice of
# colour, so `selection.chosen_by` stays null.
BACKFILL_STATEMENT = """
    WITH action AS (
        SELECT event.* FROM event JOIN member ON member.id = event.actor_id WHERE member.role = 'customer'
    ), quotes AS (
        UPDATE quote SET responded_by = actor_id FROM action
        WHERE subject_id = quote.id AND kind IN ('quote_accepted', 'quote_declined')
    ), variations AS (
        UPDATE variation SET responded_by = actor_id FROM action
        WHERE subject_id = variation.id AND kind IN ('variation_approved', 'variation_declined')
    ), selections AS (
        UPDATE selection SET submitted_by = actor_id FROM action
        WHERE action.job_id = selection.job_id AND kind = 'colours_submitted' AND created_at = locked_at
    )
    UPDATE handover SET signed_by = actor_id FROM action
    WHERE action.job_id = handover.job_id AND kind = 'handover_signed'
"""


def upgrade() -> None:
    for table, column in MEMBER_COLUMNS:
        op.add_column(table, sa.Column(column, sa.Uuid(), nullable=True))
    for table in JOINT_OWNER_TABLES:
        op.create_index(op.f(f"ix_{table}_joint_owner_id"), table, ["joint_owner_id"])
    op.execute(BACKFILL_STATEMENT)
    # After the backfill: its deferred checks would block any later ALTER TABLE in this transaction.
    for table, column in MEMBER_COLUMNS:
        name = op.f(f"fk_{table}_{column}")
        op.create_foreign_key(name, table, "member", [column], ["id"], initially="DEFERRED", deferrable=True)


def downgrade() -> None:
    for table, column in MEMBER_COLUMNS:
        op.drop_column(table, column)
