"""Requests generated from the OpenAPI document never cause a server error."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from dev.environment import UNLIMITED_RATE
from sunup.api import create_api
from sunup.auth.settings import AuthSettings

DOCUMENT = create_api().openapi()
PROPERTY_NAMES = {
    name
    for schema in DOCUMENT["components"]["schemas"].values()
    for name in schema.get("properties", ())
}
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
GENERATION_SETTINGS = settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
EXTREME_VALUES = [
    "a\x00b",
    "a\ud800b",
    "x" * 100_000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    10**400,
    float("nan"),
    None,
    json.loads("[" * 300 + "]" * 300),
]


@pytest.fixture(autouse=True)
def unlimited_sign_ins(services):
    for name in AuthSettings.model_fields:
        setattr(services.settings.auth, name, UNLIMITED_RATE)


def generate_variants(value):
    """Yield copies of a JSON value in which one part is an extreme value."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for key in sorted(value.keys() & PROPERTY_NAMES):
            yield from (value | {key: part} for part in generate_variants(value[key]))
    elif isinstance(value, list) and value:
        yield from ([variant] for variant in generate_variants(value[0]))


def generate_cases(operation, project_id):
    """A path names `project_id`, because a random id would only ever get 404."""
    cases = []

    @GENERATION_SETTINGS
    @given(operation.as_strategy())
    def collect_case(case):
        if "project_id" in case.path_parameters:
            case.path_parameters["project_id"] = project_id
        cases.append(case)

    collect_case()
    return cases


def send_case(client, account, case, body):
    return client.request(
        case.method,
        case.formatted_path,
        params=case.query,
        content=json.dumps(body) if case.media_type else None,
        headers=account.headers | {"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_gives_no_server_error(client, owner, operation):
    cases = generate_cases(operation, owner.create_project())
    requests = [(case, case.body) for case in cases]
    largest_case = max(cases, key=lambda case: len([*generate_variants(case.body)]))
    if largest_case.media_type:
        requests += [
            (largest_case, body) for body in generate_variants(largest_case.body)
        ]

    for case, body in requests:
        response = send_case(client, owner, case, body)

        assert response.status_code < 500, body
