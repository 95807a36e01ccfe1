"""Keyset pagination: a page costs the same at any depth, and inserts do not shift later pages."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated, Any, NamedTuple, TypeVar

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.orm import InstrumentedAttribute

from plait.errors.base import InvalidCursorError
from plait.schemas.base import Page, PageQuery
from plait.services.common.unit_of_work import UnitOfWork

RowT = TypeVar("RowT")
ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortKeyT = TypeVar("SortKeyT")

_CursorTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]


class SortOrder(NamedTuple):
    cursor_adapter: TypeAdapter[Any]
    is_descending: bool


NEWEST_FIRST = SortOrder(TypeAdapter(tuple[_CursorTime, str]), is_descending=True)
ALPHABETICAL = SortOrder(TypeAdapter(tuple[str, str]), is_descending=False)


def encode_cursor(adapter: TypeAdapter[SortKeyT], sort_key: SortKeyT) -> str:
    return urlsafe_b64encode(adapter.dump_json(sort_key)).decode()


def decode_cursor(adapter: TypeAdapter[SortKeyT], cursor: str) -> SortKeyT:
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError from error


def limit_to_page(
    statement: SelectT,
    query: PageQuery,
    sort_column: SQLColumnExpression[Any],
    sort_order: SortOrder,
    id_column: SQLColumnExpression[str],
) -> SelectT:
    """Select the page after `query.cursor`, and one more row, which shows that another follows."""
    adapter, is_descending = sort_order
    if query.cursor:
        last_value, last_id = decode_cursor(adapter, query.cursor)
        statement = statement.where(
            (sort_column < last_value) | ((sort_column == last_value) & (id_column < last_id))
            if is_descending
            else (sort_column > last_value) | ((sort_column == last_value) & (id_column > last_id))
        )
    ordering = [
        column.desc() if is_descending else column.asc() for column in (sort_column, id_column)
    ]
    return statement.order_by(*ordering).limit(query.limit + 1)


def fetch_page(
    work: UnitOfWork,
    statement: Select[RowT],
    query: PageQuery,
    *,
    sort_column: InstrumentedAttribute[Any],
    sort_order: SortOrder,
    id_column: InstrumentedAttribute[str],
    build_item: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """Return one page of the entities that `statement` selects. `id_column` breaks ties."""
    page = limit_to_page(statement, query, sort_column, sort_order, id_column)
    rows = work.session.scalars(page).all()

    page_rows = rows[: query.limit]
    next_cursor = None
    if len(rows) > query.limit:
        sort_key = (getattr(page_rows[-1], sort_column.key), getattr(page_rows[-1], id_column.key))
        next_cursor = encode_cursor(sort_order.cursor_adapter, sort_key)
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)
