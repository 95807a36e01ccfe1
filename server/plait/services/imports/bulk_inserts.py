"""Sends rows as one JSON parameter, because PyMySQL escapes separate values slowly."""

import json
from collections.abc import Iterable, Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import date
from itertools import islice
from typing import Any

from sqlalchemy import FunctionElement, Insert, Text, cast, insert, literal, select
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler

from plait.models.base import Base
from plait.services.common.unit_of_work import UnitOfWork

# With the longest notes, a statement stays below MariaDB's `max_allowed_packet` of 16 MiB.
BATCH_SIZE = 2000

RowValues = Mapping[str, str | int | date | None]


class JsonRows(FunctionElement[Any]):
    """`rows` as a table of text columns. Every row has the same keys, in the same order."""

    name = "json_rows"
    inherit_cache = False

    def __init__(self, rows: Sequence[RowValues]) -> None:
        self.column_names = list(rows[0])
        arrays = [list(row.values()) for row in rows]
        text = json.dumps(arrays, ensure_ascii=False, separators=(",", ":"), default=date.isoformat)
        # PyMySQL encodes bytes many times as fast as it escapes a string.
        super().__init__(cast(literal(text.encode()), Text))


@compiles(JsonRows)
def _compile_json_rows(rows: JsonRows, compiler: SQLCompiler, **options: object) -> str:
    columns = ", ".join(
        f"{name} VARCHAR(1000) CHARACTER SET utf8mb4 PATH '$[{index}]' ERROR ON ERROR"
        for index, name in enumerate(rows.column_names)
    )
    return f"JSON_TABLE({compiler.process(rows.clauses, **options)}, '$[*]' COLUMNS ({columns}))"


def build_inserts(
    model: type[Base], rows: Iterator[RowValues], **shared_values: object
) -> Iterator[Insert]:
    """Yield statements that insert each of `rows` with `shared_values`.

    `rows` must include every column whose default is a function.
    """
    constants = [
        literal(value, model.__table__.c[name].type) for name, value in shared_values.items()
    ]
    while batch := list(islice(rows, BATCH_SIZE)):
        source = select(JsonRows(batch).table_valued(*batch[0]), *constants)
        yield insert(model).from_select([*batch[0], *shared_values], source)


def execute_inserts(work: UnitOfWork, statements: Iterable[Insert]) -> None:
    """Execute `statements` in order on a second thread, while this one builds the next."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        list(executor.map(work.session.connection().execute, statements))
