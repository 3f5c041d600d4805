"""Database access that fails fast during an outage, so that token exchanges can go on."""

import logging
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager

from django import db
from django.conf import settings

logger = logging.getLogger(__name__)

RETRY_INTERVAL_SECONDS = 10


class DatabaseUnavailableError(Exception):
    pass


class DatabaseCircuitBreaker:
    """Suspends this process's queries for RETRY_INTERVAL_SECONDS after one fails."""

    def __init__(self) -> None:
        self.retry_at = 0.0
        # Threads queue here instead of in the pool, whose timeout would report a burst of
        # requests as an outage and so lift the rate limit.
        self.connection_semaphore = threading.BoundedSemaphore(settings.DATABASE_POOL_SIZE)

    @contextmanager
    def guard_queries(self) -> Iterator[None]:
        """Raises DatabaseUnavailableError if a query fails or if queries are suspended."""
        with self.connection_semaphore:
            if time.monotonic() < self.retry_at:
                raise DatabaseUnavailableError
            try:
                yield
            except db.Error as error:
                self.retry_at = time.monotonic() + RETRY_INTERVAL_SECONDS
                logger.error(
                    "The database is unavailable; rate limiting is suspended for %d s: %s",
                    RETRY_INTERVAL_SECONDS,
                    error,
                )
                raise DatabaseUnavailableError from error
            finally:
                # Returns the connection to the pool. Django would hold it until the request ends,
                # which includes the wait for Cloudflare.
                db.connection.close()


circuit_breaker = DatabaseCircuitBreaker()
