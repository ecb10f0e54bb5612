import { AppRegistry } from "react-native";
import type { backgroundTaskModule } from "../../modules/background-task";
import { HEADLESS_TASK_KEY } from "../../modules/background-task/types";
import type { BackgroundTask } from "../types/services";

export function createBackgroundTask(
  nativeModule: typeof backgroundTaskModule,
): BackgroundTask {
  // Android pauses JavaScript timers in the background unless a headless task
  // is active. This one never settles: the native service finishes it.
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_KEY,
    () => () => new Promise<void>(() => {}),
  );

  return {
    start: (content) => nativeModule.startTask(content),
    update: (content) => nativeModule.updateTask(content),
    stop: () => nativeModule.stopTask(),
    addExpirationListener(listener) {
      nativeModule.addListener("onExpiration", listener);
    },
  };
}
