from concurrent.futures import ThreadPoolExecutor

import pytest

from ratelimit.models import Counter
from tests.data import REFRESH_REQUEST, TOKEN_REQUEST
from tests.support import age_counters, get_error, post_json, post_refresh


@pytest.fixture(autouse=True)
def limit_of_one_request(settings):
    settings.RATE_LIMIT_PER_MINUTE = 1


@pytest.fixture
def one_trusted_proxy(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}


def test_requests_are_allowed_up_to_the_limit(settings):
    settings.RATE_LIMIT_PER_MINUTE = 3

    status_codes = [post_refresh().status_code for _ in range(5)]

    assert status_codes == [200, 200, 200, 429, 429]


@pytest.mark.parametrize(
    ("path", "body"), [("/oauth/token", TOKEN_REQUEST), ("/oauth/revoke", REFRESH_REQUEST)]
)
def test_endpoints_share_one_limit(path, body):
    post_refresh()

    assert get_error(post_json(path, body)) == (429, "rate_limited")


def test_retry_after_is_the_remainder_of_the_window():
    post_refresh()
    age_counters(seconds=10)

    assert 0 < int(post_refresh()["Retry-After"]) <= 50


def test_limit_resets_when_the_window_ends():
    post_refresh()
    age_counters(minutes=1)

    assert post_refresh().status_code == 200


def test_expired_counters_of_other_clients_are_deleted():
    post_refresh(REMOTE_ADDR="203.0.113.1")
    expired_key = Counter.objects.get().key
    age_counters(minutes=1)

    post_refresh(REMOTE_ADDR="203.0.113.2")

    assert not Counter.objects.filter(key=expired_key).exists()


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 200),
        ("::ffff:203.0.113.1", "203.0.113.1", 429),
    ],
)
def test_limit_applies_per_ipv4_address_or_ipv6_network(
    first_address, second_address, expected_status
):
    post_refresh(REMOTE_ADDR=first_address)

    assert post_refresh(REMOTE_ADDR=second_address).status_code == expected_status


def test_forwarded_for_is_ignored_without_a_trusted_proxy():
    post_refresh(headers={"X-Forwarded-For": "198.51.100.1"})

    assert post_refresh(headers={"X-Forwarded-For": "198.51.100.2"}).status_code == 429


@pytest.mark.usefixtures("one_trusted_proxy")
def test_forged_entries_before_the_trusted_proxys_entry_are_ignored():
    post_refresh(headers={"X-Forwarded-For": "198.51.100.1, 192.0.2.9"})

    assert post_refresh(headers={"X-Forwarded-For": "198.51.100.2, 192.0.2.9"}).status_code == 429


@pytest.mark.usefixtures("one_trusted_proxy")
def test_clients_behind_a_trusted_proxy_have_separate_limits():
    post_refresh(headers={"X-Forwarded-For": "192.0.2.8"})

    assert post_refresh(headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 200


def test_concurrent_requests_to_two_workers_never_exceed_the_limit(start_gunicorn, cloudflare):
    server = start_gunicorn(RATE_LIMIT_PER_MINUTE="10", WEB_CONCURRENCY="2")

    with ThreadPoolExecutor(max_workers=40) as executor:
        futures = [
            executor.submit(server.client.post, "/oauth/refresh", json=REFRESH_REQUEST)
            for _ in range(40)
        ]

    assert sorted(future.result().status_code for future in futures) == [200] * 10 + [429] * 30
    assert len(cloudflare.requests) == 10
