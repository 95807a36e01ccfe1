from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser, IpAddress, check_network_limit
from plait.routing import ThreadedRoute
from plait.schemas.staff import InvitationRequest, InvitationResponse, StaffResponse
from plait.services.salons import invitations

router = APIRouter(route_class=ThreadedRoute)


@router.get("/salons/{salon_id}/invitations")
def list_sent_invitations(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> list[InvitationResponse]:
    return invitations.list_sent_invitations(context, actor_id=user.id, salon_id=salon_id)


@router.post("/salons/{salon_id}/invitations", status_code=201)
def invite_staff(
    salon_id: str,
    request: InvitationRequest,
    user: CurrentUser,
    ip_address: IpAddress,
    context: AppContextDep,
) -> InvitationResponse:
    check_network_limit(context, "invitation", ip_address)
    return invitations.invite_staff(context, actor_id=user.id, salon_id=salon_id, request=request)


@router.post("/invitations/{invitation_id}/resend")
def resend_invitation(
    invitation_id: str, user: CurrentUser, ip_address: IpAddress, context: AppContextDep
) -> InvitationResponse:
    check_network_limit(context, "invitation", ip_address)
    return invitations.resend_invitation(context, actor_id=user.id, invitation_id=invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=204)
def revoke_invitation(invitation_id: str, user: CurrentUser, context: AppContextDep) -> None:
    invitations.revoke_invitation(context, actor_id=user.id, invitation_id=invitation_id)


@router.get("/me/invitations")
def list_received_invitations(
    user: CurrentUser, context: AppContextDep
) -> list[InvitationResponse]:
    return invitations.list_received_invitations(context, user_id=user.id)


@router.post("/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: str, user: CurrentUser, context: AppContextDep
) -> StaffResponse:
    return invitations.accept_invitation(context, user_id=user.id, invitation_id=invitation_id)
