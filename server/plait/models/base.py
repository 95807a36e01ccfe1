"""The declarative base and the column types shared by every table."""

import enum
from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar

from sqlalchemy import Dialect, Double, Enum, MetaData, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column, registry
from sqlalchemy.schema import SchemaItem
from uuid_utils import uuid7

from plait.errors.records import RecordType
from plait.rules.text import MAX_SEARCH_KEY_LENGTH


def generate_id() -> str:
    """Return a UUIDv7, which sorts by creation order."""
    return str(uuid7())


def create_binary_string(length: int) -> String:
    """Return a string type that compares case and accents exactly."""
    return String(length, collation="utf8mb4_bin")


def create_key_column(text_column_name: str, build_key: Callable[[str], str]) -> MappedColumn[str]:
    """Return a column that every INSERT, bulk ones included, derives from `text_column_name`."""

    def build_default(context: DefaultExecutionContext) -> str:
        assert context.current_parameters is not None
        return build_key(context.current_parameters[text_column_name])

    return mapped_column(create_binary_string(MAX_SEARCH_KEY_LENGTH), default=build_default)


def list_enum_values(enum_type: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


def build_table_args(*items: SchemaItem) -> tuple[Any, ...]:
    """Return `__table_args__` with `items` and a case- and accent-insensitive collation."""
    return (*items, {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_520_ci"})


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime stored as UTC. Without `fsp=6`, MySQL rounds to the nearest second."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


Id = Annotated[str, mapped_column(create_binary_string(36))]
PrimaryId = Annotated[
    str, mapped_column(create_binary_string(36), primary_key=True, default=generate_id)
]
EmailAddress = Annotated[str, mapped_column(create_binary_string(254))]
Sha256Digest = Annotated[str, mapped_column(create_binary_string(64))]
ShortCode = Annotated[str, mapped_column(create_binary_string(8))]
Name = Annotated[str, mapped_column(String(80))]
ShortText = Annotated[str, mapped_column(String(200))]
LongText = Annotated[str, mapped_column(String(500))]
PhoneNumber = Annotated[str, mapped_column(String(32))]


class Base(DeclarativeBase):
    __table_args__ = build_table_args()

    # Names a missing row in `NotFoundError`. Set on the models whose id a request's body can hold.
    record_type: ClassVar[RecordType | None] = None

    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            float: Double,
            enum.StrEnum: Enum(enum.Enum, values_callable=list_enum_values),
        },
    )
