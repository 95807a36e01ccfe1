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
    legal_name: Name
    registration_number: Name
    phone: PhoneNumber
    iban: Annotated[Name, AfterValidator(normalize_iban)]


class ApplicationRequest(ApplicationDetails):
    """Send `code` after the refusal `bank_account_code_required`."""

    code: EmailedCode | None = None


class ApplicationResponse(ApiModel):
    id: str
    status: ApplicationStatus
    legal_name: str
    registration_number: str
    phone: str
    iban: str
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
