"""Creates the demo's accounts and salons through the real services."""

from datetime import timedelta
from pathlib import Path

from schwifty import IBAN

from dev.demo import definitions
from dev.demo.definitions import DEMO_PIN, DemoBranch
from dev.demo.visits import create_idempotency_key
from plait.context import AppContext
from plait.enums import CouponKind, ServiceCategory
from plait.schemas.branches import BranchRequest, OpeningHoursInterval
from plait.schemas.coupons import CouponRequest
from plait.schemas.pins import SetPinRequest
from plait.schemas.salons import ApplicationRequest
from plait.schemas.services import CreateServiceRequest
from plait.schemas.staff import InvitationRequest, UpdateStaffRequest
from plait.schemas.users import UpdateProfileRequest
from plait.services.accounts import auth, users
from plait.services.coupons import coupons, user_coupons
from plait.services.operator import approvals
from plait.services.salons import (
    applications,
    branches,
    catalog,
    employment,
    invitations,
    photos,
    salons,
    staff,
)
from plait.services.wallet import pins, topups

COVER_PATHS = sorted((Path(__file__).parent.parent / "covers").glob("*.jpg"))
PORTRAIT_PATH = Path(__file__).parent / "portrait.jpg"
COUPON_SALON_COUNT = 3


def create_accounts_and_salons(context: AppContext) -> None:
    operator_id = _create_account(
        context, definitions.OPERATOR.display_name, definitions.OPERATOR.email
    )
    users.set_operator_role(context, email=definitions.OPERATOR.email, is_operator=True)
    customer_id = _create_customer(
        context, definitions.CUSTOMER.display_name, definitions.CUSTOMER.email, 42
    )
    member_ids = [
        _create_customer(context, name, f"member{index}@example.com", index * 11)
        for index, name in enumerate(definitions.MEMBER_NAMES, start=1)
    ]

    for index, (name, demo_branches) in enumerate(definitions.BRANCHES_BY_SALON_NAME.items()):
        owner_id = _create_owner(context, name, index)
        salon_id = _create_salon(context, owner_id, name, demo_branches, index)
        approvals.approve_application(
            context,
            actor_id=operator_id,
            application_id=_submit_application(context, owner_id, salon_id, name, index),
            credit_limit_cents=200_000,
        )
        if index < COUPON_SALON_COUNT:
            coupon_id = _create_coupon(context, owner_id, salon_id, percent=15 + 5 * index)
            is_simulated = name == definitions.SIMULATED_SALON_NAME
            for user_id in [customer_id] if is_simulated else member_ids[::2]:
                user_coupons.claim_coupon(context, user_id=user_id, coupon_id=coupon_id)
    _create_pending_salon(context)


def _create_pending_salon(context: AppContext) -> None:
    name, index = definitions.PENDING_SALON_NAME, len(definitions.BRANCHES_BY_SALON_NAME)
    owner_id = _create_owner(context, name, index)
    salon_id = _create_salon(context, owner_id, name, [definitions.PENDING_SALON_BRANCH], index)
    _submit_application(context, owner_id, salon_id, name, index)


def _submit_application(
    context: AppContext, owner_id: str, salon_id: str, name: str, salon_index: int
) -> str:
    request = ApplicationRequest(
        legal_name=f"{name} SARL",
        registration_number=f"000 123 {salon_index:03d}",
        phone=f"01 99 00 34 {salon_index:02d}",
        iban=IBAN.generate("FR", "99999", str(100 + salon_index), "00001").compact,
    )
    application = applications.submit_application(
        context, actor_id=owner_id, salon_id=salon_id, request=request, ip_address="127.0.0.1"
    ).unapproved_application
    assert application is not None
    return application.id


def _create_account(
    context: AppContext, display_name: str, email: str, phone: str | None = None
) -> str:
    user_id = auth.create_auth_session(context, email=email).user.id
    users.update_profile(
        context,
        user_id=user_id,
        request=UpdateProfileRequest(display_name=display_name, phone=phone),
    )
    return user_id


def _create_customer(context: AppContext, display_name: str, email: str, phone_suffix: int) -> str:
    # France reserves the prefix 06 39 98 for fiction.
    user_id = _create_account(context, display_name, email, f"06 39 98 01 {phone_suffix}")
    pins.set_pin(
        context,
        create_idempotency_key(user_id),
        user_id=user_id,
        request=SetPinRequest(pin=DEMO_PIN),
    )
    topups.create_topup(
        context, create_idempotency_key(user_id), user_id=user_id, amount_cents=40_000
    )
    return user_id


