import json
import re

from werkzeug import Response

from tests.data import TOKENS


class StubCloudflare:
    """Records each OAuth request and sends the configured response, by default TOKENS."""

    def __init__(self, httpserver):
        self.origin = httpserver.url_for("/").rstrip("/")
        self.requests = []
        self.before_response = lambda: None
        self.respond_with_json({**TOKENS, "token_type": "bearer"})
        httpserver.expect_request(
            re.compile("/oauth2/(token|revoke)"), method="POST"
        ).respond_with_handler(self._handle_request)

    def respond_with_json(self, body, status=200, headers=None):
        self.response = Response(json.dumps(body), status, headers, mimetype="application/json")

    def respond_with_text(self, text, status=200):
        self.response = Response(text, status, mimetype="text/html")

    def _handle_request(self, request):
        request.get_data()
        self.requests.append(request)
        self.before_response()
        return self.response
