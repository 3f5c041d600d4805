import subprocess
import sys

import pytest

from tests.data import REFRESH_REQUEST, TOKEN_REQUEST
from tests.gunicorn_server import PUBLIC_HOST, SERVER_DIRECTORY


def run_deploy_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_the_deploy_check(production_environment):
    result = run_deploy_check(production_environment)

    assert result.returncode == 0, result.stderr


def test_secret_may_start_with_a_dollar_sign(production_environment):
    production_environment["SECRET_KEY"] = "$" + production_environment["SECRET_KEY"]

    result = run_deploy_check(production_environment)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("variable", ["SECRET_KEY", "CLOUDFLARE_CLIENT_SECRET", "DATABASE_URL"])
def test_server_refuses_to_start_without_a_secret(start_gunicorn, variable):
    server = start_gunicorn(**{variable: ""})

    assert server.process.wait(timeout=60) != 0
    assert f"Set the environment variables {variable}." in server.read_final_log()


def test_redirect_uri_is_the_public_https_url(start_gunicorn, cloudflare):
    start_gunicorn().client.post("/oauth/token", json=TOKEN_REQUEST)

    assert cloudflare.requests[0].form["redirect_uri"] == f"https://{PUBLIC_HOST}/oauth/callback"


def test_plain_http_is_redirected_to_https(start_gunicorn):
    response = start_gunicorn().client.get("/oauth/callback", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"] == f"https://{PUBLIC_HOST}/oauth/callback"


def test_health_check_accepts_plain_http_and_any_host(start_gunicorn):
    headers = {"Host": "internal.example", "X-Forwarded-Proto": "http"}

    assert start_gunicorn().client.get("/healthz", headers=headers).status_code == 200


def test_alert_uses_email_url_and_operator_emails(start_gunicorn, cloudflare):
    cloudflare.respond_with_json({"error": "invalid_client"}, status=401)
    server = start_gunicorn(
        EMAIL_URL="consolemail://", OPERATOR_EMAILS="ops@zonelight.example, noc@zonelight.example"
    )

    server.client.post("/oauth/refresh", json=REFRESH_REQUEST)

    assert "To: ops@zonelight.example, noc@zonelight.example" in server.read_final_log()
