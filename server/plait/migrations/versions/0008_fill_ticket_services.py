"""Fill the ticket services, staff categories and idempotency result ids."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute(
        """
        INSERT INTO ticket_services
            (ticket_id, service_id, sort_index, price_cents, member_price_cents, staff_prices)
        SELECT queue_tickets.id, service_id, 0, price_cents, member_price_cents, '{}'
        FROM queue_tickets JOIN services ON services.id = service_id
        """
    )
    op.execute(
        "UPDATE staff SET categories = JSON_ARRAY('wash_cut_blowdry', 'coloring', 'perm', 'care')"
    )
    # A completed withdrawal's response has only `transactionId`, and a member's only `userId`.
    op.execute(
        """
        UPDATE idempotency_records SET result_id = COALESCE(
            JSON_VALUE(response_json, '$.id'),
            JSON_VALUE(response_json, '$.transactionId'),
            JSON_VALUE(response_json, '$.userId')
        )
        """
    )
