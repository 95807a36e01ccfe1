from datetime import datetime

from plait.enums import UserRole
from plait.schemas.base import ApiModel
from plait.schemas.fields import Name, PhoneNumber


class EmploymentResponse(ApiModel):
    """The user's active relationship with a salon.

    The salon's public page lists them when both `isStylist` and `isPublic` are true.
    """

    staff_id: str
    salon_id: str
    salon_name: str
    title: str
    is_owner: bool
    is_cashier: bool
    is_stylist: bool
    is_public: bool
    photo_url: str | None


class UpdateEmploymentRequest(ApiModel):
    is_public: bool


class IdempotencyKeyResponse(ApiModel):
    is_committed: bool


class UserResponse(ApiModel):
    """`displayName` is empty until the user completes the first sign-in."""

    id: str
    email: str | None
    display_name: str
    phone: str | None
    role: UserRole
    is_operator: bool
    notifications_enabled: bool
    campaign_notifications_enabled: bool
    employment: EmploymentResponse | None
    created_at: datetime


class UpdateProfileRequest(ApiModel):
    """Omitted fields keep their value. A null `phone` removes the number."""

    display_name: Name | None = None
    phone: PhoneNumber | None = None
    notifications_enabled: bool | None = None
    campaign_notifications_enabled: bool | None = None
