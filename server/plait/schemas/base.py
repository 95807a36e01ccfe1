from typing import Any, ClassVar, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """Base of every request and response: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class PatchRequest(ApiModel):
    """A field that is omitted or null keeps its value, but null clears `clearable_fields`."""

    clearable_fields: ClassVar[tuple[str, ...]] = ()

    def get_changes(self) -> dict[str, Any]:
        cleared_fields = self.model_fields_set.intersection(self.clearable_fields)
        return {name: value for name, value in self if value is not None or name in cleared_fields}


class PageQuery(ApiModel):
    """Query parameters of a growing list. Subclass it to add filters."""

    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
