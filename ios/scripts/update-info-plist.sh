#!/bin/bash
# Xcode build phase: writes build-time settings to the built app's Info.plist.
set -e

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
dotenv_file="$PROJECT_DIR/../.env"

# The environment overrides .env, as it does in the JavaScript bundle.
if [[ -z "$GOOGLE_MAPS_IOS_API_KEY" && -f "$dotenv_file" ]]; then
  source "$dotenv_file"
fi
plutil -replace GMSApiKey -string "$GOOGLE_MAPS_IOS_API_KEY" "$info_plist"

# Metro and the Firebase emulators use cleartext HTTP.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
fi
