"""The API's single error shape: `{"code": ..., "detail": ...}`."""

from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db.models import TextChoices
from django.http import HttpRequest, JsonResponse
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, Throttled, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler


class ErrorCode(TextChoices):
    GRANT_REFUSED = "grant_refused", "The code or refresh token is invalid. Sign in again."
    PROVIDER_UNAVAILABLE = "provider_unavailable", "Cloudflare gave no valid response. Retry."
    SERVER_MISCONFIGURED = "server_misconfigured", "This server is at fault. Retry later."
    INVALID_REQUEST = "invalid_request", "The request is malformed."
    RATE_LIMITED = "rate_limited", "Retry after the number of seconds in Retry-After."


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()


class GrantRefusedError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = ErrorCode.GRANT_REFUSED
    default_detail = "Cloudflare refused the grant."


class ProviderUnavailableError(APIException):
    status_code = status.HTTP_502_BAD_GATEWAY
    default_code = ErrorCode.PROVIDER_UNAVAILABLE
    default_detail = "Cloudflare did not return a valid OAuth response."


class ServerMisconfiguredError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = ErrorCode.SERVER_MISCONFIGURED
    default_detail = "Cloudflare rejected this server's OAuth client configuration."


class BodyTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = ErrorCode.INVALID_REQUEST


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = BodyTooLargeError(
            f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
        )
    response = exception_handler(exception, context)
    if response is not None:
        response.data = {"code": _get_error_code(exception), "detail": _format_detail(exception)}
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_error_response(
        ErrorCode.INVALID_REQUEST,
        "The Host header or the query string is invalid.",
        status.HTTP_400_BAD_REQUEST,
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_error_response(
        ErrorCode.INVALID_REQUEST, "No endpoint has this path.", status.HTTP_404_NOT_FOUND
    )


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_error_response(
        ErrorCode.SERVER_MISCONFIGURED,
        "The server raised an unexpected exception.",
        status.HTTP_500_INTERNAL_SERVER_ERROR,
    )


def _build_error_response(code: ErrorCode, detail: str, status_code: int) -> JsonResponse:
    return JsonResponse({"code": code, "detail": detail}, status=status_code)


def _get_error_code(exception: Exception) -> str:
    if isinstance(exception, Throttled):
        return ErrorCode.RATE_LIMITED
    if isinstance(exception, APIException) and exception.default_code in ErrorCode.values:
        return exception.default_code
    return ErrorCode.INVALID_REQUEST


def _format_detail(exception: Exception) -> str:
    if isinstance(exception, ValidationError):
        messages_by_field = serializers.as_serializer_error(exception)
        return " ".join(f"{field}: {messages[0]}" for field, messages in messages_by_field.items())
    return str(exception)
