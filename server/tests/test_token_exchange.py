import pytest

from tests.data import REFRESH_REQUEST, TOKEN_REQUEST, TOKENS
from tests.support import get_error, post_json, post_refresh

CLIENT_FIELDS = {"client_id": "test-client-id", "client_secret": "test-client-secret"}


@pytest.mark.parametrize(
    ("path", "body"), [("/oauth/token", TOKEN_REQUEST), ("/oauth/refresh", REFRESH_REQUEST)]
)
def test_exchange_returns_cloudflares_tokens(path, body):
    response = post_json(path, body)

    assert (response.status_code, response.json()) == (200, TOKENS)


def test_code_exchange_sends_the_verifier_redirect_uri_and_client_secret(cloudflare):
    post_json("/oauth/token", TOKEN_REQUEST, secure=True)

    [request] = cloudflare.requests
    assert request.path == "/oauth2/token"
    assert request.form.to_dict() == {
        "grant_type": "authorization_code",
        "redirect_uri": "https://testserver/oauth/callback",
        **TOKEN_REQUEST,
        **CLIENT_FIELDS,
    }


def test_code_exchange_ignores_a_redirect_uri_in_the_body(cloudflare):
    post_json("/oauth/token", {**TOKEN_REQUEST, "redirect_uri": "https://other.example/"})

    assert cloudflare.requests[0].form["redirect_uri"] == "http://testserver/oauth/callback"


def test_code_exchange_rejects_a_host_outside_allowed_hosts(cloudflare):
    response = post_json("/oauth/token", TOKEN_REQUEST, headers={"Host": "other.example"})

    assert get_error(response) == (400, "invalid_request")
    assert cloudflare.requests == []


def test_refresh_sends_the_refresh_token_and_client_secret(cloudflare):
    post_refresh()

    [request] = cloudflare.requests
    assert request.path == "/oauth2/token"
    assert request.form.to_dict() == {
        "grant_type": "refresh_token",
        **REFRESH_REQUEST,
        **CLIENT_FIELDS,
    }


@pytest.mark.parametrize("optional_fields", [{}, {"refresh_token": None, "scope": ""}])
def test_missing_or_empty_optional_fields_are_omitted(cloudflare, optional_fields):
    required_fields = {"access_token": "test-access-token", "expires_in": 60}
    cloudflare.respond_with_json({**required_fields, **optional_fields})

    assert post_refresh().json() == required_fields


def test_cloudflares_cookies_do_not_reach_the_next_exchange(cloudflare):
    cloudflare.respond_with_json(TOKENS, headers={"Set-Cookie": "session=first-user"})

    post_refresh()
    post_refresh()

    assert "Cookie" not in cloudflare.requests[1].headers


def test_revoke_returns_204(cloudflare):
    cloudflare.respond_with_text("")

    assert post_json("/oauth/revoke", REFRESH_REQUEST).status_code == 204


def test_revoke_sends_the_refresh_token_and_client_secret(cloudflare):
    post_json("/oauth/revoke", REFRESH_REQUEST)

    [request] = cloudflare.requests
    assert request.path == "/oauth2/revoke"
    assert request.form.to_dict() == {
        "token": REFRESH_REQUEST["refresh_token"],
        "token_type_hint": "refresh_token",
        **CLIENT_FIELDS,
    }
