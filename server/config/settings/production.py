"""The default settings. Importing them fails unless every required variable is set."""

import os

from django.core.exceptions import ImproperlyConfigured

from .base import *

REQUIRED_VARIABLES = [
    "ALLOWED_HOSTS",
    "CLOUDFLARE_CLIENT_ID",
    "CLOUDFLARE_CLIENT_SECRET",
    "DATABASE_URL",
    "EMAIL_URL",
    "OPERATOR_EMAILS",
    "SECRET_KEY",
    "SERVER_EMAIL",
    "TRUSTED_PROXY_COUNT",
]

if missing_variables := [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_variables)}.")

# env.str would read a secret that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
CLOUDFLARE_CLIENT_SECRET = os.environ["CLOUDFLARE_CLIENT_SECRET"]

CLOUDFLARE_CLIENT_ID = env.str("CLOUDFLARE_CLIENT_ID")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", cast=str.strip)

REST_FRAMEWORK["NUM_PROXIES"] = env.int("TRUSTED_PROXY_COUNT")
if REST_FRAMEWORK["NUM_PROXIES"]:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

SECURE_SSL_REDIRECT = True
# Load balancers probe over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^healthz$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

ADMINS = [("Operator", address) for address in env.list("OPERATOR_EMAILS", cast=str.strip)]
SERVER_EMAIL = env.str("SERVER_EMAIL")
EMAIL_SUBJECT_PREFIX = "[Zonelight] "
EMAIL_TIMEOUT = 5
# Defines EMAIL_BACKEND, EMAIL_HOST and the other SMTP settings.
vars().update(env.email_url("EMAIL_URL"))
