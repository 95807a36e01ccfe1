"""Makes Alembic's schema operations skip what an interrupted run has already applied.

MySQL commits each DDL statement by itself, so a killed revision runs again from its first line.
"""

from collections.abc import Callable
from typing import TypeVar

from alembic.operations import MigrateOperation, Operations, ops, toimpl
from sqlalchemy import Inspector, inspect

OperationT = TypeVar("OperationT", bound=MigrateOperation)

_CONSTRAINT_OPERATION_TYPES = (
    ops.CreateCheckConstraintOp,
    ops.CreateForeignKeyOp,
    ops.CreateUniqueConstraintOp,
)


def register_resumable_operations() -> None:
    Operations.implementation_for(ops.CreateTableOp, replace=True)(_create_table_and_indexes)
    _skip_when_applied(ops.DropTableOp, toimpl.drop_table, _is_table_removed)
    _skip_when_applied(ops.RenameTableOp, toimpl.rename_table, _is_table_removed)
    _skip_when_applied(ops.AddColumnOp, toimpl.add_column, _is_column_added)
    _skip_when_applied(ops.DropColumnOp, toimpl.drop_column, _is_column_removed)
    _skip_when_applied(ops.AlterColumnOp, toimpl.alter_column, _is_column_renamed)
    _skip_when_applied(ops.CreateIndexOp, toimpl.create_index, _is_index_created)
    _skip_when_applied(ops.DropIndexOp, toimpl.drop_index, _is_index_removed)
    for operation_type in _CONSTRAINT_OPERATION_TYPES:
        _skip_when_applied(operation_type, toimpl.create_constraint, _is_constraint_created)
    _skip_when_applied(ops.DropConstraintOp, toimpl.drop_constraint, _is_constraint_removed)


def _skip_when_applied(
    operation_type: type[OperationT],
    apply_operation: Callable[[Operations, OperationT], object],
    is_applied: Callable[[Inspector, OperationT], bool],
) -> None:
    @Operations.implementation_for(operation_type, replace=True)
    def apply_once(operations: Operations, operation: OperationT) -> None:
        if not is_applied(inspect(operations.get_bind()), operation):
            apply_operation(operations, operation)


def _create_table_and_indexes(operations: Operations, operation: ops.CreateTableOp) -> None:
    """Each index that the table declares is a separate statement, after CREATE TABLE."""
    connection = operations.get_bind()
    if not inspect(connection).has_table(operation.table_name):
        toimpl.create_table(operations, operation)
        return
    for index in operation.to_table(operations.migration_context).indexes:
        index.create(connection, checkfirst=True)


def _is_table_removed(schema: Inspector, operation: ops.DropTableOp | ops.RenameTableOp) -> bool:
    return not schema.has_table(operation.table_name)


def _is_column_added(schema: Inspector, operation: ops.AddColumnOp) -> bool:
    return _has_column(schema, operation.table_name, operation.column.name)


def _is_column_removed(schema: Inspector, operation: ops.DropColumnOp) -> bool:
    return not _has_column(schema, operation.table_name, operation.column_name)


def _is_column_renamed(schema: Inspector, operation: ops.AlterColumnOp) -> bool:
    """An alteration without a new name can be repeated, and is never skipped."""
    return _has_column(schema, operation.table_name, operation.modify_name)


def _is_index_created(schema: Inspector, operation: ops.CreateIndexOp) -> bool:
    return schema.has_index(operation.table_name, str(operation.index_name))


def _is_index_removed(schema: Inspector, operation: ops.DropIndexOp) -> bool:
    return not schema.has_index(str(operation.table_name), operation.index_name)


def _is_constraint_created(schema: Inspector, operation: ops.AddConstraintOp) -> bool:
    return not _is_constraint_removed(schema, operation.reverse())


def _is_constraint_removed(schema: Inspector, operation: ops.DropConstraintOp) -> bool:
    names = [
        *(key["name"] for key in schema.get_foreign_keys(operation.table_name)),
        *(key["name"] for key in schema.get_unique_constraints(operation.table_name)),
        *(check["name"] for check in schema.get_check_constraints(operation.table_name)),
    ]
    return operation.constraint_name not in names


def _has_column(schema: Inspector, table_name: str, column_name: str | None) -> bool:
    return any(column["name"] == column_name for column in schema.get_columns(table_name))
