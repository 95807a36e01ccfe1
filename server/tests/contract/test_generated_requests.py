"""Sends requests that Schemathesis generates from openapi.json, valid and invalid, as each role.

Set GENERATED_REQUEST_EXAMPLES for a longer run.
"""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.contract.operations import OPENAPI, OPERATIONS

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
SETTINGS = settings(
    max_examples=int(os.environ.get("GENERATED_REQUEST_EXAMPLES", "3")),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def has_query_or_json_body(operation):
    parameters = operation.definition.get("parameters", [])
    content = operation.definition.get("requestBody", {}).get("content", {})
    return "application/json" in content or any(item["in"] == "query" for item in parameters)


def list_request_variants(valid_request, case):
    """Return `case` on real records, then `valid_request` with each generated value alone.

    A generated id matches no record, so only the second kind reaches the business logic.
    """
    generated = {"params": case.query or {}}
    if "json" in valid_request and isinstance(case.body, dict):
        generated["json"] = case.body
    return [valid_request | generated] + [
        valid_request | {part: valid_request[part] | {name: value}}
        for part, values in generated.items()
        for name, value in values.items()
    ]


@pytest.mark.parametrize(
    "operation", list(filter(has_query_or_json_body, OPERATIONS.values())), ids=lambda item: item.id
)
def test_generated_input_causes_no_server_error(api, scenario, operation):
    schema_operation = SCHEMA[operation.path][operation.method]
    cases = st.one_of(
        schema_operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )
    accounts = (None, scenario.customer, scenario.stylist, scenario.owner, scenario.operator)

    @SETTINGS
    @given(cases)
    def send_case(case):
        for request in list_request_variants(operation.build_request(scenario), case):
            for account in accounts:
                assert api.send_request(operation.method, account, **request).status_code < 500

    send_case()


@pytest.mark.parametrize(
    "path_value", ["%00", "💇", "x" * 2000, "%27"], ids=["nul", "emoji", "long", "quote"]
)
def test_malformed_path_parameter_causes_no_server_error(api, scenario, path_value):
    statuses = set()
    for operation in OPERATIONS.values():
        for name in re.findall(r"{(\w+)}", operation.path):
            path = operation.path.format(**scenario.values | {name: path_value})
            request = operation.build_request(scenario) | {"path": path}
            for account in (scenario.owner, scenario.operator):
                statuses.add(api.send_request(operation.method, account, **request).status_code)

    assert max(statuses) < 500
