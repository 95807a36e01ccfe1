"""Fill the lines' amounts, the refunds, the receipt numbers and each ticket's order."""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    _fill_line_amounts()
    _fill_orders()
    _fill_prepaid_values()
    _fill_receipts()
    _fill_refunds()
    _fill_ticket_orders()


def _fill_line_amounts() -> None:
    op.execute(
        """
        UPDATE order_lines JOIN orders ON orders.id = order_id
        SET order_lines.ticket_id = orders.ticket_id,
            listed_price_cents = price_cents,
            order_lines.paid_cents = CASE
                WHEN paid_by = 'counter' THEN price_cents
                WHEN paid_by IN ('balance', 'coupon_balance') THEN member_price_cents
                ELSE 0
            END
        """
    )
    # The revenue report of schema 0005 rounded the running total of a discount down.
    op.execute(
        """
        UPDATE order_lines JOIN (
            SELECT order_lines.id, discount_cents,
                SUM(member_price_cents) OVER (PARTITION BY order_id) AS subtotal_cents,
                SUM(member_price_cents) OVER (PARTITION BY order_id ORDER BY order_lines.id)
                    AS running_cents
            FROM order_lines JOIN orders ON orders.id = order_id
            WHERE discount_cents > 0
        ) AS discounted USING (id)
        SET paid_cents = member_price_cents
            - (discount_cents * running_cents) DIV subtotal_cents
            + (discount_cents * (running_cents - member_price_cents)) DIV subtotal_cents
        """
    )


def _fill_orders() -> None:
    op.execute(
        """
        UPDATE orders SET
            member_total_cents =
                (SELECT SUM(member_price_cents) FROM order_lines WHERE order_id = orders.id),
            paid_cents = IF(paid_at IS NULL, 0, total_cents),
            is_visit = (paid_at IS NOT NULL AND kind = 'services'
                AND ticket_id IS NULL AND parent_order_id IS NULL)
        """
    )


def _fill_prepaid_values() -> None:
    op.execute(
        """
        UPDATE order_lines
        JOIN (
            SELECT id, service_card_id, status = 'paid' AND ROW_NUMBER() OVER (
                PARTITION BY service_card_id, status ORDER BY paid_at DESC, id DESC
            ) = 1 AS is_latest
            FROM orders WHERE paid_by = 'service_card'
        ) AS redemptions ON redemptions.id = order_id
        JOIN service_cards ON service_cards.id = redemptions.service_card_id
        LEFT JOIN orders AS sales
            ON sales.service_card_id = service_cards.id AND sales.kind = 'card_sale'
        SET prepaid_value_cents = COALESCE(
            sales.total_cents DIV uses_total
                + IF(is_latest AND uses_left = 0, sales.total_cents MOD uses_total, 0),
            member_price_cents
        )
        """
    )


def _fill_receipts() -> None:
    op.execute(
        """
        UPDATE orders
        JOIN (
            SELECT id, ROW_NUMBER() OVER (PARTITION BY salon_id ORDER BY paid_at, id) AS number
            FROM orders WHERE paid_at IS NOT NULL
        ) AS numbered USING (id)
        JOIN branches ON branches.id = branch_id
        SET receipt_number = number, branch_address = CONCAT(address, ', ', city)
        """
    )
    op.execute(
        """
        UPDATE salon_accounts SET last_receipt_number = (
            SELECT COUNT(receipt_number) FROM orders WHERE orders.salon_id = salon_accounts.salon_id
        )
        """
    )


def _fill_refunds() -> None:
    """An order had at most one refund, so that refund takes the order's id."""
    op.execute(
        """
        INSERT INTO refunds (
            id, order_id, branch_id, status, amount_cents, tip_cents, reason, staff_id,
            requested_at, completed_at, branch_day
        )
        SELECT id, id, branch_id, IF(status = 'refunded', 'completed', 'pending'),
            IF(status = 'refunded', refunded_cents, total_cents), 0, refund_reason, refund_staff_id,
            COALESCE(refunded_at, refund_blocked_at), refunded_at, refunded_day
        FROM orders WHERE status = 'refunded' OR refund_blocked_at IS NOT NULL
        """
    )
    op.execute(
        """
        INSERT INTO refund_lines (order_line_id, refund_id, amount_cents)
        SELECT order_lines.id, refunds.id,
            IF(orders.kind = 'card_sale', refunds.amount_cents, order_lines.paid_cents)
        FROM refunds
        JOIN orders ON orders.id = refunds.order_id
        JOIN order_lines ON order_lines.order_id = orders.id
        """
    )


def _fill_ticket_orders() -> None:
    op.execute(
        """
        UPDATE queue_tickets JOIN (
            SELECT id, ticket_id, status, refund_reason, ROW_NUMBER() OVER (
                PARTITION BY ticket_id ORDER BY created_at DESC, id DESC
            ) AS recency_rank
            FROM orders WHERE ticket_id IS NOT NULL
        ) AS latest ON latest.ticket_id = queue_tickets.id AND recency_rank = 1
        SET order_id = IF(latest.status IN ('open', 'paid'), latest.id, NULL),
            no_charge_reason = IF(latest.status = 'refunded', refund_reason, NULL)
        """
    )
    # Schema 0005 stopped listing an unbilled visit when its day ended. Those do not come back.
    op.execute(
        """
        UPDATE queue_tickets SET no_charge_reason = 'Not billed in Plait'
        WHERE status IN ('serving', 'done') AND order_id IS NULL AND no_charge_reason IS NULL
            AND expires_at <= UTC_TIMESTAMP(6)
        """
    )
