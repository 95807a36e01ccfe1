"""Reading a customer's prepaid service cards."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from plait.enums import OrderKind, OrderStatus
from plait.models.orders import Order, OrderLine, ServiceCard
from plait.models.salons import Branch
from plait.schemas.service_cards import ServiceCardResponse
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.salon_dates import load_salon_dates
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.salons import records as salon_records


@read_only
def list_customer_cards(work: UnitOfWork, *, user_id: str) -> list[ServiceCardResponse]:
    return list_card_responses(work, user_id)


def list_card_responses(
    work: UnitOfWork, user_id: str, salon_id: str | None = None
) -> list[ServiceCardResponse]:
    cards = list_cards(work, user_id, salon_id)
    salon_ids = {card.salon_id for card in cards}
    local_dates = load_salon_dates(work, salon_ids)
    branches_by_salon_id = salon_records.load_active_branches(work, salon_ids)
    return [
        _build_response(card, branches_by_salon_id[card.salon_id], local_dates[card.salon_id])
        for card in cards
    ]


def list_cards(work: UnitOfWork, user_id: str, salon_id: str | None) -> list[ServiceCard]:
    """Return the cards of `user_id`, oldest first. A `salon_id` of None selects every salon."""
    statement = (
        select(ServiceCard)
        .options(joinedload(ServiceCard.salon), joinedload(ServiceCard.service))
        .where(ServiceCard.user_id == user_id)
        .order_by(ServiceCard.id)
    )
    if salon_id:
        statement = statement.where(ServiceCard.salon_id == salon_id)
    return list(work.session.scalars(statement))


def calculate_use_value(work: UnitOfWork, card: ServiceCard, line: OrderLine) -> int:
    """Return the payroll value of the next use of `card`, which pays `line`.

    It is the card's price divided by its uses, with the remainder on the last use. An imported
    card has no price, so its use is worth the line's member price.
    """
    is_card_order = Order.service_card_id == card.id
    price_cents = work.session.scalar(
        select(Order.paid_cents).where(is_card_order, Order.kind == OrderKind.CARD_SALE)
    )
    if price_cents is None:
        return line.member_price_cents
    if card.uses_left > 1:
        return price_cents // card.uses_total
    redeemed_cents = (
        select(build_integer_sum(OrderLine.prepaid_value_cents))
        .join_from(Order, Order.lines)
        .where(is_card_order, Order.status == OrderStatus.PAID)
    )
    return price_cents - work.session.scalars(redeemed_cents).one()


def _build_response(
    card: ServiceCard, branches: list[Branch], local_date: date
) -> ServiceCardResponse:
    return ServiceCardResponse(
        id=card.id,
        user_id=card.user_id,
        salon_id=card.salon_id,
        salon_name=card.salon.name,
        cover_url=salon_records.build_salon_cover_url(branches),
        branch_count=len(branches),
        service_id=card.service_id,
        service_name=card.service.name,
        category=card.service.category,
        uses_total=card.uses_total,
        uses_left=card.uses_left,
        expires_at=card.expires_at,
        status=card.get_status(local_date),
    )
