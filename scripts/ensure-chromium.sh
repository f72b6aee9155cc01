#!/usr/bin/env bash
# Browser tests use $CHROMIUM, or `chromium` on the PATH. Installs Debian's when there is neither.
set -euo pipefail
if [ -n "${CHROMIUM:-}" ] || command -v chromium >/dev/null; then exit 0; fi
if ! command -v apt-get >/dev/null; then
  echo 'Set CHROMIUM to the path of a Chromium or Chrome.' >&2
  exit 1
fi
as_root=$([ "$(id -u)" = 0 ] || echo sudo)
$as_root apt-get update -qq
$as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium
