from typing import Annotated

from fastapi import APIRouter, Query

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.base import Page, PageQuery
from plait.schemas.hair_profiles import (
    HairProfileRequest,
    HairProfileResponse,
    HairProfileSharingRequest,
    OrderVisitNotesResponse,
    OwnHairProfileResponse,
    OwnVisitNoteResponse,
    UpdateHairProfileRequest,
    UpdateVisitNoteRequest,
    VisitNoteRequest,
    VisitNoteResponse,
)
from plait.services.members import hair_profiles
from plait.services.orders import visit_notes

router = APIRouter(route_class=ThreadedRoute)


@router.get("/me/hair-profile")
def get_hair_profile(user: CurrentUser, context: AppContextDep) -> OwnHairProfileResponse:
    return hair_profiles.get_own_profile(context, user_id=user.id)


@router.put("/me/hair-profile", status_code=204)
def save_hair_profile(
    request: HairProfileRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.save_profile(context, user_id=user.id, request=request)


@router.patch("/me/hair-profile", status_code=204)
def update_hair_profile(
    request: UpdateHairProfileRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.update_profile(context, user_id=user.id, request=request)


@router.delete("/me/hair-profile", status_code=204)
def delete_hair_profile(user: CurrentUser, context: AppContextDep) -> None:
    hair_profiles.delete_profile(context, user_id=user.id)


@router.put("/me/hair-profile/salons/{salon_id}", status_code=204)
def set_hair_profile_sharing(
    salon_id: str, request: HairProfileSharingRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.set_sharing(
        context, user_id=user.id, salon_id=salon_id, is_shared=request.is_shared
    )


@router.get("/salons/{salon_id}/members/{member_id}/hair-profile")
def get_member_hair_profile(
    salon_id: str, member_id: str, user: CurrentUser, context: AppContextDep
) -> HairProfileResponse | None:
    return hair_profiles.get_member_profile(
        context, actor_id=user.id, salon_id=salon_id, member_id=member_id
    )


@router.get("/me/visit-notes")
def list_own_visit_notes(
    query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[OwnVisitNoteResponse]:
    return hair_profiles.list_own_notes(context, user_id=user.id, query=query)


@router.put("/me/visit-notes/{note_id}/sharing", status_code=204)
def set_visit_note_sharing(
    note_id: str, request: HairProfileSharingRequest, user: CurrentUser, context: AppContextDep
) -> None:
    hair_profiles.set_note_sharing(
        context, user_id=user.id, note_id=note_id, is_shared=request.is_shared
    )


@router.delete("/me/visit-notes/{note_id}", status_code=204)
def delete_own_visit_note(note_id: str, user: CurrentUser, context: AppContextDep) -> None:
    hair_profiles.delete_own_note(context, user_id=user.id, note_id=note_id)


@router.get("/salons/{salon_id}/members/{member_id}/visit-notes")
def list_member_visit_notes(
    salon_id: str,
    member_id: str,
    query: Annotated[PageQuery, Query()],
    user: CurrentUser,
    context: AppContextDep,
) -> Page[VisitNoteResponse]:
    return hair_profiles.list_member_notes(
        context, actor_id=user.id, salon_id=salon_id, member_id=member_id, query=query
    )


@router.get("/orders/{order_id}/visit-notes")
def get_order_visit_notes(
    order_id: str, user: CurrentUser, context: AppContextDep
) -> OrderVisitNotesResponse:
    return visit_notes.get_order_notes(context, actor_id=user.id, order_id=order_id)


@router.post("/orders/{order_id}/visit-notes", status_code=204)
def add_visit_note(
    order_id: str, request: VisitNoteRequest, user: CurrentUser, context: AppContextDep
) -> None:
    visit_notes.add_note(context, actor_id=user.id, order_id=order_id, request=request)


@router.patch("/visit-notes/{note_id}", status_code=204)
def update_visit_note(
    note_id: str, request: UpdateVisitNoteRequest, user: CurrentUser, context: AppContextDep
) -> None:
    visit_notes.update_note(context, actor_id=user.id, note_id=note_id, request=request)


@router.delete("/visit-notes/{note_id}", status_code=204)
def remove_visit_note(note_id: str, user: CurrentUser, context: AppContextDep) -> None:
    visit_notes.remove_note(context, actor_id=user.id, note_id=note_id)
