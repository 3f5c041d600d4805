import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from tests.gunicorn_server import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
schema.app = application


@schema.parametrize()
@hypothesis.seed(1)
@hypothesis.settings(
    max_examples=100,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response_and_no_5xx(case, settings):
    settings.ALLOWED_HOSTS = ["localhost"]
    settings.RATE_LIMIT_PER_MINUTE = 10_000

    case.call_and_validate(
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ]
    )
