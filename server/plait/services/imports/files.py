"""The parsing that a preview and a confirmed import share, so that both give the same result."""

import hashlib
from dataclasses import dataclass

from sqlalchemy import func, select

from plait.errors.imports import ImportLimitReachedError
from plait.models.members import Member
from plait.models.orders import ServiceCard
from plait.models.salons import Service
from plait.rules.imports import columns
from plait.rules.imports.cells import fold_text
from plait.rules.imports.clients import ExistingRecords
from plait.rules.imports.enums import CodePage, ImportField
from plait.rules.imports.limits import MAX_EXISTING_RECORD_COUNT
from plait.rules.imports.plans import ImportPlan, build_plan
from plait.rules.imports.rows import MemberRow, RowIssue, RowParser
from plait.rules.imports.tables import Table, TableChoices, read_table
from plait.schemas.imports import ImportOptions
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only


@dataclass(frozen=True)
class ImportUpload:
    file_name: str
    content: bytes
    options: ImportOptions

    def calculate_digest(self) -> str:
        return hashlib.sha256(self.options.model_dump_json().encode() + self.content).hexdigest()


@dataclass(frozen=True)
class ParserSettings:
    service_names_by_id: dict[str, str]
    phone_region: str


@dataclass(frozen=True)
class ParsedRows:
    rows: list[MemberRow | RowIssue]
    code_page: CodePage | None
    extra_card_row_numbers: list[int]

    def build_plan(self, existing: ExistingRecords) -> ImportPlan:
        return build_plan(
            self.rows,
            existing,
            code_page=self.code_page,
            extra_card_row_numbers=self.extra_card_row_numbers,
        )


@dataclass(frozen=True)
class ImportFile:
    table: Table
    fields: list[ImportField | None]
    ambiguous_date_text: str | None
    parsed_rows: ParsedRows


# In a file decoder's process, the latest result by the upload's digest and the settings.
_latest_file: dict[tuple[str, str], ImportFile] = {}


def check_record_limit(work: UnitOfWork, salon_id: str) -> None:
    for salon_id_column in (Member.salon_id, ServiceCard.salon_id):
        statement = select(func.count()).where(salon_id_column == salon_id)
        if work.session.execute(statement).scalar_one() >= MAX_EXISTING_RECORD_COUNT:
            raise ImportLimitReachedError(max_count=MAX_EXISTING_RECORD_COUNT)


@read_only
def load_parser_settings(work: UnitOfWork, actor_id: str, salon_id: str) -> ParserSettings:
    """Also checks that `actor_id` owns the salon."""
    access.require_salon_owner(work, actor_id, salon_id)
    # Active services come last, so that one replaces a deactivated service of the same name.
    services = work.session.scalars(
        select(Service).where(Service.salon_id == salon_id).order_by(Service.active, Service.id)
    )
    names_by_id = {service.id: service.name for service in services}
    return ParserSettings(names_by_id, work.context.settings.phone_region)


def parse_upload(upload: ImportUpload, settings: ParserSettings) -> ImportFile:
    """Call it only in a file decoder's process. A confirmation reuses its preview's result."""
    key = (upload.calculate_digest(), repr(settings))
    if key not in _latest_file:
        # Cleared first, so that no earlier file counts towards the process's memory limit.
        _latest_file.clear()
        _latest_file[key] = _parse_file(upload, settings)
    return _latest_file[key]


def _parse_file(upload: ImportUpload, settings: ParserSettings) -> ImportFile:
    options = upload.options
    choices = TableChoices(
        options.sheet_name, options.code_page, options.has_header, options.header_row_number
    )
    table = read_table(upload.content, choices, settings.phone_region)
    if options.fields is None:
        fields = columns.match_fields(table.headers, table.rows, settings.phone_region)
    else:
        fields_by_index = dict(enumerate(options.fields))
        fields = [fields_by_index.get(index) for index in range(len(table.headers))]
    parser = RowParser(
        table,
        fields=fields,
        date_order=options.date_order,
        service_ids_by_name=_index_services(settings.service_names_by_id, options),
        phone_region=settings.phone_region,
    )
    rows = ParsedRows(parser.parse_rows(), table.source.code_page, options.extra_card_row_numbers)
    return ImportFile(table, fields, parser.expiry_column.ambiguous_text, rows)


def _index_services(service_names_by_id: dict[str, str], options: ImportOptions) -> dict[str, str]:
    service_ids = {fold_text(name): service_id for service_id, name in service_names_by_id.items()}
    return service_ids | {
        fold_text(name): service_id
        for name, service_id in options.service_ids.items()
        if service_id in service_names_by_id
    }
