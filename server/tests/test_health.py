from tests.support import post_refresh


def test_health_check_reports_an_available_database(client):
    response = client.get("/healthz")

    assert (response.status_code, response.json()) == (200, {"is_database_available": True})


def test_health_check_passes_during_a_database_outage(start_gunicorn, closed_port):
    server = start_gunicorn(
        DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/zonelight", DATABASE_TIMEOUT_MS="100"
    )

    response = server.client.get("/healthz")

    assert (response.status_code, response.json()) == (200, {"is_database_available": False})


def test_health_check_is_not_rate_limited(client, settings):
    settings.RATE_LIMIT_PER_MINUTE = 1
    post_refresh(REMOTE_ADDR="192.0.2.1")

    assert client.get("/healthz", REMOTE_ADDR="192.0.2.1").status_code == 200
