"""The main salon's price list, tax settings and closed days."""

from datetime import datetime, timedelta

from dev.context import DevContext
from dev.demo import definitions
from dev.demo.history import TIME_ZONE
from dev.demo.visits import list_branch_drivers
from plait.enums import ServiceCategory
from plait.rules.branch_time import get_branch_day, get_branch_day_start
from plait.schemas.day_close import CloseDayRequest
from plait.schemas.fields import MAX_PRICE_CENTS
from plait.schemas.services import StaffPriceRequest, TaxSettingsRequest, UpdateServiceRequest
from plait.services.accounts import users
from plait.services.reports import day_close
from plait.services.salons import catalog, staff, tax_settings

SENIOR_SURCHARGE_CENTS = 1000
OPENING_CASH_CENTS = 10_000
# Counted less expected cash on each closed day, from yesterday backwards.
CASH_DIFFERENCES_CENTS = (-200, 0, 0, 50, 0, 0, 0)
CLOSING_TIME_OFFSET = timedelta(hours=16)


def set_price_list_and_tax(context: DevContext) -> None:
    """Give the colouring a "from" price, and the shortest service a stylist's own prices."""
    driver = list_branch_drivers(context, definitions.MAIN_SALON_NAME)[0]
    employment = users.get_profile(context, user_id=driver.owner_id).employment
    assert employment is not None
    owner = {"actor_id": driver.owner_id, "salon_id": employment.salon_id}
    tax = TaxSettingsRequest(tax_number="FR00123456789", tax_rate_basis_points=2000)
    tax_settings.update_tax_settings(context, request=tax, **owner)

    team = staff.list_staff(context, **owner)
    senior_id = next(row.id for row in team if row.email == definitions.CASHIER.email)
    for service in catalog.list_services(context, **owner):
        request = UpdateServiceRequest(is_from_price=service.category is ServiceCategory.COLORING)
        if service.id == driver.service_ids[0]:
            request.staff_prices[senior_id] = StaffPriceRequest(
                price_cents=service.price_cents + SENIOR_SURCHARGE_CENTS,
                member_price_cents=service.member_price_cents + SENIOR_SURCHARGE_CENTS,
            )
        catalog.update_service(
            context, actor_id=driver.owner_id, service_id=service.id, request=request
        )


def close_past_days(context: DevContext, now: datetime) -> None:
    """Close the first branch's recent days that are still open, except the current one."""
    today = get_branch_day(now, TIME_ZONE)
    for driver in list_branch_drivers(context, definitions.MAIN_SALON_NAME)[:1]:
        branch = {"actor_id": driver.owner_id, "branch_id": driver.branch_id}
        for age, difference_cents in enumerate(CASH_DIFFERENCES_CENTS, start=1):
            day = today - timedelta(days=age)
            context.clock.set_time(get_branch_day_start(day, TIME_ZONE) + CLOSING_TIME_OFFSET)
            report = day_close.get_day_close(context, day=day, **branch)
            if report.cash_count is None:
                expected_cents = OPENING_CASH_CENTS + report.cash.total_cents
                request = CloseDayRequest(
                    day=day,
                    opening_cents=OPENING_CASH_CENTS,
                    counted_cents=min(max(0, expected_cents + difference_cents), MAX_PRICE_CENTS),
                )
                day_close.close_day(context, request=request, **branch)
