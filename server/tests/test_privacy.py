import logging
import socket
from unittest.mock import Mock

import pytest
from django.db import connection

from core.logging import RedactingFormatter, redact_gunicorn_record
from ratelimit.models import Counter
from tests.data import REFRESH_REQUEST, TOKEN_REQUEST, build_state
from tests.support import find_sensitive_values, get_error, post_json, post_refresh

CALLBACK_PATH = f"/oauth/callback?code={TOKEN_REQUEST['code']}&state={build_state()}"


@pytest.fixture
def exception_quoting_a_token(monkeypatch):
    error = RuntimeError(REFRESH_REQUEST["refresh_token"])
    monkeypatch.setattr("oauth.cloudflare.refresh_tokens", Mock(side_effect=error))


def test_token_response_is_no_store():
    assert post_refresh()["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", [CALLBACK_PATH, "/oauth/callback", "/healthz", "/unknown"])
def test_other_responses_are_no_store(client, path):
    assert client.get(path)["Cache-Control"] == "no-store"


def test_counters_are_the_only_application_table():
    assert connection.introspection.table_names() == ["django_migrations", "ratelimit_counter"]


def test_counters_contain_no_sensitive_value():
    post_json("/oauth/token", TOKEN_REQUEST)
    post_refresh()

    assert find_sensitive_values(str(Counter.objects.values().get())) == []


def test_address_hash_depends_on_the_secret_key(settings):
    post_refresh()
    settings.SECRET_KEY = "another-secret-key"

    post_refresh()

    assert Counter.objects.count() == 2


@pytest.mark.usefixtures("exception_quoting_a_token")
def test_unexpected_exception_returns_the_error_shape_without_its_message():
    response = post_refresh()

    assert get_error(response) == (500, "server_misconfigured")
    assert find_sensitive_values(response.text) == []


@pytest.mark.usefixtures("exception_quoting_a_token")
def test_unexpected_exception_is_logged_without_its_message(caplog):
    post_refresh()

    log = RedactingFormatter().format(caplog.records[-1])
    assert log.endswith("RuntimeError")
    assert find_sensitive_values(log) == []


@pytest.mark.usefixtures("exception_quoting_a_token")
def test_unexpected_exception_mails_no_error_report(settings, mailoutbox):
    settings.ADMINS = [("Operator", "ops@zonelight.example")]

    post_refresh()

    assert mailoutbox == []


@pytest.mark.parametrize("oauth_error", ["invalid_grant", "invalid_client", "server_error"])
def test_error_description_is_neither_logged_nor_forwarded(cloudflare, caplog, oauth_error):
    description = f"Rejected {REFRESH_REQUEST['refresh_token']}"
    cloudflare.respond_with_json(
        {"error": oauth_error, "error_description": description}, status=400
    )

    response = post_refresh()

    assert find_sensitive_values(response.text + caplog.text) == []


def test_gunicorn_logs_no_sensitive_value_during_a_grants_lifetime(start_gunicorn):
    server = start_gunicorn()

    server.client.get(CALLBACK_PATH)
    server.client.post("/oauth/token", json=TOKEN_REQUEST)
    server.client.post("/oauth/refresh", json=REFRESH_REQUEST)
    server.client.post("/oauth/revoke", json=REFRESH_REQUEST)

    log = server.read_final_log()
    assert "GET /oauth/callback 302" in log
    assert find_sensitive_values(log) == []


@pytest.mark.parametrize(
    ("http_version", "expected_entry"),
    [("HTTP/1.0", "GET /oauth/callback"), ("", "Invalid request")],
)
def test_gunicorn_logs_neither_peer_address_nor_query(start_gunicorn, http_version, expected_entry):
    server = start_gunicorn()

    with socket.create_connection(server.address) as client_socket:
        client_socket.sendall(f"GET {CALLBACK_PATH} {http_version}\r\n\r\n".encode())
        client_socket.recv(1)

    [line] = [line for line in server.read_final_log().splitlines() if expected_entry in line]
    assert "127.0.0.1" not in line
    assert find_sensitive_values(line) == []


def test_gunicorn_exception_record_loses_its_uri_and_exception_message():
    error = RuntimeError(REFRESH_REQUEST["refresh_token"])
    record = logging.makeLogRecord(
        {
            "msg": "Error handling request %s %s",
            "args": ("GET", CALLBACK_PATH),
            "exc_info": (RuntimeError, error, None),
        }
    )

    redact_gunicorn_record(record)

    assert find_sensitive_values(logging.Formatter().format(record)) == []
