#!/bin/sh
# Xcode build phase: checks the passkey domain of a Release build and disables cleartext HTTP.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

api_host=$(printf '%s' "${JAEDA_API_URL:-}" | sed -E 's|^https://([^/:]+).*|\1|')
if [ -z "$api_host" ] || [ "$api_host" != "${JAEDA_PASSKEY_DOMAIN:-}" ]; then
  echo "error: JAEDA_API_URL (\"${JAEDA_API_URL:-}\") must be an https URL whose host is" \
    "JAEDA_PASSKEY_DOMAIN (\"${JAEDA_PASSKEY_DOMAIN:-}\")" >&2
  exit 1
fi

# Only Debug builds need HTTP on the local network, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
