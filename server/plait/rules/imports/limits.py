MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 50_000
# Bounds the members and the cards that a preview or a member export loads into one worker.
MAX_EXISTING_RECORD_COUNT = 60_000
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 20
# The number of non-empty rows, from the top, among which the header is looked for.
HEADER_SEARCH_ROW_COUNT = 30
