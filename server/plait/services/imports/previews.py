"""Shows what an import would do. It writes nothing, not even the file."""

from collections import Counter
from collections.abc import Mapping
from functools import partial
from operator import attrgetter

from plait.context import AppContext
from plait.rules.imports import columns
from plait.rules.imports.clients import ExistingRecords
from plait.rules.imports.dates import parse_date
from plait.rules.imports.encodings import list_spellings
from plait.rules.imports.enums import DateOrder, RowLayoutReason, RowRefusalReason, RowSkipReason
from plait.rules.imports.plans import CardDifference, ImportPlan, SavedRow
from plait.rules.imports.rows import CardRow, RowIssue
from plait.schemas.imports import (
    MAX_EXCERPT_LENGTH,
    MAX_LISTED_ROWS,
    AmbiguousDateResponse,
    CardDifferenceResponse,
    HeaderCandidateResponse,
    ImportCardResponse,
    ImportColumnResponse,
    ImportIssueResponse,
    ImportPreviewResponse,
    ImportRowResponse,
    SpellingResponse,
)
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.imports import files
from plait.services.imports.existing_records import load_existing_records
from plait.services.imports.files import ImportFile, ImportUpload, ParserSettings

MAX_LISTED_SERVICE_NAMES = 20


def preview_import(
    context: AppContext, *, actor_id: str, salon_id: str, upload: ImportUpload
) -> ImportPreviewResponse:
    settings = files.load_parser_settings(context, actor_id, salon_id)
    build_response = partial(_build_preview, upload, settings, _read_records(context, salon_id))
    return context.file_decoder.decode_file("spreadsheet", actor_id, build_response)


@read_only
def _read_records(work: UnitOfWork, salon_id: str) -> ExistingRecords:
    files.check_record_limit(work, salon_id)
    return load_existing_records(work, salon_id)


def _build_preview(
    upload: ImportUpload, settings: ParserSettings, existing: ExistingRecords
) -> ImportPreviewResponse:
    file = files.parse_upload(upload, settings)
    plan = file.parsed_rows.build_plan(existing)
    table, service_names = file.table, settings.service_names_by_id
    code_page = table.source.code_page
    spellings = list_spellings(upload.content, code_page) if code_page else {}
    shared_phones = _find_shared_phones(plan, existing)
    return ImportPreviewResponse(
        **plan.count_outcomes()._asdict(),
        sheet_name=table.source.sheet_name,
        sheet_names=table.sheet_names,
        code_page=code_page,
        spellings=[SpellingResponse(code_page=key, text=text) for key, text in spellings.items()],
        header_row_number=table.header_row.number if table.header_row else None,
        header_candidates=[
            HeaderCandidateResponse(row_number=row.number, text=row.text[:MAX_EXCERPT_LENGTH])
            for row in table.header_candidates
        ],
        is_header_recognized=columns.count_known_fields(table.headers) > 0,
        columns=_list_columns(file),
        ambiguous_date=_build_ambiguous_date(file.ambiguous_date_text),
        unknown_service_names=_list_unknown_service_names(plan),
        possible_duplicate_count=sum(guest.phone in shared_phones for guest in plan.new_guests),
        unreadable_phone_count=sum(row.has_unreadable_phone for row in plan.saved_rows),
        card_difference_count=len(plan.card_differences),
        card_differences=[
            _build_card_difference(difference, service_names)
            for difference in plan.card_differences[:MAX_LISTED_ROWS]
        ],
        created_rows=[
            _build_row(row, service_names, shared_phones) for row in _select_listed_rows(plan)
        ],
        skipped_rows=_list_issues(plan.list_issues(RowSkipReason)),
        refused_rows=_list_issues(plan.list_issues(RowRefusalReason)),
        layout_rows=_list_issues(plan.list_issues(RowLayoutReason)),
    )


def _find_shared_phones(plan: ImportPlan, existing: ExistingRecords) -> set[str]:
    phone_counts = Counter(member.phone for member in existing.members_by_id.values())
    phone_counts.update(guest.phone for guest in plan.new_guests)
    return {phone for phone, count in phone_counts.items() if phone and count > 1}


def _list_columns(file: ImportFile) -> list[ImportColumnResponse]:
    def find_example(column_index: int) -> str:
        return next(iter(columns.list_sample_values(file.table.rows, column_index)), "")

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
        for issue in plan.issues
        if issue.reason in (RowRefusalReason.UNKNOWN_SERVICE, RowRefusalReason.MISSING_SERVICE)
        and len(issue.value) <= MAX_EXCERPT_LENGTH
    )
    return [name for name, _ in name_counts.most_common(MAX_LISTED_SERVICE_NAMES)]


def _select_listed_rows(plan: ImportPlan) -> list[SavedRow]:
    new_rows = [row for row in plan.saved_rows if not row.member.existing]
    added_rows = [row for row in plan.saved_rows if row.member.existing]
    listed_rows = new_rows[:MAX_LISTED_ROWS] + added_rows[:MAX_LISTED_ROWS]
    return sorted(listed_rows, key=attrgetter("number"))


def _build_row(
    row: SavedRow, service_names: Mapping[str, str], shared_phones: set[str]
) -> ImportRowResponse:
    return ImportRowResponse(
        row_number=row.number,
        name=row.member.name,
        phone=row.member.phone,
        note=row.note,
        card=_build_card(row.card, service_names) if row.card else None,
        is_existing_member=row.member.existing is not None,
        is_possible_duplicate=row.member.phone in shared_phones,
    )


def _build_card(card: CardRow, service_names: Mapping[str, str]) -> ImportCardResponse:
    return ImportCardResponse(
        service_name=service_names[card.service_id],
        uses_left=card.uses_left,
        expires_at=card.expires_at,
    )


def _build_card_difference(
    difference: CardDifference, service_names: Mapping[str, str]
) -> CardDifferenceResponse:
    return CardDifferenceResponse(
        row_number=difference.row_number,
        name=difference.name,
        card=_build_card(difference.card, service_names),
        current_uses_left=difference.existing_card.uses_left,
        current_expires_at=difference.existing_card.expires_at,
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
