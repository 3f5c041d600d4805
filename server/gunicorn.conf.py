import logging
import os

from core.logging import redact_gunicorn_record

wsgi_app = "config.wsgi"

# A request spends nearly all of its time waiting for Cloudflare, so threads set the concurrency.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "4"))
threads = 64

# Exceeds the usual 60 s idle timeout of a proxy, which must be the side that closes a connection.
keepalive = 75
control_socket_disable = True

# The default format has the client address, and a query string that holds the authorization code.
accesslog = "-"
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"
logging.getLogger("gunicorn.error").addFilter(redact_gunicorn_record)
