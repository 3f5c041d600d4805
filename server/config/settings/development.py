"""Settings for `npm run dev`, which supplies the fake Cloudflare's origin and OAuth client."""

from .base import *

SECRET_KEY = env.str("SECRET_KEY")
CLOUDFLARE_ORIGIN = env.str("CLOUDFLARE_ORIGIN")
CLOUDFLARE_CLIENT_ID = env.str("CLOUDFLARE_CLIENT_ID")
CLOUDFLARE_CLIENT_SECRET = env.str("CLOUDFLARE_CLIENT_SECRET")

# A phone reaches the server by the machine's LAN address.
ALLOWED_HOSTS = ["*"]

# The browser preview calls the server from another origin, and its popup needs window.opener.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
