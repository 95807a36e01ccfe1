from typing import Any

from pydantic import ConfigDict, RootModel

from plait.errors.base import collect_error_codes
from plait.schemas.base import ApiModel


def _add_error_code_enum(schema: dict[str, Any]) -> None:
    schema["enum"] = sorted(collect_error_codes())


class ErrorCode(RootModel[str]):
    model_config = ConfigDict(json_schema_extra=_add_error_code_enum)


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, str]
    details: dict[str, str | int]
