"""Writes openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.context import create_dev_context
from dev.databases import create_memory_database
from plait.app import create_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = create_app(create_dev_context(create_memory_database()))
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")
