import threading
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from unittest.mock import patch

import pytest
from django.conf import settings
from django.db import connection, connections

from core.database import RETRY_INTERVAL_SECONDS, circuit_breaker
from tests.data import REFRESH_REQUEST, TOKENS
from tests.support import post_refresh


@contextmanager
def hold_all_connections():
    barrier = threading.Barrier(settings.DATABASE_POOL_SIZE + 1, timeout=60)

    def hold_connection():
        with circuit_breaker.guard_queries():
            connection.ensure_connection()
            barrier.wait()  # Every connection is held.
            barrier.wait()  # The caller's block has ended.

    with ThreadPoolExecutor(settings.DATABASE_POOL_SIZE) as executor:
        for _ in range(settings.DATABASE_POOL_SIZE):
            executor.submit(hold_connection)
        barrier.wait()
        yield
        barrier.wait()


def test_connection_is_released_before_cloudflare_is_called(cloudflare):
    request_database = connections["default"]
    held_connections = []
    cloudflare.before_response = lambda: held_connections.append(request_database.connection)

    post_refresh()

    assert held_connections == [None]


def test_rate_limit_applies_after_a_wait_longer_than_the_pool_timeout(settings):
    settings.RATE_LIMIT_PER_MINUTE = 1
    post_refresh()

    with (
        ThreadPoolExecutor() as executor,
        hold_all_connections(),
        patch.object(connection.pool, "timeout", 0.01),
    ):
        future = executor.submit(post_refresh)
        wait([future], timeout=0.3)

    assert future.result().status_code == 429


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
