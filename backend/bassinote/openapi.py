"""Prints the API description: `python -m bassinote.openapi > openapi.json`."""

import json
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from bassinote import limits
from bassinote.errors import ApiError
from bassinote.routes.api import api_router


def collect_error_codes(error_class: type[ApiError]) -> set[str]:
    """Returns the `code` of `error_class`, if it has one, and of all its subclasses."""
    own_codes = {error_class.code} if hasattr(error_class, "code") else set()
    return own_codes.union(*map(collect_error_codes, error_class.__subclasses__()))


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Bassinote API", version="1.0.0")
    app.include_router(api_router)
    published_limits = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    error_codes = sorted(collect_error_codes(ApiError))
    return {**app.openapi(), "x-limits": published_limits, "x-error-codes": error_codes}


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
