from plait.errors.base import ForbiddenError, InvalidInputError, RefusalError
from plait.errors.codes import ErrorCode


class InvalidReportRangeError(InvalidInputError):
    code = ErrorCode.INVALID_REPORT_RANGE
    message = "Choose a period of 1 to {max_day_count} days."
    field_name = "toDate"


class ExportTooLargeError(RefusalError):
    code = ErrorCode.EXPORT_TOO_LARGE
    message = "That’s more than {max_row_count:,} lines for one file. Choose a shorter period."


class DayRequiresOwnerError(ForbiddenError):
    code = ErrorCode.DAY_REQUIRES_OWNER
    message = "Only the salon’s owner can see that day."


class DayNotStartedError(RefusalError):
    code = ErrorCode.DAY_NOT_STARTED
    message = "That day hasn’t started yet, so it can’t be closed."


class DayAlreadyClosedError(RefusalError):
    code = ErrorCode.DAY_ALREADY_CLOSED
    message = "This day was just closed on another device. Check that count before replacing it."
