from datetime import datetime
from typing import Annotated

from pydantic import Field

from plait.enums import ServiceCategory
from plait.schemas.base import ApiModel
from plait.schemas.fields import EmailAddress, EntityId, Name

MAX_BRANCHES_PER_SALON = 100

BranchIds = Annotated[list[EntityId], Field(min_length=1, max_length=MAX_BRANCHES_PER_SALON)]


class StaffResponse(ApiModel):
    """`email` is null unless the caller is the owner. `categories` is empty for the front desk."""

    id: str
    user_id: str
    salon_id: str
    display_name: str
    photo_url: str | None
    email: str | None
    title: str
    is_owner: bool
    is_cashier: bool
    branch_ids: list[str]
    categories: list[ServiceCategory]
    active: bool


class UpdateStaffRequest(ApiModel):
    """Omitted fields keep their value. For the owner, only `title` and `categories` can be set."""

    title: Name | None = None
    is_cashier: bool | None = None
    branch_ids: BranchIds | None = None
    categories: set[ServiceCategory] | None = None


class InvitationRequest(ApiModel):
    email: EmailAddress
    title: Name
    is_cashier: bool = False
    branch_ids: BranchIds


class InvitationResponse(ApiModel):
    id: str
    salon_id: str
    salon_name: str
    email: str
    title: str
    is_cashier: bool
    branch_ids: list[str]
    expires_at: datetime
    is_expired: bool
    has_delivery_failed: bool
