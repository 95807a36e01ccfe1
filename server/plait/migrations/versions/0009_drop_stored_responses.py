"""Drop the stored responses of idempotency keys, and require staff categories."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.drop_column("idempotency_records", "response_json")
    op.alter_column("staff", "categories", existing_type=sa.JSON(), nullable=False)
