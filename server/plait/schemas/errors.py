from pydantic import ConfigDict

from plait.errors.codes import ErrorCode, ErrorDetails
from plait.schemas.base import ApiModel


class ErrorResponse(ApiModel):
    # Keeps the keys of `ErrorDetails` optional in the OpenAPI file.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field_errors: dict[str, str]
    details: ErrorDetails
