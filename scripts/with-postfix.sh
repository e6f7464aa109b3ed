#!/usr/bin/env bash
# Runs a command with TEST_SMTP_URL naming a throwaway Postfix on loopback. It takes mail for
# owner@ and agent@example.com, keeps it under TEST_MAILBOXES, and can send nothing anywhere else.
# Debian's package is unpacked and not installed, so the machine gains no mail service.
set -euo pipefail
[ -z "${TEST_SMTP_URL:-}" ] || exec "$@"

# Postfix starts only as root.
sudo=$([ "$(id -u)" = 0 ] || echo sudo)
folder=$(mktemp -d)
chmod 755 "$folder"
stop() {
  local master
  master=$($sudo cat "$folder/queue/pid/master.pid" 2>/dev/null) && $sudo kill $master
  # Its processes write to the log as they end, which can leave a file in the folder that is going.
  $sudo rm -rf "$folder" 2>/dev/null || { sleep 1 && $sudo rm -rf "$folder"; }
}
trap stop EXIT

cache=$(cd "$(dirname "$0")/.." && pwd)/.cache/postfix
if ! ls "$cache"/postfix_*.deb >/dev/null 2>&1; then
  mkdir -p "$cache"
  download() (cd "$cache" && apt-get download -qq postfix)
  download 2>/dev/null || { $sudo apt-get update -qq && download; }
fi
dpkg-deb -x "$cache"/postfix_*.deb "$folder/package"
libraries=$(dpkg-deb -f "$cache"/postfix_*.deb Depends | grep -oP '(^|, )\Klib[\w.+-]+')
if ! dpkg -s $libraries >/dev/null 2>&1; then
  $sudo apt-get update -qq
  $sudo env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends $libraries
fi

port=$(node "$(dirname "$0")/free-ports.js" 1)
programs=$folder/package/usr/lib/postfix
# It will not deliver as root.
reader=$([ -n "$sudo" ] && id -un || echo nobody)

mkdir -p "$folder"/{config,data,mailboxes} \
  "$folder"/queue/{pid,active,bounce,corrupt,defer,deferred,flush,hold,incoming,private,public,trace}
cat >"$folder/config/main.cf" <<END_OF_FILE
compatibility_level = 3.6
myhostname = mail.example.com
inet_interfaces = 127.0.0.1
inet_protocols = ipv4
mynetworks =
mydestination =
alias_maps =
smtpd_peername_lookup = no
smtpd_client_event_limit_exceptions = 127.0.0.1
smtpd_relay_restrictions = reject_unauth_destination
smtpd_sender_restrictions = check_sender_access inline:{refused@example.org=REJECT}
virtual_mailbox_domains = example.com
virtual_mailbox_base = $folder/mailboxes
virtual_mailbox_maps = inline:{owner@example.com=owner/, agent@example.com=agent/}
virtual_uid_maps = static:$(id -u "$reader")
virtual_gid_maps = static:$(id -g "$reader")
mail_owner = mail
setgid_group = daemon
queue_directory = $folder/queue
data_directory = $folder/data
meta_directory = $folder/config
daemon_directory = $programs/sbin
shlib_directory = $programs
import_environment = MAIL_CONFIG LD_LIBRARY_PATH
maillog_file_prefixes = $folder
maillog_file = $folder/log
END_OF_FILE
# There is no SMTP client among these.
cat >"$folder/config/master.cf" <<END_OF_FILE
127.0.0.1:$port inet n - n - - smtpd
cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
rewrite unix - - n - - trivial-rewrite
proxymap unix - - n - - proxymap
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
trace unix - - n - 0 bounce
virtual unix - n n - - virtual
postlog unix-dgram n - n - 1 postlogd
END_OF_FILE
$sudo chown -R mail "$folder"/data "$folder"/queue/*
$sudo chown -R root "$folder"/config "$folder"/queue/pid
$sudo chown "$reader" "$folder/mailboxes"
$sudo env LD_LIBRARY_PATH="$programs" "$programs/sbin/master" -c "$folder/config" -w

TEST_SMTP_URL="smtp://127.0.0.1:$port" TEST_MAILBOXES="$folder/mailboxes" "$@"
