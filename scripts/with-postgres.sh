#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL, as a login that is no superuser.
# It uses the server programs in PG_BIN, or else Debian's, which it installs if need be.
set -euo pipefail

newest() { find /usr/lib/postgresql -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -n 1; }
bin=${PG_BIN:-$(newest || true)}
if [ -z "$bin" ]; then
  sudo=$([ "$(id -u)" = 0 ] || echo sudo)
  $sudo apt-get update -qq
  $sudo env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends postgresql
  bin=$(newest)
fi

folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close() })')

# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown nobody "$folder"
  postgres() { (cd "$folder" && runuser -u nobody -- "$bin/$1" "${@:2}"); }
else
  postgres() { "$bin/$1" "${@:2}"; }
fi

trap 'postgres pg_ctl -D "$folder/data" -m immediate stop >/dev/null; rm -rf "$folder"' EXIT
postgres initdb -D "$folder/data" -U admin -A trust -E UTF8 --no-locale >/dev/null
postgres pg_ctl -D "$folder/data" -l "$folder/log" -w -o "-h 127.0.0.1 -p $port -k $folder" start >/dev/null
postgres psql -q -h 127.0.0.1 -p "$port" -U admin -d postgres -c "create role agency login createdb createrole"

TEST_DATABASE_URL="postgres://agency@127.0.0.1:$port/postgres" "$@"
