import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RULES_RESOURCE = "xml/data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/${RULES_RESOURCE}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` does not stop a transfer of app data to another phone. */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@${RULES_RESOURCE}`;
    return modConfig;
  });

export default withoutDeviceTransfer;
