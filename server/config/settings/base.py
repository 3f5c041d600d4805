"""Settings common to all environments. docs/server.md describes each variable."""

import environ

env = environ.Env()

# The debug pages would print tokens and replace the JSON error shape.
DEBUG = False
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
TIME_ZONE = "UTC"
USE_I18N = False

INSTALLED_APPS = ["rest_framework", "drf_spectacular", "core", "oauth", "ratelimit"]

MIDDLEWARE = [
    "core.middleware.disable_caching",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

DATA_UPLOAD_MAX_MEMORY_SIZE = 16 * 1024
SECURE_REFERRER_POLICY = "no-referrer"

CLOUDFLARE_ORIGIN = env.str("CLOUDFLARE_ORIGIN", default="https://dash.cloudflare.com")
# Abandoning a refresh that later succeeds loses the rotated token. The app waits 30 s.
CLOUDFLARE_TIMEOUT_SECONDS = 25
OAUTH_RETURN_URLS = env.list(
    "OAUTH_RETURN_URLS", cast=str.strip, default=["zonelight://oauth/callback"]
)
RATE_LIMIT_PER_MINUTE = env.int("RATE_LIMIT_PER_MINUTE", default=60)

DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=4)
DATABASE_TIMEOUT_MS = env.int("DATABASE_TIMEOUT_MS", default=500)
DATABASES = {"default": env.db_url("DATABASE_URL", default="postgresql:///zonelight")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"]["OPTIONS"] = {
    "pool": {
        "min_size": 1,
        "max_size": DATABASE_POOL_SIZE,
        "timeout": DATABASE_TIMEOUT_MS / 1000,
        # Caps the pool's exponential backoff, so that it reconnects soon after a long outage.
        "reconnect_timeout": 10,
    },
    "connect_timeout": 5,
    "tcp_user_timeout": DATABASE_TIMEOUT_MS,
    # Counters need not survive a crash, so a commit does not hold its row lock for a disk flush.
    "options": f"-c statement_timeout={DATABASE_TIMEOUT_MS} -c synchronous_commit=off",
    **DATABASES["default"].get("OPTIONS", {}),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["ratelimit.throttling.ClientAddressThrottle"],
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "NUM_PROXIES": 0,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Zonelight server",
    "DESCRIPTION": "Exchanges OAuth codes and refresh tokens with Cloudflare.",
    "VERSION": "1.0.0",
    "ENUM_NAME_OVERRIDES": {"ErrorCode": "core.errors.ErrorCode"},
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # Removes Django's default handler, which mails the request's headers and address to ADMINS.
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
