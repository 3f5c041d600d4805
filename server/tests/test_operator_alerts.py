import pytest

from tests.support import age_counters, find_sensitive_values, get_error, post_refresh


@pytest.fixture(autouse=True)
def rejected_client_secret(cloudflare, settings):
    settings.ADMINS = [("Operator", "ops@zonelight.example")]
    cloudflare.respond_with_json({"error": "invalid_client"}, status=401)


def test_rejected_client_secret_is_mailed_to_the_operators(mailoutbox):
    post_refresh()

    [message] = mailoutbox
    assert message.to == ["ops@zonelight.example"]
    assert "CLOUDFLARE_CLIENT_SECRET" in message.body


def test_alert_contains_no_sensitive_value(mailoutbox):
    post_refresh()

    assert find_sensitive_values(mailoutbox[0].message().as_string()) == []


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(55, 1), (60, 2)])
def test_alert_is_sent_at_most_once_an_hour(mailoutbox, elapsed_minutes, expected_count):
    post_refresh()
    age_counters(minutes=elapsed_minutes)

    post_refresh()

    assert len(mailoutbox) == expected_count


@pytest.mark.parametrize("oauth_error", ["invalid_grant", "invalid_request", "server_error"])
def test_other_errors_send_no_alert(cloudflare, mailoutbox, oauth_error):
    cloudflare.respond_with_json({"error": oauth_error}, status=400)

    post_refresh()

    assert mailoutbox == []


@pytest.mark.usefixtures("failed_queries")
def test_alert_is_logged_instead_of_mailed_during_a_database_outage(mailoutbox, caplog):
    post_refresh()

    assert mailoutbox == []
    assert "The invalid_client alert was not sent" in caplog.text


def test_unreachable_mail_server_does_not_change_the_response(settings, closed_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = closed_port

    assert get_error(post_refresh()) == (503, "server_misconfigured")
