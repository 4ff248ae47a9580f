import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, type InfoPlist, XML } from "expo/config-plugins";

import { PACKAGE_EXTENSION, PACKAGE_MIME_TYPE, PACKAGE_UTI } from "@/media/package/packageFileType";

import { PROJECT_DIRECTORY, runPrebuild } from "./runPrebuild";

const PREBUILD_TIMEOUT_MS = 180_000;

type ExpoModules = {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
  configuration?: { buildFromSource: string[] };
};
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

let outputDirectory: string;
let expoModules: ExpoModules;

beforeAll(() => {
  outputDirectory = runPrebuild();
  expoModules = runAutolinking("resolve") as ExpoModules;
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  fs.rmSync(outputDirectory, { recursive: true });
});

function runAutolinking(command: string, platform = "android"): unknown {
  const commandArguments = [
    "expo-modules-autolinking",
    command,
    `--platform=${platform}`,
    "--json",
  ];
  return JSON.parse(
    execFileSync("npx", commandArguments, { cwd: PROJECT_DIRECTORY, encoding: "utf8" }),
  );
}

function readOutputFile(relativePath: string) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), "utf8");
}

function readInfoPlist() {
  return plist.parse(readOutputFile("ios/Floornote/Info.plist")) as InfoPlist;
}

function readMainManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
}

/**
 * Merges the permissions of the app and of every linked library as Gradle does. Maven artifacts
 * are not on disk: among them, Media3 adds WAKE_LOCK.
 */
async function listReleasePermissions() {
  const { dependencies } = runAutolinking("react-native-config") as ReactNativeModules;
  const projects = [
    { sourceDir: path.join(outputDirectory, "android/app") },
    ...expoModules.modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const manifestPaths = projects
    .flatMap(({ sourceDir }) =>
      ["main", "release"].map((sourceSet) =>
        path.join(sourceDir, "src", sourceSet, "AndroidManifest.xml"),
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifests = (await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  )) as AndroidConfig.Manifest.AndroidManifest[];

  const declarations = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const permissions = new Set(declarations.map(({ $ }) => $["android:name"]));
  for (const { $ } of declarations) {
    if ($["tools:node"] === "remove") permissions.delete($["android:name"]);
  }
  return [...permissions].sort();
}

describe("the Android project", () => {
  it("has no INTERNET permission in release builds, and only the permissions in use", async () => {
    expect(await listReleasePermissions()).toEqual([
      "android.permission.CAMERA",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("keeps INTERNET for debug builds", async () => {
    const { manifest } = await readMainManifest();

    expect(manifest["uses-permission"]).toContainEqual({
      $: { "android:name": "android.permission.INTERNET" },
    });
  });

  it("limits both storage permissions to API 32", async () => {
    const { manifest } = await readMainManifest();

    const storagePermissions = manifest["uses-permission"]?.filter(({ $ }) =>
      $["android:name"].endsWith("_EXTERNAL_STORAGE"),
    );
    expect(storagePermissions).toMatchObject(
      Array(2).fill({ $: { "android:maxSdkVersion": "32" } }),
    );
  });

  it("disables backups", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());

    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("references the data extraction rules", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());

    expect(application.$["android:dataExtractionRules"]).toBe("@xml/data_extraction_rules");
  });

  it("excludes the documents directory from a device transfer", async () => {
    const rules = await XML.parseXMLAsync(
      readOutputFile("android/app/src/main/res/xml/data_extraction_rules.xml"),
    );

    expect(rules["data-extraction-rules"]).toMatchObject({
      "device-transfer": [
        { exclude: expect.arrayContaining([{ $: { domain: "file", path: "." } }]) },
      ],
    });
  });

  it("declares no background audio service", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());

    expect(application.service).toBeUndefined();
  });

  it.each(["barcode", "document"])("excludes the ML Kit %s scanner", (scanner) => {
    expect(readOutputFile("android/gradle.properties").split("\n")).toContain(
      `expo.camera.${scanner}-scanner-enabled=false`,
    );
  });

  it("compiles expo-camera from source, because its prebuilt library includes ML Kit", () => {
    expect(expoModules.configuration?.buildFromSource).toContain("expo-camera");
  });

  it("links the app's native module", () => {
    expect(expoModules.modules.map(({ packageName }) => packageName)).toContain("floornote-native");
  });

  it.each(["VIEW", "SEND"])(
    "accepts a package in a %s intent under any file name",
    async (action) => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readMainManifest());

      const dataAttributes = (activity["intent-filter"] ?? [])
        .filter(
          (filter) => filter.action?.[0]?.$["android:name"] === `android.intent.action.${action}`,
        )
        .flatMap((filter) => filter.data ?? [])
        .flatMap(({ $ }) => Object.entries($))
        .filter(([name]) => name !== "android:scheme");
      expect(dataAttributes).toEqual([
        ["android:mimeType", PACKAGE_MIME_TYPE],
        ["android:mimeType", "application/octet-stream"],
        ["android:mimeType", "application/zip"],
      ]);
    },
  );
});

describe("the iOS project", () => {
  it("declares only the permissions in use, each with the app's own text", () => {
    const descriptions = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    const appText = expect.stringMatching(/^Floornote /);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: appText,
      NSMicrophoneUsageDescription: appText,
      NSPhotoLibraryAddUsageDescription: appText,
      NSPhotoLibraryUsageDescription: appText,
      NSSpeechRecognitionUsageDescription: appText,
      // A build phase of expo-dev-client removes this key from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it("declares no background mode", () => {
    expect(readInfoPlist().UIBackgroundModes).toBeUndefined();
  });

  it("compiles expo-camera from source, because its prebuilt framework lacks the patch", () => {
    const { configuration } = runAutolinking("resolve", "apple") as ExpoModules;

    expect(configuration?.buildFromSource).toContain("expo-camera");
  });

  it("exports the package type", () => {
    expect(readInfoPlist().UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: PACKAGE_UTI,
        UTTypeConformsTo: expect.arrayContaining(["public.data"]),
        UTTypeTagSpecification: {
          "public.filename-extension": [PACKAGE_EXTENSION],
          "public.mime-type": [PACKAGE_MIME_TYPE],
        },
      },
    ]);
  });

  it("opens a package as a copy in its Inbox", () => {
    expect(readInfoPlist()).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: [PACKAGE_UTI] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });
});
