"""Fill the import of each imported guest and service card, from the time of its creation."""

from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.execute(
        """
        UPDATE member_imports SET created_count = row_count - skipped_count - refused_count
        WHERE status = 'succeeded'
        """
    )
    # Only a sale or an import creates a card, and an import's `updated_at` follows its inserts.
    op.execute(
        """
        UPDATE service_cards SET import_id = (
            SELECT MIN(member_imports.id) FROM member_imports
            WHERE member_imports.salon_id = service_cards.salon_id
                AND card_count > 0 AND updated_at >= service_cards.created_at
        )
        WHERE NOT EXISTS (
            SELECT 1 FROM orders WHERE service_card_id = service_cards.id AND kind = 'card_sale'
        )
        """
    )
    # An import ends within 3 minutes. An older guest with a fingerprint was added by hand.
    op.execute(
        """
        UPDATE members SET import_id = (
            SELECT MIN(member_imports.id) FROM member_imports
            WHERE member_imports.salon_id = members.salon_id AND guest_count > 0
                AND updated_at BETWEEN members.joined_at AND members.joined_at + INTERVAL 3 MINUTE
        )
        WHERE EXISTS (
            SELECT 1 FROM imported_records JOIN users ON users.id = imported_records.user_id
            WHERE imported_records.user_id = members.user_id AND is_guest
        )
        """
    )
