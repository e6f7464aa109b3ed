#!/usr/bin/env bash
# Runs a command beside both a throwaway PostgreSQL and a throwaway S3 server. Calls can be nested:
# the inner ones use the same servers.
here=$(dirname "$0")
exec "$here/with-storage.sh" "$here/with-postgres.sh" "$@"
