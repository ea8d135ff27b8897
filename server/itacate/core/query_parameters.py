"""Query models for the map's routes.

With `Query()`, FastAPI inspects each field's type on every request, which costs these routes a few
percent of their throughput. Other routes use `Query()`.
"""

from typing import Any, TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_query(request: Request, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        details = [item | {"loc": ("query", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(details) from error


def describe_query(model: type[BaseModel]) -> dict[str, Any]:
    """Returns the `openapi_extra` of a route that calls `parse_query` with `model`."""
    schema = model.model_json_schema()
    parameters = [
        {"name": name, "in": "query", "required": name in schema["required"], "schema": field}
        | ({"description": field["description"]} if "description" in field else {})
        for name, field in schema["properties"].items()
    ]
    return {"parameters": parameters}
