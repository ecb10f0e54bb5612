import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { beforeEach, expect, it, vi } from "vitest";
import { createDevice } from "../createDevice";

vi.mock("react-native", () => ({ AppState: { addEventListener: vi.fn() } }));
vi.mock("expo-battery", () => ({ isLowPowerModeEnabledAsync: vi.fn() }));
vi.mock("expo-constants", () => ({
  default: { expoConfig: { version: "1.2.3" } },
}));
vi.mock("expo-haptics", () => ({ selectionAsync: vi.fn() }));
vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: vi.fn(),
  deactivateKeepAwake: vi.fn(),
}));
vi.mock("expo-localization", () => ({ getLocales: vi.fn() }));
vi.mock("expo-splash-screen", () => ({
  hide: vi.fn(),
  preventAutoHideAsync: async () => true,
}));

const logError = vi.fn();
const device = createDevice(logError);

function recordForegroundChanges(states) {
  const changes = [];
  AppState.currentState = "active";
  device.addForegroundListener((isForeground) => changes.push(isForeground));
  for (const state of states) {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  }
  return changes;
}

beforeEach(() => vi.resetAllMocks());

it("reports leaving and returning once each", () => {
  expect(
    recordForegroundChanges(["inactive", "background", "inactive", "active"]),
  ).toEqual([false, true]);
});

it("stays in the foreground behind a system prompt", () => {
  expect(recordForegroundChanges(["inactive", "active"])).toEqual([]);
});

it("releases a stale keep-awake tag before it activates", async () => {
  await device.setKeepAwake(true);

  expect(deactivateKeepAwake).toHaveBeenCalledBefore(activateKeepAwakeAsync);
});

it("lets the screen sleep again", async () => {
  await device.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledOnce();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
});

it("does not fail a run that ends after the activity was destroyed", async () => {
  deactivateKeepAwake.mockRejectedValue(new Error("No activity"));

  await expect(device.setKeepAwake(false)).resolves.toBeUndefined();
});

it("logs a haptic that the device cannot play", async () => {
  selectionAsync.mockRejectedValue(new Error("No vibrator"));

  device.playHaptic("selection");

  await vi.waitFor(() => expect(logError).toHaveBeenCalledOnce());
});
