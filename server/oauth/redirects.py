from urllib.parse import urlencode, urlsplit

from django.conf import settings
from django.http import HttpResponseRedirect
from django.utils.http import urlsafe_base64_encode
from rest_framework.exceptions import ValidationError


class AppRedirect(HttpResponseRedirect):
    # By default Django refuses to redirect to a custom scheme such as zonelight://.
    allowed_schemes = [urlsplit(url).scheme for url in settings.OAUTH_RETURN_URLS]


def build_app_redirect(parameters: dict[str, str]) -> AppRedirect:
    return AppRedirect(f"{_find_return_url(parameters['state'])}?{urlencode(parameters)}")


def _find_return_url(state: str) -> str:
    """Returns the entry of OAUTH_RETURN_URLS that `state` names, never text from the request."""
    _, _, encoded_url = state.partition(".")
    allowed_urls: list[str] = settings.OAUTH_RETURN_URLS
    for url in allowed_urls:
        if urlsafe_base64_encode(url.encode()) == encoded_url:
            return url
    raise ValidationError({"state": ["The return URL is not in OAUTH_RETURN_URLS."]})
