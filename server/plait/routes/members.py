from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import (
    AppContextDep,
    CurrentUser,
    IdempotencyKeyDep,
    OptionalIdempotencyKeyDep,
)
from plait.routing import ThreadedRoute
from plait.schemas.base import Page
from plait.schemas.members import (
    CardCorrectionRequest,
    GuestRequest,
    MemberCodeRequest,
    MemberCodeResponse,
    MemberNoteRequest,
    MemberQuery,
    MemberResponse,
    MemberSummaryResponse,
    MergeGuestRequest,
    UpdateGuestRequest,
)
from plait.services.members import codes as member_codes
from plait.services.members import guest_deletion, guest_transfers, imported_cards, members
from plait.services.members import search as member_search

router = APIRouter(route_class=ThreadedRoute)


@router.post("/me/member-code")
def issue_member_code(user: CurrentUser, context: AppContextDep) -> MemberCodeResponse:
    return member_codes.issue_member_code(context, user_id=user.id)


@router.get("/salons/{salon_id}/members")
def search_members(
    salon_id: str, query: Annotated[MemberQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[MemberSummaryResponse]:
    return member_search.search_members(context, actor_id=user.id, salon_id=salon_id, query=query)


@router.post("/salons/{salon_id}/members")
def add_member(
    salon_id: str, request: MemberCodeRequest, user: CurrentUser, context: AppContextDep
) -> MemberResponse:
    return member_codes.add_member(
        context, actor_id=user.id, salon_id=salon_id, short_code=request.short_code
    )


@router.get("/salons/{salon_id}/members/{member_id}")
def get_member(
    salon_id: str, member_id: str, user: CurrentUser, context: AppContextDep
) -> MemberResponse:
    return members.get_member(context, actor_id=user.id, salon_id=salon_id, member_id=member_id)


@router.put("/salons/{salon_id}/members/{member_id}/note")
def update_member_note(
    salon_id: str,
    member_id: str,
    request: MemberNoteRequest,
    user: CurrentUser,
    context: AppContextDep,
) -> MemberResponse:
    return members.update_note(
        context, actor_id=user.id, salon_id=salon_id, member_id=member_id, note=request.note
    )


@router.post("/salons/{salon_id}/guests")
def create_guest(
    salon_id: str,
    request: GuestRequest,
    user: CurrentUser,
    key: OptionalIdempotencyKeyDep,
    context: AppContextDep,
) -> MemberResponse:
    return members.create_guest(context, key, actor_id=user.id, salon_id=salon_id, request=request)


@router.put("/salons/{salon_id}/guests/{guest_id}")
def replace_guest(
    salon_id: str, guest_id: str, request: GuestRequest, user: CurrentUser, context: AppContextDep
) -> MemberResponse:
    return members.update_guest(
        context, actor_id=user.id, salon_id=salon_id, guest_id=guest_id, changes=dict(request)
    )


@router.patch("/salons/{salon_id}/guests/{guest_id}")
def update_guest(
    salon_id: str,
    guest_id: str,
    request: UpdateGuestRequest,
    user: CurrentUser,
    context: AppContextDep,
) -> MemberResponse:
    return members.update_guest(
        context,
        actor_id=user.id,
        salon_id=salon_id,
        guest_id=guest_id,
        changes=request.get_changes(),
    )


@router.post("/salons/{salon_id}/guests/{guest_id}/merge")
def merge_guests(
    salon_id: str,
    guest_id: str,
    request: MergeGuestRequest,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> MemberResponse:
    return guest_transfers.merge_guests(
        context,
        key,
        actor_id=key.user_id,
        salon_id=salon_id,
        guest_id=guest_id,
        duplicate_id=request.duplicate_id,
    )


@router.post("/salons/{salon_id}/guests/{guest_id}/link")
def link_guest(
    salon_id: str,
    guest_id: str,
    request: MemberCodeRequest,
    key: IdempotencyKeyDep,
    context: AppContextDep,
) -> MemberResponse:
    return guest_transfers.link_guest(
        context,
        key,
        actor_id=key.user_id,
        salon_id=salon_id,
        guest_id=guest_id,
        short_code=request.short_code,
    )


@router.delete("/salons/{salon_id}/guests/{guest_id}", status_code=204)
def delete_guest(salon_id: str, guest_id: str, user: CurrentUser, context: AppContextDep) -> None:
    guest_deletion.delete_guest(context, actor_id=user.id, salon_id=salon_id, guest_id=guest_id)


@router.patch("/salons/{salon_id}/imported-cards/{service_card_id}")
def correct_imported_card(
    salon_id: str,
    service_card_id: str,
    request: CardCorrectionRequest,
    user: CurrentUser,
    context: AppContextDep,
) -> MemberResponse:
    return imported_cards.correct_card(
        context, actor_id=user.id, salon_id=salon_id, card_id=service_card_id, request=request
    )


@router.post("/salons/{salon_id}/imported-cards/{service_card_id}/close")
def close_imported_card(
    salon_id: str, service_card_id: str, user: CurrentUser, context: AppContextDep
) -> MemberResponse:
    return imported_cards.close_card(
        context, actor_id=user.id, salon_id=salon_id, card_id=service_card_id
    )
