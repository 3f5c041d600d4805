from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from core.database import circuit_breaker
from ratelimit.models import Counter


@dataclass(frozen=True)
class QuotaResult:
    is_allowed: bool
    retry_after: timedelta = timedelta()


def consume_quota(key: str, *, limit: int, window: timedelta) -> QuotaResult:
    """Allows at most `limit` events per `window` under `key`, across all workers.

    Raises DatabaseUnavailableError during a database outage.
    """
    with circuit_breaker.guard_queries():
        if _increment_below_limit(key, limit):
            return QuotaResult(is_allowed=True)

        now = timezone.now()
        Counter.objects.filter(expires_at__lte=now).delete()
        counter, is_created = Counter.objects.get_or_create(
            key=key, defaults={"event_count": 1, "expires_at": now + window}
        )
        # A concurrent request may have created the counter since the first increment.
        if is_created or _increment_below_limit(key, limit):
            return QuotaResult(is_allowed=True)
        return QuotaResult(is_allowed=False, retry_after=counter.expires_at - now)


def _increment_below_limit(key: str, limit: int) -> bool:
    """Checks and increments in one UPDATE, which PostgreSQL serializes on the row lock."""
    row_count = Counter.objects.filter(
        key=key, event_count__lt=limit, expires_at__gt=timezone.now()
    ).update(event_count=F("event_count") + 1)
    return row_count == 1
