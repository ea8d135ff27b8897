"""Schemathesis on openapi.json: no server error, and no response outside the schema."""

import asyncio

import pytest
import requests
import schemathesis
from hypothesis import given, seed
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from tests.fuzzing.budget import SEED, build_settings
from tests.fuzzing.valid_requests import OPENAPI_PATH, OPERATIONS_BY_ID, build_valid_request
from tests.support.live_server import serve_app

CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(scope="module")
async def base_url(app):
    async with serve_app(app, lifespan="off") as url:
        yield url


def mix_values(generated_values, valid_values, random):
    """Generated IDs name no record, so most values come from the valid request."""
    if not isinstance(generated_values, dict) or not valid_values:
        return generated_values
    kept_names = [name for name in generated_values if random.random() < 0.3]
    return valid_values | {name: generated_values[name] for name in kept_names}


def fuzz_operation(operation, valid_request, base_url):
    with requests.Session() as http_session:

        def send_case(case):
            case.call_and_validate(base_url, http_session, valid_request.headers, checks=CHECKS)

        @seed(SEED)
        @build_settings(example_count=10)
        @given(
            case=st.one_of(operation.as_strategy(mode) for mode in GenerationMode),
            random=st.randoms(use_true_random=True),
        )
        def check_case(case, random):
            send_case(case)
            case.path_parameters = valid_request.path_parameters
            case.query = mix_values(case.query, valid_request.query, random)
            case.body = mix_values(case.body, valid_request.body, random)
            send_case(case)

        check_case()


@pytest.mark.parametrize("operation_id", OPERATIONS_BY_ID)
async def test_responses_conform(client, schema, base_url, record_ids, operation_id):
    operation = schema.find_operation_by_id(operation_id)
    valid_request = build_valid_request(operation_id, record_ids)

    valid_response = await valid_request.send(client)
    # Schemathesis reads the request's body, which is a stream for an upload.
    await valid_response.request.aread()

    operation.validate_response(valid_response)
    # The event loop must stay free to serve the requests.
    await asyncio.to_thread(fuzz_operation, operation, valid_request, base_url)
