import * as library from "expo-notifications";
import { beforeEach, expect, it, vi } from "vitest";
import { createNotifications } from "../createNotifications";

vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

beforeEach(() => vi.resetAllMocks());

it.each([
  [
    "allowed",
    "granted",
    { status: "granted", granted: true, canAskAgain: true },
  ],
  [
    "not asked on iOS",
    "undetermined",
    { status: "undetermined", granted: false, canAskAgain: true },
  ],
  [
    "not asked on Android 13",
    "undetermined",
    { status: "denied", granted: false, canAskAgain: true },
  ],
  [
    "refused",
    "denied",
    { status: "denied", granted: false, canAskAgain: false },
  ],
  [
    "allowed but switched off",
    "denied",
    { status: "denied", granted: true, canAskAgain: true },
  ],
])("reports %s as %s", async (_, permission, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(permission);
});

it("creates the channel before it asks for the permission", async () => {
  await createNotifications().requestPermission("Résultats");

  expect(library.setNotificationChannelAsync).toHaveBeenCalledBefore(
    library.requestPermissionsAsync,
  );
});

it("sends on the channel that has the translated name", async () => {
  await createNotifications().send({
    channelName: "Résultats",
    title: "Terminé",
    message: "4 vidéos",
  });

  const [channelId, channel] =
    library.setNotificationChannelAsync.mock.lastCall;
  expect(channel.name).toBe("Résultats");
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        content: { title: "Terminé", body: "4 vidéos" },
        trigger: { channelId },
      },
    ],
  ]);
});

it("shows no banner in the foreground", async () => {
  createNotifications();
  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: false,
  });
});

it("reports a tap on a notification", () => {
  const listener = vi.fn();
  createNotifications().addOpenListener(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0]();

  expect(listener).toHaveBeenCalledOnce();
});

it("reports the notification that launched the app", () => {
  library.getLastNotificationResponse.mockReturnValue({});
  const listener = vi.fn();

  createNotifications().addOpenListener(listener);

  expect(listener).toHaveBeenCalledOnce();
});
