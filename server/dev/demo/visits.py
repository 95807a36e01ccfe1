"""The steps of a salon visit, performed through the real services."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import select

from dev.demo.definitions import DEMO_PIN
from plait.context import AppContext
from plait.enums import CounterMethod, PaymentSource
from plait.models.base import generate_id
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon, Service
from plait.schemas.checkout import CreateOrderRequest, OrderLineRequest
from plait.schemas.orders import OrderResponse
from plait.schemas.payments import CounterPaymentRequest, PayOrderRequest
from plait.schemas.queue import CallTicketRequest, QueueResponse, WalkInRequest
from plait.schemas.service_cards import IssueCardRequest
from plait.schemas.tickets import JoinQueueRequest
from plait.services.common.idempotency import IdempotencyKey
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders import card_sales, orders, payments
from plait.services.queue import actions as queue_actions
from plait.services.queue import console
from plait.services.queue import joins as queue_joins
from plait.services.wallet import topups


def create_idempotency_key(user_id: str) -> IdempotencyKey:
    return IdempotencyKey(user_id, generate_id(), fingerprint="")


@dataclass(frozen=True)
class BranchDriver:
    """Acts at one branch, as its owner or as a customer."""

    context: AppContext
    owner_id: str
    branch_id: str
    queue_code: str
    # Ordered by duration, shortest first.
    service_ids: list[str]

    @cached_property
    def staff_ids(self) -> list[str]:
        return [stylist.id for stylist in self.get_queue().stylists]

    def get_queue(self) -> QueueResponse:
        return console.get_queue(self.context, actor_id=self.owner_id, branch_id=self.branch_id)

    def join_queue(self, user_id: str, service_id: str) -> str:
        request = JoinQueueRequest(queue_code=self.queue_code, service_id=service_id)
        return queue_joins.join_queue(
            self.context, create_idempotency_key(user_id), user_id=user_id, request=request
        ).id

    def add_walk_in(self, display_name: str, service_id: str) -> str:
        request = WalkInRequest(display_name=display_name, service_id=service_id)
        return queue_joins.add_walk_in(
            self.context,
            self._create_key(),
            actor_id=self.owner_id,
            branch_id=self.branch_id,
            request=request,
        ).id

    def call_ticket(self, ticket_id: str, staff_id: str) -> None:
        request = CallTicketRequest(colleague_staff_id=staff_id)
        queue_actions.call_ticket(
            self.context, actor_id=self.owner_id, ticket_id=ticket_id, request=request
        )

    def serve_ticket(self, ticket_id: str) -> None:
        queue_actions.serve_ticket(self.context, actor_id=self.owner_id, ticket_id=ticket_id)

    def complete_ticket(self, ticket_id: str) -> QueueTicket:
        queue_actions.complete_ticket(self.context, actor_id=self.owner_id, ticket_id=ticket_id)
        return _get_ticket(self.context, ticket_id)

    def complete_ticket_and_create_order(self, ticket_id: str, staff_id: str) -> OrderResponse:
        ticket = self.complete_ticket(ticket_id)
        request = CreateOrderRequest(
            branch_id=self.branch_id,
            user_id=ticket.user_id,
            staff_id=staff_id,
            ticket_id=ticket_id,
            lines=[OrderLineRequest(service_id=ticket.service_id)],
        )
        return self.create_order(request)

    def create_order(self, request: CreateOrderRequest) -> OrderResponse:
        return orders.create_order(
            self.context, self._create_key(), actor_id=self.owner_id, request=request
        )

    def pay_at_counter(
        self, order: OrderResponse, method: CounterMethod = CounterMethod.CASH, tip_cents: int = 0
    ) -> None:
        payments.record_counter_payment(
            self.context,
            self._create_key(),
            actor_id=self.owner_id,
            order_id=order.id,
            request=CounterPaymentRequest(method=method, tip_cents=tip_cents),
        )

    def create_topup_and_pay(self, order: OrderResponse, tip_cents: int) -> None:
        user_id = order.user_id
        topup_cents = round(order.total_cents + tip_cents, -3)
        topups.create_topup(
            self.context, create_idempotency_key(user_id), user_id=user_id, amount_cents=topup_cents
        )
        request = PayOrderRequest(paid_by=PaymentSource.BALANCE, pin=DEMO_PIN, tip_cents=tip_cents)
        self._pay_order(order, request)

    def pay_with_card(self, order: OrderResponse, card_id: str) -> None:
        self._pay_order(
            order,
            PayOrderRequest(
                paid_by=PaymentSource.SERVICE_CARD, pin=DEMO_PIN, service_card_id=card_id
            ),
        )

    def _pay_order(self, order: OrderResponse, request: PayOrderRequest) -> None:
        user_id = order.user_id
        payments.pay_order(
            self.context,
            create_idempotency_key(user_id),
            user_id=user_id,
            order_id=order.id,
            request=request,
        )

    def sell_card(self, user_id: str, service_id: str, uses_total: int) -> None:
        request = IssueCardRequest(
            branch_id=self.branch_id,
            user_id=user_id,
            service_id=service_id,
            uses_total=uses_total,
            paid_by=PaymentSource.COUNTER,
        )
        card_sales.issue_card(
            self.context, self._create_key(), actor_id=self.owner_id, request=request
        )

    def _create_key(self) -> IdempotencyKey:
        return create_idempotency_key(self.owner_id)


@read_only
def _get_ticket(work: UnitOfWork, ticket_id: str) -> QueueTicket:
    return work.get_row(QueueTicket, ticket_id)


@read_only
def list_branch_drivers(work: UnitOfWork, salon_name: str) -> list[BranchDriver]:
    """Return a driver per active branch, or none when a user has renamed or emptied the salon."""
    salon = work.session.scalar(select(Salon).where(Salon.name == salon_name).order_by(Salon.id))
    if salon is None:
        return []
    service_ids = list(
        work.session.scalars(
            select(Service.id)
            .filter_by(salon_id=salon.id, active=True)
            .order_by(Service.duration_min)
        )
    )
    branches = work.session.scalars(
        select(Branch).filter_by(salon_id=salon.id, active=True).order_by(Branch.id)
    )
    return [
        BranchDriver(work.context, salon.owner_id, branch.id, branch.queue_code, service_ids)
        for branch in branches
        if service_ids
    ]
