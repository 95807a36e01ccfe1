from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser, IdempotencyKeyDep
from plait.schemas.queue import (
    CallTicketRequest,
    PauseQueueRequest,
    QueueResponse,
    RemoveTicketRequest,
    ShiftRequest,
    WalkInRequest,
)
from plait.schemas.tickets import TicketResponse
from plait.services.queue import actions as queue_actions
from plait.services.queue import joins as queue_joins
from plait.services.queue import state as queue_state

router = APIRouter()


@router.get("/branches/{branch_id}/queue")
def get_queue(branch_id: str, user: CurrentUser, context: AppContextDep) -> QueueResponse:
    return queue_state.get_queue(context, actor_id=user.id, branch_id=branch_id)


@router.post("/branches/{branch_id}/walk-ins", status_code=201)
def add_walk_in(
    branch_id: str,
    request: WalkInRequest,
    user: CurrentUser,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> TicketResponse:
    return queue_joins.add_walk_in(
        context, key, actor_id=user.id, branch_id=branch_id, request=request
    )


@router.put("/branches/{branch_id}/pause", status_code=204)
def set_queue_pause(
    branch_id: str, request: PauseQueueRequest, user: CurrentUser, context: AppContextDep
) -> None:
    queue_actions.set_queue_pause(
        context, actor_id=user.id, branch_id=branch_id, paused=request.paused
    )


@router.put("/branches/{branch_id}/shifts/{staff_id}", status_code=204)
def set_shift(
    branch_id: str, staff_id: str, request: ShiftRequest, user: CurrentUser, context: AppContextDep
) -> None:
    queue_actions.set_shift(
        context,
        actor_id=user.id,
        branch_id=branch_id,
        staff_id=staff_id,
        is_on_shift=request.is_on_shift,
    )


@router.post("/queue/{ticket_id}/call")
def call_ticket(
    ticket_id: str, request: CallTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return queue_actions.call_ticket(
        context, actor_id=user.id, ticket_id=ticket_id, request=request
    )


@router.post("/queue/{ticket_id}/call-again")
def call_ticket_again(
    ticket_id: str, request: CallTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return queue_actions.call_ticket_again(
        context, actor_id=user.id, ticket_id=ticket_id, request=request
    )


@router.post("/queue/{ticket_id}/serve")
def serve_ticket(ticket_id: str, user: CurrentUser, context: AppContextDep) -> TicketResponse:
    return queue_actions.serve_ticket(context, actor_id=user.id, ticket_id=ticket_id)


@router.post("/queue/{ticket_id}/complete")
def complete_ticket(ticket_id: str, user: CurrentUser, context: AppContextDep) -> TicketResponse:
    return queue_actions.complete_ticket(context, actor_id=user.id, ticket_id=ticket_id)


@router.post("/queue/{ticket_id}/no-show")
def mark_no_show(ticket_id: str, user: CurrentUser, context: AppContextDep) -> TicketResponse:
    return queue_actions.mark_no_show(context, actor_id=user.id, ticket_id=ticket_id)


@router.post("/queue/{ticket_id}/remove")
def remove_ticket(
    ticket_id: str, request: RemoveTicketRequest, user: CurrentUser, context: AppContextDep
) -> TicketResponse:
    return queue_actions.remove_ticket(
        context, actor_id=user.id, ticket_id=ticket_id, reason=request.reason
    )
