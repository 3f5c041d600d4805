import os
import socket
from urllib.parse import urlsplit

import pytest
from django.db import OperationalError, connection

from core.database import circuit_breaker
from tests.gunicorn_server import PUBLIC_HOST, GunicornServer
from tests.stub_cloudflare import StubCloudflare


@pytest.fixture(autouse=True)
def database(transactional_db):
    """The server releases its connection mid-request, so a test cannot run in one transaction."""
    circuit_breaker.retry_at = 0


@pytest.fixture(autouse=True)
def cloudflare(httpserver, settings):
    stub = StubCloudflare(httpserver)
    settings.CLOUDFLARE_ORIGIN = stub.origin
    return stub


@pytest.fixture
def failed_queries():
    """Makes every query fail, and lists the queries attempted."""
    queries = []

    def fail_query(execute, sql, params, many, context):
        queries.append(sql)
        raise OperationalError("server closed the connection unexpectedly")

    with connection.execute_wrapper(fail_query):
        yield queries


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and accepts no connection."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def production_environment(cloudflare, settings):
    database_url = urlsplit(os.environ.get("DATABASE_URL", ""))
    database_name = connection.settings_dict["NAME"]
    environment = {
        **os.environ,
        "ALLOWED_HOSTS": PUBLIC_HOST,
        "CLOUDFLARE_CLIENT_ID": settings.CLOUDFLARE_CLIENT_ID,
        "CLOUDFLARE_CLIENT_SECRET": settings.CLOUDFLARE_CLIENT_SECRET,
        "CLOUDFLARE_ORIGIN": cloudflare.origin,
        "DATABASE_TIMEOUT_MS": "60000",
        "DATABASE_URL": f"postgresql://{database_url.netloc}/{database_name}?{database_url.query}",
        "EMAIL_URL": "consolemail://",
        "OPERATOR_EMAILS": "ops@zonelight.example",
        "SECRET_KEY": "test-production-secret-key-" * 2,
        "SERVER_EMAIL": "server@zonelight.example",
        "TRUSTED_PROXY_COUNT": "1",
        "WEB_CONCURRENCY": "1",
    }
    del environment["DJANGO_SETTINGS_MODULE"]
    return environment


@pytest.fixture
def start_gunicorn(production_environment, tmp_path, request):
    def start_server(**variables):
        server = GunicornServer({**production_environment, **variables}, tmp_path / "server.log")
        request.addfinalizer(server.stop)
        return server

    return start_server
