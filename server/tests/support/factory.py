"""Inserts test data directly. Keyword arguments override the model's columns."""

from dataclasses import dataclass, replace
from datetime import date, timedelta

from sqlalchemy import select, update

from plait.enums import CouponKind, OrderLineKind, SalonStatus, ServiceCategory, TransactionType
from plait.models.auth import AuthSession
from plait.models.base import generate_id
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, OrderLine, ServiceCard
from plait.models.salons import Branch, Salon, Service
from plait.models.settlement import SalonAccount
from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.models.wallets import Transaction, Wallet
from plait.rules.short_codes import generate_short_code
from plait.services.common import memberships
from plait.services.common.unit_of_work import run_transaction
from plait.services.ledger import ledger
from plait.services.wallet.pin_verification import hash_pin

PIN = "246810"
WRONG_PIN = "135791"
ALWAYS_OPEN = [{"weekday": day, "opens_at": "00:00", "closes_at": "00:00"} for day in range(1, 8)]


@dataclass(frozen=True)
class Account:
    id: str
    email: str
    auth_session_id: str
    staff_id: str | None = None


@dataclass
class SalonFixture:
    """A salon with its owner, one always-open branch in Paris, and a cut at 80.00 / 60.00."""

    id: str
    owner: Account
    branch: Branch = None
    service: Service = None


