"""Shows what an import would do. It writes nothing, not even the file."""

from collections import Counter

from plait.context import AppContext
from plait.rules.imports import columns
from plait.rules.imports.dates import parse_date
from plait.rules.imports.enums import DateOrder, RowRefusalReason
from plait.rules.imports.plans import ImportPlan, build_plan
from plait.rules.imports.rows import MemberRow, RowIssue
from plait.schemas.imports import (
    MAX_EXCERPT_LENGTH,
    AmbiguousDateResponse,
    ImportCardResponse,
    ImportColumnResponse,
    ImportIssueResponse,
    ImportPreviewResponse,
    ImportRowResponse,
)
from plait.services.common.unit_of_work import read_only
from plait.services.imports import files
from plait.services.imports.files import ExistingRecords, ImportFile, ImportUpload

MAX_LISTED_ROWS = 500
MAX_LISTED_SERVICE_NAMES = 20


def preview_import(
    context: AppContext, *, actor_id: str, salon_id: str, upload: ImportUpload
) -> ImportPreviewResponse:
    file = files.open_file(context, actor_id=actor_id, salon_id=salon_id, upload=upload)
    existing = read_only(files.load_existing_records)(context, salon_id)
    plan = build_plan(map(file.parser.parse_row, file.table.rows), existing.holder_ids)
    guests = plan.guests_by_fingerprint.values()
    shared_phones = _find_shared_phones(plan, existing)
    return ImportPreviewResponse(
        sheet_name=file.table.sheet_name,
        is_header_recognized=columns.count_known_headers(file.table.headers) > 0,
        columns=_list_columns(file),
        ambiguous_date=_build_ambiguous_date(file.parser.expiry_column.ambiguous_text),
        unknown_service_names=_list_unknown_service_names(plan),
        guest_count=len(guests),
        card_count=len(plan.cards),
        created_count=len(plan.created_rows),
        skipped_count=len(plan.skipped_rows),
        refused_count=len(plan.refused_rows),
        possible_duplicate_count=sum(guest.phone in shared_phones for guest in guests),
        created_rows=[
            _build_row(file, row, shared_phones) for row in plan.created_rows[:MAX_LISTED_ROWS]
        ],
        skipped_rows=_list_issues(plan.skipped_rows),
        refused_rows=_list_issues(plan.refused_rows),
    )


def _find_shared_phones(plan: ImportPlan, existing: ExistingRecords) -> set[str]:
    phone_counts = Counter(existing.guest_phones)
    phone_counts.update(guest.phone for guest in plan.guests_by_fingerprint.values())
    return {phone for phone, count in phone_counts.items() if phone and count > 1}


def _list_columns(file: ImportFile) -> list[ImportColumnResponse]:
    def find_example(column_index: int) -> str:
        return next(filter(None, (row.get_cell(column_index) for row in sample_rows)), "")

    sample_rows = file.table.rows[:MAX_LISTED_ROWS]
    return [
        ImportColumnResponse(
            header=header[:MAX_EXCERPT_LENGTH],
            example=find_example(index)[:MAX_EXCERPT_LENGTH],
            field=file.fields[index],
            is_cash_balance=columns.is_cash_balance(header),
        )
        for index, header in enumerate(file.table.headers)
    ]


def _build_ambiguous_date(text: str | None) -> AmbiguousDateResponse | None:
    if text is None:
        return None
    readings = parse_date(text)
    return AmbiguousDateResponse(
        text=text,
        day_first=readings[DateOrder.DAY_FIRST],
        month_first=readings[DateOrder.MONTH_FIRST],
    )


def _list_unknown_service_names(plan: ImportPlan) -> list[str]:
    """Return the most frequent names. An empty one stands for the cards that name no service."""
    name_counts = Counter(
        issue.value
        for issue in plan.refused_rows
        if issue.reason in (RowRefusalReason.UNKNOWN_SERVICE, RowRefusalReason.MISSING_SERVICE)
        and len(issue.value) <= MAX_EXCERPT_LENGTH
    )
    return [name for name, _ in name_counts.most_common(MAX_LISTED_SERVICE_NAMES)]


def _build_row(file: ImportFile, row: MemberRow, shared_phones: set[str]) -> ImportRowResponse:
    card = row.card and ImportCardResponse(
        service_name=file.service_names_by_id[row.card.service_id],
        uses_left=row.card.uses_left,
        expires_at=row.card.expires_at,
    )
    return ImportRowResponse(
        row_number=row.number,
        name=row.name,
        phone=row.phone,
        note=row.note,
        card=card,
        is_possible_duplicate=row.phone in shared_phones,
    )


def _list_issues(issues: list[RowIssue]) -> list[ImportIssueResponse]:
    return [
        ImportIssueResponse(
            row_number=issue.number,
            name=issue.name[:MAX_EXCERPT_LENGTH],
            reason=issue.reason,
            value=issue.value[:MAX_EXCERPT_LENGTH],
        )
        for issue in issues[:MAX_LISTED_ROWS]
    ]
