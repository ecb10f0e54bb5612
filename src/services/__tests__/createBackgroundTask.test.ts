import { EventEmitter } from "node:events";
import { AppRegistry } from "react-native";
import { expect, it, vi } from "vitest";
import { HEADLESS_TASK_KEY } from "../../../modules/background-task/types";
import { createBackgroundTask } from "../createBackgroundTask";

vi.mock("react-native", () => ({
  AppRegistry: { registerHeadlessTask: vi.fn() },
}));

it("registers a headless task that stays pending", async () => {
  createBackgroundTask(new EventEmitter());
  const [key, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;

  expect(key).toBe(HEADLESS_TASK_KEY);
  expect(
    await Promise.race([
      getTask()(),
      new Promise((resolve) => setImmediate(resolve, "pending")),
    ]),
  ).toBe("pending");
});

it("reports that the system ended the task", () => {
  const nativeModule = new EventEmitter();
  const listener = vi.fn();
  createBackgroundTask(nativeModule).addExpirationListener(listener);

  nativeModule.emit("onExpiration");

  expect(listener).toHaveBeenCalledOnce();
});
