#!/bin/sh
# A build phase. Xcode reads its settings before any phase runs, so a build that began with another server must stop.
set -eu
cd "$SRCROOT"

settings=$("$NODE_BINARY" server-settings.js)
if [ "$settings" != "$(cat Server.xcconfig)" ]; then
  printf '%s\n' "$settings" > Server.xcconfig
  echo "error: SERVER_URL has changed, and Server.xcconfig now follows it. Build again." >&2
  exit 1
fi
