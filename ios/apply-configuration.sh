#!/bin/bash
# Xcode build phase: adds to the built app whatever depends on the environment file or on the
# build configuration, so that the committed Info.plist holds no credential and no debug setting.
set -eo pipefail

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi
cd "$SRCROOT/.."

info_plist="$BUILT_PRODUCTS_DIR/$INFOPLIST_PATH"

if [[ "$CONFIGURATION" == Debug ]]; then
  environment_file=.env
  # Metro and the development API use cleartext HTTP on the local network.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist"
else
  environment_file=.env.release
  "$NODE_BINARY" scripts/check-release-configuration.ts ios
fi

# Google sign-in returns to the app through its client ID with the labels reversed.
google_scheme=$("$NODE_BINARY" --env-file-if-exists="$environment_file" \
  --print "(process.env.GOOGLE_IOS_CLIENT_ID ?? '').split('.').reverse().join('.')" | tail -n 1)
if [[ -n "$google_scheme" ]]; then
  plutil -replace CFBundleURLTypes \
    -json "[{\"CFBundleURLSchemes\":[\"itacate\",\"$google_scheme\"]}]" "$info_plist"
fi

if [[ -f ios/GoogleService-Info.plist ]]; then
  cp ios/GoogleService-Info.plist "$BUILT_PRODUCTS_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
