from plait.errors.base import InvalidInputError


class LocationRequiredError(InvalidInputError):
    code = "location_required"
    message = "Share your location or choose a city."
