"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.context import create_dev_context
from dev.databases import create_memory_database
from plait.app import create_app
from plait.rules.coupon_issuance import MAX_DISCOUNT_PERCENT
from plait.rules.imports.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT
from plait.rules.voice_clips import MAX_CLIP_SECONDS
from plait.schemas.realtime import SocketMessages
from plait.services.salons.photos import MAX_PHOTOS_PER_BRANCH

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

# Limits that clients need and that no request field's schema expresses.
RULE_LIMITS = {
    "MAX_CLIP_SECONDS": MAX_CLIP_SECONDS,
    "MAX_DISCOUNT_PERCENT": MAX_DISCOUNT_PERCENT,
    "MAX_IMPORT_MEGABYTES": MAX_FILE_MEGABYTES,
    "MAX_IMPORT_ROW_COUNT": MAX_ROW_COUNT,
    "MAX_PHOTOS_PER_BRANCH": MAX_PHOTOS_PER_BRANCH,
}

if __name__ == "__main__":
    document = create_app(create_dev_context(create_memory_database())).openapi()
    messages = SocketMessages.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"] |= messages.pop("$defs") | {"SocketMessages": messages}
    document["x-limits"] = RULE_LIMITS
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
