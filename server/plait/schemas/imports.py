from datetime import date
from typing import Annotated

from pydantic import Field, StringConstraints

from plait.rules.imports.enums import (
    DateOrder,
    ImportField,
    ImportStatus,
    RowRefusalReason,
    RowSkipReason,
)
from plait.rules.imports.limits import MAX_COLUMN_COUNT
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId

MAX_EXCERPT_LENGTH = 100


class ImportOptions(ApiModel):
    """The owner's corrections.

    `fields` has one entry per column, and replaces the automatic matching. `serviceIds` maps a
    service name in the file to a service of the salon.
    """

    has_header: bool = True
    fields: list[ImportField | None] | None = Field(default=None, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None
    service_ids: dict[
        Annotated[str, StringConstraints(max_length=MAX_EXCERPT_LENGTH)], EntityId
    ] = Field(default={}, max_length=1000)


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


class ImportRowResponse(ApiModel):
    row_number: int
    name: str
    phone: str | None
    note: str
    card: ImportCardResponse | None
    is_possible_duplicate: bool


class ImportIssueResponse(ApiModel):
    """`value` is the cell at fault or, for `repeated_row`, the number of the repeated row."""

    row_number: int
    name: str
    reason: RowSkipReason | RowRefusalReason
    value: str


class ImportCounts(ApiModel):
    guest_count: int
    card_count: int
    skipped_count: int
    refused_count: int


class ImportPreviewResponse(ImportCounts):
    """The counts cover the whole file. Each list of rows holds only its first ones."""

    sheet_name: str | None
    is_header_recognized: bool
    columns: list[ImportColumnResponse]
    ambiguous_date: AmbiguousDateResponse | None
    unknown_service_names: list[str]
    created_count: int
    possible_duplicate_count: int
    created_rows: list[ImportRowResponse]
    skipped_rows: list[ImportIssueResponse]
    refused_rows: list[ImportIssueResponse]


class ImportResponse(ImportCounts):
    """The counts of guests, cards, skipped and refused rows are 0 until the import succeeds."""

    id: str
    status: ImportStatus
    row_count: int
    read_row_count: int
