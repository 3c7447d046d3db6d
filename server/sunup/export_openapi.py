"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from sunup.api import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    document = json.dumps(create_api().openapi(), indent=2)
    OPENAPI_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
