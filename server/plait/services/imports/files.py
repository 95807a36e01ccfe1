"""The steps that a preview and a confirmed import share, so that both give the same result."""

from dataclasses import dataclass
from functools import partial

from sqlalchemy import select

from plait.context import AppContext
from plait.models.members import ImportedRecord, Member
from plait.models.salons import Service
from plait.models.users import User
from plait.rules.imports import columns
from plait.rules.imports.cells import fold_text
from plait.rules.imports.enums import ImportField
from plait.rules.imports.plans import build_guest_fingerprint
from plait.rules.imports.rows import RowParser
from plait.rules.imports.tables import Table, read_table
from plait.schemas.imports import ImportOptions
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only


@dataclass(frozen=True)
class ImportUpload:
    file_name: str
    content: bytes
    options: ImportOptions


@dataclass(frozen=True)
class ImportFile:
    table: Table
    fields: list[ImportField | None]
    parser: RowParser
    service_names_by_id: dict[str, str]


@dataclass(frozen=True)
class ExistingRecords:
    """The user ids that a salon already has, by fingerprint. None stands for a deleted account."""

    guest_ids: dict[str, str]
    imported_holder_ids: dict[str, str | None]
    guest_phones: list[str | None]

    @property
    def holder_ids(self) -> dict[str, str | None]:
        return self.guest_ids | self.imported_holder_ids


def open_file(
    context: AppContext, *, actor_id: str, salon_id: str, upload: ImportUpload
) -> ImportFile:
    """Check that `user_id` owns the salon, then read `upload` without holding a connection."""
    service_names_by_id = _load_service_names(context, actor_id, salon_id)
    options = upload.options
    table = context.file_decoder.decode_file(
        "spreadsheet", partial(read_table, upload.content, has_header=options.has_header)
    )
    if options.fields is None:
        fields = columns.match_fields(table.headers)
    else:
        fields = columns.apply_chosen_fields(table.headers, options.fields)
    parser = RowParser(
        table,
        fields=fields,
        date_order=options.date_order,
        service_ids_by_name=_index_services(service_names_by_id, options),
        phone_region=context.settings.phone_region,
    )
    return ImportFile(table, fields, parser, service_names_by_id)


@read_only
def _load_service_names(work: UnitOfWork, actor_id: str, salon_id: str) -> dict[str, str]:
    access.require_salon_owner(work, actor_id, salon_id)
    # Active services come last, so that one replaces a deactivated service of the same name.
    services = work.session.scalars(
        select(Service).where(Service.salon_id == salon_id).order_by(Service.active, Service.id)
    )
    return {service.id: service.name for service in services}


def _index_services(service_names_by_id: dict[str, str], options: ImportOptions) -> dict[str, str]:
    service_ids = {fold_text(name): service_id for service_id, name in service_names_by_id.items()}
    return service_ids | {
        fold_text(name): service_id
        for name, service_id in options.service_ids.items()
        if service_id in service_names_by_id
    }


def load_existing_records(work: UnitOfWork, salon_id: str) -> ExistingRecords:
    # A name alone does not identify a guest whom staff added by hand.
    guests = work.session.execute(
        select(Member.display_name, Member.guest_phone, Member.user_id).where(
            Member.salon_id == salon_id, Member.guest_phone.is_not(None)
        )
    ).all()
    records = work.session.execute(
        select(ImportedRecord.fingerprint, User.id, User.deleted_at)
        .join(User)
        .where(ImportedRecord.salon_id == salon_id)
    )
    return ExistingRecords(
        guest_ids={
            build_guest_fingerprint(name, phone): user_id for name, phone, user_id in guests
        },
        imported_holder_ids={
            fingerprint: None if deleted_at else user_id
            for fingerprint, user_id, deleted_at in records
        },
        guest_phones=[phone for _, phone, _ in guests],
    )
