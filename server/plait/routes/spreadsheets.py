"""Sends a `Spreadsheet` as XLSX to a request that accepts that type, and otherwise as CSV."""

from typing import Any

from fastapi import Request, Response

from plait.rules.spreadsheets import Spreadsheet, encode_csv, encode_xlsx

CSV_MEDIA_TYPE = "text/csv"
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

# The keyword arguments of a route that returns `build_spreadsheet_response`.
SPREADSHEET_ROUTE: dict[str, Any] = {
    "response_class": Response,
    "responses": {
        200: {
            "description": "XLSX when the `Accept` header names its media type, otherwise CSV.",
            "content": {
                CSV_MEDIA_TYPE: {"schema": {"type": "string"}},
                XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}},
            },
        }
    },
}


def build_spreadsheet_response(request: Request, spreadsheet: Spreadsheet) -> Response:
    encode_rows, media_type, extension = (
        (encode_xlsx, XLSX_MEDIA_TYPE, "xlsx")
        if XLSX_MEDIA_TYPE in request.headers.get("Accept", "")
        else (encode_csv, CSV_MEDIA_TYPE, "csv")
    )
    return Response(
        encode_rows(spreadsheet.header, spreadsheet.rows),
        media_type=media_type,
        headers={
            "Content-Disposition": f"attachment; filename={spreadsheet.file_stem}.{extension}",
            "Vary": "Accept",
        },
    )
