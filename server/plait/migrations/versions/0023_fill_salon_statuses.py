"""Fill the salon statuses, transfer totals, bank references and completed withdrawals."""

from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.execute(
        """
        UPDATE salons JOIN users ON users.id = owner_id SET status = CASE
            WHEN deleted_at IS NOT NULL THEN 'closed'
            WHEN participating THEN 'approved'
            ELSE 'suspended'
        END
        """
    )
    op.execute(
        """
        UPDATE salon_accounts SET transferred_cents = (
            SELECT COALESCE(SUM(salon_cents), 0) FROM settlement_entries
            WHERE salon_id = salon_accounts.salon_id AND kind = 'transfer'
        )
        """
    )
    op.execute(
        """
        INSERT INTO bank_references (reference)
        SELECT reference FROM settlement_entries WHERE reference IS NOT NULL
        """
    )
    op.execute(
        """
        INSERT INTO withdrawals (transaction_id, created_at, completed_at, completion_entry_id)
        SELECT transactions.id, transactions.created_at, entries.created_at, entries.id
        FROM settlement_entries AS entries JOIN transactions ON transactions.id = transaction_id
        WHERE kind = 'refund_payout'
        """
    )