def _create_owner(context: AppContext, salon_name: str, salon_index: int) -> str:
    if salon_name == definitions.MAIN_SALON_NAME:
        return _create_account(context, definitions.OWNER.display_name, definitions.OWNER.email)
    display_name = definitions.OWNER_NAMES[(salon_index - 1) % len(definitions.OWNER_NAMES)]
    return _create_account(context, display_name, f"owner{salon_index}@example.com")


def _create_salon(
    context: AppContext, owner_id: str, name: str, demo_branches: list[DemoBranch], salon_index: int
) -> str:
    salon_id = salons.create_salon(context, user_id=owner_id, name=name).id
    employment.set_visibility(context, user_id=owner_id, is_public=True)
    branch_ids = [
        _create_branch(context, owner_id, salon_id, branch, cover_index=salon_index + 2 * index)
        for index, branch in enumerate(demo_branches)
    ]
    price_reduction_cents = salon_index * 3 % 7 * 200
    for service in definitions.SERVICES:
        request = CreateServiceRequest(
            category=service.category,
            name=service.name,
            price_cents=service.price_cents - price_reduction_cents,
            member_price_cents=service.member_price_cents - price_reduction_cents,
            duration_min=service.duration_min,
        )
        key = create_idempotency_key(owner_id)
        catalog.create_service(context, key, actor_id=owner_id, salon_id=salon_id, request=request)
    if name == definitions.MAIN_SALON_NAME:
        _create_staff(context, owner_id, salon_id, branch_ids)
    return salon_id


def _create_branch(
    context: AppContext, owner_id: str, salon_id: str, branch: DemoBranch, cover_index: int
) -> str:
    request = BranchRequest(
        name=branch.name,
        address=branch.address,
        city=branch.city,
        lat=branch.lat,
        lng=branch.lng,
        time_zone="Europe/Paris",
        avg_service_min=35,
        phone=f"01 99 00 12 {cover_index:02d}",
        hours=[
            OpeningHoursInterval(
                weekday=weekday, opens_at=branch.opens_at, closes_at=branch.closes_at
            )
            for weekday in range(1, 8)
        ],
    )
    key = create_idempotency_key(owner_id)
    branch_id = branches.create_branch(
        context, key, actor_id=owner_id, salon_id=salon_id, request=request
    ).id
    for photo_index in (cover_index, cover_index + 3):
        with COVER_PATHS[photo_index % len(COVER_PATHS)].open("rb") as file:
            photos.add_photo(context, actor_id=owner_id, branch_id=branch_id, file=file)
    return branch_id


def _create_staff(context: AppContext, owner_id: str, salon_id: str, branch_ids: list[str]) -> None:
    for account in (definitions.CASHIER, definitions.STYLIST):
        is_cashier = account is definitions.CASHIER
        request = InvitationRequest(
            email=account.email,
            title="Senior stylist" if is_cashier else "Stylist",
            is_cashier=is_cashier,
            branch_ids=branch_ids,
        )
        invitation = invitations.invite_staff(
            context, actor_id=owner_id, salon_id=salon_id, request=request
        )
        user_id = _create_account(context, account.display_name, account.email)
        stylist = invitations.accept_invitation(
            context, user_id=user_id, invitation_id=invitation.id
        )
        employment.set_visibility(context, user_id=user_id, is_public=True)
        if is_cashier:
            with PORTRAIT_PATH.open("rb") as file:
                employment.replace_photo(context, user_id=user_id, file=file)
        else:
            changes = UpdateStaffRequest(
                categories={ServiceCategory.WASH_CUT_BLOWDRY, ServiceCategory.CARE}
            )
            staff.update_staff(context, actor_id=owner_id, staff_id=stylist.id, request=changes)


def _create_coupon(context: AppContext, owner_id: str, salon_id: str, percent: int) -> str:
    today = context.clock.get_current_time().date()
    request = CouponRequest(
        title="Welcome offer",
        kind=CouponKind.PERCENT_OFF,
        value=percent,
        min_spend_cents=5000,
        valid_from=today,
        valid_to=today + timedelta(days=120),
    )
    key = create_idempotency_key(owner_id)
    return coupons.create_coupon(
        context, key, actor_id=owner_id, salon_id=salon_id, request=request
    ).id
