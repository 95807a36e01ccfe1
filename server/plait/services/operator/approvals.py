"""The operator's decisions on a salon: approval, suspension and the credit limit."""

from sqlalchemy import delete, select

from plait.enums import ApplicationStatus, AuditAction, SalonStatus
from plait.errors.operator import ApplicationNotPendingError, SalonClosedError
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount, SalonApplication
from plait.schemas.operator import OperatorSalonResponse, UpdateSalonTermsRequest
from plait.services.common import access, audit
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.ledger import credit_warnings
from plait.services.operator import approval_emails
from plait.services.operator.salons import load_salon_response
from plait.services.salons.applications import NEVER_APPROVED_STATUSES, load_applications


@transactional
def approve_application(
    work: UnitOfWork, *, actor_id: str, application_id: str, credit_limit_cents: int | None
) -> OperatorSalonResponse:
    """Approve the details, and with them a new salon. A suspended salon stays suspended."""
    account, application = _lock_application(work, actor_id, application_id)
    has_same_limit = credit_limit_cents in (None, account.credit_limit_cents)
    is_repeat = application.status is ApplicationStatus.APPROVED and has_same_limit
    if application.status is not ApplicationStatus.PENDING and not is_repeat:
        raise ApplicationNotPendingError
    if credit_limit_cents is not None:
        _set_credit_limit(work, actor_id, account, credit_limit_cents)
    if account.salon.status is SalonStatus.PENDING:
        _approve_salon(work, actor_id, account)
    elif application.status is ApplicationStatus.PENDING:
        _approve_details(work, actor_id, application)
        approval_emails.send_details_approval(work, application)
    return load_salon_response(work, actor_id, account)


@transactional
def decline_application(
    work: UnitOfWork, *, actor_id: str, application_id: str, reason: str
) -> OperatorSalonResponse:
    """Decline the details, and with them a new salon. Earlier approved details stay in use."""
    account, application = _lock_application(work, actor_id, application_id)
    if application.status is ApplicationStatus.APPROVED:
        raise ApplicationNotPendingError
    if application.status is ApplicationStatus.PENDING:
        application.status = ApplicationStatus.DECLINED
        application.decline_reason = reason
        if account.salon.status is SalonStatus.PENDING:
            account.salon.status = SalonStatus.DECLINED
        audit.record_action(
            work,
            AuditAction.APPLICATION_DECLINED,
            salon_id=account.salon_id,
            actor_id=actor_id,
            detail=reason,
        )
        approval_emails.send_decline(work, application)
    return load_salon_response(work, actor_id, account)


@transactional
def update_salon_terms(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: UpdateSalonTermsRequest
) -> OperatorSalonResponse:
    account = _lock_account(work, actor_id, salon_id)
    salon = account.salon
    if request.participating is False and salon.participating:
        _suspend_salon(work, actor_id, salon, request.reason)
    if request.credit_limit_cents is not None:
        _set_credit_limit(work, actor_id, account, request.credit_limit_cents)
    if request.participating and salon.status is SalonStatus.SUSPENDED:
        _restore_salon(work, actor_id, salon)
    if request.participating and salon.status in NEVER_APPROVED_STATUSES:
        _approve_salon(work, actor_id, account)
    return load_salon_response(work, actor_id, account)


def _lock_account(work: UnitOfWork, actor_id: str, salon_id: str) -> SalonAccount:
    """Payments read the salon's status under this lock, so none commits after a suspension."""
    access.require_independent_operator(work, actor_id, salon_id)
    account = work.lock_row(SalonAccount, salon_id)
    if account.salon.status is SalonStatus.CLOSED:
        raise SalonClosedError
    return account


def _lock_application(
    work: UnitOfWork, actor_id: str, application_id: str
) -> tuple[SalonAccount, SalonApplication]:
    """Raise `ApplicationNotPendingError` when the owner has replaced the application."""
    access.require_operator(work, actor_id)
    statement = select(SalonApplication.salon_id).filter_by(id=application_id)
    if salon_id := work.session.scalar(statement):
        account = _lock_account(work, actor_id, salon_id)
        if application := work.session.get(SalonApplication, application_id):
            return account, application
    raise ApplicationNotPendingError


def _approve_salon(work: UnitOfWork, actor_id: str, account: SalonAccount) -> None:
    salon = account.salon
    if application := load_applications(work, salon.id).get(ApplicationStatus.PENDING):
        _approve_details(work, actor_id, application)
    salon.status = SalonStatus.APPROVED
    audit.record_action(work, AuditAction.SALON_APPROVED, salon_id=salon.id, actor_id=actor_id)
    approval_emails.send_salon_approval(work, account)


def _approve_details(work: UnitOfWork, actor_id: str, application: SalonApplication) -> None:
    work.session.execute(
        delete(SalonApplication).filter_by(
            salon_id=application.salon_id, status=ApplicationStatus.APPROVED
        )
    )
    application.status = ApplicationStatus.APPROVED
    audit.record_action(
        work,
        AuditAction.APPLICATION_APPROVED,
        salon_id=application.salon_id,
        actor_id=actor_id,
        detail=application.iban[-4:],
    )


def _suspend_salon(work: UnitOfWork, actor_id: str, salon: Salon, reason: str | None) -> None:
    salon.status = SalonStatus.SUSPENDED
    audit.record_action(
        work, AuditAction.SALON_SUSPENDED, salon_id=salon.id, actor_id=actor_id, detail=reason
    )
    approval_emails.send_suspension(work, salon, reason)


def _restore_salon(work: UnitOfWork, actor_id: str, salon: Salon) -> None:
    salon.status = SalonStatus.APPROVED
    audit.record_action(work, AuditAction.SALON_RESTORED, salon_id=salon.id, actor_id=actor_id)
    approval_emails.send_restoration(work, salon)


def _set_credit_limit(
    work: UnitOfWork, actor_id: str, account: SalonAccount, limit_cents: int
) -> None:
    if limit_cents == account.credit_limit_cents:
        return
    audit.record_action(
        work,
        AuditAction.CREDIT_LIMIT_CHANGED,
        salon_id=account.salon_id,
        actor_id=actor_id,
        amount_cents=limit_cents,
        previous_amount_cents=account.credit_limit_cents,
    )
    account.credit_limit_cents = limit_cents
    credit_warnings.reset_warning(work, account)
