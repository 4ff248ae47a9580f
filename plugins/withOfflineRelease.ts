import path from "node:path";

import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";

/** Debug builds keep these permissions for Metro and the developer menu. */
const DEBUG_ONLY_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** Writes a release manifest, which overrides the main manifest and those of all libraries. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: {
          manifest: {
            $: {
              "xmlns:android": "http://schemas.android.com/apk/res/android",
              "xmlns:tools": "http://schemas.android.com/tools",
            },
            "uses-permission": DEBUG_ONLY_PERMISSIONS.map((permission) => ({
              $: { "android:name": permission, "tools:node": "remove" },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
