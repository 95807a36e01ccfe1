from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.queue import (
    BreakRequest,
    CallTicketRequest,
    ClearQueueRequest,
    FinishedTicketResponse,
    PauseQueueRequest,
    QueueResponse,
    RemoveTicketRequest,
    RequeueTicketRequest,
    SeatTicketRequest,
    ShiftRequest,
    UpdateTicketRequest,
    WalkInRequest,
)
from plait.schemas.tickets import TicketResponse
from plait.services.queue import actions, console, joins, requeues, stylists

router = APIRouter(route_class=ThreadedRoute)


@router.get("/branches/{branch_id}/queue")
def get_queue(branch_id: str, user: CurrentUser, context: AppContextDep) -> QueueResponse:
    return console.get_queue(context, actor_id=user.id, branch_id=branch_id)


@router.get("/branches/{branch_id}/queue/finished")
def list_finished_tickets(
    branch_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[FinishedTicketResponse]:
    return console.list_finished_tickets(
        context, actor_id=user.id, branch_id=branch_id, query=query
    )


@router.post("/branches/{branch_id}/queue/clear", status_code=204)
def clear_queue(
    branch_id: str, request: ClearQueueRequest, user: CurrentUser, context: AppContextDep
) -> None:
    actions.clear_queue(context, actor_id=user.id, branch_id=branch_id, reason=request.reason)


@router.post("/branches/{branch_id}/walk-ins", status_code=201)
def add_walk_in(
    branch_id: str,
    request: WalkInRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> TicketResponse:
    return joins.add_walk_in(context, key, actor_id=user.id, branch_id=branch_id, request=request)


@router.put("/branches/{branch_id}/pause", status_code=204)
def set_queue_pause(
    branch_id: str, request: PauseQueueRequest, user: CurrentUser, context: AppContextDep
) -> None:
    actions.set_queue_pause(context, actor_id=user.id, branch_id=branch_id, paused=request.paused)


@router.put("/branches/{branch_id}/shifts/{staff_id}", status_code=204)
def set_shift(
    branch_id: str, staff_id: str, request: ShiftRequest, user: CurrentUser, context: AppContextDep
) -> None:
    stylists.set_shift(
        context,
        actor_id=user.id,
        branch_id=branch_id,
        staff_id=staff_id,
        is_on_shift=request.is_on_shift,
    )


@router.put("/branches/{branch_id}/breaks/{staff_id}", status_code=204)
def start_break(
    branch_id: str, staff_id: str, request: BreakRequest, user: CurrentUser, context: AppContextDep
) -> None:
    stylists.start_break(
        context,
        actor_id=user.id,
        branch_id=branch_id,
        staff_id=staff_id,
        break_min=request.break_min,
    )


@router.delete("/branches/{branch_id}/breaks/{staff_id}", status_code=204)
def end_break(branch_id: str, staff_id: str, user: CurrentUser, context: AppContextDep) -> None:
    stylists.end_break(context, actor_id=user.id, branch_id=branch_id, staff_id=staff_id)


@router.patch("/queue/{ticket_id}")
def update_ticket(
    ticket_id: str, request: UpdateTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return actions.update_ticket(context, actor_id=user.id, ticket_id=ticket_id, request=request)


@router.post("/queue/{ticket_id}/call")
def call_ticket(
    ticket_id: str, request: CallTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return actions.call_ticket(context, actor_id=user.id, ticket_id=ticket_id, request=request)


@router.post("/queue/{ticket_id}/call-again")
def call_ticket_again(
    ticket_id: str, request: CallTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return actions.call_ticket_again(
        context, actor_id=user.id, ticket_id=ticket_id, request=request
    )


@router.post("/queue/{ticket_id}/serve")
def serve_ticket(ticket_id: str, user: CurrentUser, context: AppContextDep) -> TicketResponse:
    return actions.serve_ticket(context, actor_id=user.id, ticket_id=ticket_id)


@router.post("/queue/{ticket_id}/seat")
def seat_ticket(
    ticket_id: str, request: SeatTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return actions.seat_ticket(
        context, actor_id=user.id, ticket_id=ticket_id, staff_id=request.colleague_staff_id
    )


@router.post("/queue/{ticket_id}/complete")
def complete_ticket(ticket_id: str, user: CurrentUser, context: AppContextDep) -> TicketResponse:
    return actions.complete_ticket(context, actor_id=user.id, ticket_id=ticket_id)


@router.post("/queue/{ticket_id}/no-show")
def mark_no_show(ticket_id: str, user: CurrentUser, context: AppContextDep) -> TicketResponse:
    return actions.mark_no_show(context, actor_id=user.id, ticket_id=ticket_id)


@router.post("/queue/{ticket_id}/remove")
def remove_ticket(
    ticket_id: str, request: RemoveTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return actions.remove_ticket(context, actor_id=user.id, ticket_id=ticket_id, request=request)


@router.post("/queue/{ticket_id}/requeue")
def requeue_ticket(
    ticket_id: str,
    user: CurrentUser,
    context: AppContextDep,
    request: RequeueTicketRequest | None = None,
) -> TicketResponse:
    expected_status = request.expected_status if request else None
    return requeues.requeue_ticket(
        context, actor_id=user.id, ticket_id=ticket_id, expected_status=expected_status
    )
