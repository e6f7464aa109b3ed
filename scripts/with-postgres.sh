#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL, as a login that is no superuser.
# It uses the server programs in PG_BIN, or else Debian's, which it installs if need be.
# `$TEST_DATABASE_CONTROL crash` stops that server dead, and `$TEST_DATABASE_CONTROL start` brings it back.
set -euo pipefail
[ -z "${TEST_DATABASE_CONTROL:-}" ] || exec "$@"

newest() { find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1; }
bin=${PG_BIN:-$(newest || true)}
if [ -z "$bin" ]; then
  sudo=$([ "$(id -u)" = 0 ] || echo sudo)
  $sudo apt-get update -qq
  $sudo env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends postgresql
  bin=$(newest)
fi

folder=$(mktemp -d)
port=$(node "$(dirname "$0")/free-ports.js" 1)

# PostgreSQL refuses to run as root.
as_its_user=
if [ "$(id -u)" = 0 ]; then
  chown nobody "$folder"
  as_its_user="runuser -u nobody --"
fi

cat >"$folder/control" <<END
#!/usr/bin/env bash
cd "$folder"
case \$1 in
  create) $as_its_user "$bin/initdb" -D data -U admin -A trust -E UTF8 --no-locale --no-sync ;;
  start) $as_its_user "$bin/pg_ctl" -D data -l log -w -o "-h 127.0.0.1 -p $port -k $folder" start ;;
  crash) $as_its_user "$bin/pg_ctl" -D data -m immediate stop ;;
esac >/dev/null
END
chmod +x "$folder/control"

trap '"$folder/control" crash; rm -rf "$folder"' EXIT
"$folder/control" create
"$folder/control" start
"$bin/psql" -q -h 127.0.0.1 -p "$port" -U admin -d postgres -c "create role agency login createdb createrole"

TEST_DATABASE_URL="postgres://agency@127.0.0.1:$port/postgres" TEST_DATABASE_CONTROL="$folder/control" "$@"
