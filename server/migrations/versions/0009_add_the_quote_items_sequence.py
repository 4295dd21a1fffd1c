"""Add the sequence of a quote's items. While it is null, a pull includes them."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("quote", sa.Column("items_sequence", sa.BigInteger(), nullable=True))


def downgrade() -> None:
    op.drop_column("quote", "items_sequence")
