from plait.errors.base import InvalidInputError, RefusalError
from plait.errors.codes import ErrorCode


class ImportFileTooLargeError(InvalidInputError):
    code = ErrorCode.IMPORT_FILE_TOO_LARGE
    message = "This file is larger than {max_megabytes} MB. Split it and import each part."


class TooManyRowsError(InvalidInputError):
    code = ErrorCode.TOO_MANY_ROWS
    message = "This file has more than {max_row_count:,} rows. Split it and import each part."


class UnreadableFileError(InvalidInputError):
    code = ErrorCode.UNREADABLE_FILE
    message = "We can’t read this file. Save it as CSV UTF-8, or as XLSX without a password."


class ContactCardFileError(InvalidInputError):
    code = ErrorCode.CONTACT_CARD_FILE
    message = "This is a vCard file, which we can’t import. Export your contacts as CSV instead."


class HeaderRowNotFoundError(InvalidInputError):
    code = ErrorCode.HEADER_ROW_NOT_FOUND
    message = "Row {row_number} can’t be the header. Choose one of the file’s first rows."


class MalformedCsvError(InvalidInputError):
    code = ErrorCode.MALFORMED_CSV
    message = "Row {row_number} has a quotation mark that is out of place or never closed."


class EmptyFileError(InvalidInputError):
    code = ErrorCode.EMPTY_FILE
    message = "This file has no members in it."


class NameColumnRequiredError(InvalidInputError):
    code = ErrorCode.NAME_COLUMN_REQUIRED
    message = "Choose the column that holds the names."


class DateOrderRequiredError(InvalidInputError):
    code = ErrorCode.DATE_ORDER_REQUIRED
    message = "“{example}” could be two dates. Choose whether the day or the month comes first."


class ImportLimitReachedError(RefusalError):
    code = ErrorCode.IMPORT_LIMIT_REACHED
    message = "A salon with {max_count:,} members or service cards can’t import more."


class ImportRunningError(RefusalError):
    code = ErrorCode.IMPORT_RUNNING
    message = "Another import is still running. Try again when it has finished."
