"""The demo's visit notes."""

from sqlalchemy import select

from plait.enums import OrderStatus, ServiceCategory
from plait.models.orders import Order, OrderLine
from plait.models.queue import QueueTicket
from plait.models.visit_notes import VisitNote
from plait.services.common.unit_of_work import UnitOfWork, transactional

NOTE_TEXTS: dict[ServiceCategory | None, str] = {
    ServiceCategory.WASH_CUT_BLOWDRY: "2 cm off, long layers, fringe to the brow. Round brush.",
    ServiceCategory.COLORING: "Roots 6N 30 g, 20 vol, 35 min. Patch test clear.",
    ServiceCategory.PERM: "Acid wave on 13 mm rods, 18 min. No shampoo for two days.",
    ServiceCategory.CARE: "Keratin mask, 15 min under steam. Ends are dry: repeat in 6 weeks.",
}


@transactional
def add_visit_notes(work: UnitOfWork, user_ids: list[str]) -> None:
    """Give each of `user_ids` a note on their latest paid visit of each category."""
    rows = work.session.execute(
        select(OrderLine, Order)
        .join(Order)
        .join(QueueTicket, QueueTicket.id == OrderLine.ticket_id)
        .where(Order.user_id.in_(user_ids), QueueTicket.user_id == Order.user_id)
        .where(Order.status == OrderStatus.PAID, OrderLine.category.is_not(None))
        .order_by(Order.created_at)
    )
    latest_visits = {(order.user_id, line.category): (line, order) for line, order in rows}
    work.session.add_all(
        VisitNote(
            order_id=order.id,
            user_id=order.user_id,
            staff_id=line.staff_id,
            text=NOTE_TEXTS[line.category],
            created_at=order.created_at,
        )
        for line, order in latest_visits.values()
    )
