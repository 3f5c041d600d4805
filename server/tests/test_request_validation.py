import pytest

from tests.data import REFRESH_REQUEST, TOKEN_REQUEST
from tests.support import get_error, post_json


def test_code_exchange_requires_a_pkce_verifier():
    response = post_json("/oauth/token", {"code": TOKEN_REQUEST["code"]})

    assert response.status_code == 400
    assert response.json() == {
        "code": "invalid_request",
        "detail": "code_verifier: This field is required.",
    }


@pytest.mark.parametrize("code_verifier", ["", None, "v" * 42, "v" * 129, "v" * 42 + "+"])
def test_verifier_outside_rfc_7636_is_rejected(code_verifier):
    response = post_json("/oauth/token", {**TOKEN_REQUEST, "code_verifier": code_verifier})

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"refresh_token": "', id="truncated"),
        pytest.param(b"null", id="null"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"\xff\xfe", id="invalid UTF-8"),
        pytest.param(b"[" * 15_000, id="deeply nested"),
        pytest.param(b'{"refresh_token": {}}', id="wrong type"),
        pytest.param(b'{"refresh_token": "\\u0000"}', id="null character"),
        pytest.param(b'{"refresh_token": "\\ud800"}', id="lone surrogate"),
    ],
)
def test_malformed_body_is_rejected_without_calling_cloudflare(cloudflare, body):
    response = post_json("/oauth/refresh", body)

    assert get_error(response) == (400, "invalid_request")
    assert cloudflare.requests == []


def test_oversized_body_is_rejected():
    response = post_json("/oauth/refresh", {**REFRESH_REQUEST, "padding": "x" * 16 * 1024})

    assert get_error(response) == (413, "invalid_request")


def test_oversized_content_length_is_rejected_before_the_body_is_read():
    response = post_json("/oauth/refresh", b"{", CONTENT_LENGTH=str(10**9))

    assert get_error(response) == (413, "invalid_request")


def test_form_body_is_rejected(client):
    assert get_error(client.post("/oauth/refresh", REFRESH_REQUEST)) == (415, "invalid_request")


def test_wrong_method_is_rejected(client):
    assert get_error(client.get("/oauth/refresh")) == (405, "invalid_request")


def test_unknown_path_is_rejected():
    assert get_error(post_json("/oauth/refresh/", REFRESH_REQUEST)) == (404, "invalid_request")
