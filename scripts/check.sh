#!/usr/bin/env bash
# Linters, formatters and type checkers, then the checks that derived files are current.
set -euo pipefail
cd "$(dirname "$0")/.."
PATH="$PWD/server/.venv/bin:$PWD/node_modules/.bin:$PATH"

run_check() {
  echo "> $*"
  "$@"
}

run_check prettier --check --log-level=warn .
run_check tsc
run_check eslint --max-warnings=0 .
run_check knip
run_check ruff format --check --quiet server dev/server
run_check ruff check --quiet server dev/server
run_check mypy --config-file=server/pyproject.toml server/src server/benchmarks dev/server
run_check poetry -P server check --lock
run_check myna content validate content

echo '> server/openapi.json and app/api/generated are current'
output_directory=$(mktemp -d build/api.XXXXXX)
trap 'rm -r "$output_directory"' EXIT
myna openapi >"$output_directory/openapi.json"
openapi-ts --silent --output "$output_directory/generated"
if ! diff -q server/openapi.json "$output_directory/openapi.json" ||
  ! diff -qr app/api/generated "$output_directory/generated"; then
  echo 'The API types are stale. Run: npm run generate:api' >&2
  exit 1
fi

# Compares the models with a database that the migrations built.
run_check pytest --quiet server/tests/test_migrations.py
