"""Renders the public web pages."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from plait.context import AppContext
from plait.rules.spreadsheets import convert_to_units
from plait.schemas.operator import PublicSettingsResponse

# A browser opens these paths, so their errors are pages too.
PAGE_PATH_PREFIXES = ("/q/", "/account-deletion")

_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'",
    # The address holds a queue code, which a store link must not pass on.
    "Referrer-Policy": "no-referrer",
}

_templates = Environment(
    loader=PackageLoader("plait"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters["units"] = convert_to_units


def render_page(
    context: AppContext, template_name: str, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    settings = PublicSettingsResponse.model_validate(context.settings)
    content = _templates.get_template(template_name).render(settings=settings, **values)
    return HTMLResponse(content, status_code, _PAGE_HEADERS)
