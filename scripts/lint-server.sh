#!/bin/sh
# Run through `npm run lint:server`. It needs no database and no environment variables.
set -eux

export DJANGO_SETTINGS_MODULE=config.settings.lint

poetry -C server run ruff check --config pyproject.toml . ../dev/server
poetry -C server run ruff format --config pyproject.toml --check . ../dev/server
poetry -C server run mypy
poetry -C server check --lock
poetry -C server run python manage.py makemigrations --check --dry-run

# If either check fails, run `npm run generate:api`.
poetry -C server run python manage.py spectacular --validate --fail-on-warn | diff -u server/openapi.yaml -
openapi-typescript server/openapi.yaml --output src/backend/schema.generated.ts --check
