from .base import *

SECRET_KEY = "test-secret-key"
CLOUDFLARE_ORIGIN = "https://cloudflare.invalid"
CLOUDFLARE_CLIENT_ID = "test-client-id"
CLOUDFLARE_CLIENT_SECRET = "test-client-secret"

# On a loaded machine, the production timeouts would report an outage.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 60
DATABASES["default"]["OPTIONS"]["options"] += " -c statement_timeout=60s"
