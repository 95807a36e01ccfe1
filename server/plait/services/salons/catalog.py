"""The services that a salon sells."""

from sqlalchemy import select

from plait.enums import AuditAction
from plait.errors.salons import MemberPriceAbovePriceError
from plait.models.salons import Service
from plait.schemas.salons import RemovalResponse
from plait.schemas.services import CreateServiceRequest, ServiceResponse, UpdateServiceRequest
from plait.services.common import access, audit
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import records

MAX_SERVICES_PER_SALON = 1000


@read_only
def list_services(work: UnitOfWork, *, actor_id: str, salon_id: str) -> list[ServiceResponse]:
    """Return the active and the deactivated services."""
    access.require_salon_staff(work, actor_id, salon_id)
    services = work.session.scalars(
        select(Service).where(Service.salon_id == salon_id).order_by(Service.name, Service.id)
    )
    return [ServiceResponse.model_validate(service) for service in services]


def _load_service(work: UnitOfWork, actor_id: str, service_id: str) -> ServiceResponse:
    service = work.get_row(Service, service_id)
    access.require_salon_owner(work, actor_id, service.salon_id)
    return ServiceResponse.model_validate(service)


@idempotent(_load_service)
def create_service(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: CreateServiceRequest
) -> str:
    access.require_salon_owner(work, actor_id, salon_id)
    service = Service(salon_id=salon_id, **dict(request))
    _check_member_price(service)
    records.check_record_limit(work, Service, salon_id, MAX_SERVICES_PER_SALON)

    work.insert_row(service)
    _record_action(work, AuditAction.SERVICE_CREATED, actor_id, service, service.price_cents)
    return service.id


@transactional
def update_service(
    work: UnitOfWork, *, actor_id: str, service_id: str, request: UpdateServiceRequest
) -> ServiceResponse:
    service = _lock_owned_service(work, actor_id, service_id)
    previous = ServiceResponse.model_validate(service)
    for field_name, value in request:
        if value is not None:
            setattr(service, field_name, value)
    _check_member_price(service)

    _record_changes(work, actor_id, service, previous)
    records.publish_branch_changes(work, service.salon_id)
    return ServiceResponse.model_validate(service)


@transactional
def remove_service(work: UnitOfWork, *, actor_id: str, service_id: str) -> RemovalResponse:
    service = _lock_owned_service(work, actor_id, service_id)
    if service.active:
        _record_action(work, AuditAction.SERVICE_REMOVED, actor_id, service)
    return records.delete_or_deactivate(work, service)


def _lock_owned_service(work: UnitOfWork, actor_id: str, service_id: str) -> Service:
    access.require_salon_owner(work, actor_id, work.get_row(Service, service_id).salon_id)
    return work.lock_row(Service, service_id)


def _check_member_price(service: Service) -> None:
    if service.member_price_cents > service.price_cents:
        raise MemberPriceAbovePriceError


def _record_changes(
    work: UnitOfWork, actor_id: str, service: Service, previous: ServiceResponse
) -> None:
    prices = [
        (AuditAction.PRICE_CHANGED, service.price_cents, previous.price_cents),
        (AuditAction.MEMBER_PRICE_CHANGED, service.member_price_cents, previous.member_price_cents),
    ]
    for action, amount_cents, previous_amount_cents in prices:
        if amount_cents != previous_amount_cents:
            _record_action(work, action, actor_id, service, amount_cents, previous_amount_cents)
    if previous.active and not service.active:
        _record_action(work, AuditAction.SERVICE_REMOVED, actor_id, service)


def _record_action(
    work: UnitOfWork,
    action: AuditAction,
    actor_id: str,
    service: Service,
    amount_cents: int | None = None,
    previous_amount_cents: int | None = None,
) -> None:
    audit.record_action(
        work,
        action,
        salon_id=service.salon_id,
        actor_id=actor_id,
        detail=service.name,
        amount_cents=amount_cents,
        previous_amount_cents=previous_amount_cents,
    )
