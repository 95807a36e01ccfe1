"""What each salon is owed or owes, as its owner and the operator read it."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from plait.models.salons import Salon
from plait.models.settlement import SalonAccount
from plait.schemas.base import Page
from plait.schemas.operator import SalonSearchQuery
from plait.schemas.settlement import SettlementBalanceResponse
from plait.services.common import access
from plait.services.common.pagination import ALPHABETICAL, fetch_page
from plait.services.common.text_search import build_search_condition
from plait.services.common.unit_of_work import UnitOfWork, read_only


@read_only
def get_own_settlement_balance(
    work: UnitOfWork, *, actor_id: str, salon_id: str
) -> SettlementBalanceResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    return build_settlement_balance_response(work.get_row(SalonAccount, salon_id))


@read_only
def list_settlement_balances(
    work: UnitOfWork, *, actor_id: str, query: SalonSearchQuery
) -> Page[SettlementBalanceResponse]:
    access.require_operator(work, actor_id)
    salon_ids = fetch_page(
        work,
        select(Salon).where(build_search_condition(query.search, Salon.search_key)),
        query,
        sort_column=Salon.name,
        sort_order=ALPHABETICAL,
        id_column=Salon.id,
        build_item=lambda salon: salon.id,
    )
    accounts = work.session.scalars(
        select(SalonAccount)
        .join(Salon)
        .where(Salon.id.in_(salon_ids.items))
        .options(contains_eager(SalonAccount.salon))
        .order_by(Salon.name, Salon.id)
    )
    settlement_balances = [build_settlement_balance_response(account) for account in accounts]
    return Page(items=settlement_balances, next_cursor=salon_ids.next_cursor)


def build_settlement_balance_response(account: SalonAccount) -> SettlementBalanceResponse:
    return SettlementBalanceResponse(
        id=account.salon_id,
        name=account.salon.name,
        status=account.salon.status,
        participating=account.salon.participating,
        owed_cents=account.owed_cents,
        credit_limit_cents=account.credit_limit_cents,
        available_credit_cents=account.available_credit_cents,
        is_near_credit_limit=account.is_near_credit_limit,
    )
