from datetime import timedelta

from django.conf import settings
from django.db.models import F
from django.test import Client

from ratelimit.models import Counter
from tests.data import CLIENT_ADDRESS, REFRESH_REQUEST, TOKEN_REQUEST, TOKENS


def post_json(path, body, **request_options):
    client = Client(raise_request_exception=False, REMOTE_ADDR=CLIENT_ADDRESS)
    return client.post(path, body, content_type="application/json", **request_options)


def post_refresh(**request_options):
    return post_json("/oauth/refresh", REFRESH_REQUEST, **request_options)


def get_error(response):
    return response.status_code, response.json()["code"]


def age_counters(**duration):
    Counter.objects.update(expires_at=F("expires_at") - timedelta(**duration))


def find_sensitive_values(text):
    sensitive_values = [
        *TOKEN_REQUEST.values(),
        *REFRESH_REQUEST.values(),
        TOKENS["access_token"],
        TOKENS["refresh_token"],
        CLIENT_ADDRESS,
        settings.CLOUDFLARE_CLIENT_SECRET,
    ]
    return [value for value in sensitive_values if value in text]
