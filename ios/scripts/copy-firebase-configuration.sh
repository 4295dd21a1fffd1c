#!/bin/sh
# Xcode runs this before compiling the Ridgecap target. As a resource, a missing file would fail the build.
set -e

source_path="$SRCROOT/GoogleService-Info.plist"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

if [ -f "$source_path" ]; then
  mkdir -p "$resources_directory"
  cp "$source_path" "$resources_directory/"
else
  rm -f "$resources_directory/GoogleService-Info.plist"
  echo "warning: $source_path does not exist, so this build sends no crash reports. See docs/releasing.md."
fi
