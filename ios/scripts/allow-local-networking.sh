#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the development API over HTTP.
set -e

if [[ $CONFIGURATION == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
