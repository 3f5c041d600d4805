from typing import Any

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.database import DatabaseUnavailableError, circuit_breaker


class HealthSerializer(serializers.Serializer[Any]):
    is_database_available = serializers.BooleanField()


class HealthView(APIView):
    throttle_classes = []

    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Returns 200 even during a database outage, because token exchanges go on."""
        try:
            with circuit_breaker.guard_queries():
                connection.ensure_connection()
        except DatabaseUnavailableError:
            return Response({"is_database_available": False})
        return Response({"is_database_available": True})
