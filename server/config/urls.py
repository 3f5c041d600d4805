from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("healthz", HealthView.as_view()),
    path("oauth/", include("oauth.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
