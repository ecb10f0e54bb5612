import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { FONT_ASSETS } from "../theme/typography";
import type { AppRuntime } from "../workflows/createAppRuntime";

type LaunchStatus = "launching" | "ready" | "failed";

/** Launches the runtime and loads the fonts, and hides the splash screen when both have settled. */
export function useLaunch(runtime: AppRuntime) {
  const { device, logError } = runtime.services;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [runtimeStatus, setRuntimeStatus] = useState<LaunchStatus>("launching");
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    runtime.launch().then(
      () => setRuntimeStatus("ready"),
      (error: unknown) => {
        logError(error);
        setRuntimeStatus("failed");
      },
    );
  }, [runtime, logError, retryCount]);

  // The app stays usable in the system font.
  useEffect(() => {
    if (fontError) {
      logError(fontError);
    }
  }, [fontError, logError]);

  const status = areFontsLoaded || fontError ? runtimeStatus : "launching";
  const isSettled = status !== "launching";

  useEffect(() => {
    if (isSettled) {
      device.hideSplashScreen();
    }
  }, [device, isSettled]);

  return { status, retryLaunch: () => setRetryCount((count) => count + 1) };
}
