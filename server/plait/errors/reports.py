from plait.errors.base import ForbiddenError, InvalidInputError, RefusalError


class InvalidReportRangeError(InvalidInputError):
    code = "invalid_report_range"
    message = "Choose a period of 1 to {max_day_count} days."
    field_name = "toDate"


class DayRequiresOwnerError(ForbiddenError):
    code = "day_requires_owner"
    message = "Only the salon’s owner can see that day."


class DayNotStartedError(RefusalError):
    code = "day_not_started"
    message = "That day hasn’t started yet, so it can’t be closed."
