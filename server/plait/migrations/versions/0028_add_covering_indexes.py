"""Add the indexes that cover the listing of salons and the sum of all balances."""

from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.create_index(
        "ix_services_listing", "services", ["salon_id", "active", "category", "member_price_cents"]
    )
    op.create_index("ix_wallets_balance_cents", "wallets", ["balance_cents"])
