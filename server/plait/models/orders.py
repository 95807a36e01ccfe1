from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import OrderKind, OrderStatus, PaymentSource, ServiceCategory
from plait.models.base import Base, Id, Name, PrimaryId, ShortText, build_table_args
from plait.models.coupons import Coupon
from plait.models.salons import Branch, Salon, Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.pricing import calculate_card_refund
from plait.rules.service_cards import ServiceCardStatus


class ServiceCard(Base):
    __tablename__ = "service_cards"
    __table_args__ = build_table_args(
        CheckConstraint("uses_left BETWEEN 0 AND uses_total", name="uses_range"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    service_id: Mapped[Id] = mapped_column(ForeignKey("services.id"))
    uses_total: Mapped[int]
    uses_left: Mapped[int]
    expires_at: Mapped[date | None]
    created_at: Mapped[datetime]
    # Set when the card's sale is refunded. `uses_left` keeps the value that was refunded.
    closed_at: Mapped[datetime | None]

    salon: Mapped[Salon] = relationship()
    service: Mapped[Service] = relationship()

    def get_status(self, local_date: date) -> ServiceCardStatus:
        """Return the status on `local_date`. It is derived, so no job has to expire cards."""
        if self.closed_at:
            return ServiceCardStatus.CLOSED
        if self.uses_left == 0:
            return ServiceCardStatus.USED_UP
        if self.expires_at and local_date > self.expires_at:
            return ServiceCardStatus.EXPIRED
        return ServiceCardStatus.ACTIVE


class OrderLine(Base):
    """A service as it was named and priced when the order was created."""

    __tablename__ = "order_lines"

    id: Mapped[PrimaryId]
    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"))
    service_id: Mapped[Id] = mapped_column(ForeignKey("services.id"))
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    service_name: Mapped[Name]
    category: Mapped[ServiceCategory]
    price_cents: Mapped[int]
    member_price_cents: Mapped[int]

    staff: Mapped[Staff] = relationship()


class Order(Base):
    """An order for services, or the sale of one service card."""

    __tablename__ = "orders"
    __table_args__ = build_table_args(
        Index(None, "user_id", "created_at"),
        Index(None, "salon_id", "paid_at"),
        Index(None, "branch_id", "paid_at"),
        Index(None, "branch_id", "status", "created_at"),
        Index(None, "branch_id", "paid_day", "paid_at", "total_cents"),
        Index(None, "branch_id", "refunded_day", "refunded_at", "refunded_cents"),
        CheckConstraint("refunded_cents BETWEEN 0 AND total_cents", name="refund_range"),
    )

    id: Mapped[PrimaryId]
    kind: Mapped[OrderKind] = mapped_column(default=OrderKind.SERVICES)
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    branch_id: Mapped[Id] = mapped_column(ForeignKey("branches.id"))
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    ticket_id: Mapped[Id | None] = mapped_column(ForeignKey("queue_tickets.id"))
    # The order whose service card redemption moved its remaining lines into this one.
    parent_order_id: Mapped[Id | None] = mapped_column(ForeignKey("orders.id"), unique=True)
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.OPEN)
    # The member subtotal while open. After payment, the money taken: 0 for a redemption.
    total_cents: Mapped[int]
    standard_total_cents: Mapped[int]
    discount_cents: Mapped[int] = mapped_column(default=0)
    # The coupon that gave `discount_cents`. Unlike `UserCoupon.used_order_id`, a refund keeps it.
    coupon_id: Mapped[Id | None] = mapped_column(ForeignKey("coupons.id"))
    # The card that paid this order or, for a card sale, the card that it created.
    service_card_id: Mapped[Id | None] = mapped_column(ForeignKey("service_cards.id"))
    card_uses: Mapped[int | None]
    card_expires_at: Mapped[date | None]
    created_at: Mapped[datetime]

    # The source that staff selected at checkout. The customer may pay with another.
    preselected_card_id: Mapped[Id | None] = mapped_column(ForeignKey("service_cards.id"))
    preselected_coupon_id: Mapped[Id | None] = mapped_column(ForeignKey("coupons.id"))
    # True when the customer, rather than staff, cancelled the order.
    is_declined: Mapped[bool] = mapped_column(default=False)

    paid_by: Mapped[PaymentSource | None]
    paid_at: Mapped[datetime | None]
    # `paid_day` and `refunded_day` are branch days.
    paid_day: Mapped[date | None]
    # The staff member who recorded a counter payment or redeemed a guest's card.
    cashier_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))

    refunded_cents: Mapped[int] = mapped_column(default=0)
    refunded_at: Mapped[datetime | None]
    refunded_day: Mapped[date | None]
    # None for a refund that the operator made.
    refund_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    refund_reason: Mapped[ShortText | None]
    # Set while a refund that the salon's credit limit refused is left to the operator.
    refund_blocked_at: Mapped[datetime | None] = mapped_column(index=True)

    salon: Mapped[Salon] = relationship()
    branch: Mapped[Branch] = relationship()
    user: Mapped[User] = relationship()
    lines: Mapped[list[OrderLine]] = relationship(order_by=OrderLine.id)
    coupon: Mapped[Coupon | None] = relationship(foreign_keys="Order.coupon_id")
    service_card: Mapped[ServiceCard | None] = relationship(foreign_keys="Order.service_card_id")
    remainder_order: Mapped["Order | None"] = relationship(viewonly=True)

    def update_totals(self) -> None:
        """Set both totals of an open order from its lines."""
        self.total_cents = sum(line.member_price_cents for line in self.lines)
        self.standard_total_cents = sum(line.price_cents for line in self.lines)

    def get_refundable_cents(self) -> int:
        """Return the money that a refund would return now."""
        if self.status is not OrderStatus.PAID:
            return 0
        if self.kind is OrderKind.CARD_SALE and (card := self.service_card):
            return calculate_card_refund(self.total_cents, card.uses_left, card.uses_total)
        return self.total_cents
