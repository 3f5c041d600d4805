import pytest
from django.db import connections

from core.database import RETRY_INTERVAL_SECONDS, circuit_breaker
from tests.data import REFRESH_REQUEST, TOKENS
from tests.support import post_refresh


def test_connection_is_released_before_cloudflare_is_called(cloudflare):
    request_database = connections["default"]
    held_connections = []
    cloudflare.before_response = lambda: held_connections.append(request_database.connection)

    post_refresh()

    assert held_connections == [None]


@pytest.mark.usefixtures("failed_queries")
def test_exchange_succeeds_when_a_query_fails():
    assert post_refresh().json() == TOKENS


def test_server_starts_and_exchanges_while_postgresql_is_unreachable(start_gunicorn, closed_port):
    server = start_gunicorn(
        DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/zonelight", DATABASE_TIMEOUT_MS="100"
    )

    assert server.client.post("/oauth/refresh", json=REFRESH_REQUEST).json() == TOKENS


@pytest.mark.usefixtures("failed_queries")
def test_outage_is_logged_as_an_error(caplog):
    post_refresh()

    [record] = [record for record in caplog.records if record.levelname == "ERROR"]
    assert "The database is unavailable" in record.getMessage()


def test_queries_are_suspended_after_a_failure(failed_queries):
    post_refresh()
    post_refresh()

    assert len(failed_queries) == 1


def test_queries_resume_after_the_retry_interval(failed_queries):
    post_refresh()
    circuit_breaker.retry_at -= RETRY_INTERVAL_SECONDS

    post_refresh()

    assert len(failed_queries) == 2
