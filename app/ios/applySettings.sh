#!/bin/bash
# An Xcode build phase: writes the settings that native code needs into the
# built app's Info.plist, so that none is ever in the repository.
set -e

. "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
reader="$PROJECT_DIR/../readSettings.js"

if [ "$CONFIGURATION" = Debug ]; then
  # Plain HTTP, for Metro and the sandbox.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
else
  "$NODE_BINARY" "$reader" API_URL --release >/dev/null
fi

maps_key="$("$NODE_BINARY" "$reader" MAPS_KEY_IOS)"
plutil -replace MapsKey -string "$maps_key" "$plist"
