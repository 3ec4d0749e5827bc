#!/bin/sh
# A build phase. It writes into the built app's Info.plist what the source file cannot hold.
set -eu
plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

version=$(cd "$SRCROOT/.." && "$NODE_BINARY" --print "require('./package.json').version")
plutil -replace CFBundleShortVersionString -string "${version%+*}" "$plist"
plutil -replace CFBundleVersion -string "${version#*+}" "$plist"

# Metro and the development server speak plain HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
fi
