import logging
from datetime import timedelta

from django.conf import settings
from django.core.mail import mail_admins

from core.database import DatabaseUnavailableError
from ratelimit.quota import consume_quota

logger = logging.getLogger(__name__)


def send_invalid_client_alert() -> None:
    """Mails the operators at most once an hour, across all workers."""
    try:
        quota_result = consume_quota("alert:invalid_client", limit=1, window=timedelta(hours=1))
    except DatabaseUnavailableError:
        logger.error("The invalid_client alert was not sent: its hourly limit needs the database.")
        return
    if not quota_result.is_allowed:
        return

    try:
        mail_admins(
            "Cloudflare rejected the OAuth client secret",
            f"Cloudflare returned invalid_client for client {settings.CLOUDFLARE_CLIENT_ID}. "
            "Every OAuth sign-in and token refresh fails until CLOUDFLARE_CLIENT_ID and "
            "CLOUDFLARE_CLIENT_SECRET match the client in Cloudflare's dashboard "
            "(Manage Account > OAuth clients).\n\n"
            "This alert is sent at most once an hour.",
        )
    except OSError as error:
        logger.error("The invalid_client alert was not sent: %r", error)
