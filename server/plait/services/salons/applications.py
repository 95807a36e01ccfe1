"""The legal details and bank account that an owner submits for the operator's approval."""

from sqlalchemy import delete, select

from plait.context import AppContext
from plait.enums import ApplicationStatus, AuditAction, EmailCodePurpose, SalonStatus
from plait.errors.operator import (
    ApplicationIncompleteError,
    BankAccountCodeRequiredError,
    SalonClosedError,
)
from plait.interfaces import Email
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount, SalonApplication
from plait.models.users import User
from plait.schemas.salons import (
    ApplicationDetails,
    ApplicationRequest,
    ApplicationResponse,
    SalonApprovalResponse,
)
from plait.services.accounts import email_codes, users
from plait.services.common import access, audit
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional

NEVER_APPROVED_STATUSES = (SalonStatus.PENDING, SalonStatus.DECLINED)


@read_only
def get_approval(work: UnitOfWork, *, actor_id: str, salon_id: str) -> SalonApprovalResponse:
    return load_approval(work, access.require_salon_owner(work, actor_id, salon_id).salon)


def send_bank_account_code(
    context: AppContext, *, actor_id: str, salon_id: str, ip_address: str
) -> None:
    email_codes.send_code(
        context,
        email=_get_owner_email(context, actor_id, salon_id),
        purpose=EmailCodePurpose.BANK_ACCOUNT_CHANGE,
        ip_address=ip_address,
    )


def submit_application(
    context: AppContext,
    *,
    actor_id: str,
    salon_id: str,
    request: ApplicationRequest,
    ip_address: str,
) -> SalonApprovalResponse:
    """Consume the code only when it is required, so that a retry with a used code succeeds."""
    try:
        return _store_application(context, actor_id, salon_id, request, is_code_verified=False)
    except BankAccountCodeRequiredError:
        if request.code is None:
            raise
    email_codes.consume_code(
        context,
        email=_get_owner_email(context, actor_id, salon_id),
        purpose=EmailCodePurpose.BANK_ACCOUNT_CHANGE,
        code=request.code,
        ip_address=ip_address,
    )
    return _store_application(context, actor_id, salon_id, request, is_code_verified=True)


def load_applications(work: UnitOfWork, salon_id: str) -> dict[ApplicationStatus, SalonApplication]:
    applications = work.session.scalars(select(SalonApplication).filter_by(salon_id=salon_id))
    return {application.status: application for application in applications}


def load_approval(work: UnitOfWork, salon: Salon) -> SalonApprovalResponse:
    responses = {
        status: ApplicationResponse.model_validate(application)
        for status, application in load_applications(work, salon.id).items()
    }
    return SalonApprovalResponse(
        status=salon.status,
        approved_application=responses.get(ApplicationStatus.APPROVED),
        unapproved_application=responses.get(ApplicationStatus.PENDING)
        or responses.get(ApplicationStatus.DECLINED),
    )


@read_only
def _get_owner_email(work: UnitOfWork, actor_id: str, salon_id: str) -> str:
    access.require_salon_owner(work, actor_id, salon_id)
    return users.get_account_email(work, actor_id)


@transactional
def _store_application(
    work: UnitOfWork,
    actor_id: str,
    salon_id: str,
    request: ApplicationRequest,
    *,
    is_code_verified: bool,
) -> SalonApprovalResponse:
    owner = access.require_salon_owner(work, actor_id, salon_id)
    work.lock_row(SalonAccount, salon_id)
    salon = owner.salon
    if salon.status is SalonStatus.CLOSED:
        raise SalonClosedError
    applications = load_applications(work, salon_id)
    details = _merge_details(applications, request)
    is_first_submission = not applications and salon.status is SalonStatus.PENDING
    is_known_iban = any(details.iban == application.iban for application in applications.values())
    if not (is_first_submission or is_known_iban or is_code_verified):
        raise BankAccountCodeRequiredError

    if not _has_details(applications.get(ApplicationStatus.PENDING), details):
        work.session.execute(
            delete(SalonApplication).where(
                SalonApplication.salon_id == salon_id,
                SalonApplication.status != ApplicationStatus.APPROVED,
            )
        )
        # Submitting the approved details only withdraws the requested change.
        if not _has_details(applications.get(ApplicationStatus.APPROVED), details):
            _insert_application(work, salon, details)
            if ApplicationStatus.PENDING not in applications:
                _send_operator_emails(work, salon)
    return load_approval(work, salon)


def _merge_details(
    applications: dict[ApplicationStatus, SalonApplication], request: ApplicationRequest
) -> ApplicationDetails:
    """Return the details of the latest of `applications`, with the changes of `request`."""
    values = {name: value for name, value in request if value is not None}
    if applications:
        latest_application = max(applications.values(), key=lambda row: (row.created_at, row.id))
        values = dict(ApplicationDetails.model_validate(latest_application)) | values
    if not ApplicationDetails.model_fields.keys() <= values.keys():
        raise ApplicationIncompleteError
    return ApplicationDetails.model_validate(values)


def _has_details(application: SalonApplication | None, details: ApplicationDetails) -> bool:
    return application is not None and ApplicationDetails.model_validate(application) == details


def _insert_application(work: UnitOfWork, salon: Salon, details: ApplicationDetails) -> None:
    work.insert_row(
        SalonApplication(
            salon_id=salon.id,
            status=ApplicationStatus.PENDING,
            legal_name=details.legal_name,
            registration_number=details.registration_number,
            phone=details.phone,
            iban=details.iban,
            created_at=work.now,
        )
    )
    if salon.status is SalonStatus.DECLINED:
        salon.status = SalonStatus.PENDING
    audit.record_action(
        work,
        AuditAction.APPLICATION_SUBMITTED,
        salon_id=salon.id,
        actor_id=salon.owner_id,
        detail=details.iban[-4:],
    )


def _send_operator_emails(work: UnitOfWork, salon: Salon) -> None:
    event = (
        "is waiting for approval"
        if salon.status is SalonStatus.PENDING
        else "has changed its business details"
    )
    body = f"{salon.name} {event}.\n\nTo review it, open Plait and go to Me, then Operator.\n"
    for email in work.session.scalars(select(User.email).filter_by(is_operator=True)):
        assert email is not None
        work.send_email_after_commit(Email(email, f"{salon.name} {event}", body))
