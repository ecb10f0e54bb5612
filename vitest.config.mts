import { presets, reactNative } from "vitest-native";
import { defineConfig } from "vitest/config";

// vitest-native prints these while it loads modules: it reads every export of
// React Native, including the deprecated ones, and reports each package with two
// builds. The listed packages are stateless or mocked.
const LOADER_MESSAGE_PATTERN =
  /^((ProgressBarAndroid|SafeAreaView|Clipboard|InteractionManager|PushNotificationIOS) has been|\[vitest-native\] '(bignumber\.js|make-plural|react-freeze|react-native-safe-area-context|tslib)' resolves)/;

export function createPlatformProject(platform: "ios" | "android") {
  return {
    plugins: [
      reactNative({
        engine: "native",
        platform,
        // Auto-detection would also mock React Navigation and FlashList.
        presets: [
          presets.expo(),
          presets.gestureHandler(),
          presets.reanimated(),
          presets.safeAreaContext(),
          presets.svg(),
        ],
      }),
    ],
    test: {
      name: platform,
      include: ["src/**/*.test.tsx"],
      setupFiles: ["./vitest.setup.ts"],
      // Testing Library registers its cleanup through the global hooks.
      globals: true,
      testTimeout: 30_000,
    },
  };
}

export default defineConfig({
  test: {
    onConsoleLog: (message) => !LOADER_MESSAGE_PATTERN.test(message),
    projects: [
      {
        test: {
          name: "logic",
          testTimeout: 60_000,
          include: ["{src,dev,plugins}/**/*.test.ts"],
          exclude: ["**/*.media.test.ts"],
        },
      },
      createPlatformProject("ios"),
      createPlatformProject("android"),
    ],
  },
});
