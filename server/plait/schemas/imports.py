from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from plait.rules.imports.enums import (
    CodePage,
    DateOrder,
    ImportField,
    ImportStatus,
    RowLayoutReason,
    RowRefusalReason,
    RowSkipReason,
)
from plait.rules.imports.limits import MAX_COLUMN_COUNT
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId

MAX_EXCERPT_LENGTH = 100
MAX_LISTED_ROWS = 500


class ImportOptions(ApiModel):
    """The owner's corrections.

    `fields` has one entry per column, and replaces the automatic matching. `serviceIds` maps a
    service name in the file to a service of the salon. `extraCardRowNumbers` are the rows among
    the preview's `cardDifferences` that are further cards.
    """

    sheet_name: str | None = Field(default=None, max_length=MAX_EXCERPT_LENGTH)
    code_page: CodePage | None = None
    has_header: bool = True
    header_row_number: int | None = None
    fields: list[ImportField | None] | None = Field(default=None, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None
    service_ids: dict[
        Annotated[str, StringConstraints(max_length=MAX_EXCERPT_LENGTH)], EntityId
    ] = Field(default={}, max_length=1000)
    extra_card_row_numbers: list[int] = Field(default=[], max_length=MAX_LISTED_ROWS)


class HeaderCandidateResponse(ApiModel):
    row_number: int
    text: str


class SpellingResponse(ApiModel):
    """The file's first accented words, as `codePage` spells them."""

    code_page: CodePage
    text: str


class ImportColumnResponse(ApiModel):
    header: str
    example: str
    field: ImportField | None
    is_cash_balance: bool


class AmbiguousDateResponse(ApiModel):
    text: str
    day_first: date
    month_first: date


class ImportCardResponse(ApiModel):
    service_name: str
    uses_left: int
    expires_at: date | None


class CardDifferenceResponse(ApiModel):
    """A row whose `card` was imported before with other visits or another expiry date."""

    row_number: int
    name: str
    card: ImportCardResponse
    current_uses_left: int
    current_expires_at: date | None


class ImportRowResponse(ApiModel):
    """`name` and `phone` are the member's after the import. The row adds `note` and `card`."""

    row_number: int
    name: str
    phone: str | None
    note: str
    card: ImportCardResponse | None
    is_existing_member: bool
    is_possible_duplicate: bool


class ImportIssueResponse(ApiModel):
    """`value` is the cell at fault, the number of the repeated row, or a layout row's text."""

    row_number: int
    name: str
    reason: RowSkipReason | RowRefusalReason | RowLayoutReason
    value: str


class ImportCounts(ApiModel):
    """Each non-empty row is created, skipped, refused or layout: a title, header or footer.

    `addedCount` is the part of `createdCount` that adds to an existing member.
    """

    guest_count: int
    card_count: int
    created_count: int
    added_count: int
    skipped_count: int
    refused_count: int
    layout_count: int


class ImportPreviewResponse(ImportCounts):
    """The counts cover the whole file. Each list of rows holds only its first ones."""

    sheet_name: str | None
    sheet_names: list[str]
    code_page: CodePage | None
    spellings: list[SpellingResponse]
    header_row_number: int | None
    header_candidates: list[HeaderCandidateResponse]
    is_header_recognized: bool
    columns: list[ImportColumnResponse]
    ambiguous_date: AmbiguousDateResponse | None
    unknown_service_names: list[str]
    possible_duplicate_count: int
    unreadable_phone_count: int
    card_difference_count: int
    card_differences: list[CardDifferenceResponse]
    created_rows: list[ImportRowResponse]
    skipped_rows: list[ImportIssueResponse]
    refused_rows: list[ImportIssueResponse]
    layout_rows: list[ImportIssueResponse]


class ImportResponse(ImportCounts):
    """The counts of `ImportCounts` are 0 until the import succeeds."""

    id: str
    file_name: str
    status: ImportStatus
    row_count: int
    read_row_count: int
    updated_at: datetime
    can_undo: bool
    undone_at: datetime | None
    removed_guest_count: int
    removed_card_count: int
