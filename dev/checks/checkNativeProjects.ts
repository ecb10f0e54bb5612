// Generates both native projects in a temporary directory, and checks what they
// link and declare. It needs no platform SDK.
import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import { LANGUAGES } from "../../src/types/preferences";
import {
  createTemporaryDirectory,
  PROJECT_ROOT,
  runTool,
} from "./projectTools";

const PREBUILD_INPUTS = [
  "app.json",
  "package.json",
  "assets",
  "modules",
  "plugins",
];
const LOCAL_MODULES = ["background-task", "store-billing", "video-transcoder"];
const COMPRESSOR_PACKAGES = [
  "react-native-compressor",
  "react-native-nitro-modules",
];
// Gradle adds those of Maven libraries, such as Play Billing; they are not visible here.
const ANDROID_PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_DATA_SYNC",
  "android.permission.FOREGROUND_SERVICE_MEDIA_PROCESSING",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.VIBRATE",
  "android.permission.WAKE_LOCK",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];
const IOS_USAGE_KEYS = [
  // The development client's; its build phase removes it from release builds.
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
];

const androidProjectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z.array(androidProjectSchema).default([]),
    }),
  ),
});
const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      platforms: z.object({ android: androidProjectSchema.nullish() }),
    }),
  ),
});

const projectDirectory = createTemporaryDirectory();

function generateProjects(): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runTool(["expo", "prebuild", "--no-install"], projectDirectory);
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(projectDirectory, filePath), "utf8");
}

function runAutolinking(command: string, platform: string): unknown {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(
    runTool(["expo-modules-autolinking", ...args], projectDirectory),
  );
}

function resolveLinkedPackages(platform: "android" | "ios") {
  const { modules } = expoModulesSchema.parse(
    runAutolinking("resolve", platform === "ios" ? "apple" : platform),
  );
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking("react-native-config", platform),
  );
  return {
    names: [
      ...modules.map(({ packageName }) => packageName),
      ...Object.keys(dependencies),
    ],
    androidProjects: [
      ...modules.flatMap(({ projects }) => projects),
      ...Object.values(dependencies).flatMap(
        ({ platforms }) => platforms.android ?? [],
      ),
    ],
  };
}

function assertLinked(linkedNames: string[], expectedNames: string[]): void {
  const missingNames = expectedNames.filter(
    (name) => !linkedNames.includes(name),
  );
  assert.deepEqual(missingNames, [], `Not linked: ${missingNames.join(", ")}`);
}

/** The permissions that remain after merging `manifests`. */
function mergePermissions(manifests: string[]): string[] {
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const [element, name = ""] of manifests
    .join("")
    .matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"[^>]*>/g)) {
    (element.includes('tools:node="remove"')
      ? removedNames
      : declaredNames
    ).add(name);
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

function checkAndroidProject(): void {
  const { names, androidProjects } = resolveLinkedPackages("android");
  assertLinked(names, LOCAL_MODULES);
  assert.deepEqual(
    names.filter((name) => COMPRESSOR_PACKAGES.includes(name)),
    [],
  );

  const appManifest = readProjectFile(
    "android/app/src/main/AndroidManifest.xml",
  );
  const libraryManifests = androidProjects
    .map(({ sourceDir }) =>
      path.join(sourceDir, "src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .map(readProjectFile);
  assert.deepEqual(
    mergePermissions([appManifest, ...libraryManifests]),
    ANDROID_PERMISSIONS,
  );
  assert.match(appManifest, /android:allowBackup="false"/);
  assert.match(
    readProjectFile("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=64$/m,
  );
  console.log(
    `android: ${LOCAL_MODULES.length} local modules, no compressor library, ${ANDROID_PERMISSIONS.length} permissions, no backup`,
  );
}

function checkIosProject(): void {
  assertLinked(resolveLinkedPackages("ios").names, [
    ...LOCAL_MODULES,
    ...COMPRESSOR_PACKAGES,
  ]);

  const infoPlist = readProjectFile("ios/Slimreel/Info.plist").replace(
    />\s+</g,
    "><",
  );
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), IOS_USAGE_KEYS);
  assert.match(
    infoPlist,
    /UIBackgroundModes<\/key><array><string>processing<\/string><\/array>/,
  );
  assert.match(infoPlist, /\$\(PRODUCT_BUNDLE_IDENTIFIER\)\.compression\.\*/);
  assert.doesNotMatch(
    readProjectFile("ios/Slimreel/Slimreel.entitlements"),
    /<key>/,
  );
  assert.match(
    readProjectFile("ios/Slimreel/PrivacyInfo.xcprivacy"),
    /NSPrivacyTracking<\/key>\s*<false\/>/,
  );
  for (const language of LANGUAGES) {
    assert.match(
      readProjectFile(
        `ios/Slimreel/Supporting/${language}.lproj/InfoPlist.strings`,
      ),
      /NSPhotoLibraryAddUsageDescription/,
    );
  }
  console.log(
    `ios: ${LOCAL_MODULES.length} local modules, no entitlements, add-only Photos access in ${LANGUAGES.length} languages`,
  );
}

generateProjects();
checkAndroidProject();
checkIosProject();
