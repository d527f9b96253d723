"""Prints the API description: `python -m bassinote.openapi > openapi.json`."""

import json
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from bassinote import limits
from bassinote.routes.api import api_router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Bassinote API", version="1.0.0")
    app.include_router(api_router)
    published_limits = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    return {**app.openapi(), "x-limits": published_limits}


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
