from datetime import datetime

from sqlalchemy import JSON, CheckConstraint, ForeignKey, Index, String
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from plait.enums import SalonStatus, ServiceCategory
from plait.errors.records import RecordType
from plait.models.base import (
    Base,
    Id,
    Name,
    PhoneNumber,
    PrimaryId,
    ShortCode,
    ShortText,
    build_table_args,
    create_key_column,
)
from plait.models.users import User
from plait.rules.opening_hours import OpeningInterval, OpeningStatus, get_opening_status
from plait.rules.pricing import PricePair
from plait.rules.text import build_city_key, build_search_key
from plait.rules.tickets import DEFAULT_MAX_WAITING_COUNT


class Salon(Base):
    __tablename__ = "salons"

    id: Mapped[PrimaryId]
    name: Mapped[Name] = mapped_column(index=True)
    search_key: Mapped[str] = create_key_column("name", build_search_key)
    owner_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    status: Mapped[SalonStatus] = mapped_column(default=SalonStatus.PENDING)
    tax_number: Mapped[Name | None]
    # The tax included in every price, in hundredths of a percent.
    tax_rate_basis_points: Mapped[int | None]
    created_at: Mapped[datetime]

    @validates("name")
    def _update_search_key(self, attribute_name: str, name: str) -> str:
        self.search_key = build_search_key(name)
        return name

    owner: Mapped[User] = relationship()

    @hybrid_property
    def participating(self) -> bool:
        """Whether the salon is listed and takes balance payments and top-ups."""
        return self.status == SalonStatus.APPROVED


class Branch(Base):
    record_type = RecordType.BRANCH
    __tablename__ = "branches"
    __table_args__ = build_table_args(
        Index(None, "lat", "lng"),
        Index(None, "city_key", "active", "salon_id"),
        CheckConstraint("avg_service_min > 0", name="positive_service_time"),
    )

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    name: Mapped[Name]
    search_key: Mapped[str] = create_key_column("name", build_search_key)
    address: Mapped[ShortText]
    city: Mapped[Name]
    city_key: Mapped[str] = create_key_column("city", build_city_key)
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str] = mapped_column(String(64))
    phone: Mapped[PhoneNumber | None]
    hours: Mapped[list[OpeningInterval]] = mapped_column(JSON)
    # ISO 8601 dates on the branch's local calendar.
    closed_dates: Mapped[list[str]] = mapped_column(JSON, default=list)
    # `FileStore` keys. The first one is the cover.
    photo_keys: Mapped[list[str]] = mapped_column(JSON, default=list)
    queue_code: Mapped[ShortCode] = mapped_column(unique=True)
    avg_service_min: Mapped[int]
    # Customers cannot join by themselves once this many tickets have status `waiting`.
    max_waiting_count: Mapped[int] = mapped_column(server_default=str(DEFAULT_MAX_WAITING_COUNT))
    paused: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    salon: Mapped[Salon] = relationship()

    @validates("name")
    def _update_search_key(self, attribute_name: str, name: str) -> str:
        self.search_key = build_search_key(name)
        return name

    @validates("city")
    def _update_city_key(self, attribute_name: str, city: str) -> str:
        self.city_key = build_city_key(city)
        return city

    def get_opening_status(self, now: datetime) -> OpeningStatus:
        return get_opening_status(self.hours, self.closed_dates, self.time_zone, now)


class StaffPrice(Base):
    """Replaces a service's two prices for one stylist."""

    __tablename__ = "staff_prices"
    __table_args__ = build_table_args(
        CheckConstraint("member_price_cents BETWEEN 0 AND price_cents", name="member_price_range")
    )

    service_id: Mapped[Id] = mapped_column(
        ForeignKey("services.id", ondelete="CASCADE"), primary_key=True
    )
    staff_id: Mapped[Id] = mapped_column(
        ForeignKey("staff.id", ondelete="CASCADE"), primary_key=True
    )
    price_cents: Mapped[int]
    member_price_cents: Mapped[int]


class Service(Base):
    record_type = RecordType.SERVICE
    __tablename__ = "services"
    __table_args__ = build_table_args(
        CheckConstraint("member_price_cents BETWEEN 0 AND price_cents", name="member_price_range"),
        CheckConstraint("duration_min > 0", name="positive_duration"),
        Index("ix_services_listing", "salon_id", "active", "category", "member_price_cents"),
    )

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    category: Mapped[ServiceCategory]
    name: Mapped[Name]
    price_cents: Mapped[int]
    member_price_cents: Mapped[int]
    # True when the prices are minimums, which staff may raise at checkout.
    is_from_price: Mapped[bool] = mapped_column(default=False, server_default="0")
    duration_min: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)

    staff_prices: Mapped[list[StaffPrice]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    def get_prices(self, staff_id: str | None) -> PricePair:
        source = next((row for row in self.staff_prices if row.staff_id == staff_id), self)
        return PricePair(source.price_cents, source.member_price_cents)
