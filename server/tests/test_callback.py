from urllib.parse import parse_qsl

import pytest

from tests.data import RETURN_URL, build_state
from tests.support import get_error


def parse_redirect(response):
    url, _, query = response["Location"].partition("?")
    return url, dict(parse_qsl(query))


@pytest.mark.parametrize(
    "result", [{"code": "test-code"}, {"code": "a&b=c#d +/"}, {"error": "access_denied"}]
)
def test_result_and_state_are_forwarded_to_the_app(client, result):
    parameters = {**result, "state": build_state()}

    response = client.get("/oauth/callback", parameters)

    assert response.status_code == 302
    assert parse_redirect(response) == (RETURN_URL, parameters)


def test_other_parameters_are_dropped(client):
    parameters = {"code": "test-code", "state": build_state()}

    response = client.get("/oauth/callback", {**parameters, "scope": "zone.read"})

    assert parse_redirect(response) == (RETURN_URL, parameters)


def test_state_selects_among_the_allowed_return_urls(client, settings):
    settings.OAUTH_RETURN_URLS = [RETURN_URL, "zonelight://beta/callback"]
    parameters = {"code": "test-code", "state": build_state("zonelight://beta/callback")}

    response = client.get("/oauth/callback", parameters)

    assert parse_redirect(response) == ("zonelight://beta/callback", parameters)


@pytest.mark.parametrize(
    "return_url",
    [
        "https://other.example/oauth/callback",
        "http://localhost:8081/oauth/callback",
        "zonelight://oauth",
        f"{RETURN_URL}/extra",
        f"{RETURN_URL}?next=https://other.example",
    ],
)
def test_return_url_outside_the_allowlist_is_rejected(client, return_url):
    parameters = {"code": "test-code", "state": build_state(return_url)}

    assert get_error(client.get("/oauth/callback", parameters)) == (400, "invalid_request")


@pytest.mark.parametrize("state", ["", "no-separator", "random.", "random.%%%", "a.b.c"])
def test_malformed_state_is_rejected(client, state):
    response = client.get("/oauth/callback", {"code": "test-code", "state": state})

    assert get_error(response) == (400, "invalid_request")


def test_callback_without_code_or_error_is_rejected(client):
    response = client.get("/oauth/callback", {"state": build_state()})

    assert get_error(response) == (400, "invalid_request")
