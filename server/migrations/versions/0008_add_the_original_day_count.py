"""Add the original day count of a job. The next replan sets it."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("job", sa.Column("original_day_count", sa.Integer(), nullable=True))


def downgrade() -> None:
    op.drop_column("job", "original_day_count")
