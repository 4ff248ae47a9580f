import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/**
 * Removes expo-camera's ML Kit document scanner, which reports usage to Google. The property takes
 * effect only because package.json lists expo-camera under `expo.autolinking.buildFromSource`.
 */
const withoutDocumentScanner: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "expo.camera.document-scanner-enabled",
      "false",
    ),
  }));

export default withoutDocumentScanner;
