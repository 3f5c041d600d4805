from django.http import HttpResponse
from django.urls import reverse
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import ErrorSerializer
from oauth import cloudflare
from oauth.redirects import build_app_redirect
from oauth.serializers import (
    CallbackQuerySerializer,
    RefreshRequestSerializer,
    RevokeRequestSerializer,
    TokenRequestSerializer,
    TokensSerializer,
)

ERROR_RESPONSES = {
    400: OpenApiResponse(ErrorSerializer, "`invalid_request`: the body is malformed."),
    401: OpenApiResponse(ErrorSerializer, "`grant_refused`"),
    413: OpenApiResponse(ErrorSerializer, "`invalid_request`: the body is too large."),
    415: OpenApiResponse(ErrorSerializer, "`invalid_request`: the body is not JSON."),
    429: OpenApiResponse(ErrorSerializer, "`rate_limited`, with a Retry-After header."),
    502: OpenApiResponse(ErrorSerializer, "`provider_unavailable`"),
    503: OpenApiResponse(ErrorSerializer, "`server_misconfigured`"),
}


class CallbackView(APIView):
    # This view calls neither Cloudflare nor the database.
    throttle_classes = []

    @extend_schema(
        operation_id="forwardCallback",
        parameters=[CallbackQuerySerializer],
        responses={
            302: OpenApiResponse(description="A redirect to the return URL that `state` names."),
            400: OpenApiResponse(ErrorSerializer, "`invalid_request`"),
        },
    )
    def get(self, request: Request) -> HttpResponse:
        """Forwards the authorization response to the app. Cloudflare redirects only to https."""
        serializer = CallbackQuerySerializer(data=request.query_params)
        serializer.is_valid(raise_exception=True)
        return build_app_redirect(serializer.validated_data)


class TokenView(APIView):
    @extend_schema(
        operation_id="exchangeCode",
        request=TokenRequestSerializer,
        responses={200: TokensSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Exchanges an authorization code that was issued for this server's /oauth/callback."""
        serializer = TokenRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        # build_absolute_uri validates the Host header against ALLOWED_HOSTS.
        redirect_uri = request.build_absolute_uri(reverse("oauth:callback"))
        tokens = cloudflare.exchange_code(**serializer.validated_data, redirect_uri=redirect_uri)
        return Response(tokens)


class RefreshView(APIView):
    @extend_schema(
        operation_id="refreshTokens",
        request=RefreshRequestSerializer,
        responses={200: TokensSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a refresh token, which is valid once, for new tokens."""
        serializer = RefreshRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return Response(cloudflare.refresh_tokens(**serializer.validated_data))


class RevokeView(APIView):
    @extend_schema(
        operation_id="revokeGrant",
        request=RevokeRequestSerializer,
        responses={204: None, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Revokes the grant that the refresh token belongs to."""
        serializer = RevokeRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        cloudflare.revoke_grant(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
