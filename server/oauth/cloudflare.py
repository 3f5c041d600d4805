"""Client of Cloudflare's OAuth endpoints."""

import logging
import threading
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any

import httpx
from django.conf import settings

from core.errors import GrantRefusedError, ProviderUnavailableError, ServerMisconfiguredError
from oauth.alerts import send_invalid_client_alert
from oauth.serializers import TokensSerializer

logger = logging.getLogger(__name__)

# RFC 6749 section 5.2. A response with another status says nothing about the grant.
OAUTH_ERROR_STATUS_CODES = (400, 401)
CONFIGURATION_ERRORS = (
    "invalid_client",
    "invalid_request",
    "invalid_scope",
    "unauthorized_client",
    "unsupported_grant_type",
)

SSL_CONTEXT = httpx.create_ssl_context()


class ThreadState(threading.local):
    """Holds one HTTP client per thread. A shared client serializes threads on its pool's lock."""

    def __init__(self) -> None:
        self.http_client = httpx.Client(
            headers={"Accept": "application/json", "User-Agent": "zonelight-server"},
            # An accepted cookie would pass from one user's exchange to the next.
            cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
            verify=SSL_CONTEXT,
        )


thread_state = ThreadState()


def exchange_code(*, code: str, code_verifier: str, redirect_uri: str) -> dict[str, Any]:
    return _request_tokens(
        {
            "grant_type": "authorization_code",
            "code": code,
            "code_verifier": code_verifier,
            "redirect_uri": redirect_uri,
        }
    )


def refresh_tokens(*, refresh_token: str) -> dict[str, Any]:
    return _request_tokens({"grant_type": "refresh_token", "refresh_token": refresh_token})


def revoke_grant(*, refresh_token: str) -> None:
    _post_form("/oauth2/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})


def _request_tokens(form: dict[str, str]) -> dict[str, Any]:
    body = _parse_json_object(_post_form("/oauth2/token", form))
    # The previous refresh token is spent by now, so an empty optional field must not fail.
    serializer = TokensSerializer(
        data={name: value for name, value in body.items() if value not in (None, "")}
    )
    if not serializer.is_valid():
        logger.warning("Cloudflare's token response has invalid fields: %s", [*serializer.errors])
        raise ProviderUnavailableError
    return serializer.data


def _post_form(path: str, form: dict[str, str]) -> httpx.Response:
    """Never retries: reusing a code or refresh token can revoke the whole grant."""
    try:
        response = thread_state.http_client.post(
            settings.CLOUDFLARE_ORIGIN + path,
            data={
                **form,
                "client_id": settings.CLOUDFLARE_CLIENT_ID,
                "client_secret": settings.CLOUDFLARE_CLIENT_SECRET,
            },
            timeout=settings.CLOUDFLARE_TIMEOUT_SECONDS,
        )
    except httpx.RequestError as error:
        logger.warning("POST %s to Cloudflare failed with %s.", path, type(error).__name__)
        raise ProviderUnavailableError from error
    _raise_for_error(response)
    return response


def _raise_for_error(response: httpx.Response) -> None:
    if response.is_success:
        return
    if response.status_code in OAUTH_ERROR_STATUS_CODES:
        # error_description is neither logged nor forwarded, because it may quote the token.
        oauth_error = _parse_json_object(response).get("error")
        if oauth_error == "invalid_grant":
            raise GrantRefusedError
        if oauth_error == "invalid_client":
            send_invalid_client_alert()
        if oauth_error in CONFIGURATION_ERRORS:
            logger.error("POST %s to Cloudflare returned %s.", response.url.path, oauth_error)
            raise ServerMisconfiguredError
    logger.warning("POST %s to Cloudflare returned %d.", response.url.path, response.status_code)
    raise ProviderUnavailableError


def _parse_json_object(response: httpx.Response) -> dict[str, Any]:
    """Returns an empty dict for any other body, such as an HTML bot challenge."""
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}
