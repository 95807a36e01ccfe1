from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from plait.enums import ApplicationStatus, SalonStatus
from plait.rules.ibans import normalize_iban
from plait.schemas.base import ApiModel
from plait.schemas.fields import EmailedCode, Name, PhoneNumber


class SalonRequest(ApiModel):
    name: Name


class SalonResponse(ApiModel):
    id: str
    name: str
    owner_id: str
    status: SalonStatus
    participating: bool
    created_at: datetime


class ApplicationDetails(ApiModel):
    legal_name: str
    registration_number: str
    phone: str
    iban: str


class ApplicationRequest(ApiModel):
    """An omitted detail keeps its latest value, so the first request needs all four.

    Send `code` after the refusal `bank_account_code_required`.
    """

    legal_name: Name | None = None
    registration_number: Name | None = None
    phone: PhoneNumber | None = None
    iban: Annotated[Name, AfterValidator(normalize_iban)] | None = None
    code: EmailedCode | None = None


class ApplicationResponse(ApplicationDetails):
    id: str
    status: ApplicationStatus
    decline_reason: str | None
    created_at: datetime


class SalonApprovalResponse(ApiModel):
    """Settlement runs pay only the bank account of `approvedApplication`."""

    status: SalonStatus
    approved_application: ApplicationResponse | None
    unapproved_application: ApplicationResponse | None


class RemovalResponse(ApiModel):
    """`isDeleted` is false when history refers to the record, which is deactivated instead."""

    is_deleted: bool
