from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import TYPE_CHECKING

from django.conf import settings
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.database import DatabaseUnavailableError
from ratelimit.quota import consume_quota

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

IPV6_PREFIX_LENGTH = 64


class ClientAddressThrottle(BaseThrottle):
    """Limits requests per client address. It allows every request during a database outage."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            self.quota_result = consume_quota(
                _hash_address(self.get_ident(request)),
                limit=settings.RATE_LIMIT_PER_MINUTE,
                window=timedelta(minutes=1),
            )
        except DatabaseUnavailableError:
            return True
        return self.quota_result.is_allowed

    def wait(self) -> float:
        return self.quota_result.retry_after.total_seconds()


def _hash_address(address: str) -> str:
    """Keyed with SECRET_KEY, because a plain hash of an IPv4 address is easily reversed."""
    return salted_hmac(__name__, _normalize_address(address), algorithm="sha256").hexdigest()


def _normalize_address(address: str) -> str:
    """Reduces an IPv6 address to its network, since one subscriber controls all of it."""
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    if ipv6_address.ipv4_mapped:
        return str(ipv6_address.ipv4_mapped)
    return str(IPv6Network((ipv6_address.packed, IPV6_PREFIX_LENGTH), strict=False))
