from typing import Any

from rest_framework import serializers

MAX_TOKEN_LENGTH = 4096


class TokenRequestSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    code_verifier = serializers.RegexField(
        r"^[A-Za-z0-9._~-]+$",
        min_length=43,
        max_length=128,
        help_text="The PKCE verifier (RFC 7636).",
    )


class RefreshRequestSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class RevokeRequestSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class TokensSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    expires_in = serializers.IntegerField(help_text="The access token's lifetime in seconds.")
    refresh_token = serializers.CharField(
        required=False, help_text="Replaces the previous refresh token."
    )
    scope = serializers.CharField(required=False, help_text="The granted scopes, space-separated.")


class CallbackQuerySerializer(serializers.Serializer[Any]):
    state = serializers.RegexField(
        r"^[A-Za-z0-9_~-]+\.[A-Za-z0-9_-]+$",
        max_length=1024,
        help_text="`<random>.<return URL as unpadded base64url>`",
    )
    code = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
    error = serializers.CharField(required=False, max_length=256)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        if "code" not in attrs and "error" not in attrs:
            raise serializers.ValidationError({"code": "Either code or error is required."})
        return attrs
