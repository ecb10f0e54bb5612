import type {
  BackgroundMode,
  BackgroundTask,
  BackgroundTaskContent,
} from "../../src/types/services";

export function createFakeBackgroundTask() {
  const expirationListeners: (() => void)[] = [];

  const controls = {
    grantedMode: "continuous" as BackgroundMode,
    /** Null while no task is active. */
    content: null as BackgroundTaskContent | null,
    expireTask() {
      controls.content = null;
      expirationListeners.forEach((listener) => listener());
    },
  };

  const backgroundTask: BackgroundTask = {
    async start(content) {
      controls.content = content;
      return controls.grantedMode;
    },
    update(content) {
      controls.content &&= content;
    },
    async stop() {
      controls.content = null;
    },
    addExpirationListener: (listener) => expirationListeners.push(listener),
  };

  return Object.assign(controls, backgroundTask);
}
