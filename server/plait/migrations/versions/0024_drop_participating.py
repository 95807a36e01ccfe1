"""Drop `salons.participating`, which follows from `salons.status`."""

from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.drop_column("salons", "participating")
