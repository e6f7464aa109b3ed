#!/usr/bin/env bash
# Runs a command with TEST_S3_URL naming a throwaway SeaweedFS on loopback, with its keys.
# It uses `weed` from PATH, or else conda-forge's, which it installs with micromamba if need be.
# `$TEST_S3_CONTROL crash` kills that server, and `$TEST_S3_CONTROL start` brings it back.
set -euo pipefail
[ -z "${TEST_S3_URL:-}" ] || exec "$@"

installed=${XDG_CACHE_HOME:-$HOME/.cache}/field-agency/seaweedfs
weed=$(command -v weed || echo "$installed/bin/weed")
if [ ! -x "$weed" ]; then
  command -v micromamba >/dev/null || {
    echo "Put SeaweedFS's weed on PATH, or micromamba so that it can be installed." >&2
    exit 1
  }
  micromamba create -y -q -p "$installed" -c conda-forge seaweedfs >/dev/null
fi

folder=$(mktemp -d)
read -ra ports < <(node "$(dirname "$0")/free-ports.js" 8)
secret=$(node -p 'crypto.randomUUID()')
mkdir "$folder/data"
cat >"$folder/keys.json" <<END
{"identities": [{"name": "agency", "actions": ["Admin", "Read", "List", "Write"],
  "credentials": [{"accessKey": "agency", "secretKey": "$secret"}]}]}
END

cat >"$folder/control" <<END
#!/usr/bin/env bash
cd "$folder"
if [ "\$1" = crash ]; then
  [ ! -f pid ] || { kill -9 "\$(cat pid)"; rm pid; }
  while (: </dev/tcp/127.0.0.1/${ports[0]}) 2>/dev/null; do sleep 0.05; done
  exit
fi
"$weed" server -dir=data -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \\
  -master.electionTimeout=200ms -master.volumeSizeLimitMB=1024 -volume.max=500 -volume.minFreeSpace=0 \\
  -master.port=${ports[1]} -master.port.grpc=${ports[2]} -volume.port=${ports[3]} -volume.port.grpc=${ports[4]} \\
  -filer.port=${ports[5]} -filer.port.grpc=${ports[6]} -filer.localSocket=filer.sock \\
  -s3 -s3.config=keys.json -s3.port=${ports[0]} -s3.port.grpc=${ports[7]} -s3.port.iceberg=0 \\
  -s3.localSocket=s3.sock >>log 2>&1 </dev/null &
echo \$! >pid
for _ in {1..600}; do
  (: </dev/tcp/127.0.0.1/${ports[0]}) 2>/dev/null && exit
  sleep 0.1
done
tail log >&2
exit 1
END
chmod +x "$folder/control"

clean_up() {
  "$folder/control" crash
  rm -rf "$folder"
  for port in "${ports[@]}"; do rm -f /tmp/seaweedfs-*-"$port".sock; done
}
trap clean_up EXIT
"$folder/control" start

TEST_S3_URL="http://agency:$secret@127.0.0.1:${ports[0]}" TEST_S3_CONTROL="$folder/control" "$@"