class Factory:
    _pin_hash = None

    def __init__(self, context):
        self.context = context
        # Hashed once per process, because bcrypt is slow by design.
        Factory._pin_hash = Factory._pin_hash or hash_pin(context, PIN)

    @property
    def now(self):
        return self.context.clock.get_current_time()

    def run_transaction(self, operation):
        return run_transaction(self.context, operation)

    def insert_row(self, row):
        return self.run_transaction(lambda work: work.insert_row(row))

    def get_row(self, model, primary_key):
        return self.run_transaction(lambda work: work.session.get(model, primary_key))

    def list_rows(self, model, **filters):
        statement = select(model).filter_by(**filters).order_by(*model.__table__.primary_key)
        return self.run_transaction(lambda work: work.session.scalars(statement).all())

    def update_row(self, model, primary_key, **columns):
        [key_column] = model.__table__.primary_key
        statement = update(model).where(key_column == primary_key).values(**columns)
        self.run_transaction(lambda work: work.session.execute(statement))

    def get_balance(self, account):
        return self.get_row(Wallet, account.id).balance_cents

    def create_customer(self, *, balance_cents=0, has_pin=True, **columns):
        defaults = {"email": f"{generate_id()}@example.com", "display_name": "Inès Morel"}
        user = self.insert_row(User(created_at=self.now, **defaults | columns))
        self.insert_row(Wallet(user_id=user.id, pin_hash=self._pin_hash if has_pin else None))
        if balance_cents:
            self.credit_wallet(user, balance_cents)
        return self.create_auth_session(user)

    def create_auth_session(self, user):
        """Return `user` signed in on one more device."""
        expires_at = self.now + timedelta(days=3650)
        auth_session = self.insert_row(
            AuthSession(user_id=user.id, created_at=self.now, expires_at=expires_at)
        )
        return Account(user.id, user.email, auth_session.id)

    def credit_wallet(self, account, amount_cents):
        topup = Transaction(
            user_id=account.id,
            type=TransactionType.TOPUP,
            amount_cents=amount_cents,
            created_at=self.now,
        )
        self.run_transaction(lambda work: ledger.record_gateway_topup(work, topup))

    def create_salon(self, *, name="Atelier Lune", credit_limit_cents=0, **branch_columns):
        owner = self.create_customer(display_name="Camille")
        salon_id = self.insert_row(
            Salon(name=name, owner_id=owner.id, status=SalonStatus.APPROVED, created_at=self.now)
        ).id
        self.insert_row(SalonAccount(salon_id=salon_id, credit_limit_cents=credit_limit_cents))
        owner = self._insert_staff(owner, salon_id, title="Owner", is_owner=True, is_cashier=True)
        salon = SalonFixture(salon_id, owner)
        salon.branch = self.create_branch(salon, **branch_columns)
        salon.service = self.create_service(salon)
        return salon

    def create_branch(self, salon, **columns):
        defaults = {
            "name": "Marais",
            "address": "18 Rue des Tresses",
            "city": "Paris",
            "lat": 48.8589,
            "lng": 2.3622,
            "time_zone": "Europe/Paris",
            "hours": ALWAYS_OPEN,
            "queue_code": generate_short_code(),
            "avg_service_min": 30,
        }
        branch = self.insert_row(
            Branch(salon_id=salon.id, created_at=self.now, **defaults | columns)
        )
        self.insert_row(StaffAssignment(staff_id=salon.owner.staff_id, branch_id=branch.id))
        return branch

    def create_service(self, salon, **columns):
        defaults = {
            "category": ServiceCategory.WASH_CUT_BLOWDRY,
            "name": "Cut",
            "price_cents": 8000,
            "member_price_cents": 6000,
            "duration_min": 45,
        }
        return self.insert_row(Service(salon_id=salon.id, **defaults | columns))

    def create_staff(self, salon, *, display_name="Maya", branch=None, **columns):
        account = self.create_customer(display_name=display_name)
        assignments = [StaffAssignment(branch_id=(branch or salon.branch).id)]
        return self._insert_staff(account, salon.id, assignments=assignments, **columns)

    def _insert_staff(self, account, salon_id, *, title="Stylist", **columns):
        staff = Staff(
            user_id=account.id, salon_id=salon_id, title=title, created_at=self.now, **columns
        )
        return replace(account, staff_id=self.insert_row(staff).id)

    def create_member(self, salon, customer):
        user = self.get_row(User, customer.id)
        return self.run_transaction(
            lambda work: memberships.get_or_create_member(work, salon.id, user)
        )

    def create_guest(self, salon, *, display_name="Odile", phone=None):
        return self.run_transaction(
            lambda work: memberships.create_guest(work, salon.id, display_name, phone).user
        )

    def create_order(self, salon, customer, *, services=None, **columns):
        """Return an open order for `services`, which defaults to the salon's cut."""
        self.create_member(salon, customer)
        lines = [
            OrderLine(
                service_id=service.id,
                staff_id=salon.owner.staff_id,
                kind=OrderLineKind.SERVICE,
                name=service.name,
                listed_price_cents=service.price_cents,
                category=service.category,
                price_cents=service.price_cents,
                member_price_cents=service.member_price_cents,
            )
            for service in services or [salon.service]
        ]
        defaults = {
            "branch_id": salon.branch.id,
            "staff_id": salon.owner.staff_id,
            "member_total_cents": sum(line.member_price_cents for line in lines),
            "standard_total_cents": sum(line.price_cents for line in lines),
            "created_at": self.now,
        }
        return self.insert_row(
            Order(salon_id=salon.id, user_id=customer.id, lines=lines, **defaults | columns)
        )

    def create_service_card(self, salon, customer, *, uses_left=5, **columns):
        defaults = {"service_id": salon.service.id, "uses_total": uses_left, "created_at": self.now}
        return self.insert_row(
            ServiceCard(
                salon_id=salon.id, user_id=customer.id, uses_left=uses_left, **defaults | columns
            )
        )

    def create_coupon(self, salon, **columns):
        defaults = {
            "title": "Welcome offer",
            "kind": CouponKind.AMOUNT_OFF,
            "value": 1000,
            "min_spend_cents": 0,
            "valid_from": date(2027, 1, 1),
            "valid_to": date(2027, 1, 31),
        }
        return self.insert_row(Coupon(salon_id=salon.id, created_at=self.now, **defaults | columns))

    def create_user_coupon(self, salon, customer, **coupon_columns):
        coupon = self.create_coupon(salon, issued_count=1, **coupon_columns)
        return self.insert_row(
            UserCoupon(coupon_id=coupon.id, user_id=customer.id, issued_at=self.now)
        )
