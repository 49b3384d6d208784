#!/bin/bash
# Xcode build phase: sets the API address, then runs React Native's bundling script.
set -e

HOST_PATTERN='^([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+$'

if [[ $CONFIGURATION == Debug ]]; then
  # A debug build loads dev/index from Metro. Expo refuses to run an embedded development bundle.
  export SKIP_BUNDLING=1
elif [[ $FAREWING_API_HOST =~ $HOST_PATTERN ]]; then
  export EXPO_PUBLIC_API_URL="https://$FAREWING_API_HOST"
else
  echo "error: FAREWING_API_HOST in ios/Local.xcconfig must be the HTTPS host name of the API, such as api.example.com; got '$FAREWING_API_HOST'" >&2
  exit 1
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
