"""The tax number and rate that a payment copies onto its receipt."""

from plait.enums import AuditAction
from plait.models.salons import Salon
from plait.schemas.services import TaxSettingsRequest, TaxSettingsResponse
from plait.services.common import access, audit
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional


@read_only
def get_tax_settings(work: UnitOfWork, *, actor_id: str, salon_id: str) -> TaxSettingsResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    return TaxSettingsResponse.model_validate(work.get_row(Salon, salon_id))


@transactional
def update_tax_settings(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: TaxSettingsRequest
) -> TaxSettingsResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    salon = work.lock_row(Salon, salon_id)
    for field_name in request.model_fields_set:
        setattr(salon, field_name, getattr(request, field_name))
    if work.session.is_modified(salon):
        audit.record_action(work, AuditAction.TAX_CHANGED, salon_id=salon_id, actor_id=actor_id)
    return TaxSettingsResponse.model_validate(salon)
