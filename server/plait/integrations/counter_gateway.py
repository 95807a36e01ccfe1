from plait.enums import TransactionStatus


class CounterGateway:
    """The production gateway: a charge stays pending until a salon's cashier confirms it."""

    requires_counter = True

    def start_charge(self, transaction_id: str, amount_cents: int) -> TransactionStatus:
        return TransactionStatus.PENDING
