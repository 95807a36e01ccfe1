"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.context import create_dev_context
from dev.databases import create_memory_database
from plait.app import create_app
from plait.schemas.realtime import SocketMessages

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = create_app(create_dev_context(create_memory_database())).openapi()
    messages = SocketMessages.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"] |= messages.pop("$defs") | {"SocketMessages": messages}
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
