"""The services that a salon sells, and their prices."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from plait.enums import AuditAction
from plait.errors.salons import (
    DuplicateServiceNameError,
    MemberPriceAbovePriceError,
    StaffMemberPriceAbovePriceError,
    UnknownStaffPriceError,
)
from plait.models.salons import Salon, Service, StaffPrice
from plait.models.staff import Staff, StaffAssignment
from plait.rules.pricing import PricePair
from plait.schemas.salons import RemovalResponse
from plait.schemas.services import (
    CreateServiceRequest,
    ServiceResponse,
    StaffPriceChanges,
    UpdateServiceRequest,
)
from plait.services.common import access, audit
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import records

MAX_SERVICES_PER_SALON = 1000

_BRANCH_STAFF_IDS = (
    select(Staff.id)
    .join(StaffAssignment)
    .where(StaffAssignment.branch_id == bindparam("branch_id"), Staff.active)
)
_SELECT_PRICE_LIST = (
    select(Service)
    .where(Service.salon_id == bindparam("salon_id"), Service.active)
    .options(joinedload(Service.staff_prices.and_(StaffPrice.staff_id.in_(_BRANCH_STAFF_IDS))))
    .order_by(Service.id)
    # Otherwise a service that the session already holds keeps its unfiltered `staff_prices`.
    .execution_options(populate_existing=True)
)


@read_only
def list_services(work: UnitOfWork, *, actor_id: str, salon_id: str) -> list[ServiceResponse]:
    """Return the active and the deactivated services."""
    access.require_salon_staff(work, actor_id, salon_id)
    services = work.session.scalars(
        select(Service)
        .where(Service.salon_id == salon_id)
        .options(joinedload(Service.staff_prices))
        .order_by(Service.name, Service.id)
    )
    return [ServiceResponse.model_validate(service) for service in services.unique()]


def load_price_list(
    work: UnitOfWork, salon_id: str, branch_id: str | None
) -> list[ServiceResponse]:
    """Return the active services, oldest first, with the prices of the staff at `branch_id`."""
    parameters = {"salon_id": salon_id, "branch_id": branch_id}
    services = work.session.scalars(_SELECT_PRICE_LIST, parameters)
    return [ServiceResponse.model_validate(service) for service in services.unique()]


def _load_service(work: UnitOfWork, actor_id: str, service_id: str) -> ServiceResponse:
    service = work.get_row(Service, service_id)
    access.require_salon_owner(work, actor_id, service.salon_id)
    return ServiceResponse.model_validate(service)


@idempotent(_load_service)
def create_service(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: CreateServiceRequest
) -> str:
    access.require_salon_owner(work, actor_id, salon_id)
    service = Service(salon_id=salon_id, **_get_column_values(request))
    _check_member_price(service)
    _check_unique_name(work, service)
    records.check_record_limit(work, Service, salon_id, MAX_SERVICES_PER_SALON)

    work.insert_row(service)
    _record_action(work, AuditAction.SERVICE_CREATED, actor_id, service, service.price_cents)
    _update_staff_prices(work, actor_id, service, request.staff_prices)
    return service.id


@transactional
def update_service(
    work: UnitOfWork, *, actor_id: str, service_id: str, request: UpdateServiceRequest
) -> ServiceResponse:
    service = _lock_owned_service(work, actor_id, service_id)
    previous_name, was_active = service.name, service.active
    previous_prices = service.get_prices(None)
    for column_name, value in _get_column_values(request).items():
        setattr(service, column_name, value)
    _check_member_price(service)
    if (service.name, service.active) != (previous_name, was_active):
        _check_unique_name(work, service)

    _record_price_changes(work, actor_id, service, previous_prices)
    if was_active and not service.active:
        _record_action(work, AuditAction.SERVICE_REMOVED, actor_id, service)
    _update_staff_prices(work, actor_id, service, request.staff_prices)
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


def _get_column_values(request: CreateServiceRequest | UpdateServiceRequest) -> dict[str, object]:
    return request.model_dump(by_alias=False, exclude={"staff_prices"}, exclude_none=True)


def _check_member_price(service: Service) -> None:
    if service.member_price_cents > service.price_cents:
        raise MemberPriceAbovePriceError


def _check_unique_name(work: UnitOfWork, service: Service) -> None:
    """A lock replaces a unique index, which the duplicates of schema 0005 would violate."""
    if not service.active:
        return
    work.lock_row(Salon, service.salon_id)
    other_names = work.session.scalars(
        select(Service.name).where(
            Service.salon_id == service.salon_id, Service.active, Service.id != service.id
        )
    )
    if service.name.casefold() in map(str.casefold, other_names):
        raise DuplicateServiceNameError(name=service.name)


def _update_staff_prices(
    work: UnitOfWork, actor_id: str, service: Service, changes: StaffPriceChanges
) -> None:
    stylists = work.session.scalars(
        select(Staff).where(Staff.salon_id == service.salon_id, Staff.id.in_(changes))
    ).all()
    if len(stylists) < len(changes):
        raise UnknownStaffPriceError
    for stylist in stylists:
        previous_prices = service.get_prices(stylist.id)
        service.staff_prices = [row for row in service.staff_prices if row.staff_id != stylist.id]
        if prices := changes[stylist.id]:
            if prices.member_price_cents > prices.price_cents:
                raise StaffMemberPriceAbovePriceError(staff_id=stylist.id)
            service.staff_prices.append(StaffPrice(staff_id=stylist.id, **dict(prices)))
        _record_price_changes(work, actor_id, service, previous_prices, stylist)


def _record_price_changes(
    work: UnitOfWork,
    actor_id: str,
    service: Service,
    previous_prices: PricePair,
    stylist: Staff | None = None,
) -> None:
    """Audit each changed price of `stylist`, or of the service itself without one."""
    actions = (AuditAction.PRICE_CHANGED, AuditAction.MEMBER_PRICE_CHANGED)
    prices = service.get_prices(stylist.id if stylist else None)
    for action, cents, previous_cents in zip(actions, prices, previous_prices, strict=True):
        if cents != previous_cents:
            audit.record_action(
                work,
                action,
                salon_id=service.salon_id,
                actor_id=actor_id,
                subject_user_id=stylist.user_id if stylist else None,
                detail=service.name,
                amount_cents=cents,
                previous_amount_cents=previous_cents,
            )


def _record_action(
    work: UnitOfWork,
    action: AuditAction,
    actor_id: str,
    service: Service,
    amount_cents: int | None = None,
) -> None:
    audit.record_action(
        work,
        action,
        salon_id=service.salon_id,
        actor_id=actor_id,
        detail=service.name,
        amount_cents=amount_cents,
    )
