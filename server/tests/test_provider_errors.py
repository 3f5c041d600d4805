import socket

import pytest

from tests.data import REFRESH_REQUEST
from tests.support import get_error, post_json, post_refresh


def test_invalid_grant_is_grant_refused(cloudflare):
    cloudflare.respond_with_json({"error": "invalid_grant"}, status=400)

    assert get_error(post_refresh()) == (401, "grant_refused")


@pytest.mark.parametrize(
    ("status", "oauth_error"),
    [
        (401, "invalid_client"),
        (400, "invalid_request"),
        (400, "invalid_scope"),
        (400, "unauthorized_client"),
        (400, "unsupported_grant_type"),
    ],
)
def test_configuration_error_is_server_misconfigured(cloudflare, status, oauth_error):
    cloudflare.respond_with_json({"error": oauth_error}, status=status)

    assert get_error(post_refresh()) == (503, "server_misconfigured")


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (400, {"error": "temporarily_unavailable"}),
        (400, {"error": "unknown_error"}),
        (400, {"error": {"code": 1000}}),
        (400, ["invalid_grant"]),
        (429, {"error": "invalid_request"}),
        (500, {"error": "server_error"}),
        (503, {"error": "invalid_grant"}),
        (200, {"expires_in": 3600}),
        (200, {"access_token": "test-access-token", "expires_in": "never"}),
    ],
)
def test_inconclusive_json_response_is_provider_unavailable(cloudflare, status, body):
    cloudflare.respond_with_json(body, status=status)

    assert get_error(post_refresh()) == (502, "provider_unavailable")


@pytest.mark.parametrize(
    ("status", "text"),
    [
        (200, '{"access_token": "trunc'),
        (200, "<html>Just a moment...</html>"),
        (302, ""),
        (401, "<html>invalid_grant</html>"),
        (403, "<html>Just a moment...</html>"),
    ],
)
def test_non_json_response_is_provider_unavailable(cloudflare, status, text):
    cloudflare.respond_with_text(text, status=status)

    assert get_error(post_refresh()) == (502, "provider_unavailable")


def test_refused_connection_is_provider_unavailable(settings, closed_port):
    settings.CLOUDFLARE_ORIGIN = f"http://127.0.0.1:{closed_port}"

    assert get_error(post_refresh()) == (502, "provider_unavailable")


def test_timeout_is_provider_unavailable(settings):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_listener:
        settings.CLOUDFLARE_ORIGIN = f"http://127.0.0.1:{unresponsive_listener.getsockname()[1]}"
        settings.CLOUDFLARE_TIMEOUT_SECONDS = 0.05

        assert get_error(post_refresh()) == (502, "provider_unavailable")


def test_failed_refresh_is_not_retried(cloudflare):
    cloudflare.respond_with_text("", status=503)

    post_refresh()

    assert len(cloudflare.requests) == 1


def test_failed_revocation_is_reported(cloudflare):
    cloudflare.respond_with_text("", status=503)

    assert get_error(post_json("/oauth/revoke", REFRESH_REQUEST)) == (502, "provider_unavailable")
