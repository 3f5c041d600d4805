from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

RequestHandler = Callable[[HttpRequest], HttpResponse]


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Adds the headers that RFC 6749 section 5.1 requires of token responses to every response."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        response["Pragma"] = "no-cache"
        return response

    return handle_request
