import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationPermission, Notifications } from "../types/services";

const CHANNEL_ID = "results";

export function createNotifications(): Notifications {
  // The handler runs only in the foreground, where the app shows Results itself.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),

    async requestPermission(channelName) {
      await saveChannel(channelName);
      return toPermission(
        await requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async send({ channelName, title, message }) {
      await saveChannel(channelName);
      await scheduleNotificationAsync({
        content: { title, body: message, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    addOpenListener(listener) {
      function handleOpen() {
        clearLastNotificationResponse();
        listener();
      }
      addNotificationResponseReceivedListener(handleOpen);
      if (getLastNotificationResponse()) handleOpen();
    },
  };
}

/** Saving it again renames the channel after a change of language. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.DEFAULT,
  });
}

function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") return "granted";
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain && !granted ? "undetermined" : "denied";
}
