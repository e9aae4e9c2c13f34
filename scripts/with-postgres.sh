#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL server on loopback.
set -euo pipefail

# Debian keeps the server's programs off the PATH.
bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1 || true)
bin=${bin:-$(dirname "$(command -v initdb || { echo 'PostgreSQL is not installed' >&2; exit 1; })")}
dir=$(mktemp -d)
port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$dir"
  as=(runuser -u postgres --)
fi
pg() { (cd "$dir" && "${as[@]}" "$bin/$1" "${@:2}" >/dev/null); }

trap 'pg pg_ctl stop -D data -m immediate || true; rm -rf "$dir"' EXIT
pg initdb -D data -U postgres -A trust -E UTF8 --no-sync
pg pg_ctl start -D data -l log -w -o "-h 127.0.0.1 -p $port -k '$dir' -N 300"
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
