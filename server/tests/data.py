from django.utils.http import urlsafe_base64_encode

RETURN_URL = "zonelight://oauth/callback"
CLIENT_ADDRESS = "203.0.113.7"

TOKEN_REQUEST = {"code": "test-authorization-code", "code_verifier": "v" * 43}
REFRESH_REQUEST = {"refresh_token": "test-previous-refresh-token"}
TOKENS = {
    "access_token": "test-access-token",
    "expires_in": 3600,
    "refresh_token": "test-rotated-refresh-token",
    "scope": "zone.read offline_access",
}


def build_state(return_url=RETURN_URL):
    return f"3f2a9c1e-7b4d.{urlsafe_base64_encode(return_url.encode())}"
