"""Fill `members.has_account`."""

from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.execute("UPDATE members JOIN users ON users.id = user_id SET has_account = NOT is_guest")
