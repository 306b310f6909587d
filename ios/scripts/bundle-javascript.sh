#!/bin/bash
# Xcode build phase: embeds the index.js bundle in Release builds.
set -e

# Sets NODE_BINARY from .xcode.env and .xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE=index.js
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export CLI_PATH

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
