#!/bin/sh
# Xcode runs this as the last build phase of the Ridgecap target.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

case "$RIDGECAP_API_URL" in
  https://?*) ;;
  *)
    echo "error: RIDGECAP_API_URL must be an https:// URL, got \"$RIDGECAP_API_URL\". See docs/releasing.md." >&2
    exit 1
    ;;
esac

# Info.plist allows plain HTTP to local hosts, which only Metro and the dev API need.
/usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
