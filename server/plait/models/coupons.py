from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import CouponKind, UserCouponStatus
from plait.errors.records import RecordType
from plait.models.base import Base, Id, Name, PrimaryId, build_table_args
from plait.models.salons import Salon


class Coupon(Base):
    __tablename__ = "coupons"
    __table_args__ = build_table_args(
        Index(None, "salon_id", "valid_to"),
        CheckConstraint("value >= 1 AND (kind = 'amount_off' OR value <= 90)", name="value_range"),
        CheckConstraint("valid_from <= valid_to", name="date_order"),
        CheckConstraint("used_count BETWEEN 0 AND issued_count", name="used_count_range"),
        CheckConstraint("issued_count <= issue_limit", name="issue_limit"),
    )

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    title: Mapped[Name]
    kind: Mapped[CouponKind]
    # Cents for `amount_off`, a percentage for `percent_off`.
    value: Mapped[int]
    min_spend_cents: Mapped[int]
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    issue_limit: Mapped[int | None]
    issued_count: Mapped[int] = mapped_column(default=0)
    used_count: Mapped[int] = mapped_column(default=0)
    # An inactive coupon is no longer issued. Its holders can still use it.
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    salon: Mapped[Salon] = relationship()


class UserCoupon(Base):
    record_type = RecordType.COUPON
    __tablename__ = "user_coupons"
    __table_args__ = build_table_args(UniqueConstraint("user_id", "coupon_id"))

    id: Mapped[PrimaryId]
    coupon_id: Mapped[Id] = mapped_column(ForeignKey("coupons.id"))
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # The unique index limits an order to one coupon.
    used_order_id: Mapped[Id | None] = mapped_column(ForeignKey("orders.id"), unique=True)
    issued_at: Mapped[datetime]

    coupon: Mapped[Coupon] = relationship()

    def get_status(self, local_date: date) -> UserCouponStatus:
        """Return the status on `local_date`. It is derived, so no job has to expire coupons."""
        if self.used_order_id is not None:
            return UserCouponStatus.USED
        if local_date > self.coupon.valid_to:
            return UserCouponStatus.EXPIRED
        return UserCouponStatus.UNUSED
