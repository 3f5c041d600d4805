from django.urls import path

from oauth import views

app_name = "oauth"

urlpatterns = [
    path("callback", views.CallbackView.as_view(), name="callback"),
    path("token", views.TokenView.as_view()),
    path("refresh", views.RefreshView.as_view()),
    path("revoke", views.RevokeView.as_view()),
]
