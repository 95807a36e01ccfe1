from datetime import datetime

from plait.schemas.base import ApiModel
from plait.schemas.fields import Name


class SalonRequest(ApiModel):
    name: Name


class SalonResponse(ApiModel):
    id: str
    name: str
    owner_id: str
    participating: bool
    created_at: datetime


class RemovalResponse(ApiModel):
    """`isDeleted` is false when history refers to the record, which is deactivated instead."""

    is_deleted: bool
