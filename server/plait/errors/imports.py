from plait.errors.base import InvalidInputError, RefusalError


class ImportFileTooLargeError(InvalidInputError):
    code = "import_file_too_large"
    message = "This file is larger than {max_megabytes} MB. Split it and import each part."


class TooManyRowsError(InvalidInputError):
    code = "too_many_rows"
    message = "This file has more than {max_row_count:,} rows. Split it and import each part."


class UnreadableFileError(InvalidInputError):
    code = "unreadable_file"
    message = "We can’t read this file. Save it as CSV UTF-8, or as XLSX without a password."


class ContactCardFileError(InvalidInputError):
    code = "contact_card_file"
    message = "This is a vCard file, which we can’t import. Export your contacts as CSV instead."


class HeaderRowNotFoundError(InvalidInputError):
    code = "header_row_not_found"
    message = "Row {row_number} can’t be the header. Choose one of the file’s first rows."


class MalformedCsvError(InvalidInputError):
    code = "malformed_csv"
    message = "Row {row_number} has a quotation mark that is out of place or never closed."


class EmptyFileError(InvalidInputError):
    code = "empty_file"
    message = "This file has no members in it."


class NameColumnRequiredError(InvalidInputError):
    code = "name_column_required"
    message = "Choose the column that holds the names."


class DateOrderRequiredError(InvalidInputError):
    code = "date_order_required"
    message = "“{example}” could be two dates. Choose whether the day or the month comes first."


class ImportRunningError(RefusalError):
    code = "import_running"
    message = "Another import is still running. Try again when it has finished."
