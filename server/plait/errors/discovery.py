from plait.errors.base import InvalidInputError
from plait.errors.codes import ErrorCode


class LocationRequiredError(InvalidInputError):
    code = ErrorCode.LOCATION_REQUIRED
    message = "Share your location or choose a city."
