"""A create replies 201, or 200 when its clientId had already created the record."""

from http import HTTPStatus
from typing import Any, TypeVar

from fastapi import Response

T = TypeVar("T")


def describe_duplicate(model: object) -> dict[int | str, dict[str, Any]]:
    return {200: {"model": model, "description": "The record that this clientId already created."}}


def set_create_status(response: Response, result: tuple[T, bool]) -> T:
    record, is_created = result
    response.status_code = HTTPStatus.CREATED if is_created else HTTPStatus.OK
    return record
