from plait.errors.base import InvalidInputError


class InvalidReportRangeError(InvalidInputError):
    code = "invalid_report_range"
    message = "Choose a period of 1 to {max_day_count} days."
    field_name = "toDate"
