from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select, func, select

from plait.errors.reports import ExportTooLargeError
from plait.services.common.unit_of_work import UnitOfWork

# A worker builds the whole file in memory, while it also serves other salons' requests.
MAX_EXPORT_ROW_COUNT = 25_000


def check_export_size(
    work: UnitOfWork,
    *statements: Select[*tuple[Any, ...]],
    parameters: Mapping[str, object] | None = None,
) -> None:
    """Refuse `statements` that together select too many rows. Each count stops at the limit."""
    row_count = 0
    for statement in statements:
        rows = statement.limit(MAX_EXPORT_ROW_COUNT + 1).subquery()
        row_count += work.session.scalars(select(func.count()).select_from(rows), parameters).one()
    if row_count > MAX_EXPORT_ROW_COUNT:
        raise ExportTooLargeError(max_row_count=MAX_EXPORT_ROW_COUNT)
